import type { ChatMessage } from '@outfit/contract';
import type { AppStore } from '.';
import { dropPhoto, keepPhoto, loadPhoto, type Photo } from '../services/photos';
import { showError } from '../services/prompts';
import { storage } from '../services/storage';
import { accountPrefix } from '../services/storageTypes';
import { inTurns } from '../utils/inTurns';
import { draftChanged, messageChanged, selectDrafts, selectUnsentMessages } from './chatSlice';
import { onChange } from './watch';

/** By message id, since files cannot lie in the store. */
export const unsentPhotos = new Map<string, Photo>();

/** Keeps what was typed or not yet answered across restarts. A restored message waits for its retry button. */
export async function keepUnsentChat(store: AppStore, userId: string): Promise<() => void> {
  const messageKey = (id: string): string => `${accountPrefix(userId)}chat/unsent/${id}`;
  const draftsKey = `${accountPrefix(userId)}chat/drafts`;

  const drafts = (await storage.read<Record<string, string>>(draftsKey)) ?? {};
  for (const [key, text] of Object.entries(drafts)) store.dispatch(draftChanged({ key, text }));

  const restored = await storage.readAll<ChatMessage>(messageKey(''));
  for (const message of restored.sort((a, b) => a.createdAt.localeCompare(b.createdAt))) {
    const photo = await loadPhoto(messageKey(message.id));
    if (photo) unsentPhotos.set(message.id, photo);
    store.dispatch(messageChanged({ ...message, status: 'failed', imageUri: photo?.uri ?? null }));
  }

  const stored = new Set(restored.map(({ id }) => id));
  let latest: ChatMessage[] = [];
  const storeMessages = inTurns(async () => {
    const unsent = latest;
    for (const message of unsent.filter(({ id }) => !stored.has(id))) {
      const photo = unsentPhotos.get(message.id);
      if (photo) await keepPhoto(messageKey(message.id), photo);
      await storage.write({ [messageKey(message.id)]: message });
      stored.add(message.id);
    }
    for (const id of stored) {
      if (unsent.some((message) => message.id === id)) continue;
      await storage.remove([messageKey(id)]);
      await dropPhoto(messageKey(id));
      stored.delete(id);
      unsentPhotos.delete(id);
    }
  });

  const stops = [
    onChange(store, selectUnsentMessages, (unsent) => {
      latest = unsent;
      storeMessages().catch(showError);
    }),
    onChange(store, selectDrafts, (typed) => void storage.write({ [draftsKey]: typed }).catch(showError)),
  ];
  return () => {
    stops.forEach((stop) => stop());
    unsentPhotos.clear();
  };
}
