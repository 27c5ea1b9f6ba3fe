import { DEFAULT_NOTIFICATION_PREFS, editTime, type NotificationPrefs, Profile } from '@outfit/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import countryToCurrency, { type Countries } from 'country-to-currency';
import { getLocales } from 'expo-localization';

export interface Preferences {
  /** Null when the user has none yet. */
  profile: Profile | null;
  notifications: NotificationPrefs;
}
export type PreferenceKind = keyof Preferences;

export interface AccountState {
  email?: string | null;
  /** Each is missing until the server has been asked once. */
  values: Partial<Preferences>;
  unsent: Partial<Record<PreferenceKind, true>>;
}

const initialState: AccountState = { values: {}, unsent: {} };

export const BLANK_PROFILE = Profile.parse({ updatedAt: new Date(0).toISOString() });

const dated = <T>(changes: Partial<T>): { payload: Partial<T>; meta: number } => ({
  payload: changes,
  meta: Date.now(),
});

interface Answer {
  kind: PreferenceKind;
  value: Preferences[PreferenceKind];
  /** The `updatedAt` that this device held when it asked. */
  askedWith: string | undefined;
}

/** As with records, only the server merges: an edit is kept until the server has answered it. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountLoaded: (_, { payload }: PayloadAction<AccountState>) => payload,
    emailLearned(state, { payload }: PayloadAction<string | null>) {
      state.email = payload;
    },
    profileEdited: {
      prepare: dated<Profile>,
      reducer({ values, unsent }, { payload, meta }: PayloadAction<Partial<Profile>, string, number>) {
        values.profile = {
          ...BLANK_PROFILE,
          ...values.profile,
          ...payload,
          updatedAt: editTime(values.profile, meta),
        };
        unsent.profile = true;
      },
    },
    notificationsEdited: {
      prepare: dated<NotificationPrefs>,
      reducer(
        { values, unsent },
        { payload, meta }: PayloadAction<Partial<NotificationPrefs>, string, number>,
      ) {
        const before = values.notifications ?? DEFAULT_NOTIFICATION_PREFS;
        values.notifications = { ...before, ...payload, updatedAt: editTime(before, meta) };
        unsent.notifications = true;
      },
    },
    preferenceAnswered({ values, unsent }, { payload: { kind, value, askedWith } }: PayloadAction<Answer>) {
      const editedMeanwhile = values[kind]?.updatedAt !== askedWith;
      const unchanged = JSON.stringify(values[kind]) === JSON.stringify(value);
      if (editedMeanwhile) return;
      if (!unchanged) Object.assign(values, { [kind]: value });
      delete unsent[kind];
    },
  },
  selectors: {
    selectEmail: (state) => state.email,
    selectProfile: ({ values }) => values.profile ?? null,
    selectProfileKnown: ({ values }) => values.profile !== undefined,
    selectCurrency: ({ values }) => values.profile?.currency ?? deviceCurrency(),
    selectUnits: ({ values }) => values.profile?.units ?? deviceUnits(),
    selectNotificationPrefs: ({ values }) => values.notifications ?? DEFAULT_NOTIFICATION_PREFS,
    selectUnsentPreferences: (state) => state.unsent,
  },
});

// Browsers report neither a currency nor a system of measures, only a region.
export function deviceCurrency(): string | null {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? countryToCurrency[regionCode as Countries] ?? null;
}

export function deviceUnits(): 'metric' | 'imperial' {
  const [{ measurementSystem, regionCode }] = getLocales();
  return (measurementSystem ? measurementSystem === 'us' : regionCode === 'US') ? 'imperial' : 'metric';
}

export const { accountLoaded, emailLearned, profileEdited, notificationsEdited, preferenceAnswered } =
  accountSlice.actions;
export const {
  selectEmail,
  selectProfile,
  selectProfileKnown,
  selectCurrency,
  selectUnits,
  selectNotificationPrefs,
  selectUnsentPreferences,
} = accountSlice.selectors;
