import type { Category } from '@outfit/contract';
import type { Db } from '../db';
import { best } from '../vision/describe/vectors';
import { couldBeExact } from './exact';
import type { Item } from './matching';
import { likeness } from './ranking';
import { nearestProducts, type Neighbour } from './search';

const OTHER_LAYER: Partial<Record<Category, Category>> = { top: 'outerwear', outerwear: 'top' };
const CANDIDATES = 8;
const LEAST_LEAD = 0.05;

async function closestIn(db: Db, { appearance }: Item, category: Category): Promise<Neighbour | undefined> {
  return best(await nearestProducts(db, appearance.embedding, { category }, CANDIDATES), (product) =>
    likeness(appearance, product),
  );
}

/** From behind, a zipped jacket looks like a sweatshirt. When a shop sells the very piece, it takes the shop's word for it. */
export function settleLayers<Worn extends Item & { person: number | null }>(
  db: Db,
  items: Worn[],
): Promise<Worn[]> {
  return Promise.all(
    items.map(async (item) => {
      const category = OTHER_LAYER[item.category];
      if (!category || items.some((other) => other.person === item.person && other.category === category))
        return item;
      const there = await closestIn(db, item, category);
      if (!there || !couldBeExact(item.appearance, there)) return item;
      const here = await closestIn(db, item, item.category);
      if (here && likeness(item.appearance, there) - likeness(item.appearance, here) < LEAST_LEAD)
        return item;
      return {
        ...item,
        category,
        appearance: { ...item.appearance, type: there.appearance.type, typeOdds: undefined },
      };
    }),
  );
}
