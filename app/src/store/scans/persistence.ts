import { getScanPhoto, routePath, type ScanResult } from '@outfit/contract';
import type { AppStore } from '..';
import { dropPhoto, loadPhoto } from '../../services/photos';
import { forgetPicture } from '../../services/pictures';
import { storage } from '../../services/storage';
import { accountPrefix } from '../../services/storageTypes';
import { onChange } from '../watch';
import { isFinished, scansAdded, selectScanEntries, selectScanResults, type ScanEntry } from './slice';

export const scanKey = (userId: string, id: string): string => `${accountPrefix(userId)}scans/${id}`;
const resultKey = (userId: string, id: string): string => `${accountPrefix(userId)}scan-results/${id}`;

export const photoPath = (id: string): string => routePath(getScanPhoto, { id });
export const thumbnailPath = (id: string): string => `${photoPath(id)}?size=thumbnail`;

export const readStoredResult = (userId: string, id: string): Promise<ScanResult | undefined> =>
  storage.read(resultKey(userId, id));

export async function restoreScans(store: AppStore, userId: string): Promise<void> {
  const stored = await storage.readAll<ScanEntry>(scanKey(userId, ''));
  const restore = async (entry: ScanEntry): Promise<ScanEntry> => ({
    ...entry,
    status: entry.status === 'uploading' ? 'queued' : entry.status,
    localUri: entry.outgoing && (await loadPhoto(scanKey(userId, entry.id)))?.uri,
  });
  store.dispatch(scansAdded(await Promise.all(stored.map(restore))));
}

async function forgetScan(userId: string, id: string): Promise<void> {
  await storage.remove([scanKey(userId, id), resultKey(userId, id)]);
  await Promise.all([
    dropPhoto(scanKey(userId, id)),
    forgetPicture(photoPath(id)),
    forgetPicture(thumbnailPath(id)),
  ]);
}

async function storeEntry(userId: string, entry: ScanEntry, before?: ScanEntry): Promise<void> {
  if (entry.unprepared) return;
  await storage.write({ [scanKey(userId, entry.id)]: { ...entry, localUri: undefined } });
  if (before?.outgoing && !entry.outgoing) await dropPhoto(scanKey(userId, entry.id));
}

/** Mirrors every change of a scan to the device, one key each. */
export function storeScans(
  store: AppStore,
  userId: string,
  onError: (error: unknown) => void,
): (() => void)[] {
  let entries = selectScanEntries(store.getState());
  let results = selectScanResults(store.getState());
  return [
    onChange(store, selectScanEntries, (next) => {
      for (const id in entries) if (!next[id]) forgetScan(userId, id).catch(onError);
      for (const entry of Object.values(next))
        if (entry !== entries[entry.id]) storeEntry(userId, entry, entries[entry.id]).catch(onError);
      entries = next;
    }),
    onChange(store, selectScanResults, (next) => {
      for (const result of Object.values(next))
        if (result !== results[result.id] && isFinished(result.status))
          storage.write({ [resultKey(userId, result.id)]: result }).catch(onError);
      results = next;
    }),
  ];
}
