import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { request } from './api';
import { overBudget } from './pictureBudget';

// Documents rather than the cache folder, which the system may empty while the user is offline.
const folder = (): Directory => new Directory(Paths.document, 'pictures');

const fileOf = async (path: string): Promise<File> =>
  new File(folder(), await digestStringAsync(CryptoDigestAlgorithm.SHA256, path));

/** A local address for a picture on our server, fetched once and then readable offline. */
export async function keepPicture(path: string): Promise<string> {
  const file = await fileOf(path);
  if (!file.exists) {
    const bytes = await request<ArrayBuffer>({ url: path, responseType: 'arraybuffer' });
    folder().create({ idempotent: true });
    file.write(new Uint8Array(bytes));
  }
  return file.uri;
}

export async function forgetPicture(path: string): Promise<void> {
  const file = await fileOf(path);
  if (file.exists) file.delete();
}

/** Removes the oldest pictures beyond the budget, but none of the `needed` paths. */
export async function trimPictures(needed: string[]): Promise<void> {
  const spared = new Set((await Promise.all(needed.map(fileOf))).map(({ name }) => name));
  if (!folder().exists) return;
  // Each figure is a native call, so it is read once and not at every comparison.
  const others = folder()
    .list()
    .flatMap((file) =>
      file instanceof File && !spared.has(file.name)
        ? [{ file, size: file.size, lastModified: file.lastModified }]
        : [],
    );
  for (const { file } of overBudget(others)) file.delete();
}

export async function forgetPictures(): Promise<void> {
  if (folder().exists) folder().delete();
}
