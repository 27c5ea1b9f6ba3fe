import type { TouchData } from 'react-native-gesture-handler';

export interface FingerPair {
  /** The point between the fingers. */
  x: number;
  y: number;
  span: number;
  angle: number;
}

/**
 * Two fingers as they lie now. Gesture Handler's own pinch ignores about the first 50 px in browsers,
 * and measures its focal point from the page there but from the view on phones.
 */
export function fingerPair(touches: TouchData[]): FingerPair | undefined {
  'worklet';
  if (touches.length !== 2) return undefined;
  const [a, b] = [...touches].sort((one, other) => one.id - other.id) as [TouchData, TouchData];
  return {
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    span: Math.max(1, Math.hypot(b.x - a.x, b.y - a.y)),
    angle: Math.atan2(b.y - a.y, b.x - a.x),
  };
}
