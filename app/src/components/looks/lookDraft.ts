import { competes, LOOK_PIECES, type Piece, type Placement, type WardrobeItem } from '@outfit/contract';
import { pieceOfItem, type ShownPiece } from './shownPieces';

export interface DraftPiece extends Piece {
  /** Shuffle keeps it. */
  locked?: boolean;
}

type Shown = ShownPiece<DraftPiece>;

export const pieceKey = ({ wardrobeItemId, offerId, offer, note }: Piece): string =>
  wardrobeItemId ?? offerId ?? offer?.id ?? note;

/** Once one piece is moved by hand, the others must stay where they are too. */
const pinned = (shown: Shown[]): DraftPiece[] =>
  shown.map(({ piece, placement }) => ({ ...piece, placement }));

export const withPlacement = (shown: Shown[], key: string, placement: Placement): DraftPiece[] =>
  pinned(shown).map((piece) => (pieceKey(piece) === key ? { ...piece, placement } : piece));

/** Later pieces lie over earlier ones. */
export function broughtForward(shown: Shown[], key: string): DraftPiece[] {
  const pieces = pinned(shown);
  return [
    ...pieces.filter((piece) => pieceKey(piece) !== key),
    ...pieces.filter((piece) => pieceKey(piece) === key),
  ];
}

export const without = (shown: Shown[], key: string): DraftPiece[] =>
  shown.map(({ piece }) => piece).filter((piece) => pieceKey(piece) !== key);

/** The item takes the place of `replacing`, and of whatever cannot be worn with it. A full look stays as it is. */
export function withItem(shown: Shown[], item: WardrobeItem, replacing?: string): DraftPiece[] {
  const leaves = (each: Shown): boolean =>
    [replacing, item.id].includes(pieceKey(each.piece)) || competes(each, item);
  const kept = shown.filter((each) => !leaves(each)).map(({ piece }) => piece);
  if (kept.length >= LOOK_PIECES.max) return kept;
  const index = shown.findIndex((each) => leaves(each) && each.category === item.category);
  const added = { ...pieceOfItem(item), placement: shown[index]?.piece.placement };
  return index < 0 ? [...kept, added] : [...kept.slice(0, index), added, ...kept.slice(index)];
}

export const tidied = (pieces: DraftPiece[]): DraftPiece[] =>
  pieces.map(({ placement: _, ...piece }) => piece);

/** A shuffled look keeps the locks, and a hand-made arrangement where it has the same kinds of piece. */
export function afterShuffle(shown: Shown[], shuffled: Piece[]): DraftPiece[] {
  const free = shown.filter(({ piece }) => !piece.locked);
  const pieces = shuffled.map((piece): DraftPiece => {
    const locked = shown.find((each) => each.piece.locked && pieceKey(each.piece) === pieceKey(piece));
    if (locked) return locked.piece;
    const index = free.findIndex(({ category }) => category === piece.category);
    return { ...piece, placement: index < 0 ? undefined : free.splice(index, 1)[0]?.piece.placement };
  });
  return pieces.every(({ placement }) => placement) ? pieces : tidied(pieces);
}
