import { eq } from 'drizzle-orm';
import { rootCause } from '../../log';
import type { Terminal } from '../../task';
import { type Feed, readFeed } from '../feeds';
import { removeShop } from '../removal';
import { counted, occasionally, reportLines } from '../report';
import { plainText } from '../rules/text';
import { ShopError } from '../shop-error';
import { products, shops } from '../tables';
import type { FeedSettings, ImportReport } from '../types';
import { applyFeed } from '.';
import { feedPictures } from './picture-source';
import type { Catalogue } from './run';

export interface ImportRequest {
  source: string;
  name?: string;
  /** Laid over those that the shop already has. */
  settings?: FeedSettings;
  acceptSmaller?: boolean;
}

/** Below this, losing half of a feed is an ordinary edit. */
const FEW_ROWS = 20;

/** A table cut between rows, or in its last column, looks whole. Only the last import can tell. */
function refuseShrunken(feed: Feed, last: ImportReport): void {
  const halved = last.rows >= FEW_ROWS && feed.rows < last.rows / 2;
  const lostItsEnd = last.terminated && !feed.terminated && feed.rows < last.rows;
  if (halved || lostItsEnd) {
    throw new ShopError(
      `The feed seems cut off: it has ${counted(feed.rows, 'row')} and had ${last.rows}. If that is right, give --accept-smaller.`,
    );
  }
}

async function hostOfLinks(feed: Feed): Promise<string> {
  for await (const { url, merchant, skip } of feed.products()) {
    if (url && !skip) return merchant ?? new URL(url).hostname.replace(/^www\./, '');
  }
  return 'Shop';
}

async function importFeed(
  catalogue: Catalogue,
  request: ImportRequest,
  { result, progress, signal }: Terminal,
): Promise<void> {
  const { db } = catalogue;
  const { source } = request;
  const [known] = await db.select().from(shops).where(eq(shops.source, source));
  const given = Object.entries(request.settings ?? {}).filter(([, value]) => value !== undefined);
  const settings: FeedSettings = { ...known?.settings, ...Object.fromEntries(given) };
  const tell = occasionally(progress);

  progress(`Reading ${known?.name ?? 'the feed'}`);
  const feed = await readFeed(source, settings, {
    signal,
    onWarning: progress,
    onRows: (rows) => tell(() => `Read ${counted(rows, 'row')}`),
  });
  const pictures = feedPictures(source, settings, signal);
  try {
    if (known?.report && !request.acceptSmaller) refuseShrunken(feed, known.report);
    const name = plainText(request.name, 200) || (known?.name ?? plainText(await hostOfLinks(feed), 200));
    const shop = known ?? (await db.insert(shops).values({ name, source, settings }).returning())[0]!;
    const report = await applyFeed(catalogue, { ...shop, name, settings }, feed, pictures, tell);
    for (const line of reportLines(name, report)) result(line);
  } finally {
    await Promise.all([feed.close(), pictures.close()]);
  }
}

/** Adds or refreshes the shop of `source`. A failure is noted on the shop, whose products stay as they were. */
export async function importShop(
  catalogue: Catalogue,
  request: ImportRequest,
  terminal: Terminal,
): Promise<void> {
  const { db } = catalogue;
  try {
    await importFeed(catalogue, request, terminal);
  } catch (error) {
    // An import that was stopped stays unfinished, and so is taken up again.
    terminal.signal.throwIfAborted();
    const { message } = rootCause(error) as Error;
    const [shop] = await db
      .update(shops)
      .set({ error: message.replaceAll('\0', ''), endedAt: new Date() })
      .where(eq(shops.source, request.source))
      .returning();
    const neverWorked =
      shop && !shop.report && (await db.$count(products, eq(products.shopId, shop.id))) === 0;
    if (neverWorked) await removeShop(catalogue, shop.id);
    throw error;
  }
}
