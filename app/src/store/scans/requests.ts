import { deleteScan, getScan, listScans } from '@outfit/contract';
import type { AppThunk, RootState } from '..';
import { call, RequestError } from '../../services/api';
import { selectUserId } from '../deviceSlice';
import { readStoredResult } from './persistence';
import {
  isOnServer,
  pageReceived,
  resultReceived,
  resultRestored,
  scansRemoved,
  selectScan,
  selectScanResult,
  selectScans,
} from './slice';

const isGone = (error: unknown): boolean => error instanceof RequestError && error.code === 'not_found';

/** Drops an answer that arrives after its account has signed out. */
async function forThisAccount<T>(getState: () => RootState, answer: Promise<T>): Promise<T> {
  const userId = selectUserId(getState());
  const value = await answer;
  if (selectUserId(getState()) !== userId) throw new RequestError('unauthorized', 401);
  return value;
}

/** The newest page, or with `after` an older one. */
export const loadScans =
  (after?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const knownBefore = selectScans(getState()).filter(isOnServer);
    const page = await forThisAccount(getState, call(listScans, { query: { cursor: after } }));
    dispatch(pageReceived({ ...page, after }));
    // What this page should hold and does not was deleted on another device.
    const listed = new Set(page.scans.map(({ id }) => id));
    const times = page.scans.map(({ createdAt }) => Date.parse(createdAt));
    const newest = after ? Math.max(...times) : Infinity;
    const oldest = page.cursor ? Math.min(...times) : -Infinity;
    const missing = knownBefore.filter(
      ({ id, storedAt = '' }) =>
        !listed.has(id) && Date.parse(storedAt) > oldest && Date.parse(storedAt) < newest,
    );
    if (missing.length > 0) dispatch(scansRemoved(missing.map(({ id }) => id)));
  };

/** Shows the device's copy of a result at once, then the server's, with today's prices. */
export const loadResult =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId && !selectScanResult(getState(), id)) {
      const stored = await readStoredResult(userId, id);
      if (stored) dispatch(resultRestored(stored));
    }
    try {
      dispatch(resultReceived(await forThisAccount(getState, call(getScan, { params: { id }, query: {} }))));
    } catch (error) {
      if (isGone(error)) dispatch(scansRemoved([id]));
      throw error;
    }
  };

export const deleteScans =
  (ids: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const id of ids) {
      const entry = selectScan(getState(), id);
      const unsent = entry !== undefined && !isOnServer(entry);
      // An unsent scan goes at once, offline too. The server is still asked, since an upload may have arrived unheard.
      if (unsent) dispatch(scansRemoved([id]));
      const deletion = call(deleteScan, { params: { id } }).catch((error: unknown) => {
        if (!unsent && !isGone(error)) throw error;
      });
      if (!unsent) await deletion.then(() => dispatch(scansRemoved([id])));
    }
  };
