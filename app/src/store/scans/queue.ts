import { SCAN_TIMEOUT_MS, type ErrorCode } from '@outfit/contract';
import { AppState } from 'react-native';
import type { AppStore } from '..';
import { RequestError } from '../../services/api';
import { selectOnline } from '../deviceSlice';
import { follow, upload } from './delivery';
import { scanChanged, selectScan, selectScans, type ScanEntry } from './slice';

/** More would share one uplink, and each would take longer towards its own time limit. */
const MOST_AT_ONCE = 2;

export const errorCodeOf = (error: unknown): ErrorCode =>
  error instanceof RequestError && error.code !== 'offline' ? error.code : 'internal';

const inBackground = (): boolean => AppState.currentState === 'background';

// In the background nobody waits at the server, which then sends "Scan ready" instead.
const needsWork = ({ status, outgoing }: ScanEntry): boolean =>
  status === 'analysing' ? !inBackground() : status !== 'failed' && outgoing !== undefined;

/** Sends queued scans whenever the server can be reached, and follows them to their results. */
export function runQueue(store: AppStore, userId: string): () => void {
  const running = new Map<string, AbortController>();
  let stopped = false;
  let timesBackgrounded = 0;

  async function run(entry: ScanEntry, controller: AbortController): Promise<void> {
    const { id } = entry;
    const { signal } = controller;
    const backgroundedBefore = timesBackgrounded;
    let errorCode: ErrorCode | undefined;
    const deadline = setTimeout(() => {
      // A suspended app has lost that time through no fault of the scan.
      if (timesBackgrounded === backgroundedBefore) errorCode = 'scan_timeout';
      controller.abort();
    }, SCAN_TIMEOUT_MS);
    try {
      await upload(store, userId, entry, signal);
      await follow(store, id, signal);
    } catch (error) {
      if (!signal.aborted) errorCode = errorCodeOf(error);
    }
    clearTimeout(deadline);
    if (stopped) return;
    if (errorCode) store.dispatch(scanChanged({ id, status: 'failed', errorCode }));
    else if (selectScan(store.getState(), id)?.status === 'uploading')
      store.dispatch(scanChanged({ id, status: 'queued' }));
    running.delete(id);
    advance();
  }

  function advance(): void {
    if (stopped) return;
    const state = store.getState();
    const wanted = selectOnline(state) ? selectScans(state).filter(needsWork).reverse() : [];
    for (const [id, controller] of running) if (!wanted.some((entry) => entry.id === id)) controller.abort();
    const next = wanted.find(({ id }) => !running.has(id));
    if (!next || running.size >= MOST_AT_ONCE) return;
    const controller = new AbortController();
    running.set(next.id, controller);
    void run(next, controller);
    advance();
  }

  const unsubscribe = store.subscribe(advance);
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'background') timesBackgrounded += 1;
    advance();
  });
  advance();
  return () => {
    stopped = true;
    unsubscribe();
    appState.remove();
    running.forEach((controller) => controller.abort());
  };
}
