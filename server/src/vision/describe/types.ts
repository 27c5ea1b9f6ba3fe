import type { Category, Color, GarmentType, Pattern } from '@outfit/contract';

export const EMBEDDING_SIZE = 768;
/** Stored beside each vector, so that a change of model re-indexes. */
export const EMBEDDER_ID = 'siglip-b16/1';

/** RGB bytes, row by row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export type Lab = [lightness: number, a: number, b: number];

/** Everything but `embedding` is plain JSON, and is stored as it is. */
export interface Appearance {
  embedding: Float32Array;
  type: GarmentType;
  color: Color;
  lab: Lab;
  pattern: Pattern;
}

export interface ProductReading {
  category: Category;
  /** False when the picture shows nothing to wear. */
  wearable: boolean;
  appearance: Appearance;
}
