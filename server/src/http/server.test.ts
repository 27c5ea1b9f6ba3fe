import { mkdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { json } from 'node:stream/consumers';
import { brotliCompressSync } from 'node:zlib';
import { endSession, exportAccount, PHOTO_LIMITS, SYNC_ROUTES } from '@outfit/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { scratchFolder, startTestServer, type TestServer, type TestUser } from '../../test/support';
import { anItem } from '../../test/support/records';
import { LOAD_LIMITS } from './turns';

const SCRIPT = `js/index-${'0a'.repeat(16)}.js`;
let webDir: string;
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  webDir = await scratchFolder();
  await mkdir(join(webDir, 'js'));
  await writeFile(join(webDir, 'index.html'), '<p>app</p>');
  await writeFile(join(webDir, SCRIPT), 'run()');
  await writeFile(join(webDir, `${SCRIPT}.br`), brotliCompressSync('run()'));
  server = await startTestServer({ WEB_DIR: webDir });
  user = await server.signIn();
});
afterAll(() => Promise.all([server.close(), rm(webDir, { recursive: true })]));

async function outcomeOf(method: string, path: string, body?: string, type = 'application/json') {
  const headers = { authorization: `Bearer ${user.accessToken}`, 'content-type': type };
  const response = await fetch(server.url + path, { method, headers, body });
  return `${response.status} ${((await response.json()) as { code: string }).code}`;
}

test('the page is revalidated, and hashed files are compressed and kept', async () => {
  const page = await fetch(server.url);
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['<p>app</p>', 'no-cache']);
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  const script = await fetch(`${server.url}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } });
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test.each([
  ['an unknown path', 'GET', '/nothing', undefined, '404 not_found'],
  ['a broken path', 'GET', '/scans/%zz', undefined, '400 invalid_request'],
  ['a malformed id', 'GET', '/scans/1', undefined, '400 invalid_request'],
  ['broken JSON', 'PUT', '/profile', '{"heightCm":', '400 invalid_request'],
  [
    'deep JSON',
    'PUT',
    '/profile',
    `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    '400 invalid_request',
  ],
  ['large JSON', 'PUT', '/profile', JSON.stringify({ a: 'x'.repeat(2 ** 20) }), '413 too_large'],
  ['JSON for an upload', 'POST', '/scans', '{}', '400 invalid_request'],
])('%s is refused with a code', async (_name, method, path, body, outcome) => {
  expect(await outcomeOf(method, path, body)).toBe(outcome);
});

const FILE_PART = '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';

test('an upload that stops halfway, or has no boundary, is refused', async () => {
  for (const type of ['multipart/form-data; boundary=b', 'multipart/form-data']) {
    expect(await outcomeOf('POST', '/scans', `${FILE_PART}half`, type)).toBe('400 invalid_request');
  }
});

test('an upload without end is refused at the limit', async () => {
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const upload = request(`${server.url}/scans`, { method: 'POST', headers });
  const answer = new Promise((resolve) => upload.on('response', (response) => resolve(json(response))));
  upload.on('error', () => {}).write(FILE_PART);
  upload.write(Buffer.alloc(PHOTO_LIMITS.bytes + 2 ** 20));
  expect(await answer).toMatchObject({ code: 'photo_too_large' });
  upload.destroy();
});

test('requests that lose their connection give their turns back', async () => {
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const jsonHeaders = { ...headers, 'content-type': 'application/json' };
  for (const start of ['--b', FILE_PART + 'x'.repeat(100_000), '{']) {
    const uploads = Array.from({ length: 2 * LOAD_LIMITS.turns }, () =>
      start === '{'
        ? request(`${server.url}/profile`, { method: 'PUT', headers: jsonHeaders })
        : request(`${server.url}/scans`, { method: 'POST', headers }),
    );
    await Promise.all(
      uploads.map((upload) => new Promise((sent) => upload.on('error', () => {}).write(start, sent))),
    );
    // By the time that a later request is answered, the uploads have their turns or wait for them.
    await server.signIn();
    for (const upload of uploads.reverse()) upload.destroy();
    expect((await user.send(SYNC_ROUTES.wardrobe.pull)).status).toBe(200);
  }
});

test("a rate limit is one user's, and says when to come back", async () => {
  const eager = await server.signIn();
  let response;
  do await (response = await eager.send(exportAccount)).arrayBuffer();
  while (response.ok);
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await user.send(exportAccount)).status).toBe(200);
});

test('in a crowd of reads, a write shows at once and a sign-out holds at once', async () => {
  const reader = await server.signIn();
  const { pull, push } = SYNC_ROUTES.wardrobe;
  await Promise.all(Array.from({ length: 150 }, () => reader.call(pull)));
  await reader.call(push, { body: { records: [anItem()] } });
  expect((await reader.call(pull)).records).toHaveLength(1);
  await reader.call(endSession, { body: { refreshToken: reader.refreshToken } });
  expect((await reader.send(pull)).status).toBe(401);
});

test('health waits for the models, and metrics are not given through a proxy', async () => {
  expect(await outcomeOf('GET', '/health')).toBe('503 unavailable');
  const metrics = await (await fetch(`${server.url}/metrics`)).text();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/health",status="503"} 1',
  );
  expect(
    (await fetch(`${server.url}/metrics`, { headers: { 'x-forwarded-for': '203.0.113.9' } })).status,
  ).toBe(401);
});
