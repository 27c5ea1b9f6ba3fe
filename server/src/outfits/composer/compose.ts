import { CATEGORIES, competes, isWearable, placeOnBody } from '@outfit/contract';
import { balance, isCoat } from './balance';
import type { Brief } from './brief';
import { type Fit, fitAmong, isMismatch } from './compatibility';
import { coreOf, type Garment, keyOf } from './garment';
import { isRefused, isUnsuitable, suitability } from './suitability';

interface Draft {
  garments: readonly Garment[];
  /** Of the pieces and pairs; the look's balance is added when drafts are ranked. */
  score: number;
}

interface Slot {
  takes(garment: Garment): boolean;
  /** What filling it is worth by itself. */
  worth: number;
  /** May take an unsuitable piece, when there is no other. */
  needed?: true;
}

const PAIR_WEIGHT = 1.6;
const SAME_CORE = -3;
const MISMATCH = -2;
const MOST_PIECES = 8;
/** Things that people wear whatever the outfit. */
const UNSTYLED = ['wallet', 'socks', 'glasses'];

/** Past a point, pieces that are more alike go no better together: that way lies white from head to toe. */
function harmonyAmong(pool: readonly Garment[]): Fit {
  const fit = fitAmong(pool);
  return (garment, others) => PAIR_WEIGHT * Math.min(0.3, fit(garment, others));
}

const isAccessory = ({ category }: Garment): boolean => category === 'accessory';

const SLOTS: Slot[] = [
  { takes: isCoat, worth: -0.8 },
  { takes: (garment) => placeOnBody(garment) === 'light_layer', worth: -0.75 },
  { takes: ({ category }) => category === 'shoes', worth: 20, needed: true },
  { takes: ({ category }) => category === 'bag', worth: 0.4 },
  { takes: isAccessory, worth: -0.2 },
  { takes: isAccessory, worth: -0.55 },
];

/** A beam search: the best cores, then one slot after another, keeping `width` drafts at each step. */
function search(pool: readonly Garment[], brief: Brief, harmony: Fit, width: number): Garment[] | undefined {
  const suits = suitability(brief);
  const balanceOf = balance(brief);
  const scores = new Map(pool.map((garment) => [garment, suits(garment)]));
  const ranked = pool.toSorted((a, b) => scores.get(b)! - scores.get(a)!);
  const shortlist = (takes: Slot['takes']): Garment[] =>
    ranked
      .filter((garment) => takes(garment) && !brief.locked.some((other) => competes(garment, other)))
      .slice(0, width);

  function add(draft: Draft, garment: Garment, worth: number): Draft {
    const mismatch = draft.garments.some((other) => isMismatch(garment, other)) ? MISMATCH : 0;
    const gain = scores.get(garment)! + harmony(garment, draft.garments) + mismatch;
    return { garments: [...draft.garments, garment], score: draft.score + worth + gain };
  }

  const best = (drafts: Draft[], layered: boolean): Draft[] =>
    drafts
      .map((draft) => ({ draft, total: draft.score + balanceOf(draft.garments, layered) }))
      .sort((a, b) => b.total - a.total)
      .slice(0, 2 * width)
      .map(({ draft }) => draft);

  function fill(drafts: Draft[], category: string, worth: (garment: Garment) => number = () => 0): Draft[] {
    if (brief.locked.some((garment) => garment.category === category)) return drafts;
    const choices = shortlist((garment) => garment.category === category);
    return drafts.flatMap((draft) => choices.map((garment) => add(draft, garment, worth(garment))));
  }

  const start: Draft[] = [{ garments: brief.locked, score: 0 }];
  // Tops and bottoms combine in so many ways that their best pair would otherwise win every day.
  const isDressDue =
    brief.taken.length >= 2 &&
    !brief.taken
      .slice(-2)
      .flat()
      .some(({ category }) => category === 'dress');
  // A dress fills two places, so its faults count twice, and its merits up to a point.
  const dresses = fill(start, 'dress', (dress) => Math.min(scores.get(dress)!, 0.5) + (isDressDue ? 1 : 0.3));
  const takenCores = new Set(brief.taken.map((look) => keyOf(coreOf(look))));
  const cores = [...fill(fill(start, 'top'), 'bottom'), ...dresses].map(({ garments, score }) => ({
    garments,
    score: score + (takenCores.has(keyOf(coreOf(garments))) ? SAME_CORE : 0),
  }));

  const takenLooks = new Set(brief.taken.map((look) => keyOf(clothesOf(look))));
  let drafts = best(cores, false);
  for (const slot of SLOTS) {
    const choices = shortlist(
      (garment) => slot.takes(garment) && (slot.needed || !isUnsuitable(garment, brief)),
    );
    if (choices.length === 0 && !slot.needed) continue;
    let next = drafts.flatMap((draft) => {
      const open = choices.filter(
        (garment) => !draft.garments.some((g) => g === garment || competes(g, garment)),
      );
      const filled = draft.garments.length < MOST_PIECES ? open.map((g) => add(draft, g, slot.worth)) : [];
      if (slot.needed && filled.length > 0) return filled;
      // Only the best few of each draft go on, so that one core cannot crowd out the rest.
      return [draft, ...best(filled, true).slice(0, Math.ceil(width / 4))];
    });
    if (slot.needed) next = next.filter(({ garments }) => !takenLooks.has(keyOf(clothesOf(garments))));
    drafts = best(next, true);
  }
  return drafts
    .find(({ garments }) => isWearable(garments))
    ?.garments.toSorted((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
}

/** Another bag or belt does not make another look. */
const clothesOf = (look: readonly Garment[]): Garment[] =>
  look.filter(({ category }) => category !== 'bag' && category !== 'accessory');

/** The best wearable look that is not taken, or none when the pool has no more. */
export function composeLook(garments: readonly Garment[], brief: Brief): Garment[] | undefined {
  const pool = garments.filter(
    (garment) =>
      !isRefused(garment, brief) &&
      !UNSTYLED.includes(garment.type!) &&
      !brief.locked.some(({ id }) => id === garment.id),
  );
  const harmony = harmonyAmong(garments);
  return (
    search(pool, brief, harmony, 8) ?? (brief.taken.length > 0 ? search(pool, brief, harmony, 32) : undefined)
  );
}

/** The pool's pieces that could stand in for `replaced` beside the brief's locked pieces, best first. */
export function rankSwaps(pool: readonly Garment[], replaced: Garment, brief: Brief): Garment[] {
  const suits = suitability(brief);
  const balanceOf = balance(brief);
  const harmony = harmonyAmong(pool);
  const { locked } = brief;
  return pool
    .filter(
      ({ id, category }) => category === replaced.category && ![replaced, ...locked].some((g) => g.id === id),
    )
    .filter((garment) => !locked.some((other) => competes(garment, other)))
    .map((garment) => ({
      garment,
      score: suits(garment) + harmony(garment, locked) + balanceOf([...locked, garment], true),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ garment }) => garment);
}
