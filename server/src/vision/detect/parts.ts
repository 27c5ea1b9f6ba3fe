import { CATEGORIES, type Category } from '@outfit/contract';

/** What the parser tells apart, in the order of training/detector/subjects.py. */
export const PARTS = [
  'background',
  'skin',
  'hair',
  'hosiery',
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'hat',
  'glasses',
  'belt',
  'scarf',
  'tie',
  'gloves',
  'necklace',
  'wristwear',
  'trinket',
] as const;
export type Part = (typeof PARTS)[number];

/** The parts that are shown as items. */
export const ITEM_PARTS = PARTS.slice(PARTS.indexOf('top'));

export const categoryOf = (part: Part): Category =>
  CATEGORIES.find((category) => category === part) ?? 'accessory';
