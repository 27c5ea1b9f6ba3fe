import {
  CATEGORY_OF_TYPE,
  COLORS,
  GARMENT_TYPES,
  type GarmentType,
  PATTERNS,
  type WardrobeItem,
} from '@outfit/contract';
import fc from 'fast-check';
import { anItem } from './records';

/** Items from words such as "navy blazer" or "light_blue shirt". */
export const clothes = (...names: string[]): WardrobeItem[] =>
  names.map((name) => {
    const [color, type] = name.split(' ') as [string, GarmentType];
    const id = `00000000-0000-4000-8000-${Buffer.from(name)
      .reduce((hash, byte) => (hash * 31 + byte) % 1e12, 7)
      .toString()
      .padStart(12, '0')}`;
    return anItem({ id, name, color, type, category: CATEGORY_OF_TYPE[type] });
  });

/** Enough for any occasion in any weather. */
export const FULL_WARDROBE = clothes(
  ...['white shirt', 'light_blue shirt', 'black blouse', 'white t_shirt', 'orange t_shirt', 'purple t_shirt'],
  ...['yellow tank_top', 'grey sweater', 'olive sweater', 'pink sweater', 'navy hoodie'],
  ...['blue jeans', 'black trousers', 'beige trousers', 'black skirt', 'beige shorts', 'grey joggers'],
  ...['green dress', 'white dress', 'burgundy evening_dress'],
  ...['navy blazer', 'camel coat', 'beige trench_coat', 'black puffer', 'blue denim_jacket'],
  ...['white sneakers', 'black loafers', 'black heels', 'brown sandals', 'black ankle_boots'],
  ...['black handbag', 'grey backpack', 'red scarf', 'black sunglasses'],
);

const sometimes = <T>(values: fc.Arbitrary<T>) => fc.option(values, { freq: 2 });

/** Any item that the API accepts, with or without the fields that a picture would fill in. */
export const anyItem = fc
  .record({
    id: fc.uuid(),
    type: fc.constantFrom(...GARMENT_TYPES),
    typed: fc.nat(4),
    color: fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...COLORS) }, fc.string()),
    pattern: sometimes(fc.constantFrom(...PATTERNS)),
    warmth: sometimes(fc.integer({ min: 1, max: 5 })),
    formality: sometimes(fc.integer({ min: 1, max: 5 })),
    inWash: fc.nat(9).map((roll) => roll === 5),
    status: fc.nat(9).map((roll) => (roll === 5 ? ('wishlist' as const) : ('owned' as const))),
  })
  .map(({ type, typed, ...fields }) =>
    anItem({ ...fields, name: 'Piece', category: CATEGORY_OF_TYPE[type], type: typed ? type : null }),
  );
