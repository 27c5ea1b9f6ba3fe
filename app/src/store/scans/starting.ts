import type { ScanSource } from '@outfit/contract';
import { randomUUID } from 'expo-crypto';
import type { AppThunk } from '..';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { keepPhoto, preparePhoto, type Photo, type PickedPhoto } from '../../services/photos';
import { showToast } from '../../services/prompts';
import { selectUserId } from '../deviceSlice';
import { scanKey } from './persistence';
import { errorCodeOf } from './queue';
import { scanChanged, scansAdded, selectScan, type ScanEntry } from './slice';

export const MOST_PHOTOS_AT_ONCE = 20;

export type ScanInput = { picked: PickedPhoto } | { url: string };

export function withinLimit(inputs: ScanInput[]): ScanInput[] {
  if (inputs.length > MOST_PHOTOS_AT_ONCE)
    showToast(i18n.t('scan.tooMany', { number: formatNumber(MOST_PHOTOS_AT_ONCE) }));
  return inputs.slice(0, MOST_PHOTOS_AT_ONCE);
}

export const newEntry = (source: ScanSource): ScanEntry => ({
  id: randomUUID(),
  source,
  createdAt: new Date().toISOString(),
  status: 'queued',
});

/** The photo is safely on the device before its scan may be sent. */
export const queuePhoto =
  (id: string, photo: Photo): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId || !selectScan(getState(), id)?.unprepared) return;
    await keepPhoto(scanKey(userId, id), photo);
    dispatch(scanChanged({ id, unprepared: false, outgoing: { kind: 'photo' }, localUri: photo.uri }));
  };

// One at a time, since a decoded photo takes tens of megabytes.
let preparing = Promise.resolve();

/** Each input becomes a new scan, listed at once. Returns their ids. */
export const startScans =
  (inputs: ScanInput[], source: ScanSource): AppThunk<string[]> =>
  (dispatch) =>
    withinLimit(inputs).map((input) => {
      const entry = newEntry(source);
      const { id } = entry;
      if ('url' in input) {
        dispatch(scansAdded([{ ...entry, outgoing: { kind: 'link', url: input.url } }]));
        return id;
      }
      dispatch(scansAdded([{ ...entry, unprepared: true }]));
      preparing = preparing
        .then(async () => dispatch(queuePhoto(id, await preparePhoto(input.picked))))
        .catch(
          (error: unknown) =>
            void dispatch(scanChanged({ id, status: 'failed', errorCode: errorCodeOf(error) })),
        );
      return id;
    });

export const startRescan =
  ({ id: original, source, localUri }: ScanEntry): AppThunk<string> =>
  (dispatch) => {
    const entry = newEntry(source);
    dispatch(scansAdded([{ ...entry, localUri, outgoing: { kind: 'rescan', of: original } }]));
    return entry.id;
  };

/** A scan that failed at the server starts again when it is rescanned under its own id. */
export const retryScan =
  ({ id, outgoing = { kind: 'rescan', of: id } }: ScanEntry): AppThunk =>
  (dispatch) =>
    void dispatch(scanChanged({ id, status: 'queued', errorCode: null, outgoing }));
