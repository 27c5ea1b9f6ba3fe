import { setTimeout as sleep } from 'node:timers/promises';
import robotsParser from 'robots-parser';
import { USER_AGENT, WebError } from '../../web';
import { SKIP } from '../rules/skip';
import { ShopError } from '../shop-error';
import { webAddressOf } from './address';
import type { FeedText } from './document';
import { MOST_PAGES, open, type Reading, type RowsOf } from './reading';
import type { FeedRow } from './row';
import { xmlRecords } from './xml';

type Robots = ReturnType<typeof robotsParser>;

const ROBOTS_LIMITS = { maxBytes: 2 ** 20, timeoutMs: 60_000 };
const LONGEST_CRAWL_DELAY_SECONDS = 30;

/** A site that refuses the file has no rules; one that fails to give it may not be crawled (RFC 9309). */
async function robotsOf({ origin }: URL, { web, signal }: Reading): Promise<Robots> {
  const address = `${origin}/robots.txt`;
  const reply = await web.get(address, { ...ROBOTS_LIMITS, signal }).catch((error: unknown) => {
    const status = error instanceof WebError ? error.status : undefined;
    if (!status || status >= 500 || status === 429) throw error;
  });
  return robotsParser(address, reply?.body.toString() ?? '');
}

/** Visits a sitemap's pages one at a time, as robots.txt allows. A page that is gone is a product that is gone. */
export async function* sitemapRows(
  text: FeedText,
  reading: Reading,
  rowsOf: RowsOf,
): AsyncGenerator<FeedRow> {
  const pages = new Set<string>();
  for await (const entry of xmlRecords(text, ['url', 'sitemap'])) pages.add(entry.get('loc') ?? '');
  if (pages.size > MOST_PAGES)
    throw new ShopError(`The sitemap lists more than ${MOST_PAGES} pages. Use the shop's feed.`);
  const rules = new Map<string, Robots>();
  for (const url of [...pages].flatMap((page) => webAddressOf(page) ?? [])) {
    const robots = rules.get(url.origin) ?? (await robotsOf(url, reading));
    rules.set(url.origin, robots);
    if (robots.isDisallowed(url.href, USER_AGENT)) {
      yield { id: url.href, skip: { reason: SKIP.forbidden } };
      continue;
    }
    const delay = Math.min(robots.getCrawlDelay(USER_AGENT) ?? 0, LONGEST_CRAWL_DELAY_SECONDS);
    if (delay > 0) await sleep(delay * 1000, undefined, { signal: reading.signal });
    try {
      yield* rowsOf(await open(url, reading));
    } catch (error) {
      if (!(error instanceof WebError && (error.status === 404 || error.status === 410))) throw error;
    }
  }
}
