import type { Box, GarmentType } from '@outfit/contract';
import { loadImageEncoder, loadTextEncoder, type TextEncoder } from '../models/siglip';
import type { ModelStore } from '../models/store';
import { WHOLE, type Pixels } from '../photo/pixels';
import type { FoundItem, Told } from '../types';
import { Heads, type Classification } from './heads';
import { shareOutGrids, sightItem } from './item';
import { readProduct } from './product';
import type { Appearance, ProductReading } from './types';
import { viewOf } from './view';

const GLANCE_GRID = 7;

export type ItemToDescribe = Pick<FoundItem, 'category' | 'box' | 'mask'> & { type?: GarmentType };

export interface Description {
  appearance: Appearance;
  /** How likely this model finds the item's category, from 0 to 1. */
  agreement: number;
}

export interface Describer {
  /** Give all of a photo's items at once, since they share one budget of time. */
  describeItems(photo: Pixels, items: ItemToDescribe[]): Promise<Description[]>;
  /** A quick look at the whole photo, or at a box. */
  classify(photo: Pixels, box?: Box): Promise<Classification>;
  readProduct(picture: Pixels, told: Told): Promise<ProductReading>;
  embedText(text: string): Promise<Float32Array>;
}

export async function loadDescriber(store: ModelStore, threads: number): Promise<Describer> {
  const encoder = await loadImageEncoder(store, threads);
  const heads = new Heads();
  let encodeText: TextEncoder | undefined;

  return {
    describeItems(photo, items) {
      const grids = shareOutGrids(items.map((item) => item.category));
      return Promise.all(
        items.map(async (item, index) => {
          const sighting = await sightItem(encoder, photo, item, grids[index]!);
          return {
            appearance: heads.appearance(sighting, item.category, item.type),
            agreement: heads.classify(sighting.pooled).categories[item.category],
          };
        }),
      );
    },
    async classify(photo, box = WHOLE) {
      return heads.classify(await encoder.pool(await encoder.tokens(await viewOf(photo, box, GLANCE_GRID))));
    },
    readProduct: (picture, told) => readProduct(encoder, heads, picture, told),
    async embedText(text) {
      encodeText ??= await loadTextEncoder(store, threads);
      return heads.embedText(await encodeText(text));
    },
  };
}
