import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type ShopSite, startShopSite } from '../../test/shops/shop-site';
import { createWeb, type Web } from '.';
import { isPublicAddress, namedHostRule } from './addresses';

const limits = { maxBytes: 1000, timeoutMs: 30_000 };
let named: ShopSite;
let other: ShopSite;
let web: Web;

beforeAll(async () => {
  named = await startShopSite({ '/page': 'hello' });
  other = await startShopSite({ '/': 'private' });
  web = createWeb({ namedHosts: [named.host, `localhost:${named.port}`], retries: 2 });
});
afterEach(() => expect(other.requests).toEqual([]));
afterAll(async () => {
  await web.close();
  named.close();
  other.close();
});

test('follows a redirect within a named host', async () => {
  named.pages['/moved'] = (response) => response.writeHead(301, { location: '/page' }).end();
  const { url, body } = await web.get(`http://localhost:${named.port}/moved`, limits);
  expect([url.pathname, body.toString()]).toEqual(['/page', 'hello']);
});

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'refuses a port of %s that was not named, directly or by redirect',
  async (host) => {
    const location = `http://${host}:${other.port}/`;
    named.pages['/away'] = (response) => response.writeHead(302, { location }).end();
    await expect(web.get(location, limits)).rejects.toMatchObject({ kind: 'refused' });
    await expect(web.get(`${named.url}/away`, limits)).rejects.toMatchObject({ kind: 'refused' });
  },
);

test('refuses what is not a web address', async () => {
  await expect(web.get('data:text/plain,hello', limits)).rejects.toMatchObject({ kind: 'refused' });
  await expect(web.get('hello', limits)).rejects.toMatchObject({ kind: 'refused' });
});

test('knows private ranges, and a name that turns private', () => {
  expect(
    [
      '10.1.2.3',
      '192.168.0.9',
      '169.254.1.1',
      '100.64.0.1',
      '0.0.0.0',
      '::1',
      'fd00::1',
      '::ffff:10.0.0.1',
    ].filter(isPublicAddress),
  ).toEqual([]);
  expect(isPublicAddress('93.184.215.14')).toBe(true);
  const permits = namedHostRule();
  expect([permits('intranet', true), permits('shop', false), permits('shop', true)]).toEqual([
    true,
    true,
    false,
  ]);
});

test('caps a body after unpacking it', async () => {
  named.pages['/packed'] = (response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100_000)));
  await expect(web.get(`${named.url}/packed`, limits)).rejects.toMatchObject({ kind: 'too_large' });
});

test('gives up on a body that never ends, and on endless redirects', async () => {
  named.pages['/slow'] = (response) => response.write('a');
  named.pages['/loop'] = (response) => response.writeHead(302, { location: '/loop' }).end();
  await expect(web.get(`${named.url}/slow`, { ...limits, timeoutMs: 100 })).rejects.toMatchObject({
    kind: 'timeout',
  });
  await expect(web.get(`${named.url}/loop`, limits)).rejects.toThrow('redirects too often');
});

test('waits as long as Retry-After asks', async () => {
  const times: number[] = [];
  named.pages['/busy'] = (response) =>
    response.writeHead(times.push(Date.now()) === 1 ? 429 : 200, { 'retry-after': '1' }).end('done');
  expect((await web.get(`${named.url}/busy`, limits)).body.toString()).toBe('done');
  expect(times[1] - times[0]).toBeGreaterThanOrEqual(990);
});

test('leaves a host alone that asks for a long wait', async () => {
  const site = await startShopSite({
    '/': (response) => response.writeHead(503, { 'retry-after': '3600' }).end(),
  });
  const patient = createWeb({ namedHosts: [site.host], retries: 2 });
  await expect(patient.get(site.url, limits)).rejects.toThrow('60 minutes');
  await expect(patient.get(`${site.url}/other`, limits)).rejects.toThrow('60 minutes');
  expect(site.requests).toEqual(['/']);
  await patient.close();
  site.close();
});
