import { deleteAccount, endSession } from '@outfit/contract';
import { i18n, showLanguage } from '../../i18n';
import type { AppStore, RootState } from '../../store';
import { selectUnsentPreferences } from '../../store/accountSlice';
import { selectUnsentMessages } from '../../store/chatSlice';
import { selectUnsentCount } from '../../store/records/selectors';
import { selectUnsentScanCount } from '../../store/scans/slice';
import { call } from '../api';
import { confirm } from '../prompts';
import { currentSession, setSession } from '../session';
import { forgetDeviceData } from './deviceData';

export const hasUnsentWork = (state: RootState): boolean =>
  selectUnsentCount(state) + selectUnsentScanCount(state) + selectUnsentMessages(state).length > 0 ||
  Object.keys(selectUnsentPreferences(state)).length > 0;

async function clearDevice(farewell?: Promise<unknown>): Promise<void> {
  await setSession(null);
  await Promise.all([forgetDeviceData(), farewell]);
  // Last, since a change of direction reloads the app.
  await showLanguage();
}

/** Asks first, and tells whether the user went ahead. */
export async function signOut(store: AppStore): Promise<boolean> {
  // An account that failed to load may hold unsent work too.
  const losing = !store.getState().device.userId || hasUnsentWork(store.getState());
  const agreed = await confirm({
    title: i18n.t('settings.signOut'),
    message: i18n.t(losing ? 'settings.signOutLoses' : 'settings.signOutClears'),
    confirmLabel: i18n.t('settings.signOut'),
    destructive: losing,
  });
  if (!agreed) return false;
  const refreshToken = currentSession()?.refreshToken ?? '';
  // Offline the server is not told, but no copy of the tokens is left to use.
  await clearDevice(call(endSession, { body: { refreshToken } }, { timeout: 5000 }).catch(() => undefined));
  return true;
}

/** Asks first. The device is cleared only once the server has deleted the account. */
export async function closeAccount(): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('settings.deleteAccount'),
    message: i18n.t('settings.deleteWarning'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  if (!agreed) return;
  await call(deleteAccount, {});
  await clearDevice();
}
