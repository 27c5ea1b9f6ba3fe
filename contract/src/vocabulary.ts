import { z } from 'zod';

export const CATEGORIES = ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'bag', 'accessory'] as const;
export const Category = z.enum(CATEGORIES);
export type Category = z.infer<typeof Category>;

/** Each type, colour and pattern is also a translation key under `garments`. */
export const TYPES_BY_CATEGORY = {
  top: ['t_shirt', 'tank_top', 'shirt', 'blouse', 'polo', 'sweater', 'sweatshirt', 'hoodie'],
  bottom: ['jeans', 'trousers', 'joggers', 'leggings', 'shorts', 'skirt'],
  dress: ['dress', 'evening_dress', 'jumpsuit'],
  outerwear: [
    'jacket',
    'denim_jacket',
    'leather_jacket',
    'blazer',
    'cardigan',
    'vest',
    'coat',
    'trench_coat',
    'puffer',
    'parka',
  ],
  shoes: ['sneakers', 'boots', 'ankle_boots', 'heels', 'sandals', 'flats', 'loafers', 'dress_shoes'],
  bag: ['handbag', 'shoulder_bag', 'tote', 'clutch', 'backpack', 'duffel', 'wallet'],
  accessory: [
    'hat',
    'cap',
    'beanie',
    'scarf',
    'belt',
    'sunglasses',
    'glasses',
    'tie',
    'gloves',
    'watch',
    'necklace',
    'bracelet',
    'earrings',
    'ring',
    'socks',
  ],
} as const satisfies Record<Category, readonly string[]>;

export const GARMENT_TYPES = CATEGORIES.flatMap((category) => TYPES_BY_CATEGORY[category]);
export const GarmentType = z.enum(GARMENT_TYPES);
export type GarmentType = z.infer<typeof GarmentType>;

export const CATEGORY_OF_TYPE = Object.fromEntries(
  CATEGORIES.flatMap((category) => TYPES_BY_CATEGORY[category].map((type) => [type, category])),
) as Record<GarmentType, Category>;

export const COLOR_SWATCHES = {
  black: '#1B1B1D',
  grey: '#8B8C90',
  white: '#F7F7F5',
  cream: '#EFE6D0',
  beige: '#CDB798',
  camel: '#B5834E',
  brown: '#63432C',
  burgundy: '#6B1F2E',
  red: '#C2262E',
  pink: '#EBA3B8',
  orange: '#E5772E',
  yellow: '#EDC93D',
  olive: '#68683C',
  green: '#2F7D4B',
  teal: '#21868C',
  light_blue: '#A3C1DD',
  blue: '#3563AE',
  navy: '#1F2A48',
  purple: '#74479A',
} as const;
export const COLORS = Object.keys(COLOR_SWATCHES) as (keyof typeof COLOR_SWATCHES)[];
export const Color = z.enum(COLORS);
export type Color = z.infer<typeof Color>;

export const PATTERNS = [
  'plain',
  'striped',
  'checked',
  'floral',
  'dotted',
  'animal',
  'camouflage',
  'printed',
  'pleated',
  'quilted',
  'lace',
  'sequined',
] as const;
export const Pattern = z.enum(PATTERNS);
export type Pattern = z.infer<typeof Pattern>;

export const Department = z.enum(['women', 'men', 'unisex']);
export type Department = z.infer<typeof Department>;

export const Season = z.enum(['spring', 'summer', 'autumn', 'winter']);
export type Season = z.infer<typeof Season>;

export const Occasion = z.enum([
  'everyday',
  'work',
  'interview',
  'date',
  'party',
  'wedding',
  'formal',
  'funeral',
  'sport',
  'beach',
  'travel',
]);
export type Occasion = z.infer<typeof Occasion>;

export const StyleTag = z.enum([
  'casual',
  'classic',
  'minimal',
  'sporty',
  'street',
  'romantic',
  'boho',
  'edgy',
]);
export type StyleTag = z.infer<typeof StyleTag>;
