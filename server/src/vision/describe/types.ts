import type { Category, Color, GarmentType, Pattern } from '@outfit/contract';

export const EMBEDDING_SIZE = 256;
/** Stored beside each vector, so that a change of model re-indexes. */
export const EMBEDDER_ID = 'siglip-b16/3';

export type Lab = [lightness: number, a: number, b: number];

/** Everything but `embedding` is plain JSON, and is stored as it is. */
export interface Appearance {
  /** A centred unit vector: compare by dot product. */
  embedding: Float32Array;
  type: GarmentType;
  /** How likely its likelier types are, from 0 to 1. Absent when its type is known. */
  typeOdds?: Partial<Record<GarmentType, number>>;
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
