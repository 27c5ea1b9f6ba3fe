import { clear, createStore, del, delMany, get, set, values } from 'idb-keyval';
import { request } from './api';
import { overBudget } from './pictureBudget';

const kept = createStore('outfit-finder-pictures', 'pictures');
const addresses = new Map<string, string>();

/** A local address for a picture on our server, fetched once and then readable offline. */
export async function keepPicture(path: string): Promise<string> {
  const known = addresses.get(path);
  if (known) return known;
  let picture = await get<Blob>(path, kept);
  if (!picture) {
    picture = await request<Blob>({ url: path, responseType: 'blob' });
    // As a file it knows its path and its age.
    const file = new File([picture], path, { type: picture.type });
    // Not awaited: a slow or full disk must not hold back the picture on screen.
    set(path, file, kept).catch(() => undefined);
  }
  const address = addresses.get(path) ?? URL.createObjectURL(picture);
  addresses.set(path, address);
  return address;
}

export const forgetPicture = (path: string): Promise<void> => del(path, kept);

export async function trimPictures(needed: string[]): Promise<void> {
  const spared = new Set(needed);
  const others = (await values<File>(kept)).filter(({ name }) => !spared.has(name));
  await delMany(
    overBudget(others).map(({ name }) => name),
    kept,
  );
}

export async function forgetPictures(): Promise<void> {
  addresses.forEach((address) => URL.revokeObjectURL(address));
  addresses.clear();
  await clear(kept);
}
