import { competes, isWearable, type Suggestion } from '@outfit/contract';
import { briefFor, type Closet } from './closet';
import type { Day } from './composer/brief';
import { colorEcho, isPatterned, resemblance } from './composer/compatibility';
import type { Garment } from './composer/garment';
import type { Stock } from './stock';
import { lackOf, lookOf, suggestOutfit } from './suggest';

/** Reached by the same type in about the same colour, or by a picture that is much the same. */
const ALIKE = 0.75;
/** Reached by the same type or the same colour. */
const STANDS_IN = 0.3;

function likeness(seen: Garment, owned: Garment): number {
  const sameType = owned.type === null ? 0.6 : Number(owned.type === seen.type);
  const color = Math.max(colorEcho(seen, owned), 0.85 * Number(seen.color === owned.color));
  const otherPattern = owned.pattern !== null && isPatterned(seen) !== isPatterned(owned);
  return (
    0.4 * sameType +
    0.5 * color +
    0.4 * resemblance(seen.embedding, owned.embedding) -
    0.25 * Number(otherPattern)
  );
}

function nearest(seen: Garment, owned: readonly Garment[], least: number): Garment | undefined {
  const [best] = owned
    .filter(
      ({ category, type }) => category === seen.category && (category !== 'accessory' || type === seen.type),
    )
    .map((garment) => ({ garment, score: likeness(seen, garment) }))
    .sort((a, b) => b.score - a.score);
  return best && best.score >= least ? best.garment : undefined;
}

export const ownedAlike = (seen: Garment, { owned }: Closet): Garment | undefined =>
  nearest(seen, owned, ALIKE);

/** Each seen piece's nearest owned one; a seen piece's `offer` is what to buy where there is none. */
export async function recreateOutfit(
  seen: readonly Garment[],
  closet: Closet,
  stock: Stock,
  day: Day,
): Promise<Suggestion> {
  const standIns: Garment[] = [];
  const missing: Suggestion['missing'] = [];
  for (const garment of seen) {
    const free = closet.available.filter(
      (owned) => !standIns.some((other) => other === owned || competes(other, owned)),
    );
    const standIn = nearest(garment, free, STANDS_IN);
    if (standIn && standIns.length < 6) standIns.push(standIn);
    else if (!standIn && garment.category !== 'accessory')
      missing.push({ category: garment.category, type: garment.type!, offer: garment.piece.offer ?? null });
  }

  const reasons = [...(standIns.length > 0 ? [{ key: 'reasons.nearest' }] : []), ...missing.map(lackOf)];
  if (isWearable(standIns)) return { look: lookOf(standIns), reasons, missing };
  // The photo shows half an outfit, or the wardrobe matches only half: the composer does the rest.
  const favour = (owned: Garment): number =>
    3 *
    Math.max(0, ...seen.filter(({ category }) => category === owned.category).map((g) => likeness(g, owned)));
  const { look } = await suggestOutfit(closet, stock, briefFor(closet, day, { locked: standIns, favour }));
  return { look, reasons, missing };
}
