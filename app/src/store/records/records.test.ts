import type { Plan, Stylebook, SuggestedDay, WardrobeItem } from '@outfit/contract';
import { configureStore } from '@reduxjs/toolkit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { editRecords } from './edits';
import { loadRecords, storeRecords } from './persistence';
import { copied, marked, moved, plansForDays } from './planning';
import { removalOfItems, removalOfStylebooks } from './removal';
import {
  selectPlans,
  selectStylebooks,
  selectUnsentCount,
  selectWardrobe,
  selectWearDates,
} from './selectors';
import { changesPulled, recordsSlice } from './slice';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
const { randomUUID } = require('node:crypto');

const synced = () => ({ id: randomUUID(), updatedAt: '2027-01-01T00:00:00.000Z' });
const item = (name: string): WardrobeItem => ({
  ...synced(),
  name,
  category: 'top',
  color: 'white',
  status: 'owned',
});
const look = (...items: WardrobeItem[]) => ({
  id: randomUUID(),
  name: '',
  pieces: items.map(({ id }) => ({ wardrobeItemId: id, note: '' })),
});
const book = (...items: WardrobeItem[]): Stylebook => ({
  ...synced(),
  title: '',
  occasion: 'everyday',
  looks: [look(...items)],
});
const plan = (date: string, { id, looks }: Stylebook, fields: Partial<Plan> = {}): Plan => ({
  ...synced(),
  date,
  kind: 'everyday',
  stylebookId: id,
  lookId: looks[0]!.id,
  ...fields,
});
const newStore = () =>
  configureStore({
    reducer: { records: recordsSlice.reducer },
    middleware: (usual) => usual({ immutableCheck: false, serializableCheck: false }),
  });

const [shirt, jeans, boots] = [item('Shirt'), item('Jeans'), item('Boots')];
const [pair, trio] = [book(shirt, jeans), book(shirt, jeans, boots)];
const [monday, party, tuesday] = [
  plan('2027-03-01', pair),
  plan('2027-03-01', pair, { kind: 'event', label: 'Party' }),
  plan('2027-03-02', trio),
];

function furnishedStore() {
  const store = newStore();
  store.dispatch(
    editRecords({
      wardrobe: [shirt, jeans, boots],
      stylebooks: [pair, trio],
      plans: [monday, party, tuesday],
    }),
  );
  return store;
}

describe('deleting', () => {
  test('an item leaves its looks, and no plan points at a look that is gone', () => {
    const store = furnishedStore();
    const removal = removalOfItems(store.getState(), [shirt.id]);
    store.dispatch(editRecords(removal.drafts));

    expect(removal).toMatchObject({ looks: 2, plans: 3 });
    expect(selectStylebooks(store.getState())).toMatchObject([
      { id: trio.id, looks: [{ pieces: look(jeans, boots).pieces }] },
    ]);
    expect(selectPlans(store.getState())).toMatchObject([
      { label: 'Party', stylebookId: null, lookId: null },
      { id: tuesday.id, stylebookId: trio.id },
    ]);
  });

  test('undo brings back the item, its looks and their plans', () => {
    const store = furnishedStore();
    const contents = () =>
      [selectWardrobe, selectStylebooks, selectPlans].map(
        (select) => new Set(select(store.getState()).map(({ updatedAt: _, ...rest }) => rest)),
      );
    const before = contents();
    const undoing = store.dispatch(editRecords(removalOfItems(store.getState(), [shirt.id]).drafts));
    store.dispatch(editRecords(undoing));
    expect(contents()).toEqual(before);
  });

  test('what was worn stays counted, once a day, after its look is gone', () => {
    const store = furnishedStore();
    store.dispatch(
      editRecords({ plans: [monday, party, tuesday].map((each) => marked(store.getState(), each, true)) }),
    );
    store.dispatch(editRecords(removalOfStylebooks(store.getState(), [pair.id, trio.id]).drafts));
    expect(selectWearDates(store.getState()).get(jeans.id)).toEqual(['2027-03-01', '2027-03-02']);
  });
});

describe('planning', () => {
  const day = (date: string, fields: Partial<SuggestedDay>): SuggestedDay => ({
    date,
    look: null,
    reasons: [],
    missing: [],
    occasion: 'everyday',
    weather: null,
    planId: null,
    kept: false,
    ...fields,
  });

  test('a suggested week fills empty plans, keeps planned looks and reuses saved ones', () => {
    const store = furnishedStore();
    const interview = { ...synced(), date: '2027-03-03', kind: 'event' as const, label: 'Interview' };
    store.dispatch(editRecords({ plans: [interview] }));
    const { plans, stylebooks } = plansForDays(store.getState(), [
      day('2027-03-02', { look: look(shirt, boots), planId: tuesday.id }),
      day('2027-03-03', { look: look(jeans, boots), planId: interview.id }),
      day('2027-03-04', { look: look(jeans, shirt) }),
      day('2027-03-05', {}),
    ]);
    expect(stylebooks).toHaveLength(1);
    expect(plans).toMatchObject([
      { id: interview.id, label: 'Interview', stylebookId: stylebooks?.[0]?.id },
      { date: '2027-03-04', stylebookId: pair.id },
    ]);
  });

  test('saving a trip twice plans it once', () => {
    const store = furnishedStore();
    const trip = () =>
      plansForDays(store.getState(), [day('2027-04-01', { look: look(jeans, boots) })], 'Oslo');
    store.dispatch(editRecords(trip()));
    expect(trip()).toEqual({ plans: [], stylebooks: [] });
  });

  test('a copy, or a move into the future, is not worn', () => {
    const worn = { ...monday, worn: true };
    expect(
      [
        copied(worn, '2027-02-01'),
        moved(worn, '2027-03-09', '2027-03-05'),
        moved(worn, '2027-03-05', '2027-03-05'),
      ].map((each) => each.worn),
    ).toEqual([false, false, true]);
  });
});

describe('storage', () => {
  beforeEach(() => AsyncStorage.clear());

  test("2,000 items fit Android's limits, and come back with what is unsent", async () => {
    const store = newStore();
    const empty = store.getState().records;
    const records = Array.from({ length: 2000 }, (_, index) => ({
      ...item(`Item ${index}`),
      notes: 'Dry clean only. '.repeat(70),
    }));
    store.dispatch(changesPulled({ kind: 'wardrobe', records, cursor: '7' }));
    store.dispatch(editRecords({ plans: [monday] }));
    await storeRecords('ann', empty, store.getState().records);

    const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
      ([key, value]) => key.length + value!.length,
    );
    const total = sizes.reduce((sum, size) => sum + size);
    expect(total).toBeGreaterThan(2 * 2 ** 20);
    expect(total).toBeLessThan(6 * 2 ** 20);
    expect(Math.max(...sizes)).toBeLessThan(2000);

    const restarted = { records: await loadRecords('ann') };
    expect(restarted).toEqual(store.getState());
    expect(selectUnsentCount(restarted)).toBe(1);
    expect(selectWardrobe({ records: await loadRecords('bob') })).toEqual([]);
  });

  test('an edit writes only its own record', async () => {
    const store = furnishedStore();
    const stored = store.getState().records;
    store.dispatch(editRecords({ wardrobe: [{ ...jeans, inWash: true }] }));
    await storeRecords('ann', stored, store.getState().records);
    expect(await AsyncStorage.getAllKeys()).toEqual([`account/ann/wardrobe/${jeans.id}`]);
  });
});
