import { randomUUID } from 'node:crypto';
import { SYNC_ROUTES, type WardrobeItem } from '@outfit/contract';
import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { deleted, editRecords } from '../app/src/store/records/edits';
import { exchangeRecords, type RecordServer } from '../app/src/store/records/exchange';
import { selectUnsentCount, selectWardrobe } from '../app/src/store/records/selectors';
import { recordsSlice } from '../app/src/store/records/slice';
import { startTestServer, type TestServer, type TestUser } from '../server/test/support';
import { anItem } from '../server/test/support/records';

// The app's own store and sync, without its screens, against the real server.

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const YEAR_MS = 365 * 86_400_000;

function device(user: TestUser, clockErrorMs = 0) {
  const store = configureStore({
    reducer: { records: recordsSlice.reducer },
    middleware: (usual) => usual({ immutableCheck: false, serializableCheck: false }),
  });

  function save(item: WardrobeItem, atMs = Date.now()) {
    const clock = vi.spyOn(Date, 'now').mockReturnValue(atMs + clockErrorMs);
    store.dispatch(editRecords({ wardrobe: [item] }));
    clock.mockRestore();
  }

  /** `meanwhile` runs after the server has taken the edits, and before its reply arrives. */
  function sync(meanwhile = () => {}) {
    const link: RecordServer = {
      async push(_, records) {
        const reply = await user.call(SYNC_ROUTES.wardrobe.push, {
          body: { records: records as WardrobeItem[] },
        });
        meanwhile();
        return reply;
      },
      pull: async (kind, since) =>
        kind === 'wardrobe'
          ? user.call(SYNC_ROUTES.wardrobe.pull, { query: { since, limit: 2 } })
          : { records: [], cursor: '0', more: false },
    };
    return exchangeRecords(store, link);
  }

  return {
    save,
    sync,
    items: () => selectWardrobe(store.getState()),
    unsent: () => selectUnsentCount(store.getState()),
  };
}

async function settled(user: TestUser, devices: ReturnType<typeof device>[]) {
  for (const each of [...devices, ...devices]) await each.sync();
  const fresh = device(user);
  await fresh.sync();
  for (const each of devices) expect([each.items(), each.unsent()]).toEqual([fresh.items(), 0]);
  return fresh.items();
}

async function twoDevicesWithOneItem(clockErrorMs = 0) {
  const user = await server.signIn();
  const [a, b, item] = [device(user, clockErrorMs), device(user), anItem()];
  b.save(item, Date.now() - 60_000);
  await settled(user, [a, b]);
  return { user, a, b, item };
}

test.each([
  { editedMs: -20_000, deletedMs: -10_000, left: [] },
  { editedMs: -10_000, deletedMs: -20_000, left: ['Edited'] },
  { editedMs: -10_000, deletedMs: -10_000, left: [] },
])(
  'an offline edit at $editedMs ms and a deletion at $deletedMs ms end alike everywhere',
  async ({ editedMs, deletedMs, left }) => {
    const { user, a, b, item } = await twoDevicesWithOneItem();
    const now = Date.now();
    b.save({ ...item, name: 'Edited' }, now + editedMs);
    a.save(deleted(item), now + deletedMs);
    expect((await settled(user, [a, b])).map(({ name }) => name)).toEqual(left);
  },
);

test("a device whose clock is a year ahead still takes the others' later edits", async () => {
  const { user, a, b, item } = await twoDevicesWithOneItem(YEAR_MS);
  a.save({ ...item, name: 'From the future' });
  await settled(user, [a, b]);
  b.save({ ...item, name: 'Latest' });
  expect(await settled(user, [a, b])).toMatchObject([{ name: 'Latest' }]);
});

test('an edit made while an earlier one is on its way is not lost', async () => {
  const { user, a, b, item } = await twoDevicesWithOneItem();
  a.save({ ...item, name: 'First' });
  await a.sync(() => a.save({ ...item, name: 'Second' }));
  expect(await settled(user, [a, b])).toMatchObject([{ name: 'Second' }]);
});

test('devices converge after any edits, deletions, wrong clocks and lost replies', async () => {
  const step = fc.record({
    who: fc.nat(2),
    which: fc.nat(2),
    act: fc.constantFrom('edit', 'edit', 'delete', 'sync', 'lose the reply', 'edit during a sync'),
    name: fc.constantFrom('a', 'b', 'c'),
    second: fc.nat(3),
  });
  const clocks = fc.array(fc.constantFrom(0, 0, 60_000, -YEAR_MS, YEAR_MS), { minLength: 3, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(
      clocks,
      fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }),
      async (clockErrors, steps) => {
        const user = await server.signIn();
        const devices = clockErrors.map((error) => device(user, error));
        const ids = [randomUUID(), randomUUID(), randomUUID()];
        const start = Date.now() - 10_000;
        for (const { who, which, act, name, second } of steps) {
          const { save, sync } = devices[who]!;
          const item = anItem({ id: ids[which], name });
          const edit = () => save(act === 'delete' ? deleted(item) : item, start + 1000 * second);
          if (act === 'sync') await sync();
          else if (act === 'edit during a sync') await sync(edit);
          else if (act !== 'lose the reply') edit();
          else {
            const lost = new Error('lost');
            await sync(() => {
              throw lost;
            }).catch((error) => expect(error).toBe(lost));
          }
        }
        await settled(user, devices);
      },
    ),
    { seed: 2027, numRuns: 25 },
  );
});
