import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import {
  addChatImage,
  addDays,
  analyseSelfie,
  type ChatReply,
  deleteChatThread,
  getChatImage,
  listChatMessages,
  listChatThreads,
  localDate,
  packTrip,
  putProfile,
  type RouteInput,
  sendChatMessage,
  suggestPlans,
  SYNC_ROUTES,
} from '@outfit/contract';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { readLabels } from '../../../bench/support/labels';
import { startTestServer, type TestUser } from '../../test/support';
import { aPlan } from '../../test/support/records';
import { clothes, FULL_WARDROBE } from '../../test/support/wardrobes';
import { startWeatherServer } from '../../test/support/weather';
import { userKey } from '../files';
import { removeExpiredPhotos } from './photos';

const today = localDate();
const BERLIN = { latitude: 52.5, longitude: 13.4 };

/** What the language model's server answers next, as it is. */
let completion = '';
const saying = (content: string) =>
  JSON.stringify({ choices: [{ message: { content }, finish_reason: 'stop' }] });
const model = createServer((_request, response) => response.end(completion));
await new Promise<void>((listening) => model.listen(0, '127.0.0.1', listening));

const weather = await startWeatherServer((day, latitude) => ({
  temperature_2m_max: latitude < 0 ? 31 : 16 + day,
}));
const server = await startTestServer(
  {
    WEATHER_URL: weather.url,
    LLM_URL: `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1`,
    LOG_LEVEL: 'error',
  },
  { ready: true },
);
afterAll(async () => {
  await Promise.all([server.close(), weather.close()]);
  model.close();
});

async function newUser(wardrobe = FULL_WARDROBE) {
  const user = await server.signIn();
  await user.call(SYNC_ROUTES.wardrobe.push, { body: { records: wardrobe } });
  return user;
}

type Extras = Partial<RouteInput<typeof sendChatMessage>['body']>;
function threadOf(user: TestUser, usual: Extras = {}) {
  const params = { id: randomUUID() };
  const ask = (text: string, extras?: Extras) =>
    user.call(sendChatMessage, { params, body: { text, date: today, ...usual, ...extras } });
  return Object.assign(ask, { params });
}
const piecesOf = ({ stylebook }: ChatReply) => stylebook!.looks.flatMap(({ pieces }) => pieces);
const firstLook = ({ stylebook }: ChatReply) =>
  stylebook!.looks[0]!.pieces.map(({ note }) => note).join(', ');
const priceOf = ({ stylebook }: ChatReply) =>
  stylebook!.looks[0]!.pieces.reduce((sum, { offer }) => sum + Number(offer?.price ?? 0), 0);

const user = await newUser();

test("answers with owned looks and that day's forecast, and saves the stylebook", async () => {
  const reply = await threadOf(user, BERLIN)('What to wear to a meeting tomorrow?');
  expect(reply.text).toContain('17°C');
  expect(reply.stylebook).toMatchObject({
    occasion: 'work',
    date: addDays(today, 1),
    weather: { tempC: 17 },
  });
  expect(piecesOf(reply).every((piece) => FULL_WARDROBE.some(({ id }) => id === piece.wardrobeItemId))).toBe(
    true,
  );
  expect((await user.call(SYNC_ROUTES.stylebooks.pull)).records).toContainEqual(reply.stylebook);
});

test("goes by a named city, the profile's city, typed weather, or else says that it has none", async () => {
  expect((await threadOf(user, BERLIN)('A party in Sydney tomorrow')).text).toMatch(/Sydney\n.*31°C/);
  expect(
    (await threadOf(user)('Party today', { profile: { city: 'München', units: 'imperial' } })).text,
  ).toMatch(/Munich\n.*61°F/);
  expect(firstLook(await threadOf(user, BERLIN)('What do I wear? It is -4°C'))).toMatch(/coat|puffer/);
  for (const reply of [
    await threadOf(user)('Party today'),
    await threadOf(user, BERLIN)('Party in 25 days'),
  ]) {
    expect([reply.text.includes('no weather forecast'), reply.stylebook!.weather]).toEqual([true, null]);
  }
});

test("replies in the user's language, and takes the occasion from the day's plan", async () => {
  const planner = await newUser();
  await planner.call(putProfile, { body: { language: 'ar' } });
  const plan = aPlan(addDays(today, 1), { kind: 'event', label: 'زفاف سارة' });
  await planner.call(SYNC_ROUTES.plans.push, { body: { records: [plan] } });
  const reply = await threadOf(planner)('ماذا أرتدي غدًا؟');
  expect([reply.stylebook!.occasion, reply.text]).toEqual([
    'wedding',
    expect.stringContaining('في مخططك: زفاف سارة'),
  ]);
  const { days } = await planner.call(suggestPlans, { body: { from: today, days: 2, ...BERLIN } });
  expect(days[1]).toMatchObject({ occasion: 'wedding', planId: plan.id, weather: { tempC: 17 } });
  const trip = await planner.call(packTrip, { body: { from: today, days: 2 } });
  expect(trip.days.map(({ occasion }) => occasion)).toEqual(['travel', 'wedding']);
});

test('follows up, remembering the occasion, the day and what was ruled out', async () => {
  const ask = threadOf(user, BERLIN);
  const first = await ask('I have a party in 5 days');
  expect(firstLook(first)).toContain('heels');
  expect(
    piecesOf(await ask('no heels'))
      .map(({ note }) => note)
      .join(),
  ).not.toContain('heels');
  const warmer = await ask('warmer');
  expect(firstLook(warmer)).toMatch(/sweater|coat|jacket|blazer/);
  const other = await ask('something else');
  expect(firstLook(other)).not.toBe(firstLook(warmer));
  expect(firstLook(other)).not.toContain('heels');
  expect(other.stylebook).toMatchObject({ occasion: 'party', date: addDays(today, 5) });
});

test('an empty wardrobe is dressed from the shops, within a budget, and more cheaply on request', async () => {
  const ask = threadOf(await newUser([]), BERLIN);
  const first = await ask('What to wear to a meeting tomorrow?');
  expect(piecesOf(first).every(({ offer }) => offer?.sample)).toBe(true);
  let [last, reply] = [first, await ask('cheaper')];
  for (; reply.stylebook; [last, reply] = [reply, await ask('cheaper')])
    expect(priceOf(reply)).toBeLessThan(priceOf(last));
  expect(reply.text).toContain('nothing cheaper');
  expect(priceOf(await ask('my budget is 200'))).toBeLessThanOrEqual(200);
  expect(await ask('budget 10')).toMatchObject({
    text: expect.stringContaining('within that budget'),
    stylebookId: null,
  });
});

test("the profile's fields count beside the text as they do under `profile`", async () => {
  const fields = {
    heightCm: 155,
    units: 'imperial',
    styleTags: ['classic'],
    language: 'en-US',
  } satisfies Extras;
  const ask = async (extras: Extras) => (await threadOf(user, BERLIN)('A meeting tomorrow', extras)).text;
  const beside = await ask(fields);
  expect(beside).toContain('63°F');
  expect(beside).toBe(await ask({ profile: fields }));
});

test('the planner offers the missing piece and leaves it out of the look', async () => {
  const barefoot = await newUser(clothes('white shirt', 'blue jeans'));
  const [day] = (await barefoot.call(suggestPlans, { body: { from: today, days: 1, ...BERLIN } })).days;
  expect(day!.look!.pieces).toHaveLength(2);
  expect(day!.missing).toMatchObject([{ category: 'shoes', offer: { sample: true } }]);
});

test('takes a piece with a price for something to buy', async () => {
  const { finds, stylebookId } = await threadOf(user)('show me sneakers under 100 dollars');
  expect([finds[0]?.category, stylebookId]).toEqual(['shoes', null]);
});

test('finds a named piece to buy, and asks when it does not understand', async () => {
  const { finds } = await threadOf(user)('Where can I buy a blazer?');
  expect(finds.map(({ offer }) => offer.title).join()).toMatch(/blazer/i);
  expect((await threadOf(user)('Where can I buy this?')).text).toContain('Which piece');
  expect(await threadOf(user)('xqzt vbnm')).toMatchObject({
    text: expect.stringContaining('?'),
    stylebookId: null,
  });
  await expect(threadOf(user)('  ')).rejects.toMatchObject({ status: 400 });
});

test('a repeated message is answered once, and threads belong to their owner', async () => {
  const [owner, stranger] = [await newUser(), await server.signIn()];
  const ask = threadOf(owner);
  const id = randomUUID();
  const replies = [
    ...(await Promise.all([ask('Gym today', { id }), ask('Gym today', { id })])),
    await ask('Gym today', { id }),
  ];
  expect(new Set(replies.map((reply) => `${reply.id} ${reply.stylebook!.id}`)).size).toBe(1);
  expect((await owner.call(listChatMessages, ask)).messages.map(({ role }) => role)).toEqual([
    'user',
    'assistant',
  ]);

  expect((await stranger.send(deleteChatThread, ask)).status).toBe(404);
  expect((await stranger.send(listChatMessages, ask)).status).toBe(404);
  expect((await owner.call(listChatThreads)).threads).toMatchObject([
    { title: 'Gym today', userId: owner.userId },
  ]);
  await owner.call(deleteChatThread, ask);
  expect((await owner.call(listChatThreads)).threads).toEqual([]);
});

test('a long message gives its thread a title that ends with a whole word', async () => {
  const user = await server.signIn();
  const text = 'So, what should I wear to the office tomorrow for the quarterly presentation?';
  await user.call(sendChatMessage, { params: { id: randomUUID() }, body: { text } });
  expect((await user.call(listChatThreads)).threads).toMatchObject([
    { title: 'So, what should I wear to the office tomorrow for the…' },
  ]);
});

test('a photo is private, and gone after 30 days', async () => {
  const image = await sharp({ create: { width: 300, height: 400, channels: 3, background: '#789' } })
    .jpeg()
    .toBuffer();
  const params = await user.call(addChatImage, { image });
  const ask = threadOf(user);
  expect((await ask('', { imageId: params.id })).text).toContain('any clothes');
  expect((await (await server.signIn()).send(getChatImage, { params })).status).toBe(404);

  const statusAfter = async (days: number) => {
    await removeExpiredPhotos(server.platform, new Date(Date.now() + days * 86_400_000));
    return (await user.send(getChatImage, { params })).status;
  };
  expect([await statusAfter(29.9), await statusAfter(30.1)]).toEqual([200, 404]);
  expect((await user.call(listChatMessages, ask)).messages[0]!.imageUri).toBeNull();
});

test.each(['', 'data:image/png;base64,'])(
  'a message may carry its photo in base64 after "%s"',
  async (prefix) => {
    const photo = sharp({ create: { width: 300, height: 400, channels: 3, background: '#789' } }).png();
    const ask = threadOf(user);
    const { text } = await ask('', { image: prefix + (await photo.toBuffer()).toString('base64') });
    expect(text).toContain('any clothes');
    const [{ imageUri }] = (await user.call(listChatMessages, ask)).messages;
    expect((await user.send(getChatImage, { params: { id: imageUri!.split('/').pop()! } })).status).toBe(200);
    await expect(ask('', { image: `${prefix}bm90IGEgcGhvdG8=` })).rejects.toMatchObject({ status: 415 });
  },
);

test('a selfie in the dark asks for a retake, and no file is kept', async () => {
  const sitter = await server.signIn();
  const image = await sharp({ create: { width: 300, height: 400, channels: 3, background: '#222' } })
    .jpeg()
    .toBuffer();
  expect(await sitter.call(analyseSelfie, { image })).toEqual({ retake: 'too_dark' });
  for await (const key of server.platform.files.list(userKey(sitter.userId))) expect.fail(key);
});

test.skipIf(!process.env.TEST_DATA_DIR)(
  'says what goes with a photographed piece, and where to buy it',
  async () => {
    const folder = join(process.env.TEST_DATA_DIR!, 'detect/flatlay/dev');
    const [file] = [...(await readLabels(folder))].find(([, [label]]) => label!.category === 'bottom')!;
    const { id: imageId } = await user.call(addChatImage, {
      image: await readFile(join(folder, 'images', file)),
    });
    const ask = threadOf(user);
    const { stylebook } = await ask('What goes with this?', { imageId });
    const bottoms = stylebook!.looks.map(
      ({ pieces }) => pieces.find(({ category }) => category === 'bottom')!.note,
    );
    expect([bottoms.length, new Set(bottoms).size]).toEqual([3, 1]);
    expect(new Set((await ask('Where can I buy this?')).finds.map(({ category }) => category))).toEqual(
      new Set(['bottom']),
    );
  },
);

test.each([
  [saying('You will look sharp.'), /^You will look sharp\.\n\nWork/],
  [saying('A purple tie? No.</think>You will look sharp.'), /^You will look sharp\.\n\nWork/],
  [saying('<think>Perhaps'), /^Work/],
  [saying('Add a purple tie.'), /^Work/],
  [saying('It will be 45 degrees.'), /^Work/],
  [saying('{"stylebook": {"looks": ['), /^Work/],
  ['{"choices": []}', /^Work/],
  ['<html>Bad gateway', /^Work/],
])('the language model adds words but never facts, given %s', async (body, opening) => {
  completion = body;
  const { text, stylebook } = await threadOf(user, BERLIN)('What to wear to a meeting tomorrow?');
  expect([text, text.includes('17°C'), stylebook!.occasion]).toEqual([
    expect.stringMatching(opening),
    true,
    'work',
  ]);
});

test('free talk goes to the language model, and a stylebook that it makes up stays text', async () => {
  completion = saying('{"title": "Mine", "looks": []}');
  expect(await threadOf(user)('Hello!')).toMatchObject({
    text: '{"title": "Mine", "looks": []}',
    stylebookId: null,
  });
});
