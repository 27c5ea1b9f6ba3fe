import type { BodyType } from '@outfit/contract';
import type { Wearer } from './brief';
import { type Garment, isOneOf } from './garment';

type Look = readonly Garment[];

/** A cut or length that suits a figure. Its key is its reason. */
export interface FigureRule {
  key: string;
  holds(look: Look): boolean;
}

/** How much lighter the top is than the bottom; NaN when either is unknown, which fails every comparison. */
function topLighterBy(look: Look): number {
  const lightness = (category: string): number =>
    look.find((garment) => garment.category === category)?.lab?.[0] ?? NaN;
  return lightness('top') - lightness('bottom');
}

const isColumn = (look: Look): boolean =>
  look.some(({ category }) => category === 'dress') || Math.abs(topLighterBy(look)) < 22;

const has = (look: Look, ...types: NonNullable<Garment['type']>[]): boolean =>
  look.some((garment) => isOneOf(garment, types));

const SHORTER: FigureRule[] = [
  { key: 'reasons.longLine', holds: isColumn },
  { key: 'reasons.shortJacket', holds: (look) => has(look, 'jacket', 'denim_jacket', 'leather_jacket') },
];

const TALLER: FigureRule[] = [
  { key: 'reasons.contrast', holds: (look) => Math.abs(topLighterBy(look)) > 35 },
  { key: 'reasons.longCoat', holds: (look) => has(look, 'coat', 'trench_coat', 'parka') },
];

const BY_BODY_TYPE: Record<BodyType, FigureRule> = {
  triangle: { key: 'reasons.lighterTop', holds: (look) => topLighterBy(look) > 20 },
  inverted_triangle: { key: 'reasons.darkerTop', holds: (look) => topLighterBy(look) < -15 },
  hourglass: {
    key: 'reasons.waist',
    holds: (look) => has(look, 'dress', 'jumpsuit', 'skirt', 'belt', 'trench_coat'),
  },
  rectangle: {
    key: 'reasons.shape',
    holds: (look) => has(look, 'blazer', 'belt', 'jacket', 'denim_jacket', 'leather_jacket', 'vest'),
  },
  oval: { key: 'reasons.openLayer', holds: (look) => has(look, 'cardigan', 'blazer', 'coat', 'trench_coat') },
};

export function figureRules({ heightCm, bodyType, genderPresentation }: Wearer): FigureRule[] {
  const [short, tall] = genderPresentation === 'masculine' ? [170, 186] : [163, 175];
  const byHeight = !heightCm ? [] : heightCm <= short ? SHORTER : heightCm >= tall ? TALLER : [];
  return [...byHeight, ...(bodyType ? [BY_BODY_TYPE[bodyType]] : [])];
}
