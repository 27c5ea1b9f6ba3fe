import { randomUUID } from 'node:crypto';
import { type Gap, type Look, type Money, type Reason, type Suggestion } from '@outfit/contract';
import type { Closet } from './closet';
import type { Brief } from './composer/brief';
import { composeLook } from './composer/compose';
import { explain } from './composer/explain';
import { coreOf, type Garment, isOneOf } from './composer/garment';
import { findNeeds, type Need, WOMENSWEAR } from './composer/needs';
import { isUnsuitable, isWrongForWeather, TO_BUY } from './composer/suitability';
import type { Stock } from './stock';

export interface Outfit extends Suggestion {
  garments: readonly Garment[];
}

export interface Shopping {
  /** Puts offers in the look wherever they suit better than what is owned. */
  freely?: boolean;
  /** For all of a look's offers together. */
  budget?: Money;
}

export const lookOf = (garments: readonly Garment[]): Look => ({
  id: randomUUID(),
  name: '',
  pieces: garments.map(({ piece }) => piece),
});

export const lackOf = ({ type }: Pick<Gap, 'type'>): Reason => ({
  key: 'reasons.missing',
  values: { typeKey: `garments.type.${type}` },
});

/** Equal shares, so that whatever is picked stays within the whole. A dress stands for a top and a bottom. */
function shareOf(budget: Money, need: Need, needs: Need[]): Money {
  const shares = needs.filter(({ category, optional }) => !(optional && category === 'dress')).length || 1;
  const own = need.category === 'dress' ? Math.min(2, shares) : 1;
  return { ...budget, price: (Math.floor((100 * Number(budget.price) * own) / shares) / 100).toFixed(2) };
}

function gapsOf(needs: Need[], stocks: Garment[][], bought: readonly Garment[]): Gap[] {
  const dressBought = bought.some(({ category }) => category === 'dress');
  const gaps = needs.flatMap(({ category, types, optional }, index) => {
    const chosen = bought.find((garment) => isOneOf(garment, types));
    if (!chosen && (optional || (dressBought && (category === 'top' || category === 'bottom')))) return [];
    const garment = chosen ?? stocks[index]![0];
    return [{ category, type: garment?.type ?? types[0], offer: garment?.piece.offer ?? null }];
  });
  return [...new Map(gaps.map((gap) => [gap.type, gap])).values()];
}

/** The one way to a look: from the wardrobe first, and from the shops for what it lacks. */
export async function suggestOutfit(
  { available, department }: Pick<Closet, 'available' | 'department'>,
  stock: Stock,
  brief: Brief,
  { freely, budget }: Shopping = {},
): Promise<Outfit> {
  const own = composeLook(available, brief);
  const needs = findNeeds(own, available, brief, department);
  const [beside] = [...brief.locked, ...coreOf(own ?? [])];
  const stocks = await Promise.all(
    needs.map(async (need) => {
      const found = await stock({ need, department, beside, budget: budget && shareOf(budget, need, needs) });
      return found.filter((garment) => !isUnsuitable(garment, brief));
    }),
  );

  // A layer that the wardrobe lacks competes with going without, and not with owned pieces.
  // Clothes that anybody wears come first for a wearer of whom nothing is known.
  const favour = (garment: Garment): number =>
    (brief.favour?.(garment) ?? 0) +
    (garment.toBuy && garment.category === 'outerwear' ? 0.5 - TO_BUY : 0) -
    Number(garment.toBuy && !department && isOneOf(garment, WOMENSWEAR));
  const offered = [...new Map(stocks.flat().map((garment) => [garment.id, garment])).values()];
  const mixed = offered.length > 0 ? composeLook([...available, ...offered], { ...brief, favour }) : own;
  const missing = gapsOf(needs, stocks, mixed?.filter((garment) => offered.includes(garment)) ?? []);

  const defiesForecast =
    brief.day.weather && coreOf(own ?? []).some((garment) => isWrongForWeather(garment, brief));
  const garments = (freely || defiesForecast ? (mixed ?? own) : (own ?? mixed)) ?? [];
  const reasons = [...(garments.length > 0 ? explain(garments, brief) : []), ...missing.map(lackOf)];
  return { garments, look: garments.length > 0 ? lookOf(garments) : null, reasons, missing };
}
