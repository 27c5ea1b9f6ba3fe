import { useState } from 'react';
import { intersection, NO_ZOOM, photoRect, type Rect, type Size, type Zoom } from './geometry';

/** A photo on a stage, at some zoom. */
export interface Viewport {
  stage: Size;
  aspect: number;
  zoom: Zoom;
  setZoom(zoom: Zoom): void;
  photo: Rect;
  /** The part of the photo that is on the stage. */
  visible: Rect;
}

/** Zoom is laid out rather than scaled, so that outlines and labels keep their size. */
export function useViewport(stage: Size, aspect: number): Viewport {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const photo = photoRect(stage, aspect, zoom);
  const visible = intersection(photo, { x: 0, y: 0, ...stage }) ?? photo;
  return { stage, aspect, zoom, setZoom, photo, visible };
}
