import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getScan, getScanPhoto, listScans, SYNC_ROUTES, type Box } from '@outfit/contract';
import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { addShopTask } from '../server/src/shops/tasks';
import type { TestUser } from '../server/test/support';
import { blankPhoto } from '../server/test/support/samples';
import { press, startTestApp, type TestApp } from './support';
import { writeSmallFeed } from './support/catalogue';
import { givePhoto, heading, scanEnded, shown } from './support/scanning';
import { moveTwoFingers } from './support/touch';

const data = process.env.TEST_DATA_DIR ?? '';
const photoFile = (name: string) => join(data, 'formats/photos', name);

const priceIn = (text: string) => Number(/€([\d.]+)/.exec(text)![1]);
const namesOf = (controls: Locator) =>
  controls.evaluateAll((all) => all.map((each) => each.ariaLabel ?? (each as HTMLElement).innerText));
const offerNames = (page: Page) => namesOf(shown(page, 'offer').getByRole('button', { name: /€/ }));
const boxNamed = (page: Page, name: RegExp) => page.getByRole('button', { name }).and(shown(page, 'box'));

/** Where a box is drawn, as fractions of the photo. */
async function drawnAt(page: Page, box: Locator): Promise<Box> {
  const [photo, rect] = [(await shown(page, 'photo').boundingBox())!, (await box.boundingBox())!];
  const { width, height } = photo;
  return {
    x: (rect.x - photo.x) / width,
    y: (rect.y - photo.y) / height,
    w: rect.width / width,
    h: rect.height / height,
  };
}

const near = (box: Box) =>
  Object.fromEntries(Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, 1.7)]));

async function drag(page: Page, from: [number, number], to: [number, number]) {
  const photo = (await shown(page, 'photo').boundingBox())!;
  const at = ([x, y]: [number, number]) => [photo.x + x * photo.width, photo.y + y * photo.height] as const;
  await page.mouse.move(...at(from));
  await page.mouse.down();
  await page.mouse.move(...at(to), { steps: 6 });
  await page.mouse.up();
}

async function newestScan(user: TestUser) {
  const { scans } = await user.call(listScans);
  return user.call(getScan, { params: { id: scans[0]!.id } });
}

describe.skipIf(!data)('scanning a photo', () => {
  let app: TestApp;
  let user: TestUser;
  let page: Page;
  let folder: string;

  beforeAll(async () => {
    [app, folder] = await Promise.all([startTestApp(), mkdtemp(join(tmpdir(), 'outfit-e2e-'))]);
    const source = await writeSmallFeed(join(data, 'shop/catalog/mango-synthetic'), folder, [
      [/blue.*Jackets > /i, 16],
      [/(blue|black|navy).*Jeans > /i, 20],
      [/T-shirt > /, 6],
      [/Footwear > (Ankle|Trainers)/, 6],
    ]);
    await app.server.runTask(addShopTask, { source, name: 'Mango', settings: {} });
    user = await app.newUser({ currency: 'EUR' });
    page = await app.open(user);
    await givePhoto(page, 'Choose photo', photoFile('jacket-and-jeans.heic'));
    await scanEnded(page);
  });
  afterEach(() => expect(app.faults).toEqual([]));
  afterAll(() => Promise.all([app.close(), rm(folder, { recursive: true })]));

  test('a HEIC photo of a jacket and jeans shows outerwear and bottom boxes, each with offers', async () => {
    expect(await shown(page, 'box-label').allInnerTexts()).toEqual(
      expect.arrayContaining(['Outerwear', 'Bottom']),
    );
    for (const [box, product] of [
      [/^Outerwear/, /jacket|overshirt/i],
      [/^Bottom/, /jeans/i],
    ] as const) {
      await boxNamed(page, box).press('Enter');
      await shown(page, 'offer').first().waitFor();
      expect((await offerNames(page))[0]).toMatch(product);
      await press(page, 'Close');
    }
  });

  test('the sheet lists exact matches, then alternatives by price, and marks the lowest price', async () => {
    await shown(page, 'box-label').getByText('Bottom').click();
    await shown(page, 'offer').first().waitFor();
    const offers = (await offerNames(page)).map((name) => ({
      exact: name.includes('Exact match'),
      price: priceIn(name),
      lowest: name.includes('Lowest price'),
      closest: name.includes('Closest match'),
    }));
    expect(offers.length).toBeGreaterThan(2);
    expect(offers).toEqual(offers.toSorted((a, b) => Number(b.exact) - Number(a.exact) || a.price - b.price));
    expect(offers.filter(({ closest }) => closest)).toHaveLength(offers[0]!.exact ? 0 : 1);
    const lowest = Math.min(...offers.map(({ price }) => price));
    expect(offers.map((offer) => offer.lowest)).toEqual(offers.map(({ price }) => price === lowest));
  });

  test('a budget narrows the offers, and an offer is saved from Item Detail', async () => {
    const budget = priceIn((await offerNames(page))[0]!);
    await press(page, 'Refine');
    await page.getByLabel('Highest price (EUR)').fill(String(budget).replace('.', ','));
    await press(page, 'Search');
    await page.getByRole('checkbox', { name: /^Up to/ }).waitFor();
    await shown(page, 'offer').first().waitFor();
    expect(Math.max(...(await offerNames(page)).map(priceIn))).toBeLessThanOrEqual(budget);

    await shown(page, 'offer').first().getByRole('button').first().click();
    await heading(page, 'Mango').waitFor();
    await press(page, 'Add to wardrobe');
    await expect
      .poll(async () => (await user.call(SYNC_ROUTES.wardrobe.pull)).records)
      .toMatchObject([{ category: 'bottom', status: 'wishlist', offer: { store: 'Mango' } }]);
    await press(page, 'Back');
    await press(page, 'Close');
  });

  test('a piece saved from its sheet is still marked when the sheet is opened again', async () => {
    await boxNamed(page, /^Outerwear/).press('Enter');
    await press(page, 'Add to wardrobe');
    await page.getByRole('button', { name: 'In your wardrobe' }).waitFor();
    await press(page, 'Close');
    await boxNamed(page, /^Outerwear/).press('Enter');
    await shown(page, 'offer').first().waitFor();
    expect(await page.getByRole('button', { name: 'In your wardrobe' }).count()).toBe(1);
    await press(page, 'Close');
  });

  test('the whole look costs the sum of its pieces', async () => {
    await press(page, 'Shop the whole look');
    const total = priceIn(await page.getByTestId('total').innerText());
    expect(total).toBeCloseTo((await offerNames(page)).reduce((sum, name) => sum + priceIn(name), 0));
    await press(page, 'Close');
  });

  test('a box stays on its garment when zoomed, on a wide window and in Arabic', async () => {
    const { box } = (await newestScan(user)).items.find(({ category }) => category === 'bottom')!;
    const bottom = boxNamed(page, /^Bottom/);
    expect(await drawnAt(page, bottom)).toEqual(near(box));
    const before = (await shown(page, 'photo').boundingBox())!;
    await moveTwoFingers(page, {
      x: before.x + before.width / 2,
      y: before.y + before.height / 2,
      reach: [25, 100],
    });
    await expect
      .poll(async () => (await shown(page, 'photo').boundingBox())!.width / before.width)
      .toBeCloseTo(4, 1);
    expect(await drawnAt(page, bottom)).toEqual(near(box));
    await press(page, 'Zoom out');

    const arabic = await app.open(user, { locale: 'ar', viewport: { width: 1100, height: 700 } });
    await shown(arabic, 'scan').click();
    await scanEnded(arabic, 'إعادة المسح');
    const { items } = await newestScan(user);
    const drawn = await Promise.all((await shown(arabic, 'box').all()).map((each) => drawnAt(arabic, each)));
    expect(drawn).toEqual(expect.arrayContaining(items.map((item) => near(item.box))));
    const photo = (await shown(arabic, 'photo').boundingBox())!;
    await arabic.mouse.click(
      photo.x + (box.x + box.w / 2) * photo.width,
      photo.y + (box.y + box.h / 2) * photo.height,
    );
    const [bottomName] = await namesOf(boxNamed(arabic, /^قطعة سفلية/));
    expect(await arabic.getByRole('dialog').getAttribute('aria-label')).toBe(bottomName!.split(': ')[1]);
    await arabic.context().close();
  });

  test('from "No clothing found", a box is drawn, moved, resized, relabelled and removed', async () => {
    await press(page, 'Back');
    await givePhoto(page, 'Choose photo', await blankPhoto());
    await page.getByRole('alert').getByText('No clothing found').waitFor();
    await press(page, 'Draw a box');
    await heading(page, 'Edit boxes').waitFor();
    const saved = async (expected: object[]) => {
      await expect.poll(async () => (await newestScan(user)).items).toMatchObject(expected);
      await page.getByRole('button', { name: 'Done', disabled: false }).waitFor();
    };

    await drag(page, [0.1, 0.2], [0.5, 0.5]);
    await saved([{ box: near({ x: 0.1, y: 0.2, w: 0.4, h: 0.3 }) }]);
    await drag(page, [0.3, 0.35], [0.4, 0.55]);
    await saved([{ box: near({ x: 0.2, y: 0.4, w: 0.4, h: 0.3 }) }]);
    await drag(page, [0.6, 0.7], [0.9, 0.9]);
    await saved([{ box: near({ x: 0.2, y: 0.4, w: 0.7, h: 0.5 }) }]);
    await press(page, 'Change label');
    await page.getByRole('radio', { name: 'Bottom', exact: true }).click();
    await page.getByRole('radio', { name: 'Skirt', exact: true }).click();
    await press(page, 'Save');
    await saved([{ category: 'bottom', type: 'skirt' }]);
    await press(page, 'Remove');
    await saved([]);
    await press(page, 'Done');
    await press(page, 'Back');
  });

  test('a photo of several people is narrowed to one, with only their boxes and items', async () => {
    await givePhoto(page, 'Choose photo', join(data, 'detect/everyday/dev/group/images/group-026.jpg'));
    await scanEnded(page);
    const { items } = await newestScan(user);
    const worn = items.filter(({ person }) => person === 1);
    expect(await shown(page, 'box').count()).toBe(items.length);
    await page.getByRole('radio', { name: 'Person 2' }).click();
    await expect.poll(() => shown(page, 'item').count()).toBe(worn.length);
    const drawn = await Promise.all((await shown(page, 'box').all()).map((each) => drawnAt(page, each)));
    expect(drawn).toEqual(worn.map(() => expect.toBeOneOf(worn.map(({ box }) => near(box)))));
    await press(page, 'Back');
  });

  test('a sideways 12 MP HEIC is converted on the device, upright and 2048 px high', async () => {
    const upload = page.waitForResponse((response) => response.request().method() === 'POST');
    await givePhoto(page, 'Choose photo', photoFile('iphone8-irot-arrow.heic'));
    const { id } = await (await upload).json();
    const stored = await user.send(getScanPhoto, { params: { id } });
    expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({ width: 1536, height: 2048 });
    await press(page, 'Back');
  });

  test('a file that cannot be scanned is refused with its reason, before any upload', async () => {
    const before = await user.call(listScans);
    const jpeg = await readFile(photoFile('jpeg-gps.jpg'));
    for (const [file, reason] of [
      [photoFile('samsung-s24-200mp.heic'), 'more than 64 megapixels'],
      [Buffer.alloc(0), 'This file is empty'],
      [Buffer.from('id,title\n1,shirt\n'.repeat(10)), 'Use a JPEG'],
      [jpeg.subarray(0, jpeg.length / 2), 'damaged or incomplete'],
    ] as const) {
      await givePhoto(page, 'Choose photo', file);
      await page.getByRole('alert').getByText(reason).waitFor();
    }
    expect((await user.call(listScans)).scans).toHaveLength(before.scans.length);
  });
});
