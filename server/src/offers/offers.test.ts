import type { Color, Offer, Refinement } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { openTestPlatform } from '../../test/support';
import { productRow, type ProductRow } from '../../test/support/products';
import { products, shops } from '../shops/tables';
import { labOfColor } from '../vision/describe/color';
import { type Appearance, EMBEDDING_SIZE, type Shade } from '../vision/describe/types';
import { matchItem, offersFor, refineItem, searchProducts, settleCategories } from '.';
import type { Item } from './matching';
import type { Preferences } from './selection';

const platform = await openTestPlatform();
const { db } = platform;
afterAll(() => platform.close());

function skirtIn(color: Color, ...others: Color[]): Omit<Appearance, 'embedding'> {
  const shades = [color, ...others].map((name): Shade => [...labOfColor(name), 100 / (1 + others.length)]);
  return {
    type: 'skirt',
    color,
    lab: labOfColor(color),
    pattern: 'plain',
    palettes: { item: shades, crop: shades },
  };
}
const [skirt, green] = [skirtIn('navy'), skirtIn('green')];
/** The same shade, but photographed elsewhere. */
const elsewhere = { ...skirt, palettes: { item: skirt.palettes!.item, crop: green.palettes!.crop } };
const item: Item = {
  category: 'bottom',
  appearance: { ...skirt, embedding: new Float32Array(EMBEDDING_SIZE).fill(1, 0, 1) },
};

let shopIds: Record<'north' | 'south' | 'sample', string>;
let axis = 0;

beforeEach(async () => {
  await db.delete(shops);
  const made = await db
    .insert(shops)
    .values(['north', 'south', 'sample'].map((name) => ({ name, source: name, sample: name === 'sample' })))
    .returning();
  shopIds = Object.fromEntries(made.map(({ name, id }) => [name, id])) as typeof shopIds;
});

/** A product whose embedding has this cosine to the item's. */
async function stock(productId: string, cosine: number, fields: Partial<ProductRow> = {}) {
  const embedding = Array<number>(EMBEDDING_SIZE).fill(0);
  embedding[0] = cosine;
  embedding[1 + (axis++ % (EMBEDDING_SIZE - 1))] = Math.sqrt(1 - cosine ** 2);
  await db
    .insert(products)
    .values(productRow({ shopId: shopIds.north, productId, embedding, appearance: elsewhere, ...fields }));
}

const shown = async (preferences: Preferences = {}) =>
  (await offersFor(db, [await matchItem(db, item, preferences)], preferences))[0]!;
const names = (offers: Offer[]) => offers.map((offer) => offer.productId);
const closest = async () => (await shown()).sort((a, b) => b.similarity - a.similarity)[0]!.productId;
const exact = async () => names((await shown()).filter((offer) => offer.matchType === 'exact'));
const refined = (refinement: Refinement) =>
  refineItem({ db, embedText: platform.vision.embedText }, item, refinement, { language: 'en' });

describe('offers', () => {
  it('are the twelve closest, with the cheapest good one in each currency among them', async () => {
    for (let n = 0; n < 20; n++) await stock(`near-${n}`, 0.5 - n / 200, { price: `${60 + n}.00` });
    await stock('bargain', 0.35, { price: '9.00' });
    await stock('dollars', 0.35, { price: '99.00', currency: 'USD' });
    await stock('cheap but unlike', 0, { price: '1.00', appearance: green });
    expect(names(await shown({ currency: 'USD' }))).toEqual([
      'dollars',
      'bargain',
      ...Array.from({ length: 10 }, (_, n) => `near-${n}`),
    ]);
  });

  it('rank the right type and colour above a closer outline', async () => {
    await stock('right', 0.4);
    await stock('shorts', 0.5, { appearance: { ...elsewhere, type: 'shorts' } });
    await stock('green', 0.5, { appearance: green });
    expect(await closest()).toBe('right');
  });

  it("trust a feed's type more than a guessed one", async () => {
    await stock('guessed', 0.45, { appearance: { ...elsewhere, typeOdds: { skirt: 0.6, shorts: 0.4 } } });
    await stock('named', 0.4);
    expect(await closest()).toBe('named');
  });

  it('put a two-tone piece first even when this view shows only its lesser colour', async () => {
    await stock('two-tone', 0.65, { appearance: skirtIn('white', 'navy') });
    await stock('plain', 0.65);
    expect(await closest()).toBe('two-tone');
  });

  it('are never padded, except by the sample shop, which is never exact', async () => {
    await stock('unlike', 0.05, { appearance: { ...green, type: 'shorts' } });
    expect(await shown()).toEqual([]);
    await stock('far drawing', 0, { shopId: shopIds.sample, appearance: { ...green, type: 'shorts' } });
    await stock('near drawing', 1, { shopId: shopIds.sample });
    expect(names(await shown()).sort()).toEqual(['far drawing', 'near drawing']);
    expect(await exact()).toEqual([]);
  });

  it('show a product that a shop lists twice only once', async () => {
    await stock('first', 0.5, { pictureId: 'a'.repeat(32) });
    await stock('again', 0.5, { pictureId: 'a'.repeat(32) });
    expect(await shown()).toHaveLength(1);
  });

  it('keep to the category, the department and the current embedder', async () => {
    await stock('women', 0.5);
    await stock('men', 0.5, { department: 'men' });
    await stock('unisex', 0.5, { department: 'unisex' });
    await stock('dress', 0.5, { category: 'dress' });
    await stock('stale', 0.5, { embedderId: 'earlier' });
    expect(names(await shown({ department: 'men' })).sort()).toEqual(['men', 'unisex']);
    expect(await shown()).toHaveLength(3);
  });

  it("show today's price and stock for matches made earlier", async () => {
    await stock('reduced', 0.5);
    await stock('sold out', 0.5);
    const matches = await matchItem(db, item);
    await db.update(products).set({ price: '20.00' }).where(eq(products.productId, 'reduced'));
    await db.update(products).set({ inStock: false }).where(eq(products.productId, 'sold out'));
    expect(await offersFor(db, [matches, []])).toMatchObject([
      [{ productId: 'reduced', price: '20.00' }],
      [],
    ]);
  });
});

describe('an exact match', () => {
  it('spreads to the same GTIN at another shop, whatever its picture', async () => {
    await stock('here', 0.95, { identityKeys: ['gtin:1'], appearance: skirt });
    await stock('there', 0.1, { identityKeys: ['gtin:1'], shopId: shopIds.south, price: '40.00' });
    await stock('similar', 0.6, { price: '10.00' });
    expect(names(await shown())).toEqual(['there', 'here', 'similar']);
    expect(await exact()).toEqual(['there', 'here']);
  });

  it('is claimed for a piece that is worn elsewhere, when it looks much the same', async () => {
    await stock('worn', 0.7);
    await stock('alike', 0.5);
    expect(await exact()).toEqual(['worn']);
  });

  it('is not claimed when another design is as close', async () => {
    await stock('one', 0.9, { appearance: skirt });
    await stock('other', 0.89, { appearance: skirt });
    expect(await exact()).toEqual([]);
  });

  it('is not claimed for another colour, or for a mere likeness', async () => {
    await stock('green', 0.95, { appearance: green });
    expect(await exact()).toEqual([]);
    await stock('like', 0.5);
    expect(await exact()).toEqual([]);
  });
});

it('offers only its own kind of accessory', async () => {
  const scarf: Item = { category: 'accessory', appearance: { ...item.appearance, type: 'scarf' } };
  await stock('scarf', 0.3, { category: 'accessory', appearance: { ...skirt, type: 'scarf' } });
  await stock('belt', 0.5, { category: 'accessory', appearance: { ...skirt, type: 'belt' } });
  expect(names((await offersFor(db, [await matchItem(db, scarf)]))[0]!)).toEqual(['scarf']);
});

it('renames a top that is plainly a jacket on sale, unless it is worn under one', async () => {
  const top = { category: 'top', person: 0, appearance: { ...item.appearance, type: 'sweatshirt' } } as const;
  await stock('sweater', 0.5, { category: 'top' });
  await stock('jacket', 0.8, { category: 'outerwear', appearance: { ...skirt, type: 'jacket' } });
  expect(await settleCategories(db, [top])).toMatchObject([
    { category: 'outerwear', appearance: { type: 'jacket' } },
  ]);
  expect(
    await settleCategories<Item & { person: number }>(db, [top, { ...top, category: 'outerwear' }]),
  ).toMatchObject([{ category: 'top' }, {}]);
  await stock('closer sweater', 0.8, { category: 'top', appearance: skirt });
  expect(await settleCategories(db, [top])).toEqual([top]);
});

it('renames a close-up of a dress on sale, but not a top that is worn with a bottom', async () => {
  const top: Item & { person: number } = { ...item, category: 'top', person: 0 };
  await stock('dress', 0.7, { category: 'dress', appearance: { ...skirt, type: 'dress' } });
  expect(await settleCategories(db, [top])).toMatchObject([{ category: 'dress' }]);
  const separates = [top, { ...item, person: 0 }];
  expect(await settleCategories(db, separates)).toEqual(separates);
});

describe('refining', () => {
  beforeEach(async () => {
    await stock('best', 0.95, { price: '80.00', appearance: skirt });
    await stock('cheap', 0.6, { price: '29.50', shopId: shopIds.south });
    await stock('dear', 0.65, { price: '120.00', department: 'men' });
    await stock('dollars', 0.6, { price: '5.00', currency: 'USD' });
    await stock('green', 0.6, { price: '90.00', appearance: green });
  });

  it('narrows by budget, shop and department', async () => {
    expect(names(await refined({ budget: { price: '80', currency: 'EUR' } }))).toEqual(['best', 'cheap']);
    expect(names(await refined({ shopId: shopIds.south }))).toEqual(['cheap']);
    expect(names(await refined({ department: 'men' }))).toEqual(['dear']);
    expect(await refined({ shopId: 'no such shop' })).toEqual([]);
  });

  it("gives what is cheaper than the best match, in that match's currency, with the saving", async () => {
    expect(await refined({ cheaper: true })).toMatchObject([{ productId: 'cheap', saving: '50.50' }]);
  });

  it('changes or rules out a colour, and then claims nothing exact', async () => {
    for (const words of ['in green', 'not navy']) {
      expect(await refined({ words })).toMatchObject([{ productId: 'green', matchType: 'alternative' }]);
    }
  });
});

it('searches by type, colour and budget, with or without an embedding', async () => {
  await stock('far', 0.2);
  await stock('near', 0.8);
  await stock('green', 0.9, { appearance: green });
  await stock('jeans', 0.9, { type: 'jeans' });
  await stock('dear', 0.9, { price: '50.01' });
  const query = {
    category: 'bottom',
    types: ['skirt'],
    colors: ['navy'],
    budget: { price: '50', currency: 'EUR' },
    limit: 5,
  } as const;
  const found = await searchProducts(db, { ...query, embedding: item.appearance.embedding });
  expect(names(found.map(({ offer }) => offer))).toEqual(['near', 'far']);
  expect(await searchProducts(db, query)).toHaveLength(2);
});
