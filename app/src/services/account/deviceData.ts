import { dropPhotosUnder } from '../photos';
import { forgetPictures } from '../pictures';
import { storage } from '../storage';
import { accountPrefix } from '../storageTypes';

/** Whose data the device holds. It outlasts a session that expired, so that unsent edits do too. */
const HOLDER = 'device/holder';

export async function forgetDeviceData(): Promise<void> {
  const holder = await storage.read<string>(HOLDER);
  if (holder)
    await Promise.all([storage.clear(accountPrefix(holder)), dropPhotosUnder(accountPrefix(holder))]);
  await forgetPictures();
  await storage.remove([HOLDER]);
}

/** Makes the device this account's, first removing whatever another left on it. */
export async function claimDevice(userId: string): Promise<void> {
  const holder = await storage.read<string>(HOLDER);
  if (holder === userId) return;
  if (holder) await forgetDeviceData();
  await storage.write({ [HOLDER]: userId });
}
