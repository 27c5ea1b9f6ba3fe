import type { Box } from '@outfit/contract';

export const area = (box: Box): number => box.w * box.h;

/** The box between four edges, cut to the picture. */
export function between(left: number, top: number, right: number, bottom: number): Box {
  const clamp = (edge: number, least = 0): number => Math.min(1, Math.max(least, edge));
  const [x, y] = [clamp(left), clamp(top)];
  return { x, y, w: clamp(right, x) - x, h: clamp(bottom, y) - y };
}

export function sharedArea(a: Box, b: Box): number {
  return area(
    between(
      Math.max(a.x, b.x),
      Math.max(a.y, b.y),
      Math.min(a.x + a.w, b.x + b.w),
      Math.min(a.y + a.h, b.y + b.h),
    ),
  );
}

/** Intersection over union. */
export function overlap(a: Box, b: Box): number {
  const shared = sharedArea(a, b);
  return shared && shared / (area(a) + area(b) - shared);
}

export function enclosing(boxes: Box[]): Box {
  return between(
    Math.min(...boxes.map((box) => box.x)),
    Math.min(...boxes.map((box) => box.y)),
    Math.max(...boxes.map((box) => box.x + box.w)),
    Math.max(...boxes.map((box) => box.y + box.h)),
  );
}

/** Turns fractions of `frame` into fractions of the picture. */
export function outOf(frame: Box, box: Box): Box {
  const [x, y] = [frame.x + box.x * frame.w, frame.y + box.y * frame.h];
  return between(x, y, x + box.w * frame.w, y + box.h * frame.h);
}
