import { type Color, GARMENT_TYPES, type GarmentType } from '@outfit/contract';
import type { Lab } from '../../vision/describe/types';
import { dot } from '../../vision/describe/vectors';
import { characterAmong } from './character';
import { type Garment, isOneOf } from './garment';

const NEUTRALS: Color[] = ['black', 'grey', 'white', 'cream', 'beige', 'camel', 'brown', 'navy'];

/** Blue denim is worn like a neutral. */
export const isNeutral = (garment: Garment): boolean =>
  !garment.color || NEUTRALS.includes(garment.color) || isOneOf(garment, ['jeans', 'denim_jacket']);

export const isPatterned = ({ pattern }: Garment): boolean =>
  !!pattern && !['plain', 'pleated', 'quilted', 'lace'].includes(pattern);

const hueOf = ([, a, b]: Lab): number => (Math.atan2(b, a) * 180) / Math.PI;
const chromaOf = ([, a, b]: Lab): number => Math.hypot(a, b);

const LOUD_CHROMA = 35;
export const isLoud = (garment: Garment): boolean =>
  !isNeutral(garment) && !!garment.lab && chromaOf(garment.lab) > LOUD_CHROMA;

/** 1 for the same colour, falling to 0 for an unrelated one. */
export const colorEcho = (a: Garment, b: Garment): number =>
  a.lab && b.lab
    ? Math.exp(-Math.hypot((a.lab[0] - b.lab[0]) / 2, a.lab[1] - b.lab[1], a.lab[2] - b.lab[2]) / 14)
    : 0;

/** Two strong colours fight unless they are neighbours on the colour wheel. */
function colorClash(a: Garment, b: Garment): number {
  if (!a.lab || !b.lab || isNeutral(a) || isNeutral(b)) return 0;
  const apart = 180 - Math.abs(Math.abs(hueOf(a.lab) - hueOf(b.lab)) - 180);
  const strength = Math.min(1, Math.min(chromaOf(a.lab), chromaOf(b.lab)) / 30);
  return strength * Math.min(1, apart / 50);
}

const TRACK: GarmentType[] = ['joggers', 'leggings'];
const WINTER: GarmentType[] = ['coat', 'puffer', 'parka', 'beanie', 'gloves', 'scarf'];

/** Each type on the left looks wrong with each on the right. */
const MISMATCHES: [GarmentType[], GarmentType[]][] = [
  [
    ['joggers'],
    ['shirt', 'blouse', 'blazer', 'heels', 'loafers', 'dress_shoes', 'boots', 'ankle_boots', 'flats'],
  ],
  [TRACK, ['belt', 'polo', 'dress_shoes', 'handbag', 'vest']],
  [['shorts'], ['dress_shoes', ...WINTER]],
  [['sandals', 'hat'], WINTER],
  [
    ['hoodie', 'sweatshirt'],
    ['heels', 'dress_shoes', 'cardigan', 'vest', 'necklace', 'blazer', 'belt'],
  ],
  [['sweater'], ['cardigan', 'vest', 'belt']],
  [['belt'], ['dress', 'jumpsuit', 'skirt']],
  [['evening_dress'], ['sneakers', 'loafers', 'denim_jacket', 'parka', 'vest', 'belt']],
  [['denim_jacket'], ['jeans']],
  [
    ['blazer', 'cardigan'],
    ['jacket', 'denim_jacket', 'leather_jacket'],
  ],
  [['tie'], ['dress', 'evening_dress', 'jumpsuit', 'skirt', 'jeans', 'necklace', 'heels', 'earrings']],
];

const MISMATCHED = new Map(
  GARMENT_TYPES.map((type) => [
    type,
    MISMATCHES.flatMap(([left, right]) => [
      ...(left.includes(type) ? right : []),
      ...(right.includes(type) ? left : []),
    ]),
  ]),
);

/** Nobody would wear these two together. */
export function isMismatch(a: Garment, b: Garment): boolean {
  const needsShirt = (tie: Garment, top: Garment): boolean =>
    tie.type === 'tie' && top.category === 'top' && top.type !== 'shirt';
  const departments = [a.department, b.department];
  return (
    isOneOf(b, MISMATCHED.get(a.type!)) ||
    needsShirt(a, b) ||
    needsShirt(b, a) ||
    (departments.includes('men') && departments.includes('women'))
  );
}

/** The cosine of two unit vectors; 0 when either piece has no picture. */
export const resemblance = (a?: Float32Array, b?: Float32Array): number => (a && b ? dot(a, b) : 0);

/** What colour, pattern, season and type say of a pair. */
function byRules(a: Garment, b: Garment): number {
  const stepsApart = (trait: 'formality' | 'warmth', free: number): number =>
    Math.max(0, Math.abs(a[trait] - b[trait]) - free);
  return (
    0.2 * (a.summery ?? 0) * (b.summery ?? 0) +
    0.25 * colorEcho(a, b) -
    0.5 * colorClash(a, b) -
    0.4 * Number(isPatterned(a) && isPatterned(b)) -
    0.12 * stepsApart('formality', 1) -
    0.12 * stepsApart('warmth', 2) -
    0.5 * Number(isMismatch(a, b))
  );
}

/** How well a piece goes with the rest of a look, from about -1 to 1. */
export type Fit = (garment: Garment, others: readonly Garment[]) => number;

export function fitAmong(pool: readonly Garment[]): Fit {
  const characterOf = characterAmong(pool);
  // A search meets the same pair in many drafts.
  const pairs = new Map<Garment, Map<Garment, number>>();
  function compatibility(a: Garment, b: Garment): number {
    const known = pairs.get(a) ?? pairs.set(a, new Map()).get(a)!;
    if (!known.has(b)) known.set(b, 2 * resemblance(characterOf(a), characterOf(b)) + byRules(a, b));
    return known.get(b)!;
  }
  return (garment, others) =>
    others.reduce((sum, other) => sum + compatibility(garment, other), 0) / (others.length || 1);
}
