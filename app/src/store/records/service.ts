import { picturesOf, type RecordKind, SYNC_ROUTES, type WardrobeItem } from '@outfit/contract';
import type { AppStore } from '..';
import { i18n } from '../../i18n';
import { call, RequestError } from '../../services/api';
import { keepPicture, trimPictures } from '../../services/pictures';
import { showToast } from '../../services/prompts';
import { inTurns } from '../../utils/inTurns';
import { selectOnline } from '../deviceSlice';
import { keepFresh, onChange } from '../watch';
import { exchangeRecords, type RecordServer } from './exchange';
import { loadRecords, storeRecords } from './persistence';
import { selectStylebooks, selectUnsentCount, selectWardrobe } from './selectors';
import { recordsLoaded } from './slice';

const PAGE_SIZE = 1000;
const TRIM_EVERY_MS = 3_600_000;

let exchangeNow = (): Promise<void> => Promise.resolve();

/** Resolves once the server has this device's edits, and this device has the server's. */
export const syncRecords = (): Promise<void> => exchangeNow();

/** Once stopped it sends and delivers nothing, so one account's records never reach another. */
function serverUntil(stopping: AbortSignal): RecordServer {
  const guarded = async <T>(send: () => Promise<T>): Promise<T> => {
    const answer = stopping.aborted ? undefined : await send();
    if (!answer || stopping.aborted) throw new RequestError('unauthorized', 401);
    return answer;
  };
  // The three pairs of routes differ only in their records.
  const routesOf = (kind: RecordKind): typeof SYNC_ROUTES.wardrobe =>
    SYNC_ROUTES[kind] as typeof SYNC_ROUTES.wardrobe;
  return {
    push: (kind, records) =>
      guarded(() => call(routesOf(kind).push, { body: { records: records as WardrobeItem[] } })),
    pull: (kind, since) => guarded(() => call(routesOf(kind).pull, { query: { since, limit: PAGE_SIZE } })),
  };
}

/** Fetches each record's pictures once, so that they show offline, and keeps all others within their budget. */
function picturePrefetcher(store: AppStore, stopping: AbortSignal): () => Promise<void> {
  const fetched = new Set<string>();
  let trimmedAt = 0;
  return inTurns(async () => {
    const state = store.getState();
    const paths = [...selectWardrobe(state), ...selectStylebooks(state)].flatMap(picturesOf);
    if (Date.now() - trimmedAt > TRIM_EVERY_MS) {
      trimmedAt = Date.now();
      await trimPictures(paths).catch(() => undefined);
    }
    for (const path of paths) {
      if (stopping.aborted) return;
      if (fetched.has(path) || !path.startsWith('/')) continue;
      const failure = await keepPicture(path).then(
        () => undefined,
        (error: unknown) => error,
      );
      if (failure instanceof RequestError && failure.retryable) return;
      fetched.add(path);
    }
  });
}

/** Loads the account's records, then keeps the device's storage and the server in step with the store. */
export async function keepRecordsInStep(store: AppStore, userId: string): Promise<() => void> {
  const stopping = new AbortController();
  const server = serverUntil(stopping.signal);
  const prefetch = picturePrefetcher(store, stopping.signal);
  store.dispatch(recordsLoaded(await loadRecords(userId)));

  let stored = store.getState().records;
  const persist = inTurns(async () => {
    if (stopping.signal.aborted) return;
    const current = store.getState().records;
    await storeRecords(userId, stored, current);
    stored = current;
  });

  exchangeNow = inTurns(() => exchangeRecords(store, server).then(() => void prefetch()));
  let refusalShown = false;
  const exchangeQuietly = (): void =>
    void syncRecords().catch((error: unknown) => {
      if (refusalShown || !(error instanceof RequestError) || error.retryable || error.status === 401) return;
      refusalShown = true;
      showToast(i18n.t('wardrobe.notSynced'));
    });

  const stopWatching = onChange(
    store,
    (state) => state.records,
    () => {
      persist().catch(() => showToast(i18n.t('wardrobe.notStored')));
      if (selectOnline(store.getState()) && selectUnsentCount(store.getState()) > 0) exchangeQuietly();
    },
  );
  const stopRefreshing = keepFresh(store, exchangeQuietly);

  return () => {
    stopping.abort();
    stopWatching();
    stopRefreshing();
  };
}
