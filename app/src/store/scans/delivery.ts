import { createScan, createScanFromLink, getScan, rescan } from '@outfit/contract';
import NetInfo from '@react-native-community/netinfo';
import type { AppStore } from '..';
import { call, RequestError } from '../../services/api';
import { loadPhoto } from '../../services/photos';
import { scanKey } from './persistence';
import { resultReceived, scanChanged, selectScan, type Outgoing, type ScanEntry } from './slice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 8000;

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Repeats after a lost connection, 408, 429 or 5xx, until `signal` aborts. */
async function persistently<T>(attempt: () => Promise<T>, signal: AbortSignal): Promise<T> {
  for (let wait = FIRST_PAUSE_MS; ; wait = Math.min(2 * wait, LONGEST_PAUSE_MS)) {
    try {
      return await attempt();
    } catch (error) {
      if (signal.aborted || !(error instanceof RequestError && error.retryable)) throw error;
      // If the server is gone, the scan should go back to waiting rather than run out of time.
      if (error.code === 'offline') void NetInfo.refresh();
      await pause(error.retryAfterMs ?? wait, signal);
      if (signal.aborted) throw error;
    }
  }
}

/** Every try carries the scan's own id, so the server makes one scan however many arrive. */
async function send(
  userId: string,
  { id, source }: ScanEntry,
  outgoing: Outgoing,
  signal: AbortSignal,
): Promise<void> {
  if (outgoing.kind === 'link') {
    await call(createScanFromLink, { body: { id, url: outgoing.url } }, { signal });
  } else if (outgoing.kind === 'rescan') {
    await call(rescan, { params: { id: outgoing.of }, body: { id } }, { signal });
  } else {
    const photo = await loadPhoto(scanKey(userId, id));
    // Without its photo the scan has been sent by another tab.
    if (photo) await call(createScan, { upload: { id, source } }, { image: photo.file, signal });
  }
}

export async function upload(
  store: AppStore,
  userId: string,
  entry: ScanEntry,
  signal: AbortSignal,
): Promise<void> {
  const { id, outgoing } = entry;
  if (!outgoing) return;
  store.dispatch(scanChanged({ id, status: 'uploading' }));
  await persistently(() => send(userId, entry, outgoing, signal), signal);
  store.dispatch(scanChanged({ id, status: 'analysing', outgoing: undefined }));
}

/** Waits at the server for each step of the analysis: first the boxes, then the offers. */
export async function follow(store: AppStore, id: string, signal: AbortSignal): Promise<void> {
  let after: number | undefined;
  while (!signal.aborted && selectScan(store.getState(), id)?.status === 'analysing') {
    const result = await persistently(
      () => call(getScan, { params: { id }, query: { after } }, { signal }),
      signal,
    );
    after = result.revision;
    store.dispatch(resultReceived(result));
  }
}
