import { listChatMessages, listChatThreads, SYNC_ROUTES } from '@outfit/contract';
import { afterAll, expect, test } from 'vitest';
import { FULL_WARDROBE } from '../server/test/support/wardrobes';
import { startWeatherServer } from '../server/test/support/weather';
import { openTab, press, restart, startTestApp } from './support';
import { drawnShirt, givePhoto } from './support/scanning';

const weather = await startWeatherServer((day) => ({ temperature_2m_max: [9, 13.6][day] ?? 25 }));
const app = await startTestApp({ WEATHER_URL: weather.url });
afterAll(async () => {
  await Promise.all([app.close(), weather.close()]);
  expect(app.faults).toEqual([]);
});

const user = await app.newUser({ heightCm: 160, units: 'metric' });
await user.call(SYNC_ROUTES.wardrobe.push, { body: { records: FULL_WARDROBE } });
const page = await app.open(user, {
  permissions: ['geolocation'],
  geolocation: { latitude: 48.85661, longitude: 2.35222 },
});

async function send(text: string) {
  await page.getByRole('textbox', { name: 'Message' }).last().fill(text);
  await press(page, 'Send');
}

test("a question about tomorrow gets a stylebook card with tomorrow's temperature", async () => {
  await openTab(page, 'Chat');
  await send('What to wear to a meeting tomorrow?');
  const card = page.getByTestId('stylebook-card');
  expect(await card.innerText()).toContain('14°C');
  expect(await page.getByTestId('reply').innerText()).toContain('your height');
  expect(weather.asked[0]!.get('latitude')).toBe('48.86');

  await card.click();
  await page.getByRole('button', { name: 'Save to planner' }).first().waitFor();
  await press(page, 'Back');
});

test('a message whose reply is lost shows a retry, and is answered once', async () => {
  await page.route(
    '**/messages',
    async (route) => {
      await route.fetch();
      await page.getByText('The stylist is typing').waitFor();
      await route.abort();
    },
    { times: 1 },
  );
  await send('warmer');
  await press(page, 'Not sent. Try again');
  await page.getByTestId('stylebook-card').nth(1).waitFor();

  await restart(page);
  await openTab(page, 'Chat');
  await press(page, /^What to wear to a meeting tomorrow\?, /);
  await page.getByTestId('stylebook-card').nth(1).waitFor();
  expect(await page.getByTestId('reply').count()).toBe(2);
});

test('a restart keeps a message that was not sent, its photo, and what was typed since', async () => {
  await page.route('**/chat/images', (route) => route.abort(), { times: 1 });
  await press(page, 'Attach a photo');
  await givePhoto(page, 'Choose photo', await drawnShirt());
  await press(page, 'Where can I buy this?');
  await page.getByRole('button', { name: 'Not sent. Try again' }).waitFor();
  const box = page.getByRole('textbox', { name: 'Message' }).last();
  await box.fill('and shoes');
  await press(page, 'Back');

  await restart(page);
  await openTab(page, 'Chat');
  await press(page, /^What to wear to a meeting tomorrow\?, /);
  await press(page, 'Not sent. Try again');
  await page.getByTestId('reply').nth(2).waitFor();
  expect(await box.inputValue()).toBe('and shoes');
  const { threads } = await user.call(listChatThreads);
  const { messages } = await user.call(listChatMessages, { params: { id: threads[0]!.id } });
  expect(messages.at(-2)).toMatchObject({ text: 'Where can I buy this?', imageUri: expect.any(String) });
});

test('offline, sending is blocked with a notice and the text is kept', async () => {
  const box = page.getByRole('textbox', { name: 'Message' }).last();
  await box.fill('no heels');
  await page.context().setOffline(true);
  await page.getByRole('status').getByText('Offline').last().waitFor();
  await box.press('Enter');
  expect(await page.getByRole('button', { name: 'Send' }).last().isDisabled()).toBe(true);
  expect(await box.inputValue()).toBe('no heels');
});
