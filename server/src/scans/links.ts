import { PHOTO_LIMITS } from '@outfit/contract';
import { Parser } from 'htmlparser2';
import { ApiError } from '../http/api-error';
import { type Web, WebError, type WebReply } from '../web';

const LIMITS = {
  maxBytes: PHOTO_LIMITS.bytes,
  timeoutMs: 15_000,
  accept: 'text/html, image/jpeg, image/png, image/webp, image/*',
};
const PAGE_BYTES_READ = 2 * 2 ** 20;
/** The ways in which a page names its main picture, best first. */
const PICTURE_NAMES = [
  'og:image:secure_url',
  'og:image',
  'og:image:url',
  'twitter:image',
  'twitter:image:src',
  'image_src',
  'image',
];
const LOGIN_PATH = /\/(log-?in|sign[-_]?in|authwall|checkpoint)(\/|\.\w+$|$)/i;

const needsLogin = (): ApiError =>
  new ApiError('link_needs_login', 'The page needs a login. Share a screenshot instead.');
const noPicture = (): ApiError => new ApiError('link_no_picture', 'The link leads to no picture.');

function readPage(html: string): { picture?: string; asksForPassword: boolean } {
  const named = new Map<string, string>();
  let asksForPassword = false;
  new Parser({
    onopentag(tag, { property, name, rel, itemprop, content, href, src, type }) {
      if (tag === 'input' && type?.toLowerCase() === 'password') asksForPassword = true;
      const key = (property ?? itemprop ?? name ?? rel)?.toLowerCase();
      const value = (content ?? href ?? src)?.trim();
      if (key && value && !named.has(key)) named.set(key, value);
    },
  }).end(html);
  return { picture: PICTURE_NAMES.map((name) => named.get(name)).find(Boolean), asksForPassword };
}

async function download(web: Web, url: string | URL): Promise<WebReply<Buffer>> {
  const reply = await web.get(url, LIMITS).catch((error: unknown) => {
    if (!(error instanceof WebError)) throw error;
    if (error.status === 401 || error.status === 403) throw needsLogin();
    if (error.kind === 'too_large') throw new ApiError('photo_too_large', 'The linked file is too large.');
    throw new ApiError('link_unreachable', `The link cannot be opened: ${error.message}.`);
  });
  // A login page has a picture too: its site's logo.
  if (LOGIN_PATH.test(reply.url.pathname)) throw needsLogin();
  return reply;
}

/** Older servers call WebP and AVIF plain text, but every picture has a zero among its first bytes. */
function isText({ headers, body }: WebReply<Buffer>): boolean {
  const start = body.toString('utf8', 0, 256);
  if (start.includes('\0')) return false;
  return /^\s*</.test(start) || /^text\/|html|json/i.test(headers.get('content-type') ?? '');
}

/** The bytes at a link to a picture, or of the main picture of a linked page. */
export async function pictureAtLink(web: Web, link: string): Promise<Buffer> {
  const reply = await download(web, link);
  if (!isText(reply)) return reply.body;

  const { picture, asksForPassword } = readPage(reply.body.toString('utf8', 0, PAGE_BYTES_READ));
  if (!picture) throw asksForPassword ? needsLogin() : noPicture();
  if (!URL.canParse(picture, reply.url.href)) throw noPicture();
  const pictureReply = await download(web, new URL(picture, reply.url));
  if (isText(pictureReply)) throw noPicture();
  return pictureReply.body;
}
