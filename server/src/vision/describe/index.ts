import type { Box, GarmentType } from '@outfit/contract';
import { loadImageEncoder, loadTextEncoder, type TextEncoder } from '../models/siglip';
import type { ModelStore } from '../models/store';
import { WHOLE, type Pixels } from '../photo/pixels';
import type { FoundItem, Told } from '../types';
import { Heads, type Classification } from './heads';
import { CONTEXT_MARGIN, shareOutGrids, sightItem } from './item';
import { readProduct } from './product';
import type { Appearance, ProductReading } from './types';
import { unstretched, widen } from './view';

const GLANCE_GRID = 9;

export type ItemToDescribe = Pick<FoundItem, 'category' | 'box' | 'mask'> & {
  type?: GarmentType;
  person?: number | null;
};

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
  const glance = async (photo: Pixels, box: Box): Promise<Float32Array> =>
    encoder.pool(await encoder.tokens(await unstretched(photo, box, GLANCE_GRID)));

  return {
    describeItems(photo, items) {
      const grids = shareOutGrids(items.map((item) => item.category));
      return Promise.all(
        items.map(async (item, index) => {
          const sighting = await sightItem(encoder, photo, item, grids[index]!);
          // With no body for scale, trousers that are squeezed into a square look like shorts.
          const shape =
            item.person === null ? await glance(photo, widen(item.box, CONTEXT_MARGIN)) : sighting.pooled;
          return {
            appearance: heads.appearance(sighting, item.category, item.type, shape),
            agreement: heads.classify(shape).categories[item.category],
          };
        }),
      );
    },
    classify: async (photo, box = WHOLE) => heads.classify(await glance(photo, box)),
    readProduct: (picture, told) => readProduct(encoder, heads, picture, told),
    async embedText(text) {
      encodeText ??= await loadTextEncoder(store, threads);
      return heads.embedText(await encodeText(text));
    },
  };
}
