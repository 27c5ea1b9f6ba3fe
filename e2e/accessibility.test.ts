import { loadStrings } from '@outfit/contract/locales';
import axe from 'axe-core';
import { createInstance } from 'i18next';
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
  const overflowing = await page
    .getByRole('button')
    .evaluateAll((buttons) =>
      buttons
        .filter((button) => button.scrollWidth > button.clientWidth + 1)
        .map(({ ariaLabel }) => `overflows: ${ariaLabel}`),
    );
  expect.soft([...faults, ...overflowing], screen).toEqual([]);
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

test.each([
  ['en', 'light'],
  ['de', 'light'],
  ['ar', 'dark'],
] as const)(
  'in %s and %s, the main screens have no serious fault and fit a 320 px phone',
  async (lng, colorScheme) => {
    const t = await createInstance().init({
      lng,
      resources: { [lng]: { translation: await loadStrings(lng) } },
    });
    const user = await app.newUser();
    const clothes = someClothes();
    const stylebooks = [aStylebook([clothes.shirt, clothes.jeans])];
    await giveRecords(user, { wardrobe: Object.values(clothes), stylebooks });
    const page = await app.open(user, { viewport: { width: 320, height: 640 }, locale: lng, colorScheme });

    await givePhoto(page, t('common.choosePhoto'), await drawnShirt());
    await scanEnded(page, t('results.rescan'));
    await audit(page, 'Results');
    await shown(page, 'box').first().press('Enter');
    await shown(page, 'offer').first().waitFor();
    await audit(page, 'Offers');
    await shown(page, 'offer').first().getByRole('button').first().click();
    await shown(page, 'box').first().waitFor({ state: 'hidden' });
    await audit(page, 'Item Detail');
    for (const button of ['back', 'close', 'back']) await press(page, t(`common.${button}`));

    for (const tab of ['scan', 'chat', 'planner', 'settings', 'wardrobe'].map((name) => t(`tabs.${name}`))) {
      await openTab(page, tab);
      await heading(page, tab).waitFor();
      await audit(page, tab);
      const label = page.getByRole('tab').getByText(tab);
      expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth), tab).toBe(0);
    }

    await press(page, 'White shirt');
    await page.getByLabel(t('wardrobe.notes')).waitFor();
    await audit(page, 'Wardrobe item');
    await press(page, t('common.back'));
    await choose(page, t('wardrobe.looks'));
    await press(page, 'Monday best');
    await page.getByRole('button', { name: t('planner.saveToPlanner') }).waitFor();
    await audit(page, 'Stylebook');
    await press(page, t('common.edit'));
    await choose(page, 'Blue jeans');
    await audit(page, 'Look editor');
    await press(page, t('common.back'));
    await press(page, t('planner.saveToPlanner'));
    await heading(page, t('planner.addPlan')).waitFor();
    await audit(page, 'Plan');
    await press(page, new RegExp(`^${t('planner.date')}, `));
    await page
      .getByRole('dialog')
      .getByText(new Date().toLocaleDateString(lng, { month: 'long' }))
      .waitFor();
    await audit(page, 'Calendar');
    await press(page, t('common.close'));
    await press(page, t('common.save'));
    await shown(page, 'plan').click();
    await audit(page, 'Planned day');
    await press(page, t('common.close'));
    await press(page, t('planner.month'));
    await audit(page, 'Month');
    await page.context().close();
  },
);
