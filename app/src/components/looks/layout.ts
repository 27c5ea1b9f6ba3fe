import type { Placement, Worn } from '@outfit/contract';

/** The canvas's width over its height. */
export const CANVAS_RATIO = 3 / 4;

const SIDE_ORDER = ['top', 'dress', 'bottom', 'outerwear', 'accessory', 'bag', 'shoes'];
const SIDE_SIZES: Record<string, number> = { accessory: 0.22, bag: 0.3, shoes: 0.28 };
const SIDE_CLOTHES_SIZE = 0.46;
const SIDE_MARGIN = 0.06;

const at = (x: number, y: number, size: number): Placement => ({ x, y, size, rotation: 0 });

/** Lays a look out as it is worn: top over bottom, or a dress, with layers and the rest in a column beside them. */
export function layOut(pieces: readonly Worn[]): Placement[] {
  const first = (category: string): number => pieces.findIndex((piece) => piece.category === category);
  const dress = first('dress');
  const [top, bottom] = dress < 0 ? [first('top'), first('bottom')] : [-1, -1];
  const beside = pieces
    .map((piece, index) => ({
      index,
      rank: SIDE_ORDER.indexOf(piece.category),
      size: SIDE_SIZES[piece.category] ?? SIDE_CLOTHES_SIZE,
    }))
    .filter(({ index }) => ![dress, top, bottom].includes(index))
    .sort((a, b) => a.rank - b.rank);

  const placements: Placement[] = [];
  const x = beside.length > 0 ? 0.3 : 0.5;
  const short = ['shorts', 'skirt'].includes(pieces[bottom]?.type ?? '');
  if (dress >= 0) placements[dress] = at(beside.length > 0 ? 0.35 : x, 0.48, 0.7);
  if (top >= 0) placements[top] = at(x, short ? 0.3 : 0.25, 0.5);
  if (bottom >= 0) placements[bottom] = short ? at(x, 0.67, 0.46) : at(x, 0.69, 0.6);

  const room = 1 - 2 * SIDE_MARGIN;
  const height = beside.reduce((sum, { size }) => sum + size * CANVAS_RATIO, 0);
  const scale = Math.min(1, room / height);
  const gap = (room - height * scale) / beside.length;
  const sideX = beside.length === pieces.length ? 0.5 : 0.755;
  let y = SIDE_MARGIN;
  for (const { index, size } of beside) {
    const slot = size * scale * CANVAS_RATIO + gap;
    const onTheFloor = beside.length === 1 && pieces[index]?.category === 'shoes';
    placements[index] = at(sideX, onTheFloor ? 0.8 : y + slot / 2, size * scale);
    y += slot;
  }
  return placements;
}

const clamp = (value: number, least: number, most: number): number => {
  'worklet';
  return Math.min(Math.max(value, least), most);
};

/** Keeps a piece's centre on the canvas, and its size usable. */
export function withinCanvas({ x, y, size, rotation }: Placement): Placement {
  'worklet';
  return { x: clamp(x, 0.05, 0.95), y: clamp(y, 0.05, 0.95), size: clamp(size, 0.12, 1.3), rotation };
}
