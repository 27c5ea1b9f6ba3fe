import type { Category, Color, GarmentType, Pattern } from '@outfit/contract';

export const EMBEDDING_SIZE = 256;
/** Stored beside each vector, so that a change of model re-indexes. */
export const EMBEDDER_ID = 'siglip-b16/4';

export type Lab = [lightness: number, a: number, b: number];
export type Shade = [...Lab, percent: number];
export type Palette = Shade[];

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
  /** Of the item, and of all that is in its crop. Absent when it is imagined and not seen. */
  palettes?: { item: Palette; crop: Palette };
  /** From -1, for what looks made for winter, to 1 for summer. */
  summery?: number;
}

export interface ProductReading {
  category: Category;
  /** False when the picture shows nothing to wear. */
  wearable: boolean;
  appearance: Appearance;
}
