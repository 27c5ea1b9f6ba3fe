import type { Box } from '@outfit/contract';
import type { ViewStyle } from 'react-native';

export interface Point {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}
/** Points from the stage's top left corner, in every language. */
export type Rect = Point & Size;

/** `centre` is the place in the photo, as fractions, that lies in the middle of the stage. */
export interface Zoom {
  scale: number;
  centre: Point;
}

export const NO_ZOOM: Zoom = { scale: 1, centre: { x: 0.5, y: 0.5 } };
const MOST_ZOOM = 6;

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** Where the whole photo lies. It is centred where it is smaller than the stage, and leaves no gap where it is larger. */
export function photoRect(stage: Size, aspect: number, { scale, centre }: Zoom): Rect {
  const width = Math.min(stage.width, stage.height * aspect) * scale;
  const height = width / aspect;
  const start = (room: number, length: number, middle: number): number =>
    length <= room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
  return { x: start(stage.width, width, centre.x), y: start(stage.height, height, centre.y), width, height };
}

/** The zoom at which the place `held` in the photo lies under `finger`. */
export function zoomHolding(stage: Size, aspect: number, scale: number, held: Point, finger: Point): Zoom {
  const limited = { ...NO_ZOOM, scale: clamp(scale, 1, MOST_ZOOM) };
  const { width, height } = photoRect(stage, aspect, limited);
  const x = held.x + (stage.width / 2 - finger.x) / width;
  const y = held.y + (stage.height / 2 - finger.y) / height;
  return { ...limited, centre: { x, y } };
}

export const placeIn = (photo: Rect, { x, y }: Point): Point => ({
  x: (x - photo.x) / photo.width,
  y: (y - photo.y) / photo.height,
});

export const boxRect = (photo: Rect, { x, y, w, h }: Box): Rect => ({
  x: photo.x + x * photo.width,
  y: photo.y + y * photo.height,
  width: w * photo.width,
  height: h * photo.height,
});

export function intersection(a: Rect, b: Rect): Rect | undefined {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export const grown = ({ x, y, width, height }: Rect, margin: number): Rect => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export const areaOf = (size: Size | undefined): number => (size ? size.width * size.height : 0);

/** Only for use inside a left-to-right view. */
export const positioned = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
