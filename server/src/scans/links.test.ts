import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWeb, type Web } from '../web';
import { pictureAtLink } from './links';

const PAGES: Record<string, string> = {
  '/post':
    '<meta name="twitter:image" content="/small"><META PROPERTY="og:image" content="/look?a=1&amp;b=2">',
  '/accounts/login/': '<meta property="og:image" content="/logo">',
  '/members': '<form><input type="password"></form>',
  '/essay': '<p>Only words</p>',
  '/local': '<meta property="og:image" content="file:///picture.jpg">',
};
const requested: string[] = [];
const site = createServer(({ url = '' }, response) => {
  requested.push(url);
  if (url === '/private') response.writeHead(302, { location: '/accounts/login/' }).end();
  else if (url === '/forbidden') response.writeHead(403).end();
  else if (url === '/old.webp') response.writeHead(200, { 'content-type': 'text/plain' }).end('RIFF\0');
  else if (url === '/untyped') response.end(PAGES['/post']);
  else if (url === '/gone') response.writeHead(404).end();
  else
    response
      .writeHead(200, { 'content-type': PAGES[url] ? 'text/html' : 'image/jpeg' })
      .end(PAGES[url] ?? url);
});
let origin: string;
let web: Web;

beforeAll(async () => {
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(site.address() as AddressInfo).port}`;
  origin = `http://${host}`;
  web = createWeb({ namedHosts: [host] });
});
afterAll(async () => {
  await web.close();
  site.close();
});

test.each([
  ['/photo.jpg', '/photo.jpg'],
  ['/old.webp', 'RIFF\0'],
  ['/untyped', '/look?a=1&b=2'],
  ['/post', '/look?a=1&b=2'],
])('%s gives the picture %j', async (path, picture) => {
  expect(String(await pictureAtLink(web, origin + path))).toBe(picture);
});

test.each([
  ['/private', 'link_needs_login'],
  ['/forbidden', 'link_needs_login'],
  ['/members', 'link_needs_login'],
  ['/essay', 'link_no_picture'],
  ['/gone', 'link_unreachable'],
  ['/local', 'link_unreachable'],
])('%s is refused as %s', async (path, code) => {
  await expect(pictureAtLink(web, origin + path)).rejects.toMatchObject({ code });
});

test('as the server fetches it, a private address is never contacted', async () => {
  const guarded = createWeb();
  await expect(pictureAtLink(guarded, `${origin}/secret`)).rejects.toMatchObject({
    code: 'link_unreachable',
  });
  expect(requested).not.toContain('/secret');
  await guarded.close();
});
