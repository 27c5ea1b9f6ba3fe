import { isRightToLeft, type Language } from '@outfit/contract';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { storage } from '../services/storage';

const RELOADED_FOR = 'device/reloadedForRightToLeft';

/** A phone mirrors only from the next start. Some never report the change, so each direction reloads once at most. */
export async function applyDirection(language: Language): Promise<void> {
  const rightToLeft = isRightToLeft(language);
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  const alreadyTried = (await storage.read<boolean>(RELOADED_FOR)) === rightToLeft;
  await storage.write({ [RELOADED_FOR]: rightToLeft });
  if (I18nManager.isRTL !== rightToLeft && !alreadyTried) await reloadAppAsync();
}
