import type { Category, GarmentType } from './vocabulary';

export interface Worn {
  category: Category;
  type?: GarmentType | null;
}

/** Types that share a place on the body, or that are layered over others of their category. */
const PLACE_OF_TYPE: Partial<Record<GarmentType, string>> = {
  sweater: 'pullover',
  sweatshirt: 'pullover',
  hoodie: 'pullover',
  blazer: 'light_layer',
  cardigan: 'light_layer',
  vest: 'light_layer',
  hat: 'head',
  cap: 'head',
  beanie: 'head',
  sunglasses: 'eyes',
  glasses: 'eyes',
};

export const placeOnBody = ({ category, type }: Worn): string =>
  (type && PLACE_OF_TYPE[type]) ?? (category === 'accessory' && type ? type : category);

/** Whether two pieces cannot be worn together. Accessories of unknown type go with anything. */
export function competes(a: Worn, b: Worn): boolean {
  const places = [placeOnBody(a), placeOnBody(b)];
  if (places[0] === places[1]) return places[0] !== 'accessory';
  return places.includes('dress') && (places.includes('top') || places.includes('bottom'));
}

/** A top and a bottom, or a dress; two to eight pieces; one piece for each place on the body, layers aside. */
export function isWearable(pieces: readonly Worn[]): boolean {
  const has = (category: Category): boolean => pieces.some((piece) => piece.category === category);
  return (
    pieces.length >= 2 &&
    pieces.length <= 8 &&
    (has('dress') || (has('top') && has('bottom'))) &&
    pieces.every((piece, index) => pieces.slice(0, index).every((other) => !competes(piece, other)))
  );
}
