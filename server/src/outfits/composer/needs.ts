import {
  type Category,
  CATEGORY_OF_TYPE,
  defaultTraits,
  type Department,
  type GarmentType,
  TYPES_BY_CATEGORY,
} from '@outfit/contract';
import { isCoat, lacksBlazer, needsCoat } from './balance';
import { type Brief } from './brief';
import { type Garment, isOneOf } from './garment';
import { isRefused, isUnsuitable, suitability } from './suitability';

/** One place on the body that the wardrobe cannot fill well, and the types that would, best first. */
export interface Need {
  category: Category;
  types: [GarmentType, ...GarmentType[]];
  /** The look is fine without it. */
  optional?: boolean;
}

export const WOMENSWEAR: GarmentType[] = [
  'dress',
  'evening_dress',
  'jumpsuit',
  'skirt',
  'blouse',
  'heels',
  'flats',
];
const MOST_TYPES = 3;

function typical(category: Category, type: GarmentType): Garment {
  const unknown = { color: null, lab: null, pattern: null };
  return {
    id: type,
    category,
    type,
    ...defaultTraits(category, type),
    ...unknown,
    toBuy: true,
    piece: { note: '' },
  };
}

function needOf(category: Category, brief: Brief, department?: Department): Need[] {
  const suits = suitability(brief);
  // Unless the wearer is known to want them, the type that is named is one that anybody wears.
  const score = (garment: Garment): number =>
    suits(garment) - Number(department !== 'women' && isOneOf(garment, WOMENSWEAR));
  const [first, ...rest] = TYPES_BY_CATEGORY[category]
    .map((type) => typical(category, type))
    .filter((garment) => !isUnsuitable(garment, brief) && !isRefused(garment, brief))
    .filter((garment) => !(department === 'men' && isOneOf(garment, WOMENSWEAR)))
    .filter((garment) => category !== 'outerwear' || isCoat(garment))
    .sort((a, b) => score(b) - score(a))
    .slice(0, MOST_TYPES)
    .map(({ type }) => type!);
  return first ? [{ category, types: [first, ...rest] }] : [];
}

function lackingCore(owned: readonly Garment[], brief: Brief): Category[] {
  const has = (category: Category): boolean =>
    [
      ...brief.locked,
      ...owned.filter((garment) => !isRefused(garment, brief) && !isUnsuitable(garment, brief)),
    ].some((garment) => garment.category === category);
  const lacking = (['top', 'bottom'] as const).filter((category) => !has(category));
  // With both at hand, every combination is taken, and one more top makes the most new ones.
  return lacking.length > 0 ? lacking : ['top'];
}

/** What to buy, given the best look that the wardrobe makes, if it makes one. */
export function findNeeds(
  look: readonly Garment[] | undefined,
  owned: readonly Garment[],
  brief: Brief,
  department?: Department,
): Need[] {
  const atHand = look ?? [...brief.locked, ...owned.filter((garment) => !isRefused(garment, brief))];
  const good = atHand.filter((garment) => brief.locked.includes(garment) || !isUnsuitable(garment, brief));
  const has = (category: Category): boolean => good.some((garment) => garment.category === category);

  const categories: Category[] = [];
  if (look)
    categories.push(...(has('dress') ? [] : (['top', 'bottom'] as const).filter((part) => !has(part))));
  else if (!brief.locked.some(({ category }) => category === 'dress'))
    categories.push(...lackingCore(owned, brief));
  const dressInstead = categories.length === 2 ? needOf('dress', brief, department) : [];
  if (!has('shoes')) categories.push('shoes');
  if (needsCoat(brief) && !good.some(isCoat)) categories.push('outerwear');

  const blazer: Need[] = lacksBlazer(good, brief) ? [{ category: 'outerwear', types: ['blazer'] }] : [];
  const asked = (brief.wishes.wantTypes ?? [])
    .filter((type) => !atHand.some((garment) => garment.type === type))
    .map((type): Need => ({ category: CATEGORY_OF_TYPE[type], types: [type] }));
  return [
    ...categories.flatMap((category) => needOf(category, brief, department)),
    ...[...dressInstead, ...blazer, ...asked].map((need) => ({ ...need, optional: true })),
  ];
}
