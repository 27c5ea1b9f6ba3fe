import { CATEGORIES, type Occasion, type Piece, type SuggestedDay } from '@outfit/contract';
import { briefFor, type Closet, type Wearing } from './closet';
import type { Day } from './composer/brief';
import type { Garment } from './composer/garment';
import type { Stock } from './stock';
import { type Outfit, suggestOutfit } from './suggest';
import { mainPlan, occasionOf, type OccasionReader } from './week';

/** What it costs to pack one more piece. */
const ONE_MORE = -1.6;
/** After a week of looks, a trip starts them again. */
const LOOKS_BEFORE_LAUNDRY = 7;
const WEARS_OF_A_TOP = 2;

interface Trip {
  days: Day[];
  occasion: Occasion;
  seed: number;
  readOccasion: OccasionReader;
}

export async function packFor(
  closet: Closet,
  stock: Stock,
  { days, occasion: usual, seed, readOccasion }: Trip,
): Promise<{ pieces: Piece[]; days: SuggestedDay[] }> {
  const packed = new Map<string, Garment>();
  const worn: Wearing[] = [];
  const suggested: SuggestedDay[] = [];
  const pack = (garments: readonly Garment[]): void =>
    garments.forEach((garment) => packed.set(garment.id, garment));
  // An ordinary day's plan was made for home, so only events come along.
  const events = {
    ...closet,
    planned: closet.planned.filter(({ plan }) => plan.kind === 'event' || plan.label),
  };
  for (const { date } of days) pack(mainPlan(events, date)?.garments ?? []);

  function dress(day: Day, occasion: Occasion, recent: Wearing[]): Promise<Outfit> {
    const wears = (id: string, among: Wearing[]): number =>
      among.filter(({ garments }) => garments.some((garment) => garment.id === id)).length;
    const favour = ({ id, category }: Garment): number => {
      const isStale = wears(id, worn.slice(-1)) > 0 || wears(id, recent) >= WEARS_OF_A_TOP;
      if ((category === 'top' || category === 'dress') && isStale) return 2 * ONE_MORE;
      return packed.has(id) ? 0 : ONE_MORE * (category === 'bag' && packed.size === 0 ? 0 : 1);
    };
    const taken = recent.map(({ garments }) => garments);
    return suggestOutfit(
      closet,
      stock,
      briefFor(closet, day, { occasion, seed, taken, favour, daysFromWear: new Map() }),
    );
  }

  for (const day of days) {
    const planned = mainPlan(events, day.date);
    const occasion = planned ? await occasionOf(planned, closet, readOccasion) : usual;
    const outfit = planned?.look
      ? { garments: planned.garments, look: planned.look, reasons: [{ key: 'reasons.planned' }], missing: [] }
      : await dress(day, occasion, worn.slice(1 - LOOKS_BEFORE_LAUNDRY));
    // Wearing a look twice beats shopping for a trip.
    const repeats = !planned?.look && (!outfit.look || outfit.garments.some(({ toBuy }) => toBuy));
    const { garments, ...suggestion } = repeats ? await dress(day, occasion, []) : outfit;
    pack(garments);
    worn.push({ date: day.date, garments });
    const planId = planned?.plan.id ?? null;
    suggested.push({
      date: day.date,
      occasion,
      weather: day.weather,
      planId,
      kept: !!planned?.look,
      ...suggestion,
    });
  }

  const inOrder = [...packed.values()].sort(
    (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category),
  );
  return { pieces: inOrder.map(({ piece }) => ({ ...piece, placement: null })), days: suggested };
}
