import type { Color, GarmentType, Occasion } from '@outfit/contract';

export interface DressCode {
  formality: [least: number, most: number];
  prefer: GarmentType[];
  never: GarmentType[];
  /** Only these colours, and a white shirt. */
  colors?: Color[];
}

const GYM: GarmentType[] = ['joggers', 'leggings', 'hoodie', 'cap', 'duffel'];
const WEEKEND: GarmentType[] = [...GYM, 'shorts', 'sweatshirt', 'denim_jacket', 'backpack', 'beanie'];
const EVENING: GarmentType[] = ['evening_dress', 'clutch'];

export const DRESS_CODES: Record<Occasion, DressCode> = {
  everyday: { formality: [2, 3], prefer: ['jeans', 'sneakers'], never: [...EVENING, 'tie', 'duffel'] },
  work: {
    formality: [3, 4],
    prefer: ['shirt', 'blouse', 'trousers', 'blazer', 'loafers', 'tote', 'watch'],
    never: [...GYM, ...EVENING, 'shorts'],
  },
  interview: {
    formality: [4, 5],
    prefer: ['shirt', 'blouse', 'trousers', 'blazer', 'loafers', 'dress_shoes', 'watch'],
    never: [...WEEKEND, ...EVENING, 'tank_top', 'sandals', 'sunglasses', 'hat'],
  },
  date: {
    formality: [3, 4],
    prefer: ['dress', 'blouse', 'shirt', 'skirt', 'leather_jacket', 'earrings'],
    never: [...GYM, 'evening_dress', 'tie'],
  },
  party: {
    formality: [3, 5],
    prefer: ['dress', 'jumpsuit', 'heels', 'leather_jacket', 'clutch', 'earrings'],
    never: [...GYM, 'backpack', 'sunglasses', 'tote'],
  },
  wedding: {
    formality: [4, 5],
    prefer: ['dress', 'evening_dress', 'blazer', 'heels', 'dress_shoes', 'clutch', 'tie', 'earrings'],
    never: [...WEEKEND, 'jeans', 't_shirt', 'sneakers', 'tote'],
  },
  formal: {
    formality: [4, 5],
    prefer: ['evening_dress', 'blazer', 'heels', 'dress_shoes', 'clutch', 'tie', 'necklace'],
    never: [...WEEKEND, 'jeans', 't_shirt', 'polo', 'sneakers', 'tote', 'sunglasses', 'hat'],
  },
  funeral: {
    formality: [4, 5],
    prefer: ['blazer', 'coat', 'trousers', 'tie'],
    never: [...WEEKEND, ...EVENING, 'tank_top', 'sandals'],
    colors: ['black', 'navy', 'grey', 'brown'],
  },
  sport: {
    formality: [1, 2],
    prefer: ['joggers', 'leggings', 'shorts', 't_shirt', 'hoodie', 'sneakers', 'cap', 'duffel'],
    // prettier-ignore
    never: [
      'jeans', 'skirt', 'dress', 'jumpsuit', 'sweater', 'denim_jacket', 'leather_jacket', 'cardigan', 'vest', 'sandals',
      'flats', 'boots', 'ankle_boots', 'shoulder_bag', 'tote', 'belt', 'hat', 'bracelet', 'ring', 'scarf',
    ],
  },
  beach: {
    formality: [1, 3],
    prefer: ['shorts', 'dress', 'tank_top', 'sandals', 'hat', 'sunglasses', 'tote'],
    never: [...EVENING, 'heels', 'boots', 'ankle_boots', 'dress_shoes', 'blazer', 'tie', 'leather_jacket'],
  },
  travel: {
    formality: [2, 3],
    prefer: ['jeans', 'sneakers', 'cardigan', 'backpack', 'shoulder_bag'],
    never: [...EVENING, 'heels', 'tie'],
  },
};
