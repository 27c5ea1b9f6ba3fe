import {
  addChatImage,
  type ChatMessage,
  deleteChatThread,
  localDate,
  sendChatMessage,
  Stylebook,
} from '@outfit/contract';
import { randomUUID } from 'expo-crypto';
import type { AppThunk } from '.';
import { currentLanguage } from '../i18n';
import { call, RequestError } from '../services/api';
import type { Photo } from '../services/photos';
import { showError } from '../services/prompts';
import { knownWhereabouts } from '../services/whereabouts';
import { selectCurrency, selectProfile, selectUnits } from './accountSlice';
import { unsentPhotos } from './chatOutbox';
import { messageChanged, threadRemoved } from './chatSlice';
import { selectUserId } from './deviceSlice';
import { syncRecords } from './records';

/** The stylist answers without the newest edits rather than not at all. */
const syncIfPossible = (): Promise<void> => syncRecords().catch(() => undefined);

/** Sends or resends a message. Its id stays the same, so the server answers it only once. */
export const deliver =
  (message: ChatMessage): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id, threadId, text } = message;
    const state = getState();
    const sameAccount = (): boolean => selectUserId(getState()) === selectUserId(state);
    const show = (shown: ChatMessage): void => {
      if (sameAccount()) dispatch(messageChanged(shown));
    };
    show({ ...message, status: 'sending' });
    try {
      const photo = unsentPhotos.get(id);
      const [whereabouts, image] = await Promise.all([
        knownWhereabouts(),
        photo && call(addChatImage, { upload: { id } }, { image: photo.file }),
        syncIfPossible(),
      ]);
      if (!sameAccount()) return;
      const profile = {
        ...selectProfile(state),
        language: currentLanguage(),
        units: selectUnits(state),
        currency: selectCurrency(state),
      };
      const body = { id, text, imageId: image?.id, date: localDate(), profile, ...whereabouts };
      const { stylebook, ...reply } = await call(sendChatMessage, { params: { id: threadId }, body });
      const stylebookId = Stylebook.safeParse(stylebook).data?.id ?? null;
      if (stylebookId) await syncIfPossible();
      show({ ...message, status: 'sent', createdAt: reply.createdAt });
      show({ ...reply, stylebookId });
    } catch (error) {
      show({ ...message, status: 'failed' });
      showError(error);
    }
  };

export const ask =
  (threadId: string, text: string, photo?: Photo): AppThunk<Promise<void>> =>
  (dispatch) => {
    const id = randomUUID();
    if (photo) unsentPhotos.set(id, photo);
    const contents = { text, imageUri: photo?.uri ?? null, stylebookId: null, finds: [] };
    return dispatch(
      deliver({
        id,
        threadId,
        role: 'user',
        status: 'sending',
        createdAt: new Date().toISOString(),
        ...contents,
      }),
    );
  };

export const deleteThread =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    // A thread whose first message never arrived exists only on this device.
    await call(deleteChatThread, { params: { id } }).catch((error: unknown) => {
      if (!(error instanceof RequestError && error.code === 'not_found')) throw error;
    });
    dispatch(threadRemoved(id));
  };
