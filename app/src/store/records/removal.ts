import { LOOK_PIECES, type Plan, type Stylebook } from '@outfit/contract';
import { deleted, type Drafts } from './edits';
import {
  itemIdsOf,
  lookOf,
  selectItemsById,
  selectPlans,
  selectStylebooks,
  selectStylebooksById,
} from './selectors';
import type { RecordsState } from './slice';

type State = { records: RecordsState };

export interface Removal {
  drafts: Drafts;
  /** How many looks and plans show what is being deleted. */
  looks: number;
  plans: number;
}

/** An event, or a day that was worn, still means something without its look. */
const withoutLook = (plan: Plan): Plan =>
  plan.kind === 'event' || plan.label || plan.worn
    ? { ...plan, stylebookId: null, lookId: null }
    : deleted(plan);

/** `revise` gives the looks that a stylebook keeps, each unchanged one as the same object. */
function revisingLooks(state: State, revise: (stylebook: Stylebook) => Stylebook['looks']): Removal {
  const revised = new Map(selectStylebooks(state).map((stylebook) => [stylebook, revise(stylebook)]));
  const touched = [...revised].flatMap(([stylebook, kept]) =>
    stylebook.looks.filter((look) => !kept.includes(look)),
  );
  const touchedLooks = new Set(touched);

  const stylebooks = [...revised]
    .filter(([stylebook]) => stylebook.looks.some((look) => touchedLooks.has(look)))
    .map(([stylebook, looks]) => (looks.length > 0 ? { ...stylebook, looks } : deleted(stylebook)));

  const affected = selectPlans(state).flatMap((plan) => {
    const saved = lookOf(plan, selectStylebooksById(state));
    if (!saved || !touchedLooks.has(saved.look)) return [];
    return [{ plan, stranded: !revised.get(saved.stylebook)?.some(({ id }) => id === saved.look.id) }];
  });
  const plans = affected.filter(({ stranded }) => stranded).map(({ plan }) => withoutLook(plan));
  return { drafts: { stylebooks, plans }, looks: touched.length, plans: affected.length };
}

/** The items leave their looks, and a look with too few pieces left goes too. */
export function removalOfItems(state: State, ids: string[]): Removal {
  const going = new Set(ids);
  const removal = revisingLooks(state, ({ looks }) =>
    looks.flatMap((look) => {
      if (!itemIdsOf(look).some((id) => going.has(id))) return [look];
      const pieces = look.pieces.filter(({ wardrobeItemId }) => !going.has(wardrobeItemId ?? ''));
      return pieces.length < LOOK_PIECES.min ? [] : [{ ...look, pieces }];
    }),
  );
  const wardrobe = ids.flatMap((id) => selectItemsById(state).get(id) ?? []).map(deleted);
  return { ...removal, drafts: { ...removal.drafts, wardrobe } };
}

export function removalOfStylebooks(state: State, ids: string[]): Removal {
  const going = new Set(ids);
  return { ...revisingLooks(state, ({ id, looks }) => (going.has(id) ? [] : looks)), looks: 0 };
}
