import { exportAccount, getAccount, localDate } from '@outfit/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { call } from '../api';
import { serverAddress } from '../serverAddress';
import { currentSession } from '../session';

/** Saves the account's zip in a folder that the user picks; false when they pick none. */
export async function saveExport(): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (!folder) return false;
  // Renews the access token if need be, which the system's downloader cannot do.
  await call(getAccount, {});
  const download = await File.downloadFileAsync(
    serverAddress() + exportAccount.path,
    new File(Paths.cache, `outfit-finder-${localDate()}.zip`),
    { idempotent: true, headers: { Authorization: `Bearer ${currentSession()?.accessToken}` } },
  );
  try {
    await download.copy(folder, { overwrite: true });
  } finally {
    download.delete();
  }
  return true;
}
