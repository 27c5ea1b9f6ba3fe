import type { Category, Piece, Placement, WardrobeItem } from '@outfit/contract';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { type SavedLook, selectItemsById } from '../../store/records/selectors';
import { layOut, withinCanvas } from './layout';

/** A piece together with what it stands for. */
export interface ShownPiece<Source extends Piece = Piece> extends Pick<
  WardrobeItem,
  'name' | 'type' | 'imageUrl' | 'color' | 'offer'
> {
  piece: Source;
  category: Category;
  item?: WardrobeItem;
  placement: Placement;
}

/** Leaves out a piece whose item another device has deleted. */
export function showPieces<Source extends Piece>(
  pieces: readonly Source[],
  items: Map<string, WardrobeItem>,
): ShownPiece<Source>[] {
  const shown = pieces.flatMap((piece): Omit<ShownPiece<Source>, 'placement'>[] => {
    const item = items.get(piece.wardrobeItemId ?? '');
    if (item)
      return [
        {
          piece,
          item,
          name: item.name,
          category: item.category,
          type: item.type,
          color: item.color,
          imageUrl: item.imageUrl,
          offer: item.offer,
        },
      ];
    if (piece.wardrobeItemId && !piece.offer) return [];
    return [
      {
        piece,
        name: piece.offer?.title ?? piece.note,
        category: piece.category ?? 'accessory',
        color: '',
        imageUrl: piece.offer?.imageUrl,
        offer: piece.offer,
      },
    ];
  });
  const automatic = layOut(shown);
  return shown.map((each, index) => ({
    ...each,
    placement: each.piece.placement ? withinCanvas(each.piece.placement) : automatic[index]!,
  }));
}

export function useShownPieces<Source extends Piece>(
  pieces: readonly Source[] | undefined,
): ShownPiece<Source>[] {
  const items = useAppSelector(selectItemsById);
  return useMemo(() => showPieces(pieces ?? [], items), [pieces, items]);
}

export const pieceOfItem = ({ id, category }: WardrobeItem): Piece => ({
  wardrobeItemId: id,
  category,
  note: '',
});

export const pieceNames = (pieces: ShownPiece[]): string => pieces.map(({ name }) => name).join(', ');

/** A look that nobody has named goes by its first two pieces. */
export function lookName({ stylebook, look }: SavedLook, items: Map<string, WardrobeItem>): string {
  const given =
    stylebook.looks.length === 1
      ? stylebook.title || look.name
      : [stylebook.title, look.name].filter(Boolean).join(' · ');
  return given || pieceNames(showPieces(look.pieces, items).slice(0, 2));
}

export const useLookName = (saved: SavedLook | undefined): string =>
  useAppSelector((state) => (saved ? lookName(saved, selectItemsById(state)) : ''));
