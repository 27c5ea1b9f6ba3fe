import {
  capitalise,
  type Category,
  defaultTraits,
  type DetectedItem,
  garmentLabel,
  type Offer,
  pictureScanItem,
  type WardrobeItem,
} from '@outfit/contract';
import { randomUUID } from 'expo-crypto';
import type { AppThunk } from '..';
import { currentLanguage, i18n } from '../../i18n';
import { call } from '../../services/api';
import { selectUserId } from '../deviceSlice';
import { type Draft, editRecords } from './edits';

type Tags = Pick<WardrobeItem, 'category' | 'type' | 'pattern'> & { color?: string | null };

export const garmentName = (garment: Tags): string =>
  capitalise(garmentLabel(garment, i18n.t), currentLanguage());

/** An owned item with the name and traits that its tags suggest. */
export function newItem({ category, type, color, pattern }: Tags, imageUrl: string): Draft<'wardrobe'> {
  return {
    id: randomUUID(),
    name: garmentName({ category, type, color, pattern }),
    status: 'owned',
    createdAt: new Date().toISOString(),
    ...{ category, type, color: color ?? '', pattern, imageUrl },
    ...defaultTraits(category, type),
  };
}

/** The server swaps the shop's picture for a copy of our own when the item syncs. */
const itemFromOffer = (offer: Offer, tags: Tags): Draft<'wardrobe'> => ({
  ...newItem(tags, offer.imageUrl),
  name: offer.title,
  offerId: offer.id,
  offer,
  price: offer.price,
  currency: offer.currency,
});

/** It takes the detected item's id, by which Results knows that it is saved. */
async function itemFromScan({ scanId, id }: DetectedItem): Promise<Draft<'wardrobe'>> {
  const garment = await call(pictureScanItem, { body: { scanId, itemId: id } });
  return { ...newItem(garment, garment.imageUrl), id };
}

export type WardrobeSource =
  { item: DetectedItem; offer?: Offer } | { offer: Offer; category: Category; type?: Tags['type'] };

/** Saves an offer, which works offline, or else the scan's own cut-out of the item. */
export const addToWardrobe =
  (source: WardrobeSource, status: WardrobeItem['status'] = 'wishlist'): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    let item: Draft<'wardrobe'>;
    if (!('item' in source)) item = itemFromOffer(source.offer, source);
    else item = source.offer ? itemFromOffer(source.offer, source.item) : await itemFromScan(source.item);
    if (selectUserId(getState()) === userId) dispatch(editRecords({ wardrobe: [{ ...item, status }] }));
  };
