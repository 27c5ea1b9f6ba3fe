import type { AppThunk } from '../../store';
import { selectUserId } from '../../store/deviceSlice';
import { scanKey } from '../../store/scans/persistence';
import { scanChanged, scansAdded, type ScanEntry } from '../../store/scans/slice';
import { newEntry, queuePhoto, withinLimit, type ScanInput } from '../../store/scans/starting';
import { createSignal } from '../../utils/signal';
import { dropPhoto, keepPhoto, loadPhoto, preparePhoto } from '../photos';
import { showError } from '../prompts';
import { storage } from '../storage';

const inboxKey = (id: string): string => `device/shares/${id}`;

export const sharesAwaitSignIn = createSignal(false);

/** Each share gets its scan's id now, so that it makes one scan however often the app restarts. */
export async function keepForSignIn(inputs: ScanInput[]): Promise<void> {
  for (const input of withinLimit(inputs)) {
    const entry = newEntry('share');
    try {
      if ('url' in input) entry.outgoing = { kind: 'link', url: input.url };
      else await keepPhoto(inboxKey(entry.id), await preparePhoto(input.picked));
      await storage.write({ [inboxKey(entry.id)]: entry });
    } catch (error) {
      showError(error);
    }
  }
}

/** Moves the kept shares into the account's queue, if someone is signed in. Resolves to their ids. */
export const claimKeptShares = (): AppThunk<Promise<string[]>> => async (dispatch, getState) => {
  const kept = await storage.readAll<ScanEntry>(inboxKey(''));
  const claimed: string[] = [];
  for (const entry of kept) {
    const photo = await loadPhoto(inboxKey(entry.id));
    const userId = selectUserId(getState());
    if (!userId) break;
    if (photo || entry.outgoing) {
      dispatch(scansAdded([{ ...entry, unprepared: Boolean(photo) }]));
      if (photo) {
        await dispatch(queuePhoto(entry.id, photo));
        // On a phone the inbox's file is about to go, so the screen shows the queue's copy.
        const queued = await loadPhoto(scanKey(userId, entry.id));
        if (queued) dispatch(scanChanged({ id: entry.id, localUri: queued.uri }));
      }
      claimed.push(entry.id);
    }
    await storage.remove([inboxKey(entry.id)]);
    await dropPhoto(inboxKey(entry.id));
  }
  sharesAwaitSignIn.set(kept.length > 0 && !selectUserId(getState()));
  return claimed;
};
