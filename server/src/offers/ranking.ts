import type { GarmentType } from '@outfit/contract';
import { colorDistance } from '../vision/describe/color';
import type { Appearance } from '../vision/describe/types';
import type { Neighbour } from './search';

export interface Ranked extends Neighbour {
  /** 1 for the very same picture. */
  similarity: number;
}

const WEIGHTS = { look: 2 / 3, type: 2 / 15, color: 1 / 5 };
/** Each colour difference of this size cuts a product's credit for colour to about a third. */
const COLOR_FALLOFF = 20;
/** Garments that are merely alike seldom pass this cosine, so beyond it looks outweigh type and colour, which are easily misread. */
const TELLING_COSINE = 0.5;
const COSINE_THAT_SETTLES_TYPE = 0.7;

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

/** The part of similarity that does not depend on what the item is called. */
export function likeness(item: Appearance, { cosine, appearance }: Neighbour): number {
  const look = cosine / 2 + Math.max(0, cosine - TELLING_COSINE);
  return (
    WEIGHTS.look * look + WEIGHTS.color * Math.exp(-colorDistance(item.lab, appearance.lab) / COLOR_FALLOFF)
  );
}

/** Best first. */
export function rank(item: Appearance, neighbours: Neighbour[]): Ranked[] {
  return neighbours
    .map((neighbour) => {
      const byLooks = (neighbour.cosine - TELLING_COSINE) / (COSINE_THAT_SETTLES_TYPE - TELLING_COSINE);
      const type = Math.max(typeAgreement(item, neighbour.appearance.type), Math.min(1, byLooks));
      return {
        ...neighbour,
        similarity: Number((likeness(item, neighbour) + WEIGHTS.type * type).toFixed(4)),
      };
    })
    .sort((a, b) => b.similarity - a.similarity);
}
