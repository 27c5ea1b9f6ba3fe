import { Directory, File, Paths } from 'expo-file-system';
import type { Photo } from './types';

// Resolved on each use, since iOS moves an app's folders when it is updated.
const fileOf = (key: string): File => new File(Paths.document, 'photos', `${key}.jpg`);

export const photoAt = (uri: string): Photo => ({
  uri,
  file: { uri, name: 'photo.jpg', type: 'image/jpeg' },
});

/** Keeps a photo across restarts. An account's keys start with its `accountPrefix`. */
export async function keepPhoto(key: string, photo: Photo): Promise<void> {
  const file = fileOf(key);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(photo.uri).copy(file, { overwrite: true });
}

export async function loadPhoto(key: string): Promise<Photo | undefined> {
  const file = fileOf(key);
  return file.exists ? photoAt(file.uri) : undefined;
}

export async function dropPhoto(key: string): Promise<void> {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

const PHOTO_NAME = /\.(jpe?g|png|hei[cf]|webp|avif)$/i;

/** The share module copies every photo, on iOS to a folder that the system never empties. */
export async function dropSharedCopies(spared: string[] = []): Promise<void> {
  for (const folder of [Paths.cache, ...Object.values(Paths.appleSharedContainers)])
    for (const file of folder.list())
      if (PHOTO_NAME.test(file.name) && !spared.some((uri) => uri.endsWith(file.name))) file.delete();
}

/** Also removes the copies that sharing, the picker and the converter leave of every photo. */
export async function dropPhotosUnder(prefix: string): Promise<void> {
  const copies = ['ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  for (const folder of [new Directory(Paths.document, 'photos', prefix), ...copies])
    if (folder.exists) folder.delete();
  await dropSharedCopies();
}
