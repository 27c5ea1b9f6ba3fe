import {
  type Look,
  type Plan,
  RECORD_KINDS,
  type RecordKind,
  type Records,
  type Stylebook,
} from '@outfit/contract';
import { createSelector } from '@reduxjs/toolkit';
import { type Entry, type RecordsState, unsentOf } from './slice';

type State = { records: RecordsState };

const live = <Kind extends RecordKind>(entries: Record<string, Entry<Kind>>): Records[Kind][] =>
  Object.values(entries).flatMap(({ record }) => (record.deletedAt ? [] : [record]));

const byId = <T extends { id: string }>(records: T[]): Map<string, T> =>
  new Map(records.map((record) => [record.id, record]));

/** Instants and dates sort as text, which is far quicker than a collator. */
const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

/** Newest first. */
export const selectWardrobe = createSelector([(state: State) => state.records.wardrobe.entries], (entries) =>
  live(entries).sort((a, b) => descending(a.createdAt ?? '', b.createdAt ?? '') || descending(a.id, b.id)),
);
export const selectItemsById = createSelector([selectWardrobe], (items) => byId(items));

/** Last edited first. */
export const selectStylebooks = createSelector(
  [(state: State) => state.records.stylebooks.entries],
  (entries) => live(entries).sort((a, b) => descending(a.updatedAt, b.updatedAt)),
);
export const selectStylebooksById = createSelector([selectStylebooks], (stylebooks) => byId(stylebooks));

export interface SavedLook {
  stylebook: Stylebook;
  look: Look;
}

export const selectLooks = createSelector([selectStylebooks], (stylebooks): SavedLook[] =>
  stylebooks.flatMap((stylebook) => stylebook.looks.map((look) => ({ stylebook, look }))),
);

/** By date, and within a day everyday plans before events. */
export const selectPlans = createSelector([(state: State) => state.records.plans.entries], (entries) =>
  live(entries).sort(
    (a, b) => descending(b.date, a.date) || descending(a.kind, b.kind) || descending(a.id, b.id),
  ),
);

export const selectPlansByDate = createSelector([selectPlans], (plans) => {
  const days = new Map<string, Plan[]>();
  for (const plan of plans) days.set(plan.date, [...(days.get(plan.date) ?? []), plan]);
  return days;
});

/** A plan that names only a stylebook stands for its first look. */
export function lookOf(
  { stylebookId, lookId }: Pick<Plan, 'stylebookId' | 'lookId'>,
  stylebooks: Map<string, Stylebook>,
): SavedLook | undefined {
  const candidates = stylebookId ? [stylebooks.get(stylebookId)] : lookId ? stylebooks.values() : [];
  for (const stylebook of candidates) {
    const look = stylebook?.looks.find(({ id }) => !lookId || id === lookId);
    if (stylebook && look) return { stylebook, look };
  }
  return undefined;
}

export const itemIdsOf = (look: Pick<Look, 'pieces'> | undefined): string[] =>
  look?.pieces.flatMap(({ wardrobeItemId }) => wardrobeItemId ?? []) ?? [];

/** The dates on which each item was worn, oldest first; two plans on one day are one wear. */
export const selectWearDates = createSelector([selectPlans, selectStylebooksById], (plans, stylebooks) => {
  const dates = new Map<string, string[]>();
  for (const plan of plans.filter(({ worn }) => worn)) {
    for (const id of plan.wornItemIds ?? itemIdsOf(lookOf(plan, stylebooks)?.look)) {
      const known = dates.get(id) ?? [];
      if (known.at(-1) !== plan.date) known.push(plan.date);
      dates.set(id, known);
    }
  }
  return dates;
});

export const selectUnsentCount = createSelector([(state: State) => state.records], (records) =>
  RECORD_KINDS.reduce((count, kind) => count + unsentOf(records[kind]).length, 0),
);
