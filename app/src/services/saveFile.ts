import { getAccount } from '@outfit/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { call } from './api';
import { serverAddress } from './serverAddress';
import { currentSession } from './session';

/** Makes the file and copies it to a folder that the user picks; false when they pick none. */
async function saveInPickedFolder(name: string, fill: (draft: File) => unknown): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (!folder) return false;
  const draft = new File(Paths.cache, name);
  try {
    await fill(draft);
    await draft.copy(folder, { overwrite: true });
  } finally {
    if (draft.exists) draft.delete();
  }
  return true;
}

export const saveFile = (name: string, _mimeType: string, text: string): Promise<boolean> =>
  saveInPickedFolder(name, (draft) => draft.write(text));

/** Saves what our server sends at `path`, which may be too large for memory. */
export const saveDownload = (name: string, path: string): Promise<boolean> =>
  saveInPickedFolder(name, async (draft) => {
    // Renews the access token if need be, which the system's downloader cannot do.
    await call(getAccount, {});
    const headers = { Authorization: `Bearer ${currentSession()?.accessToken}` };
    await File.downloadFileAsync(serverAddress() + path, draft, { idempotent: true, headers });
  });
