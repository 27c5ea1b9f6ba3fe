import type { GarmentType } from '@outfit/contract';
import { colorDistance } from '../vision/describe/color';
import type { Appearance } from '../vision/describe/types';
import type { Neighbour } from './search';

export interface Ranked extends Neighbour {
  /** 1 for the very same picture. */
  similarity: number;
}

const WEIGHTS = { look: 0.55, type: 0.15, color: 0.3 };
/** The colour difference at which colour stops counting in a product's favour. */
const OTHER_COLOR = 40;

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

/** Best first. */
export function rank(item: Appearance, neighbours: Neighbour[]): Ranked[] {
  return neighbours
    .map((neighbour) => {
      const { type, lab } = neighbour.appearance;
      const similarity =
        WEIGHTS.look * neighbour.cosine +
        WEIGHTS.type * typeAgreement(item, type) +
        WEIGHTS.color * Math.max(0, 1 - colorDistance(item.lab, lab) / OTHER_COLOR);
      return { ...neighbour, similarity: Number(similarity.toFixed(4)) };
    })
    .sort((a, b) => b.similarity - a.similarity);
}
