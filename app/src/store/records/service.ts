import { picturesOf, type RecordKind, SYNC_ROUTES, type WardrobeItem } from '@outfit/contract';
import { AppState } from 'react-native';
import type { AppStore } from '..';
import { i18n } from '../../i18n';
import { call, RequestError } from '../../services/api';
import { keepPicture } from '../../services/pictures';
import { showToast } from '../../services/prompts';
import { selectOnline } from '../deviceSlice';
import { exchangeRecords, type RecordServer } from './exchange';
import { loadRecords, storeRecords } from './persistence';
import { selectStylebooks, selectUnsentCount, selectWardrobe } from './selectors';
import { recordsLoaded } from './slice';

const POLL_MS = 30_000;
const PAGE_SIZE = 1000;

let exchangeNow = (): Promise<void> => Promise.resolve();

/** Resolves once the server has this device's edits, and this device has the server's. */
export const syncRecords = (): Promise<void> => exchangeNow();

/** One run at a time; all who ask during a run share the next. */
function inTurns(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = undefined;
        return work();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}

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

/** Fetches each record's pictures once, so that they show offline. */
function picturePrefetcher(store: AppStore, stopping: AbortSignal): () => Promise<void> {
  const fetched = new Set<string>();
  return inTurns(async () => {
    const state = store.getState();
    for (const path of [...selectWardrobe(state), ...selectStylebooks(state)].flatMap(picturesOf)) {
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

  let seen = store.getState();
  const unsubscribe = store.subscribe(() => {
    const [before, now] = [seen, store.getState()];
    seen = now;
    const edited = now.records !== before.records;
    if (edited) persist().catch(() => showToast(i18n.t('wardrobe.notStored')));
    const hasNews = !selectOnline(before) || (edited && selectUnsentCount(now) > 0);
    if (selectOnline(now) && hasNews) exchangeQuietly();
  });
  const timer = setInterval(() => AppState.currentState !== 'background' && exchangeQuietly(), POLL_MS);
  const waking = AppState.addEventListener('change', (status) => status === 'active' && exchangeQuietly());
  exchangeQuietly();

  return () => {
    stopping.abort();
    unsubscribe();
    clearInterval(timer);
    waking.remove();
  };
}
