import { storage } from '../storage';
import type { Photo } from './types';

const storageKey = (key: string): string => `photos/${key}`;

export const photoOf = (file: Blob): Photo => ({ uri: URL.createObjectURL(file), file });

// Bytes rather than a Blob, which Safari's private windows refuse to store.
export async function keepPhoto(key: string, photo: Photo): Promise<void> {
  await storage.write({ [storageKey(key)]: await (photo.file as Blob).arrayBuffer() });
}

export async function loadPhoto(key: string): Promise<Photo | undefined> {
  const bytes = await storage.read<ArrayBuffer>(storageKey(key));
  return bytes && photoOf(new Blob([bytes], { type: 'image/jpeg' }));
}

export const dropPhoto = (key: string): Promise<void> => storage.remove([storageKey(key)]);

export const dropPhotosUnder = (prefix: string): Promise<void> => storage.clear(storageKey(prefix));
