import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { aStylebook } from '../server/test/support/records';
import { openTab, press, startTestApp } from './support';
import { drawnShirt, givePhoto, heading, scanEnded, shown } from './support/scanning';
import { choose, giveRecords, someClothes } from './support/wardrobe';

const app = await startTestApp({}, { ready: true });
afterEach(() => expect(app.faults.splice(0)).toEqual([]));
afterAll(() => app.close());

async function audit(page: Page, screen: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(faults, screen).toEqual([]);
}

test('the first load is under 1 MB compressed, and Sign-in and Onboarding have no serious fault', async () => {
  const page = await app.open();
  await page.getByRole('textbox').waitFor();
  await page.waitForLoadState('networkidle');
  const bytes = await page.evaluate(() =>
    [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')].reduce(
      (sum, entry) => sum + (entry as PerformanceResourceTiming).transferSize,
      0,
    ),
  );
  console.log(`First load: ${bytes} bytes`);
  // The lower bound shows that the app's script was counted.
  expect(bytes).toBeGreaterThan(300_000);
  expect(bytes).toBeLessThan(1_000_000);
  await audit(page, 'Sign-in');
  await page.context().close();

  const newcomer = await app.open(await app.server.signIn());
  await newcomer.getByRole('button', { name: 'Skip' }).waitFor();
  await audit(newcomer, 'Onboarding');
  await newcomer.context().close();
});

test('the main screens have no serious fault, and tab labels fit a 320 px phone', async () => {
  const user = await app.newUser();
  const clothes = someClothes();
  const stylebooks = [aStylebook([clothes.shirt, clothes.jeans])];
  await giveRecords(user, { wardrobe: Object.values(clothes), stylebooks });
  const page = await app.open(user, { viewport: { width: 320, height: 640 } });

  await givePhoto(page, 'Choose photo', await drawnShirt());
  await scanEnded(page);
  await audit(page, 'Results');
  await shown(page, 'box').first().press('Enter');
  await shown(page, 'offer').first().waitFor();
  await audit(page, 'Offers');
  await shown(page, 'offer').first().getByRole('button').first().click();
  await shown(page, 'box').first().waitFor({ state: 'hidden' });
  await audit(page, 'Item Detail');
  for (const button of ['Back', 'Close', 'Back']) await press(page, button);

  for (const tab of ['Scan', 'Chat', 'Planner', 'Settings', 'Wardrobe']) {
    await openTab(page, tab);
    await heading(page, tab).waitFor();
    await audit(page, tab);
    const label = page.getByRole('tab').getByText(tab);
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth), tab).toBe(0);
  }

  await openTab(page, 'Planner');
  await press(page, 'Month');
  await audit(page, 'Month');

  await openTab(page, 'Wardrobe');
  await press(page, 'White shirt');
  await page.getByLabel('Notes').waitFor();
  await audit(page, 'Wardrobe item');
  await press(page, 'Back');
  await choose(page, 'Looks');
  await press(page, 'Monday best');
  await page.getByRole('button', { name: 'Save to planner' }).waitFor();
  await audit(page, 'Stylebook');
  await press(page, 'Save to planner');
  await page.getByLabel('Date').waitFor();
  await audit(page, 'Plan');
});
