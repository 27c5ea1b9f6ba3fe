import { areaOf, clamp, grown, intersection, type Point, type Rect, type Size } from './geometry';

export interface Label {
  id: string;
  box: Rect;
  size: Size;
}

const GAP = 3;
const SMALL_BOX_PENALTY = 20;

/** Around and inside its box, best first. */
function spotsFor({ box, size }: Label): Point[] {
  const left = box.x;
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const rows = [box.y + GAP, bottom - size.height - GAP, box.y - size.height - GAP, bottom + GAP];
  const middle = box.y + (box.height - size.height) / 2;
  return [
    ...rows.flatMap((y) => [left + GAP, right - size.width - GAP].map((x) => ({ x, y }))),
    ...[right + GAP, left - size.width - GAP, left + (box.width - size.width) / 2].map((x) => ({
      x,
      y: middle,
    })),
  ];
}

/** A label should hide little of any small garment, and should not seem to belong to a neighbour. */
function cost(rect: Rect, own: Label, labels: Label[]): number {
  const outside = 1 - areaOf(intersection(rect, own.box)) / areaOf(rect);
  return labels.reduce((sum, other) => {
    const covered = areaOf(intersection(rect, other.box));
    const hidden = covered / areaOf(other.box);
    const onInnerBox = other !== own && areaOf(other.box) < areaOf(own.box);
    const onNeighbour = other !== own && !onInnerBox;
    const misleading = (covered / areaOf(rect)) * (onInnerBox ? 2 : onNeighbour ? 0.3 + outside : 0);
    return sum + SMALL_BOX_PENALTY * hidden * hidden + misleading;
  }, outside / 2);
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
      .map((rect, rank) => ({ rect, cost: cost(rect, label, visible) + rank / 100 }))
      .sort((a, b) => a.cost - b.cost);
    if (best) placed.set(label.id, best.rect);
  }
  return placed;
}
