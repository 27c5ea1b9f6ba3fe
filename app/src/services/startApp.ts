import { showLanguage } from '../i18n';
import type { AppStore } from '../store';
import { keepUnsentChat } from '../store/chatOutbox';
import { accountClosed, accountOpened } from '../store/deviceSlice';
import { keepRecordsInStep } from '../store/records/service';
import { keepScansMoving } from '../store/scans/service';
import { createSignal } from '../utils/signal';
import { claimDevice, forgetDeviceData } from './account/deviceData';
import { hasUnsentWork } from './account/leaving';
import { keepPreferencesInStep } from './account/preferences';
import { watchNetwork } from './network';
import { keepNotificationsInStep } from './notifications';
import { showError } from './prompts';
import { restoreServerAddress } from './serverAddress';
import { currentSession, onSessionChange, restoreSession } from './session';

export type Stop = () => void;

/** Loads an account's stored data into the store, without waiting for the network, then keeps it in step until stopped. */
export type AccountService = (store: AppStore, userId: string) => Stop | Promise<Stop>;

const ACCOUNT_SERVICES: AccountService[] = [
  watchNetwork,
  keepScansMoving,
  keepRecordsInStep,
  keepPreferencesInStep,
  keepNotificationsInStep,
  keepUnsentChat,
];

/** True while someone is signed in whose data on this device failed to load. */
export const accountUnreadable = createSignal(false);

/** All or none: a service left running would file the next account's data under this one. */
async function startServices(store: AppStore, userId: string): Promise<Stop[]> {
  const outcomes = await Promise.allSettled(ACCOUNT_SERVICES.map(async (start) => start(store, userId)));
  const stops = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (!failure) return stops;
  stops.forEach((stop) => stop());
  store.dispatch(accountClosed());
  throw failure.reason;
}

/** Restores what the device remembers, and runs the account services for whoever is signed in. Never rejects. */
export async function startApp(store: AppStore): Promise<Stop> {
  let stops: Stop[] = [];
  const stopServices = (): void => stops.splice(0).forEach((stop) => stop());

  async function followSession(): Promise<void> {
    const userId = currentSession()?.userId ?? null;
    if (userId === store.getState().device.userId) return;
    const nothingToKeep = store.getState().device.userId !== null && !hasUnsentWork(store.getState());
    stopServices();
    store.dispatch(accountClosed());
    // The session may have been ended from elsewhere, as by deleting the account. Only unsent work is worth keeping.
    if (nothingToKeep) await forgetDeviceData().catch(showError);
    if (!userId) return;
    await claimDevice(userId);
    stops = await startServices(store, userId);
    store.dispatch(accountOpened(userId));
  }

  const follow = (): Promise<void> =>
    followSession().then(
      () => accountUnreadable.set(false),
      () => accountUnreadable.set(true),
    );

  // In this order, so that tokens are never used without the address that they belong to.
  await restoreServerAddress().then(restoreSession).catch(showError);
  // An account shows its own language. Passing through the device's would flip a phone's direction, and reload it, at every start.
  if (!currentSession()) await showLanguage().catch(showError);
  let following = follow();
  const stopFollowing = onSessionChange(() => (following = following.then(follow)));
  await following;
  return () => {
    stopFollowing();
    stopServices();
  };
}
