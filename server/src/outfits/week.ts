import { daysBetween, type Occasion, type SuggestedDay } from '@outfit/contract';
import { briefFor, type Closet, type Planned, type Wearing } from './closet';
import type { Day } from './composer/brief';
import type { Stock } from './stock';
import { suggestOutfit } from './suggest';

/** Looks planned this near to a day are not suggested for it. */
const NO_REPEAT_DAYS = 7;

/** The plan that a day should be dressed for: one that has no look yet, and an event before all others. */
export function mainPlan({ planned }: Closet, date: string): Planned | undefined {
  const weight = ({ look, plan }: Planned): number => 2 * Number(!look) + Number(plan.kind === 'event');
  return planned.filter((each) => each.date === date).sort((a, b) => weight(b) - weight(a))[0];
}

export type OccasionReader = (label: string, wearer: Closet['wearer']) => Promise<Occasion | undefined>;

export const occasionOf = async (
  { occasion, plan }: Planned,
  closet: Closet,
  read: OccasionReader,
): Promise<Occasion> =>
  occasion ??
  (plan.label ? await read(plan.label, closet.wearer) : undefined) ??
  (plan.kind === 'event' ? 'party' : 'everyday');

export async function suggestDays(
  closet: Closet,
  stock: Stock,
  { days, seed, readOccasion }: { days: Day[]; seed: number; readOccasion: OccasionReader },
): Promise<SuggestedDay[]> {
  const entries = await Promise.all(
    days.map(async (day) => {
      const planned = mainPlan(closet, day.date);
      return {
        day,
        planned,
        occasion: planned ? await occasionOf(planned, closet, readOccasion) : 'everyday',
      };
    }),
  );
  const nearby = closet.planned.filter(({ date }) =>
    days.some((day) => Math.abs(daysBetween(day.date, date)) < NO_REPEAT_DAYS),
  );
  const inRange = nearby.filter(({ date }) => days.some((day) => day.date === date));

  const chosen: Wearing[] = [];
  const suggested: SuggestedDay[] = [];
  // Events choose first, so that an ordinary Monday does not take the only dress.
  entries.sort((a, b) => Number(a.occasion === 'everyday') - Number(b.occasion === 'everyday'));
  for (const { day, planned, occasion } of entries) {
    const common = { date: day.date, occasion, weather: day.weather, planId: planned?.plan.id ?? null };
    if (planned?.look) {
      suggested.push({
        ...common,
        kept: true,
        look: planned.look,
        reasons: [{ key: 'reasons.planned' }],
        missing: [],
      });
      continue;
    }
    const avoiding = (wearings: Wearing[]): ReturnType<typeof suggestOutfit> => {
      const taken = [...wearings, ...chosen].map(({ garments }) => garments);
      return suggestOutfit(closet, stock, briefFor(closet, day, { occasion, seed, taken }, chosen));
    };
    let outfit = await avoiding(nearby);
    // A small wardrobe may repeat last week, though never this one.
    const ranOut = !outfit.look || outfit.missing.length > 0;
    if (ranOut && nearby.length > inRange.length) outfit = await avoiding(inRange);
    const { garments, ...suggestion } = outfit;
    chosen.push({ date: day.date, garments });
    suggested.push({ ...common, kept: false, ...suggestion });
  }
  return suggested.sort((a, b) => a.date.localeCompare(b.date));
}
