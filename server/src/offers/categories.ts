import type { Category } from '@outfit/contract';
import type { Db } from '../db';
import { best } from '../vision/describe/vectors';
import type { Item } from './matching';
import { rank, type Ranked } from './ranking';
import { nearestProducts } from './search';

/** From behind, a zipped jacket looks like a sweatshirt; in a close-up, a dress looks like a top, or a long skirt like a dress. */
const MISTAKEN_FOR: Partial<Record<Category, Category[]>> = {
  top: ['outerwear', 'dress'],
  outerwear: ['top'],
  bottom: ['dress'],
  dress: ['top', 'bottom'],
};
/** An item is not of the category on the left when its wearer also has one of those on the right. */
const RULED_OUT_BY: Partial<Record<Category, Category[]>> = {
  top: ['top'],
  outerwear: ['outerwear'],
  bottom: ['bottom'],
  dress: ['dress', 'top', 'bottom'],
};
const CANDIDATES = 8;
const LEAST_SAMENESS = 0.55;
const LEAST_LEAD = 0.05;

type Found = Ranked & { category: Category };

async function surestIn(db: Db, { appearance }: Item, categories: Category[]): Promise<Found | undefined> {
  const found = await Promise.all(
    categories.map(async (category) =>
      rank(appearance, await nearestProducts(db, appearance.embedding, { category }, CANDIDATES)).map(
        (product) => ({ ...product, category }),
      ),
    ),
  );
  return best(found.flat(), (product) => product.sameness);
}

/** When a shop sells the very piece under another category, the item takes the shop's word for it. */
export function settleCategories<Worn extends Item & { person: number | null }>(
  db: Db,
  items: Worn[],
): Promise<Worn[]> {
  return Promise.all(
    items.map(async (item) => {
      const alsoWorn = items.filter((other) => other !== item && other.person === item.person);
      const possible = (MISTAKEN_FOR[item.category] ?? []).filter(
        (category) => !alsoWorn.some((other) => RULED_OUT_BY[category]!.includes(other.category)),
      );
      const there = await surestIn(db, item, possible);
      if (!there || there.sameness < LEAST_SAMENESS) return item;
      const here = await surestIn(db, item, [item.category]);
      if (here && there.sameness - here.sameness < LEAST_LEAD) return item;
      return {
        ...item,
        category: there.category,
        appearance: { ...item.appearance, type: there.appearance.type, typeOdds: undefined },
      };
    }),
  );
}
