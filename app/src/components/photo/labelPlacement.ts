import { areaOf, clamp, grown, intersection, type Point, type Rect, type Size } from './geometry';

export interface Label {
  id: string;
  box: Rect;
  size: Size;
}

const GAP = 3;

/** Beside the box, inside it, then above or below; earlier spots win a tie. */
function spotsFor({ box, size }: Label): Point[] {
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const along = (start: number, room: number, length: number): number[] =>
    [0, 1, 0.5, 0.25, 0.75].map((share) => start + GAP + share * (room - length - 2 * GAP));
  const columns = along(box.x, box.width, size.width);
  const rows = along(box.y, box.height, size.height);
  const grid = (xs: number[], ys: number[]): Point[] => ys.flatMap((y) => xs.map((x) => ({ x, y })));
  return [
    ...grid([box.x - size.width - GAP, right + GAP], rows),
    ...grid(columns.slice(0, 2), rows),
    ...grid(columns.slice(0, 3), [box.y - size.height - GAP, bottom + GAP]),
  ];
}

const middleOf = ({ x, y, width, height }: Rect): Rect => ({
  x: x + width / 2,
  y: y + height / 2,
  width: 1,
  height: 1,
});

/** A label should hide little of any garment, leave each box's middle free to tap, and not seem to name a neighbour. */
function cost(rect: Rect, own: Label, labels: Label[]): number {
  const shareIn = (box: Rect): number => areaOf(intersection(rect, box)) / areaOf(rect);
  const outside = 1 - shareIn(own.box);
  const costs = labels.map((other) => {
    const hides = areaOf(intersection(rect, other.box)) / areaOf(other.box);
    const blocks = intersection(grown(rect, GAP), middleOf(other.box)) ? 2 : 0;
    if (other === own) return 3 * hides + blocks;
    const isSmaller = areaOf(other.box) < areaOf(own.box);
    const misleads = isSmaller ? 2 * shareIn(other.box) : outside * shareIn(other.box);
    const leansOn = intersection(grown(rect, 3 * GAP), other.box) ? 0.4 * outside : 0;
    return 3 * hides + blocks + misleads + leansOn;
  });
  return costs.reduce((sum, each) => sum + each);
}

/**
 * Places labels inside `bounds` and clear of each other. Small boxes choose first, having fewer good spots.
 * A label with no free spot beside its box is left out; zooming in makes room for it.
 */
export function placeLabels(labels: Label[], bounds: Rect): Map<string, Rect> {
  const placed = new Map<string, Rect>();
  const room = grown(bounds, -GAP);
  const visible = labels.flatMap((label) => {
    const box = intersection(label.box, bounds);
    return box && label.size.width <= room.width && label.size.height <= room.height
      ? [{ ...label, box }]
      : [];
  });
  for (const label of visible.sort((a, b) => areaOf(a.box) - areaOf(b.box))) {
    const { width, height } = label.size;
    const [best] = spotsFor(label)
      .map(({ x, y }) => ({
        x: clamp(x, room.x, room.x + room.width - width),
        y: clamp(y, room.y, room.y + room.height - height),
        width,
        height,
      }))
      .filter((rect) => ![...placed.values()].some((other) => intersection(grown(rect, GAP / 2), other)))
      .map((rect, rank) => ({ rect, cost: cost(rect, label, visible) + rank / 1000 }))
      .sort((a, b) => a.cost - b.cost);
    if (best) placed.set(label.id, best.rect);
  }
  return placed;
}
