import { randomUUID } from 'node:crypto';
import {
  addChatImage,
  addScanItem,
  listChatMessages,
  sendChatMessage,
  createScan,
  getScan,
  listNotices,
  pictureScanItem,
  SYNC_ROUTES,
} from '@outfit/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from './support';
import { anItem } from './support/records';
import { blankPhoto, endOfScan, scanPhoto } from './support/samples';

// Driven by the OpenAPI document, so a new route is covered, or fails here until it is given a fixture.

interface Operation {
  method: string;
  path: string;
  isPublic: boolean;
  takesBody: boolean;
}

const PUBLIC = /^\/(health$|auth\/|product-pictures\/)/;
/** Their ids name things that every user may see. */
const SHARED = /^\/(products|trends)\//;
const MAKES_OWN_THREAD = 'POST /chat/threads/{id}/messages';
const SECRET = 'only-the-owner-knows-this';
const DATE = '2027-03-01';
const box = { x: 0.1, y: 0.1, w: 0.5, h: 0.5 };

let server: TestServer;
let owner: TestUser;
let stranger: TestUser;
let operations: Operation[];
let scanId: string;
let itemId: string;
/** The owner's id for each kind of thing, by the path that comes before it. */
let owned: Record<string, string>;

function send({ method, path, takesBody }: Operation, token?: string) {
  const filled = path.replace(
    /([\w-]+)\/\{\w+\}/g,
    (_, kind: string) => `${kind}/${owned[kind] ?? randomUUID()}`,
  );
  // One body that suits every route that names a thing.
  const body = { box, scanId, itemId, date: DATE, text: SECRET };
  return fetch(server.url + filled, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(takesBody && { 'content-type': 'application/json' }),
    },
    body: takesBody ? JSON.stringify(body) : undefined,
  });
}

const nameOf = ({ method, path }: Operation) => `${method} ${path}`;
const namesOwnedThing = ({ path }: Operation) =>
  (path.includes('{') && !SHARED.test(path)) || path === pictureScanItem.path;

beforeAll(async () => {
  server = await startTestServer();
  [owner, stranger] = await Promise.all([server.signIn(), server.signIn()]);
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, any>>;
  };
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      isPublic: security.length === 0,
      takesBody: Boolean(requestBody),
    })),
  );

  const image = await owner.call(addChatImage, { image: await blankPhoto() });
  scanId = (await scanPhoto(owner, await blankPhoto())).id;
  itemId = (await owner.call(addScanItem, { params: { id: scanId }, body: { box, category: 'top' } })).id;
  const { cutoutUrl } = await owner.call(pictureScanItem, { body: { scanId, itemId } });
  await owner.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ name: SECRET })] } });
  const notice = await vi.waitUntil(
    async () =>
      (await owner.call(listNotices)).notices.find(({ news }) => 'scanId' in news && news.scanId === scanId),
    30_000,
  );
  const thread = randomUUID();
  await owner.call(sendChatMessage, { params: { id: thread }, body: { text: SECRET, date: DATE } });
  owned = {
    threads: thread,
    images: image.id,
    scans: scanId,
    items: itemId,
    pictures: cutoutUrl.split('/').at(-1)!,
    notices: notice.id,
  };
});
afterAll(() => server.close());

test('only health, sign-in and product pictures are public', () => {
  expect(operations.map(nameOf)).toEqual(
    expect.arrayContaining(['POST /scans', 'GET /scans/{id}', 'PUT /wardrobe']),
  );
  expect(operations.filter(({ path, isPublic }) => isPublic !== PUBLIC.test(path))).toEqual([]);
});

test('every other route refuses no token, a made-up token and a refresh token', async () => {
  for (const operation of operations.filter(({ isPublic }) => !isPublic)) {
    for (const token of [undefined, 'made-up', owner.refreshToken]) {
      const response = await send(operation, token);
      expect([response.status, await response.json()], nameOf(operation)).toMatchObject([
        401,
        { code: 'unauthorized' },
      ]);
    }
  }
});

test("no listing shows another user's things", async () => {
  for (const operation of operations.filter(({ method, path }) => method === 'GET' && !path.includes('{'))) {
    const text = await (await send(operation, stranger.accessToken)).text();
    for (const secret of [SECRET, owner.userId, owner.email, ...Object.values(owned)]) {
      expect(text, nameOf(operation)).not.toContain(secret);
    }
  }
});

test("reusing another user's id makes a thing of one's own, and leaves theirs alone", async () => {
  const copycat = await server.signIn();
  const [theirs] = (await owner.call(SYNC_ROUTES.wardrobe.pull)).records;
  await copycat.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ id: theirs!.id })] } });
  await copycat.call(createScan, { upload: { source: 'share', id: scanId }, image: await blankPhoto('red') });
  expect(await endOfScan(copycat, scanId)).toMatchObject({ userId: copycat.userId, items: [] });
  expect(await owner.call(getScan, { params: { id: scanId } })).toMatchObject({
    source: 'library',
    items: [{ id: itemId }],
  });
  expect((await owner.call(SYNC_ROUTES.wardrobe.pull)).records).toEqual([theirs]);

  const params = { id: owned.threads! };
  const conversation = await owner.call(listChatMessages, { params });
  await copycat.send(sendChatMessage, { params, body: { text: 'Hello', date: DATE } });
  expect(await (await copycat.send(listChatMessages, { params })).text()).not.toContain(SECRET);
  expect(await owner.call(listChatMessages, { params })).toEqual(conversation);
});

test("every route that names a thing answers 404 to a stranger, and works for the thing's owner", async () => {
  // Deletions come last, the innermost thing first. The notice goes before a rescan can replace it.
  const lateness = ({ method, path }: Operation) =>
    path.startsWith('/notices') ? -1 : method === 'DELETE' ? 1000 - path.length : 0;
  const guarded = operations.filter(
    (operation) =>
      !operation.isPublic && namesOwnedThing(operation) && nameOf(operation) !== MAKES_OWN_THREAD,
  );
  const outcomes: Record<string, unknown> = {};
  for (const operation of guarded.sort((a, b) => lateness(a) - lateness(b))) {
    const refused = await send(operation, stranger.accessToken);
    outcomes[nameOf(operation)] = {
      stranger: refused.status,
      owner: (await send(operation, owner.accessToken)).ok,
    };
  }
  expect(outcomes).toEqual(
    Object.fromEntries(guarded.map((operation) => [nameOf(operation), { stranger: 404, owner: true }])),
  );
});
