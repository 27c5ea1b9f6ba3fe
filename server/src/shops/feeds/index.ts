import { setImmediate as nextTurn } from 'node:timers/promises';
import { createWeb, type Web } from '../../web';
import { type DecimalMark, evidentDecimal } from '../rules/price';
import { ShopError } from '../shop-error';
import type { FeedSettings } from '../types';
import { webAddressOf } from './address';
import { damageCheck } from './damage';
import { type FeedProduct, productsOf } from './products';
import { feedRows } from './rows';
import { openSpool } from './spool';
import { groupOf } from './variants';

/** A feed that has been read to its end, so it is known to be whole. */
export interface Feed {
  rows: number;
  /** False for a table whose last row has no line break. */
  terminated: boolean;
  readAt: Date;
  /** May be gone through more than once. */
  products(): AsyncGenerator<FeedProduct>;
  close(): Promise<void>;
}

export interface ReadOptions {
  signal?: AbortSignal;
  onRows?(count: number): void;
  onWarning?(warning: string): void;
  now?: Date;
}

const MOST_ROWS = 5_000_000;
const GROUPS_PER_TURN = 100;

/** Reaches public addresses, and private ones only where the operator named them. */
export function webForFeed(source: string, { baseUrl, allowHosts = [] }: FeedSettings): Web {
  const ownHosts = [source, baseUrl].flatMap((address) => webAddressOf(address ?? '')?.host ?? []);
  return createWeb({ namedHosts: [...ownHosts, ...allowHosts], retries: 3 });
}

export async function readFeed(
  source: string,
  settings: FeedSettings,
  { signal, onRows, onWarning, now }: ReadOptions = {},
): Promise<Feed> {
  const spool = await openSpool();
  const web = webForFeed(source, settings);
  const decimals = new Set<DecimalMark | undefined>();
  const checked = damageCheck(onWarning);
  let rows = 0;
  let terminated = true;
  try {
    for await (const written of feedRows(source, {
      settings,
      web,
      signal,
      onTableEnd: (ended) => (terminated = ended),
    })) {
      if (++rows > MOST_ROWS) throw new ShopError(`The feed has more than ${MOST_ROWS} rows.`);
      const row = checked(written);
      decimals.add(evidentDecimal(row.price ?? '')).add(evidentDecimal(row.salePrice ?? ''));
      await spool.add(groupOf(row), row);
      onRows?.(rows);
    }
    if (rows === 0) throw new ShopError('The feed is empty: it lists no products.');
  } catch (error) {
    await spool.close();
    throw error;
  } finally {
    await web.close();
  }

  decimals.delete(undefined);
  const context = {
    currency: settings.currency,
    decimal: settings.decimal,
    usualDecimal: decimals.size === 1 ? [...decimals][0] : undefined,
    baseUrl: settings.baseUrl?.replace(/(\/products)?\/?$/, '/') ?? webAddressOf(source)?.origin,
    now: now ?? new Date(),
  };
  return {
    rows,
    terminated,
    readAt: context.now,
    async *products() {
      let count = 0;
      for await (const group of spool.groups()) {
        // The spool is read synchronously, so requests and signals need to be given their turn.
        if (++count % GROUPS_PER_TURN === 0) await nextTurn();
        signal?.throwIfAborted();
        yield* productsOf(group, context);
      }
    },
    close: spool.close,
  };
}
