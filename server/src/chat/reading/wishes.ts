import { CATEGORY_OF_TYPE, type Color, type GarmentType } from '@outfit/contract';
import type { Wishes } from '../../outfits/composer/brief';
import { classifyGarment } from '../../shops/rules/garment';
import { ruledOut } from './negation';
import { type Spot, spotsOf, type Spotted, unexplained } from './spotting';

/** Shops know more names for clothes than our own strings do: "pants", "trainers", "jumper". */
function shopWords(spotted: Spotted): (Pick<Spot, 'start' | 'end'> & { value: string })[] {
  return [...unexplained(spotted).matchAll(/\p{L}{4,}/gu)].flatMap(({ 0: word, index }) => {
    const named = classifyGarment(word, []);
    return 'type' in named && named.type
      ? [{ value: named.type, start: index, end: index + word.length }]
      : [];
  });
}

/**
 * The types and colours that a message asks for or rules out. Unless it is `aboutPieces`, words that
 * are often something else ("watch", "ring", "rock") count only when ruled out.
 */
export function readWishes(
  spotted: Spotted,
  aboutPieces: boolean,
): Required<Omit<Wishes, 'warmth' | 'formality'>> {
  const ours = spotsOf(spotted, 'type');
  const types = [...ours, ...shopWords(spotted)];
  const sure = aboutPieces
    ? types
    : ours.filter(({ value }) => CATEGORY_OF_TYPE[value as GarmentType] !== 'accessory');
  const colors = spotsOf(spotted, 'color');
  const unwanted = ruledOut(spotted, [...types, ...colors]);
  const pick = <Value>(spots: typeof types, negated: boolean): Value[] => [
    ...new Set(
      spots.filter((each) => unwanted.includes(each) === negated).map(({ value }) => value as Value),
    ),
  ];
  return {
    wantTypes: pick<GarmentType>(sure, false).slice(0, 3),
    avoidTypes: pick<GarmentType>(types, true),
    wantColors: pick<Color>(colors, false),
    avoidColors: pick<Color>(colors, true),
  };
}
