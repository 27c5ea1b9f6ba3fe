import { registerDevice } from '@outfit/contract';
import { createSelector } from '@reduxjs/toolkit';
import { deviceLanguage, i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import type { AppStore } from '../../store';
import { selectNotificationPrefs, selectProfile } from '../../store/accountSlice';
import { selectPlans, selectWardrobe } from '../../store/records/selectors';
import { selectScan } from '../../store/scans/slice';
import { keepFresh, onChange } from '../../store/watch';
import { inTurns } from '../../utils/inTurns';
import { call } from '../api';
import { currentSession } from '../session';
import { markScanSeen, openInbox } from './inbox';
import { askPermission, checkPermission, permission } from './permission';
import { due, remindersFor, upcoming } from './reminders';
import { openSubject, scansOnScreen, type Subject } from './subjects';
import { system } from './system';

/** A hidden browser tab keeps looking, since it has no push to wake it. */
const HIDDEN_TAB_POLL_MS = 60_000;

const selectSources = createSelector(
  [selectPlans, selectWardrobe, selectNotificationPrefs, selectProfile],
  (plans, wardrobe, prefs, profile) => ({ plans, wardrobe, prefs, onboarded: profile !== null }),
);

/** A tap that launched the app is reported before there is any screen to open. */
function openWhenSignedIn(subject: Subject): void {
  const signedIn = (): boolean =>
    navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes('Home'));
  if (signedIn()) return openSubject(subject);
  const stop = navigationRef.addListener('state', () => {
    if (!signedIn()) return;
    stop();
    openSubject(subject);
  });
}

function watchSeenScans(store: AppStore): () => void {
  function look(): void {
    for (const id of scansOnScreen()) {
      const status = selectScan(store.getState(), id)?.status;
      if (status === 'done' || status === 'no_items') markScanSeen(id);
    }
  }
  const stops = [store.subscribe(look), navigationRef.addListener('state', look)];
  return () => stops.forEach((stop) => stop());
}

/** Rebuilds the reminders after every change of records, toggles, language or permission, and keeps push and notices coming. */
export async function keepNotificationsInStep(store: AppStore, userId: string): Promise<() => void> {
  const inbox = await openInbox(userId);
  let stopped = false;
  let asked = false;
  let registered = false;

  const rebuild = inTurns(async () => {
    if (stopped) return currentSession()?.userId === userId ? undefined : system.withdraw?.();
    await checkPermission();
    if (stopped) return;
    const { onboarded, ...sources } = selectSources(store.getState());
    const reminders = remindersFor({ ...sources, t: i18n.t });
    const bySystem = system.schedule && permission.get() === 'granted';
    inbox.show(bySystem ? [] : due(reminders, Date.now()), sources.prefs);
    await system.schedule?.(bySystem ? upcoming(reminders, Date.now()) : []);
    // A phone asks once, after onboarding; a browser may ask only from a button.
    if (system.schedule && onboarded && !asked && permission.get() === 'undetermined') {
      asked = true;
      void askPermission();
    }
  });

  async function register(): Promise<void> {
    if (stopped || registered || !system.pushAddress || permission.get() !== 'granted') return;
    await call(registerDevice, { body: { ...(await system.pushAddress()), language: deviceLanguage() } });
    registered = true;
  }

  // Whatever fails here is tried again at the next refresh.
  const update = (): void => void Promise.allSettled([rebuild()]);
  const refresh = (): void => void Promise.allSettled([rebuild().then(register), inbox.fetchNotices()]);

  const hiddenTab = system.announce && setInterval(() => document.hidden && refresh(), HIDDEN_TAB_POLL_MS);
  i18n.on('languageChanged', update);
  const stops = [
    keepFresh(store, refresh),
    onChange(store, selectSources, update),
    permission.subscribe(refresh),
    system.listen?.(openWhenSignedIn),
    watchSeenScans(store),
    inbox.close,
  ];

  return () => {
    stopped = true;
    clearInterval(hiddenTab);
    i18n.off('languageChanged', update);
    stops.forEach((stop) => stop?.());
    // Its last turn withdraws everything if the account has left, and nothing if the app is only closing.
    update();
  };
}
