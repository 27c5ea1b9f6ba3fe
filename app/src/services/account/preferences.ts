import {
  getAccount,
  getNotificationPrefs,
  getProfile,
  putNotificationPrefs,
  putProfile,
} from '@outfit/contract';
import { showLanguage } from '../../i18n';
import type { AppStore } from '../../store';
import {
  accountLoaded,
  type AccountState,
  emailLearned,
  preferenceAnswered,
  type PreferenceKind,
  type Preferences,
  selectProfile,
} from '../../store/accountSlice';
import { keepFresh, onChange } from '../../store/watch';
import { inTurns } from '../../utils/inTurns';
import { createSignal } from '../../utils/signal';
import { call, RequestError } from '../api';
import { showError } from '../prompts';
import { storage } from '../storage';
import { accountPrefix } from '../storageTypes';

/** Why the last exchange failed, for the first screen, which cannot go on without the profile. */
export const preferencesFailure = createSignal<unknown>(undefined);

let exchangeNow = (): Promise<void> => Promise.resolve();

/** Sends this device's edits of the profile and toggles, and fetches those of other devices. */
export const syncPreferences = (): Promise<void> => exchangeNow();

function noneIfMissing(error: unknown): null {
  if (error instanceof RequestError && error.code === 'not_found') return null;
  throw error;
}

const EXCHANGES: { [Kind in PreferenceKind]: (state: AccountState) => Promise<Preferences[Kind]> } = {
  profile: ({ values: { profile }, unsent }) =>
    profile && unsent.profile
      ? call(putProfile, { body: profile })
      : call(getProfile, {}).catch(noneIfMissing),
  notifications: ({ values: { notifications }, unsent }) =>
    notifications && unsent.notifications
      ? call(putNotificationPrefs, { body: notifications })
      : call(getNotificationPrefs, {}),
};

export async function keepPreferencesInStep(store: AppStore, userId: string): Promise<() => void> {
  const key = `${accountPrefix(userId)}preferences`;
  const stored = await storage.read<AccountState>(key);
  if (stored) store.dispatch(accountLoaded(stored));
  await showLanguage(stored?.values.profile?.language);
  let stopped = false;

  async function exchange(kind: PreferenceKind): Promise<void> {
    const state = store.getState().account;
    const value = await EXCHANGES[kind](state);
    if (!stopped)
      store.dispatch(preferenceAnswered({ kind, value, askedWith: state.values[kind]?.updatedAt }));
  }

  async function learnEmail(): Promise<void> {
    if (store.getState().account.email !== undefined) return;
    const { email } = await call(getAccount, {});
    if (!stopped) store.dispatch(emailLearned(email));
  }

  exchangeNow = inTurns(async () => {
    if (stopped) return;
    preferencesFailure.set(undefined);
    await Promise.all([exchange('profile'), exchange('notifications'), learnEmail()]).catch(
      preferencesFailure.set,
    );
  });

  function saveAndSend(account: AccountState): void {
    storage.write({ [key]: account }).catch(showError);
    if (Object.keys(account.unsent).length > 0) void syncPreferences();
  }

  const stops = [
    keepFresh(store, () => void syncPreferences()),
    onChange(
      store,
      (state) => selectProfile(state)?.language ?? null,
      (language) => void showLanguage(language),
    ),
    onChange(store, (state) => state.account, saveAndSend),
  ];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}
