import type { Box, Category, GarmentType } from '@outfit/contract';
import type { Appearance, ProductReading } from './describe/types';
import type { Pixels } from './photo/pixels';

/** An upright sRGB JPEG without metadata, at most 2048 px on its longest side. */
export interface PreparedPhoto {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** Coverage from 0 to 255, row by row, stretched over its item's box. */
export interface Mask {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface FoundItem {
  category: Category;
  box: Box;
  confidence: number;
  /** Who wears it, counted from the left from 0; null for an item that nobody wears. */
  person: number | null;
  mask: Mask;
}

export interface SeenItem extends FoundItem {
  appearance: Appearance;
}

/** What a user or a feed says that an item is. */
export interface Told {
  category?: Category;
  type?: GarmentType;
}

/** Runs on worker threads. A person's scan goes ahead of catalogue pictures. Bad pictures throw `PhotoError`. */
export interface Vision {
  /** Downloads and loads the models, which other calls would otherwise do on first use. */
  ready(): Promise<void>;
  preparePhoto(bytes: Uint8Array): Promise<PreparedPhoto>;
  /** Calls `onBoxes` as soon as the items are found, then resolves to the same items, in order, described. */
  scanPhoto(jpeg: Uint8Array, onBoxes: (items: FoundItem[]) => void): Promise<SeenItem[]>;
  /** Describes what lies in a box that the user drew; what the user said it is overrules the models. */
  readRegion(jpeg: Uint8Array, box: Box, told: Told): Promise<SeenItem>;
  /** Describes a shop's picture in any accepted format, given what its feed says it is. */
  readProduct(bytes: Uint8Array, told: Told): Promise<ProductReading>;
  /** Each item alone on transparency, as WebP. */
  cutOut(jpeg: Uint8Array, items: Pick<FoundItem, 'box' | 'mask'>[]): Promise<Uint8Array[]>;
  /** Where bare skin is, over the whole photo. */
  findSkin(photo: Pixels): Promise<Mask>;
  /** A phrase in the space of `Appearance.embedding`. */
  embedText(text: string): Promise<Float32Array>;
  close(): Promise<void>;
}
