import type { Look, Plan, SuggestedDay } from '@outfit/contract';
import { randomUUID } from 'expo-crypto';
import type { Draft, Drafts } from './edits';
import {
  itemIdsOf,
  lookOf,
  type SavedLook,
  selectLooks,
  selectPlans,
  selectStylebooksById,
} from './selectors';
import type { RecordsState } from './slice';

type State = { records: RecordsState };

/** A look made by hand or by the planner is a stylebook of that one look. */
export const stylebookOfLook = (
  look: Pick<Look, 'name' | 'pieces'>,
  occasion: string,
): Draft<'stylebooks'> => ({
  id: randomUUID(),
  title: look.name,
  occasion,
  looks: [{ id: randomUUID(), name: look.name, pieces: look.pieces }],
});

/** A stylebook of one look also takes that look's name. */
export const stylebookWithLook = (
  { stylebook, look }: SavedLook,
  edit: Pick<Look, 'name' | 'pieces'>,
  occasion?: string,
): Draft<'stylebooks'> => ({
  ...stylebook,
  title: stylebook.looks.length === 1 ? edit.name : stylebook.title,
  occasion: occasion ?? stylebook.occasion,
  looks: stylebook.looks.map((each) => (each.id === look.id ? { ...each, ...edit } : each)),
});

export const marked = <T extends Draft<'plans'>>(state: State, plan: T, worn: boolean): T => ({
  ...plan,
  worn,
  wornItemIds: worn ? itemIdsOf(lookOf(plan, selectStylebooksById(state))?.look) : null,
});

/** Nothing can have been worn on a day that is still to come. */
export const moved = <T extends Draft<'plans'>>(plan: T, date: string, today: string): T =>
  date > today ? { ...plan, date, worn: false, wornItemIds: null } : { ...plan, date };

export const copied = (plan: Plan, date: string): Plan => ({
  ...plan,
  id: randomUUID(),
  date,
  worn: false,
  wornItemIds: null,
});

export const piecesKey = ({ pieces }: Look): string =>
  pieces
    .map(({ wardrobeItemId, offerId, offer }) => wardrobeItemId ?? offerId ?? offer?.id)
    .sort()
    .join();

/** Plans the suggested days. A look that is already saved is used again, and a plan that has a look keeps it, so saving twice adds nothing. */
export function plansForDays(state: State, days: SuggestedDay[], label?: string): Drafts {
  const known = new Map(
    selectLooks(state).map(({ stylebook, look }) => [
      piecesKey(look),
      { stylebookId: stylebook.id, lookId: look.id },
    ]),
  );
  const stylebooks: Draft<'stylebooks'>[] = [];
  const plans: Draft<'plans'>[] = [];
  for (const { date, look, kept, planId, occasion } of days) {
    const standing = selectPlans(state).find(
      (plan) => plan.id === planId || (label && plan.date === date && plan.label === label),
    );
    if (!look || kept || (standing && lookOf(standing, selectStylebooksById(state)))) continue;
    if (!known.has(piecesKey(look))) {
      const stylebook = stylebookOfLook(look, occasion);
      stylebooks.push(stylebook);
      known.set(piecesKey(look), { stylebookId: stylebook.id, lookId: stylebook.looks[0]!.id });
    }
    const plan = standing ?? {
      id: randomUUID(),
      date,
      kind: label ? ('event' as const) : ('everyday' as const),
      label,
      occasion,
    };
    plans.push({ ...plan, ...known.get(piecesKey(look)) });
  }
  return { stylebooks, plans };
}
