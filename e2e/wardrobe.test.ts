import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { localDate } from '@outfit/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { productPictureKey, productPictureUrl } from '../server/src/shops/offer-fields';
import { anOffer, aPlan, aStylebook } from '../server/test/support/records';
import { blankPhoto } from '../server/test/support/samples';
import { openTab, press, restart, startTestApp, type TestApp } from './support';
import { choose, giveRecords, recordsOnServer, seeText, someClothes, tick } from './support/wardrobe';

let app: TestApp;
beforeAll(async () => void (app = await startTestApp()));
afterEach(() => expect(app.faults.splice(0)).toEqual([]));
afterAll(() => app.close());

test('an empty wardrobe says "Scan your first look", and leads to Scan', async () => {
  const page = await app.open(await app.newUser());
  await openTab(page, 'Wardrobe');
  await seeText(page, 'from one mirror photo');
  await seeText(page, 'Scan your first look');
  await press(page, 'Scan');
  await expect.poll(() => page.getByRole('tab', { selected: true }).getAttribute('aria-label')).toBe('Scan');
  await page.context().close();
});

test('an item from an offer, marked as owned, is so after a restart and on a second device', async () => {
  const user = await app.newUser();
  const { shirt, jeans } = someClothes();
  const pictureId = randomBytes(16).toString('hex');
  await app.server.platform.files.put(productPictureKey(pictureId), await blankPhoto());
  const stylebook = aStylebook([shirt, jeans]);
  stylebook.looks[0]!.pieces.push({
    offer: anOffer({ imageUrl: productPictureUrl(pictureId) }),
    category: 'outerwear',
    note: '',
  });
  await giveRecords(user, { wardrobe: [shirt, jeans], stylebooks: [stylebook] });

  const phone = await app.open(user);
  await openTab(phone, 'Wardrobe');
  await choose(phone, 'Looks');
  await press(phone, 'Monday best');
  await press(phone, /Wool coat/);
  await press(phone, 'Add to wardrobe');
  await press(phone, 'In your wardrobe');
  await phone.getByRole('radio', { name: 'Wishlist', checked: true }).waitFor();
  await choose(phone, 'Owned');
  await press(phone, 'Save');
  await expect
    .poll(() => recordsOnServer(app, user, 'wardrobe'))
    .toContainEqual(expect.objectContaining({ name: 'Wool coat', status: 'owned', price: '120.00' }));

  // With the server's records and pictures out of reach, only the device's own storage can answer.
  await phone.route(/\/(wardrobe|stylebooks|plans|pictures)\b/, (route) => route.abort());
  await restart(phone);
  for (const device of [phone, await app.open(user)]) {
    await openTab(device, 'Wardrobe');
    const picture = device.getByRole('button', { name: 'Wool coat', exact: true }).locator('img');
    await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(320);
    await press(device, 'Wool coat');
    await device.getByRole('radio', { name: 'Owned', checked: true }).waitFor();
    await device.context().close();
  }
});

test('search, wear figures, and a deletion made offline that says what it affects and is undone', async () => {
  const user = await app.newUser();
  const clothes = someClothes();
  const stylebook = aStylebook([clothes.shirt, clothes.jeans]);
  const plans = ['2026-03-01', '2026-03-08'].map((date) =>
    aPlan(date, { stylebookId: stylebook.id, worn: true }),
  );
  await giveRecords(user, { wardrobe: Object.values(clothes), stylebooks: [stylebook], plans });

  const page = await app.open(user);
  await openTab(page, 'Wardrobe');
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('WHITE');
  await choose(page, 'Top 1');
  await press(page, 'White shirt');
  expect(await page.getByTestId('costPerWear').textContent()).toContain('$30.00');

  await page.context().setOffline(true);
  await page.getByLabel('Notes').fill('Unsaved');
  await press(page, 'Back');
  await seeText(page, 'Discard your changes?');
  await press(page, 'Cancel');
  await press(page, 'Delete');
  await seeText(page, /1 look will change\s+2 plans will change/);
  await press(page, 'Delete');
  await seeText(page, 'Nothing found');
  // The tab bar must answer while the message with Undo still shows.
  await openTab(page, 'Wardrobe');
  await press(page, 'Undo');
  await press(page, 'Select');
  await tick(page, 'White shirt');
  await press(page, 'In the wash');

  await page.context().setOffline(false);
  await expect
    .poll(() => recordsOnServer(app, user, 'wardrobe'))
    .toContainEqual(expect.objectContaining({ name: 'White shirt', inWash: true }));
  await expect.poll(() => recordsOnServer(app, user, 'stylebooks')).toMatchObject([{ id: stylebook.id }]);
  await page.context().close();
});

const photos = process.env.TEST_DATA_DIR && join(process.env.TEST_DATA_DIR, 'detect/flatlay/dev');

test.skipIf(!photos)('photos of clothes become a wardrobe, and then a planned week', async () => {
  const labels = JSON.parse(await readFile(join(photos!, 'annotations.json'), 'utf8'));
  const photosOf = (label: string) =>
    labels.annotations
      .filter((each: any) => each.label === label)
      .slice(0, 2)
      .map(({ image_id }: any) => labels.images.find(({ id }: any) => id === image_id).file_name);
  const files = await Promise.all(
    ['T-Shirt', 'Pants'].flatMap(photosOf).map(async (name) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: await readFile(join(photos!, 'images', name)),
    })),
  );

  const user = await app.newUser();
  const page = await app.open(user);
  await openTab(page, 'Wardrobe');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add my clothes')]);
  await chooser.setFiles([
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    ...files,
    files[0]!,
  ]);
  await seeText(page, 'Tick what to add');
  await seeText(page, '1 photo couldn’t be read');
  await seeText(page, 'Already added');
  await press(page, /^Add to wardrobe/);
  await press(page, 'Fill my week');
  await page.getByTestId(`suggestion-${localDate()}`).getByRole('img').first().waitFor();
  await press(page, 'Save to planner');
  await page.getByTestId('plan').first().waitFor();

  const items = await recordsOnServer(app, user, 'wardrobe');
  expect(items.map(({ category }) => category)).toEqual(expect.arrayContaining(['top', 'bottom']));
  expect(
    items.every(({ imageUrl, status }) => imageUrl?.startsWith('/pictures/') && status === 'owned'),
  ).toBe(true);
  await page.context().close();
});
