import { readFile } from 'node:fs/promises';
import { addDays, consecutiveDates, localDate } from '@outfit/contract';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { aPlan, aStylebook } from '../server/test/support/records';
import { openTab, press, restart, startTestApp, type TestApp } from './support';
import { moveTwoFingers } from './support/touch';
import { choose, giveRecords, recordsOnServer, seeText, someClothes, tick } from './support/wardrobe';

let app: TestApp;
beforeAll(async () => void (app = await startTestApp()));
afterEach(() => expect(app.faults.splice(0)).toEqual([]));
afterAll(() => app.close());

const plansOn = (page: Page, date: string) => page.getByTestId(`day-${date}`).getByTestId('plan');

test('a stylebook saved to a date shows there; moved, copied, exported and deleted, it leaves the day empty', async () => {
  const user = await app.newUser();
  const { shirt, jeans } = someClothes();
  await giveRecords(user, { wardrobe: [shirt, jeans], stylebooks: [aStylebook([shirt, jeans])] });
  const page = await plannerAt(user, 'UTC', '2025-04-20T12:00Z');
  await openTab(page, 'Wardrobe');
  await choose(page, 'Looks');
  await press(page, 'Monday best');
  await press(page, 'Save to planner');
  await press(page, /^Date, /);
  await press(page, 'Later');
  await choose(page, 'Thursday, May 15');
  await press(page, 'Save');
  expect(await plansOn(page, '2025-05-15').getAttribute('aria-label')).toBe(
    'Monday best, White shirt, Blue jeans',
  );

  for (const [from, action, to] of [
    ['2025-05-15', 'Copy', '2025-05-16'],
    ['2025-05-16', 'Move', '2025-05-17'],
  ] as const) {
    await plansOn(page, from).click();
    await press(page, action);
    await page.getByTestId(`cell-${to}`).click();
  }
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export to calendar')]);
  expect((await readFile(await download.path(), 'utf8')).match(/(?<=DTSTART;VALUE=DATE:)\d+/g)).toEqual([
    '20250515',
    '20250517',
  ]);

  await plansOn(page, '2025-05-15').click();
  await press(page, 'Delete');
  await page.getByTestId('day-2025-05-15').getByText('Add plan').waitFor();
  await expect.poll(() => recordsOnServer(app, user, 'plans')).toMatchObject([{ date: '2025-05-17' }]);
  await page.context().close();
});

test('a look is built, arranged, locked and shuffled for an event, and then worn', async () => {
  const user = await app.newUser();
  const clothes = someClothes();
  await giveRecords(user, { wardrobe: Object.values(clothes) });
  const page = await app.open(user);
  await openTab(page, 'Planner');
  await page.getByTestId(`day-${localDate()}`).getByText('Add plan').click();
  await page.getByLabel('Label').fill('Lunch');
  await choose(page, 'Event');
  await press(page, 'New look');
  await press(page, 'Add pieces');
  for (const name of ['White shirt', 'Blue jeans']) await tick(page, name);
  await press(page, 'Done');

  const box = (await page.getByRole('radio', { name: 'Blue jeans' }).boundingBox())!;
  await page.mouse.move(box.x + 100, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 100, { steps: 6 });
  await page.mouse.up();
  await press(page, 'Lock');
  await press(page, 'Adjust');
  await press(page, 'Rotate');
  await press(page, 'Shuffle');
  await page.getByRole('radio', { name: 'White sneakers' }).waitFor();
  await page.getByRole('radio', { name: 'Blue jeans, Locked' }).waitFor();
  await press(page, 'Undo');
  await press(page, 'Save');
  await page.getByRole('button', { name: 'White shirt, Blue jeans' }).waitFor();
  await press(page, 'Save');
  await plansOn(page, localDate()).click();
  await press(page, 'I wore this');

  await expect
    .poll(() => recordsOnServer(app, user, 'plans'))
    .toMatchObject([{ kind: 'event', label: 'Lunch', wornItemIds: [clothes.shirt.id, clothes.jeans.id] }]);
  const [stylebook] = await recordsOnServer(app, user, 'stylebooks');
  const placement = stylebook?.looks[0]?.pieces[1]?.placement;
  expect(placement?.x).toBeLessThan(0.42);
  expect(placement?.rotation).toBeCloseTo(Math.PI / 12);
  await page.context().close();
});

test('two fingers beside a small piece enlarge and turn it, in one step to undo', async () => {
  const user = await app.newUser();
  const { shirt, jeans, sneakers } = someClothes();
  const stylebooks = [aStylebook([shirt, jeans, sneakers])];
  await giveRecords(user, { wardrobe: [shirt, jeans, sneakers], stylebooks });
  const page = await app.open(user);
  await openTab(page, 'Wardrobe');
  await choose(page, 'Looks');
  await press(page, 'Monday best');
  await press(page, 'Edit');
  const shoes = page.getByRole('radio', { name: 'White sneakers' });
  const before = (await shoes.boundingBox())!;
  const [x, y] = [before.x + before.width / 2, before.y + before.height / 2];
  const pinchAndTurn = async () => {
    await moveTwoFingers(page, { x, y, reach: [60, 100], turn: 1.2 });
    await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
  };

  await pinchAndTurn();
  await press(page, 'Undo');
  await expect.poll(() => shoes.boundingBox()).toEqual(before);
  await pinchAndTurn();
  await press(page, 'Save');
  const placements = async () =>
    (await recordsOnServer(app, user, 'stylebooks'))[0]?.looks[0]?.pieces.map(({ placement }) => placement);
  await expect.poll(placements).toMatchObject([{ rotation: 0 }, { rotation: 0 }, {}]);
  const { size, rotation } = (await placements())![2]!;
  expect(size).toBeCloseTo((0.28 * 100) / 60, 1);
  expect(rotation).toBeCloseTo(1.2, 1);
  await page.context().close();
});

test('Fill my week keeps what is planned, and a trip gives a list that stays ticked', async () => {
  const user = await app.newUser();
  const clothes = someClothes();
  const stylebook = aStylebook([clothes.shirt, clothes.jeans, clothes.sneakers]);
  const planned = aPlan(addDays(localDate(), 1), {
    stylebookId: stylebook.id,
    lookId: stylebook.looks[0]!.id,
  });
  await giveRecords(user, { wardrobe: Object.values(clothes), stylebooks: [stylebook], plans: [planned] });
  const page = await app.open(user);
  await openTab(page, 'Planner');
  await press(page, 'Fill my week');
  await seeText(page, 'Already planned');
  await press(page, 'Save to planner');
  await page.getByTestId('plan').first().waitFor();
  await expect.poll(async () => (await recordsOnServer(app, user, 'plans')).length).toBeGreaterThan(1);
  expect((await recordsOnServer(app, user, 'plans')).filter(({ date }) => date === planned.date)).toEqual([
    planned,
  ]);

  const openTrip = async () => {
    await press(page, 'Add');
    await press(page, 'Pack for a trip');
  };
  await openTrip();
  await page.getByLabel('Destination city').fill('Lisbon');
  await press(page, 'Make packing list');
  await tick(page, 'Blue jeans');
  await press(page, 'Back');
  await openTrip();
  await seeText(page, /^Packed: 1 of/);
  await page.context().close();
});

async function plannerAt(user: Parameters<TestApp['open']>[0], timezoneId: string, time: string) {
  const page = await app.open(user, { timezoneId });
  await page.clock.setSystemTime(time);
  await openTab(page, 'Planner');
  return page;
}

test('a plan saved around midnight keeps its date on the other side of the world', async () => {
  const user = await app.newUser();
  const cities = [
    { zone: 'America/Los_Angeles', times: ['2026-06-09T23:30-07:00', '2026-06-10T00:30-07:00'] },
    { zone: 'Pacific/Auckland', times: ['2026-06-11T23:30+12:00', '2026-06-12T00:30+12:00'] },
  ];
  const dates = cities.flatMap(({ times }) => times.map((time) => time.slice(0, 10)));
  const pages: Page[] = [];
  for (const { zone, times } of cities) {
    const page = await plannerAt(user, zone, times[0]!);
    pages.push(page);
    for (const time of times) {
      if (time !== times[0]) {
        await page.clock.setSystemTime(time);
        await restart(page);
        await openTab(page, 'Planner');
      }
      await press(page, 'Add');
      await press(page, 'Add plan');
      await page.getByLabel('Label').fill(time.slice(0, 10));
      await press(page, 'Save');
      await expect
        .poll(() => recordsOnServer(app, user, 'plans'))
        .toContainEqual(expect.objectContaining({ date: time.slice(0, 10) }));
    }
  }
  for (const page of pages) {
    await openTab(page, 'Wardrobe');
    await openTab(page, 'Planner');
    for (const date of dates) expect(await plansOn(page, date).getAttribute('aria-label')).toBe(date);
    await page.context().close();
  }
});

test('the weeks in which the clocks change have seven consecutive days', async () => {
  const page = await plannerAt(await app.newUser(), 'America/Los_Angeles', '2026-03-08T12:00-07:00');
  const shown = () =>
    page
      .getByTestId(/^day-/)
      .evaluateAll((rows) => rows.map((row) => `${row.dataset.testid} ${row.ariaLabel?.match(/\d+/)}`));
  const week = (sunday: string) =>
    consecutiveDates(sunday, 7).map((date) => `day-${date} ${Number(date.slice(8))}`);
  await expect.poll(shown).toEqual(week('2026-03-08'));
  await press(page, 'Month');
  for (let month = 3; month < 11; month++) await press(page, 'Later');
  await press(page, 'Week');
  await expect.poll(shown).toEqual(week('2026-11-01'));
  await page.context().close();
});
