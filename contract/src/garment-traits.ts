import type { Category, GarmentType, Season } from './vocabulary';

export interface GarmentTraits {
  /** From 1, for a heatwave, to 5, for frost. */
  warmth: number;
  /** From 1, for the gym, to 5, for a gala. */
  formality: number;
  seasons: Season[];
}

const SEASONS = {
  all: ['spring', 'summer', 'autumn', 'winter'],
  hot: ['summer'],
  warm: ['spring', 'summer'],
  mild: ['spring', 'autumn'],
  notWinter: ['spring', 'summer', 'autumn'],
  notSummer: ['spring', 'autumn', 'winter'],
  cold: ['autumn', 'winter'],
} satisfies Record<string, Season[]>;

type Row = [warmth: number, formality: number, seasons: keyof typeof SEASONS];

const BY_TYPE: Record<GarmentType, Row> = {
  t_shirt: [2, 2, 'all'],
  tank_top: [1, 2, 'warm'],
  shirt: [2, 4, 'all'],
  blouse: [2, 4, 'all'],
  polo: [2, 3, 'notWinter'],
  sweater: [4, 3, 'notSummer'],
  sweatshirt: [3, 2, 'notSummer'],
  hoodie: [4, 1, 'notSummer'],
  jeans: [3, 2, 'all'],
  trousers: [3, 4, 'all'],
  joggers: [3, 1, 'all'],
  leggings: [2, 1, 'all'],
  shorts: [1, 2, 'hot'],
  skirt: [2, 3, 'all'],
  dress: [2, 3, 'all'],
  evening_dress: [2, 5, 'all'],
  jumpsuit: [2, 3, 'all'],
  jacket: [3, 2, 'notSummer'],
  denim_jacket: [2, 2, 'notWinter'],
  leather_jacket: [3, 3, 'mild'],
  blazer: [2, 4, 'all'],
  cardigan: [2, 3, 'all'],
  vest: [1, 3, 'mild'],
  coat: [4, 4, 'cold'],
  trench_coat: [3, 4, 'mild'],
  puffer: [5, 2, 'cold'],
  parka: [5, 2, 'cold'],
  sneakers: [3, 2, 'all'],
  boots: [4, 3, 'cold'],
  ankle_boots: [4, 3, 'notSummer'],
  heels: [2, 5, 'all'],
  sandals: [1, 2, 'hot'],
  flats: [2, 3, 'notWinter'],
  loafers: [3, 4, 'all'],
  dress_shoes: [3, 5, 'all'],
  handbag: [3, 4, 'all'],
  shoulder_bag: [3, 3, 'all'],
  tote: [3, 3, 'all'],
  clutch: [3, 5, 'all'],
  backpack: [3, 2, 'all'],
  duffel: [3, 1, 'all'],
  wallet: [3, 3, 'all'],
  hat: [2, 2, 'warm'],
  cap: [2, 1, 'notWinter'],
  beanie: [5, 2, 'cold'],
  scarf: [4, 3, 'notSummer'],
  belt: [3, 3, 'all'],
  sunglasses: [1, 3, 'warm'],
  glasses: [3, 3, 'all'],
  tie: [3, 5, 'all'],
  gloves: [5, 3, 'cold'],
  watch: [3, 3, 'all'],
  necklace: [3, 4, 'all'],
  bracelet: [3, 3, 'all'],
  earrings: [3, 4, 'all'],
  ring: [3, 3, 'all'],
  socks: [3, 2, 'all'],
};

/** What a piece of this type is usually like; with no type, the middle of its category. */
export function defaultTraits(category: Category, type?: GarmentType | null): GarmentTraits {
  const [warmth, formality, seasons] = type
    ? BY_TYPE[type]
    : [category === 'top' || category === 'dress' ? 2 : 3, 3, 'all' as const];
  return { warmth, formality, seasons: [...SEASONS[seasons]] };
}
