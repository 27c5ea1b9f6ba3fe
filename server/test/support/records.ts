import { randomUUID } from 'node:crypto';
import type { Offer, Plan, Stylebook, WardrobeItem } from '@outfit/contract';

const synced = () => ({ id: randomUUID(), updatedAt: new Date().toISOString() });

export const anItem = (fields: Partial<WardrobeItem> = {}): WardrobeItem => ({
  ...synced(),
  ...{ name: 'White shirt', category: 'top', color: 'white', status: 'owned' },
  ...fields,
});

export const aStylebook = (items: WardrobeItem[], fields: Partial<Stylebook> = {}): Stylebook => ({
  ...synced(),
  title: 'Monday best',
  occasion: 'everyday',
  looks: [{ id: randomUUID(), name: '', pieces: items.map(({ id }) => ({ wardrobeItemId: id, note: '' })) }],
  ...fields,
});

export const aPlan = (date: string, fields: Partial<Plan> = {}): Plan => ({
  ...synced(),
  date,
  kind: 'everyday',
  ...fields,
});

export const anOffer = (fields: Partial<Offer> = {}): Offer => ({
  ...{
    id: randomUUID(),
    productId: 'coat-1',
    shopId: randomUUID(),
    title: 'Wool coat',
    brand: 'Norr',
    store: 'Norr',
  },
  ...{
    price: '120.00',
    currency: 'EUR',
    priceReadAt: new Date().toISOString(),
    url: 'https://shop.example/coat',
  },
  ...{ imageUrl: '', matchType: 'exact', similarity: 1, sample: false },
  ...fields,
});
