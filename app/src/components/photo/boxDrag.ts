import type { Box } from '@outfit/contract';
import { TOUCH_SIZE } from '../../styles/theme';
import { boxRect, clamp, placeIn, type Point, type Rect } from './geometry';

const SMALLEST_SIDE = 0.02;

export const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

function between(a: Point, b: Point): Box {
  const span = (from: number, to: number): [number, number] => {
    const [least, most] = [clamp(Math.min(from, to), 0, 1), clamp(Math.max(from, to), 0, 1)];
    const length = Math.max(SMALLEST_SIDE, most - least);
    return [Math.min(least, 1 - length), length];
  };
  const [[x, w], [y, h]] = [span(a.x, b.x), span(a.y, b.y)];
  return { x, y, w, h };
}

export interface Drag {
  /** False when it changes the selected box. */
  drawsNew: boolean;
  boxAt(finger: Point): Box;
}

/** A drag from a corner of the selected box resizes it, one from inside moves it, and any other draws a new box. */
export function startDrag(photo: Rect, start: Point, selected?: Box): Drag {
  const drawing: Drag = {
    drawsNew: true,
    boxAt: (finger) => between(placeIn(photo, start), placeIn(photo, finger)),
  };
  if (!selected) return drawing;

  const rect = boxRect(photo, selected);
  const corners = cornersOf(rect);
  const distanceTo = ({ x, y }: Point): number => Math.hypot(x - start.x, y - start.y);
  const nearest = corners.reduce((a, b) => (distanceTo(b) < distanceTo(a) ? b : a));
  const middle = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  const follow = (point: Point, finger: Point): Point =>
    placeIn(photo, { x: point.x + finger.x - start.x, y: point.y + finger.y - start.y });

  if (distanceTo(nearest) < Math.min(TOUCH_SIZE * 0.7, distanceTo(middle))) {
    const opposite = placeIn(photo, corners[(corners.indexOf(nearest) + 2) % 4]!);
    return { drawsNew: false, boxAt: (finger) => between(opposite, follow(nearest, finger)) };
  }
  if (Math.abs(start.x - middle.x) > rect.width / 2 || Math.abs(start.y - middle.y) > rect.height / 2)
    return drawing;
  return {
    drawsNew: false,
    boxAt(finger) {
      const { x, y } = follow(rect, finger);
      return { ...selected, x: clamp(x, 0, 1 - selected.w), y: clamp(y, 0, 1 - selected.h) };
    },
  };
}
