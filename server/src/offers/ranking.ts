import type { GarmentType } from '@outfit/contract';
import { colorDistance } from '../vision/describe/color';
import { paletteGap } from '../vision/describe/palette';
import type { Appearance } from '../vision/describe/types';
import type { Neighbour } from './search';

export interface Ranked extends Neighbour {
  /** 1 for the very same picture. */
  similarity: number;
  /** The evidence that it is the very piece, up to 1. */
  sameness: number;
}

const WEIGHTS = { look: 0.33, type: 0.15, color: 0.18 };
/** Each colour difference of this size cuts a product's credit for colour to about a third. */
const COLOR_FALLOFF = 20;
const PALETTE_FALLOFF = 10;
/** Garments that are merely alike seldom reach this range. Across it sameness takes over from type and main colour, which change with the view. */
const TELLING_SAMENESS = { from: 0.45, to: 0.55 };
/** A product's type counts for less when its picture, and not its feed, gave it. */
const TRUST_IN_GUESSED_TYPE = 0.8;

/** Types that shops and shoppers name loosely, so that one half-answers a search for another. */
const KIN: GarmentType[][] = [
  ['t_shirt', 'tank_top'],
  ['shirt', 'blouse'],
  ['sweater', 'sweatshirt', 'hoodie'],
  ['trousers', 'joggers', 'leggings'],
  ['dress', 'evening_dress'],
  ['jacket', 'denim_jacket', 'leather_jacket'],
  ['coat', 'trench_coat', 'parka', 'puffer'],
  ['boots', 'ankle_boots'],
  ['flats', 'loafers', 'dress_shoes'],
  ['handbag', 'shoulder_bag', 'tote', 'clutch'],
  ['hat', 'cap', 'beanie'],
  ['sunglasses', 'glasses'],
];

/** From 0 to 1: how well a product of this type answers the item, given doubt about what the item is. */
export function typeAgreement(item: Pick<Appearance, 'type' | 'typeOdds'>, type: GarmentType): number {
  const odds = item.typeOdds ?? { [item.type]: 1 };
  const fit = (candidate: GarmentType): number => {
    const kin = KIN.find((group) => group.includes(candidate)) ?? [candidate];
    return kin.reduce((sum, other) => sum + (odds[other] ?? 0) * (other === candidate ? 1 : 0.5), 0);
  };
  return Math.min(1, fit(type) / fit(item.type));
}

/** How good an alternative the product is, up to about two thirds. */
function likeness(item: Appearance, { cosine, appearance }: Neighbour): number {
  const { type, typeOdds, lab } = appearance;
  const ofType = typeOdds
    ? TRUST_IN_GUESSED_TYPE *
      Object.entries(typeOdds).reduce(
        (sum, [guess, odds]) => sum + odds * typeAgreement(item, guess as GarmentType),
        0,
      )
    : typeAgreement(item, type);
  const ofColor = Math.exp(-colorDistance(item.lab, lab) / COLOR_FALLOFF);
  return WEIGHTS.look * cosine + WEIGHTS.type * ofType + WEIGHTS.color * ofColor;
}

/** Half looks and half shades. Those around the garment count too: a shop's other photos show it with the same things. */
function samenessOf({ palettes }: Appearance, { cosine, appearance }: Neighbour): number {
  if (!palettes || !appearance.palettes) return 0;
  const { item, crop } = appearance.palettes;
  const gap = (paletteGap(palettes.item, item) + paletteGap(palettes.crop, crop)) / 2;
  return (cosine + Math.exp(-gap / PALETTE_FALLOFF)) / 2;
}

/** Best first. */
export function rank(item: Appearance, neighbours: Neighbour[]): Ranked[] {
  const { from, to } = TELLING_SAMENESS;
  return neighbours
    .map((neighbour) => {
      const sameness = samenessOf(item, neighbour);
      const telling = Math.min(1, Math.max(0, (sameness - from) / (to - from)));
      const similarity = telling * sameness + (1 - telling) * likeness(item, neighbour);
      return { ...neighbour, sameness, similarity: Number(similarity.toFixed(4)) };
    })
    .sort((a, b) => b.similarity - a.similarity);
}
