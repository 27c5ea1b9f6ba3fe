import { clear, createStore, del, get, set } from 'idb-keyval';
import { request } from './api';

const kept = createStore('outfit-finder-pictures', 'pictures');
const addresses = new Map<string, string>();

/** A local address for a picture on our server, fetched once and then readable offline. */
export async function keepPicture(path: string): Promise<string> {
  const known = addresses.get(path);
  if (known) return known;
  let picture = await get<Blob>(path, kept);
  if (!picture) {
    picture = await request<Blob>({ url: path, responseType: 'blob' });
    // A full disk costs the offline copy, not the picture on screen.
    await set(path, picture, kept).catch(() => undefined);
  }
  const address = addresses.get(path) ?? URL.createObjectURL(picture);
  addresses.set(path, address);
  return address;
}

export const forgetPicture = (path: string): Promise<void> => del(path, kept);

export async function forgetPictures(): Promise<void> {
  addresses.forEach((address) => URL.revokeObjectURL(address));
  addresses.clear();
  await clear(kept);
}
