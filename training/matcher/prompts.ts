import { COLORS, GARMENT_TYPES, PATTERNS, type GarmentType, type Pattern } from '@outfit/contract';

/** Types whose own name is too wide, too narrow or has another meaning. */
const TYPE_NAMES: Partial<Record<GarmentType, string[]>> = {
  t_shirt: ['t-shirt', 'long sleeve t-shirt'],
  tank_top: ['tank top', 'camisole top'],
  shirt: ['button-up shirt', 'collared shirt'],
  polo: ['polo shirt'],
  sweater: ['knit sweater', 'jumper'],
  jeans: ['pair of jeans', 'pair of denim jeans'],
  trousers: ['pair of trousers', 'pair of chino pants'],
  joggers: ['pair of jogger sweatpants'],
  leggings: ['pair of leggings'],
  shorts: ['pair of shorts'],
  evening_dress: ['evening gown'],
  jumpsuit: ['jumpsuit', 'playsuit'],
  jacket: ['jacket', 'zip-up jacket'],
  blazer: ['blazer', 'suit jacket'],
  vest: ['waistcoat', 'gilet'],
  coat: ['wool coat', 'long coat'],
  puffer: ['puffer jacket'],
  sneakers: ['pair of sneakers'],
  boots: ['pair of tall boots'],
  ankle_boots: ['pair of ankle boots'],
  heels: ['pair of high heel pumps'],
  sandals: ['pair of sandals', 'pair of heeled sandals'],
  flats: ['pair of ballet flats'],
  loafers: ['pair of loafers'],
  dress_shoes: ['pair of leather lace-up shoes'],
  shoulder_bag: ['shoulder bag', 'crossbody bag'],
  tote: ['tote bag'],
  clutch: ['clutch bag'],
  duffel: ['duffel bag'],
  hat: ['brimmed hat'],
  cap: ['baseball cap'],
  sunglasses: ['pair of sunglasses'],
  glasses: ['pair of eyeglasses'],
  tie: ['necktie'],
  gloves: ['pair of gloves'],
  watch: ['wrist watch'],
  earrings: ['pair of earrings'],
  ring: ['finger ring'],
  socks: ['pair of socks'],
};

const PATTERN_NAMES: Partial<Record<Pattern, string[]>> = {
  plain: ['plain', 'solid colour'],
  checked: ['checked', 'plaid'],
  floral: ['floral print'],
  dotted: ['polka dot'],
  animal: ['leopard print', 'animal print'],
  printed: ['graphic print', 'patterned'],
  sequined: ['sequin'],
};

const CLOTHING = [
  'a person wearing an outfit',
  'a group of people',
  'a portrait of a person',
  'a fashion post on social media',
  'a piece of clothing',
  'a shirt',
  'a sweater',
  'a pair of trousers',
  'a pair of shorts',
  'a dress',
  'a skirt',
  'a jacket',
  'a pair of shoes',
  'a handbag',
  'a backpack',
  'a wallet',
  'a hat',
  'a scarf',
  'a belt',
  'a necktie',
  'a pair of gloves',
  'a pair of socks',
  'a pair of sunglasses',
  'a wrist watch',
  'earrings',
  'a necklace',
  'a ring',
];

const NOT_CLOTHING = [
  'an animal',
  'a pet',
  'a bird',
  'a plant',
  'food',
  'a drink',
  'a landscape',
  'a building',
  'a room',
  'furniture',
  'a vehicle',
  'a page of text',
  'a logo',
  'a chart',
  'an electronic device',
  'a tool',
  'kitchenware',
  'a bottle',
  'cosmetics',
  'a toy',
  'a book',
  'sports equipment',
  'a rug',
  'curtains',
  'bedding',
  'a towel',
  'a gift card',
  'an image not available placeholder',
  'a household object',
];

/** Ways to picture one garment. What sets them apart is left out of embeddings. */
const SETTINGS = [
  'a product photo of a * on a white background',
  'a street style photo of a person wearing a *',
  'a blurry low resolution photo of a *',
  'a * lying on the floor',
];

/** Summer, then winter. */
const SEASONS = [
  ['summer', 'beach', 'linen'],
  ['winter', 'wool'],
];

const spoken = (key: string): string => key.replaceAll('_', ' ');
const photosOf = (things: string[]): string[][] => things.map((thing) => [`a photo of ${thing}.`]);

/** Each row's phrases are averaged into one vector. */
export const PROMPTS: Record<string, string[][]> = {
  types: GARMENT_TYPES.map((type) =>
    (TYPE_NAMES[type] ?? [spoken(type)]).flatMap((name) => [
      `a photo of a ${name}.`,
      `a person wearing a ${name}.`,
      name.replace('pair of ', ''),
    ]),
  ),
  patterns: PATTERNS.map((pattern) =>
    (PATTERN_NAMES[pattern] ?? [pattern]).flatMap((name) =>
      ['top', 'skirt', 'jacket', 'bag'].map((garment) => `a ${name} ${garment}`),
    ),
  ),
  colors: COLORS.map((color) =>
    ['top', 'skirt', 'jacket', 'bag'].map((garment) => `a ${spoken(color)} ${garment}`),
  ),
  seasons: SEASONS.map((words) =>
    words.flatMap((word) => ['top', 'skirt', 'shoes', 'bag'].map((garment) => `${word} ${garment}`)),
  ),
  settings: SETTINGS.map((setting) =>
    ['top', 'pair of trousers', 'jacket', 'pair of shoes'].map((garment) => setting.replace('*', garment)),
  ),
  clothing: photosOf(CLOTHING),
  notClothing: photosOf(NOT_CLOTHING),
};
