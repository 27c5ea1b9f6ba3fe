import { addDays, localDate, type Plan, registerDevice, type WardrobeItem } from '@outfit/contract';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { keepNotificationsInStep } from '.';
import { navigationRef } from '../../navigation/navigationRef';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { type AppStore, createStore } from '../../store';
import { notificationsEdited, profileEdited } from '../../store/accountSlice';
import { changesPulled } from '../../store/records/slice';
import { call } from '../api';
import { storage } from '../storage';
import { permission } from './permission';

const mockPhone = { status: 'granted', canAskAgain: false, scheduled: new Map<string, any>() };

jest.mock('../api', () => ({ call: jest.fn(async () => ({ notices: [] })) }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ ...mockPhone }),
  requestPermissionsAsync: jest.fn(async () => (mockPhone.status = 'granted')),
  getDevicePushTokenAsync: async () => ({ data: 'abc123' }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  scheduleNotificationAsync: async (request: any) => mockPhone.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) => mockPhone.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
}));

const ITEM_ID = '00000000-0000-4000-8000-000000000001';
const now = new Date().toISOString();
const inDays = (days: number) => addDays(localDate(), days);
const plan = (id: string, days: number, more = {}): Plan => ({
  id,
  date: inDays(days),
  kind: 'everyday',
  updatedAt: now,
  ...more,
});
const wish: WardrobeItem = {
  id: ITEM_ID,
  name: 'Red coat',
  category: 'outerwear',
  color: 'red',
  status: 'wishlist',
  createdAt: now,
  updatedAt: now,
};

let store: AppStore;
let stop: () => void;

async function launch(status = 'granted', canAskAgain = false) {
  Object.assign(mockPhone, { status, canAskAgain });
  store = createStore();
  stop = await keepNotificationsInStep(store, 'ada');
}
const fromAnotherDevice = (kind: 'plans' | 'wardrobe', ...records: (Plan | WardrobeItem)[]) =>
  store.dispatch(changesPulled({ kind, records, cursor: '1' }));
const scheduled = () =>
  [...mockPhone.scheduled.values()].map(({ trigger, content }) => {
    const at = new Date(trigger.date);
    return `${localDate(at)} ${at.toTimeString().slice(0, 5)} ${content.body}`;
  });
const expectScheduled = (...lines: unknown[]) => waitFor(() => expect(scheduled()).toEqual(lines));

afterEach(async () => {
  stop();
  await expectScheduled();
  await storage.clear('device/');
  jest.clearAllMocks();
});

test("a day's reminder is at 08:00, and follows edits made on another device", async () => {
  await launch();
  fromAnotherDevice('plans', plan('a', 2), plan('b', 2, { kind: 'event', label: 'Opera' }), plan('past', -2));
  await expectScheduled(`${inDays(2)} 08:00 Everyday · Opera`);
  fromAnotherDevice('plans', plan('a', 2, { deletedAt: now }), plan('b', 5, { label: 'Opera' }));
  await expectScheduled(`${inDays(5)} 08:00 Opera`);
  store.dispatch(notificationsEdited({ plannerReminder: false }));
  await expectScheduled();
});

test('a wish is recalled three days after it was saved, unless it has been bought or the toggle is off', async () => {
  const reminder = `${inDays(3)} ${new Date(now).toTimeString().slice(0, 5)} Red coat`;
  await launch();
  fromAnotherDevice('wardrobe', wish);
  await expectScheduled(reminder);
  fromAnotherDevice('wardrobe', { ...wish, status: 'owned' });
  await expectScheduled();
  fromAnotherDevice('wardrobe', wish);
  await expectScheduled(reminder);
  store.dispatch(notificationsEdited({ lookReminder: false }));
  await expectScheduled();
});

test('of a year of plans the soonest sixty are scheduled, since iOS keeps only 64', async () => {
  await launch();
  fromAnotherDevice('plans', ...Array.from({ length: 365 }, (_, day) => plan(`day ${day}`, 366 - day)));
  await expectScheduled(...Array.from({ length: 60 }, (_, day) => `${inDays(day + 2)} 08:00 Everyday`));
});

test('permission is asked for after onboarding, and the push token is then registered', async () => {
  await launch('undetermined');
  store.dispatch(profileEdited({}));
  await waitFor(() =>
    expect(call).toHaveBeenCalledWith(registerDevice, {
      body: { platform: 'ios', token: 'abc123', language: 'en' },
    }),
  );
});

test('a new Android phone, which reports "denied" from the start, is asked once', async () => {
  const request = jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({} as never);
  await launch('denied', true);
  store.dispatch(profileEdited({}));
  await waitFor(() => expect(permission.get()).toBe('denied'));
  expect(request).toHaveBeenCalledTimes(1);
});

test('tapping a notification opens its subject', async () => {
  await launch();
  jest.spyOn(navigationRef, 'isReady').mockReturnValue(true);
  jest.spyOn(navigationRef, 'getRootState').mockReturnValue({ routeNames: ['Home'] } as never);
  const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation(() => {});
  const [onResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  for (const data of [
    { category: 'scanReady', scanId: ITEM_ID, itemCount: 1 },
    { category: 'trends', trendId: 'navy-blazer' },
    { category: 'lookReminder', itemId: ITEM_ID },
    { category: 'plannerReminder', date: '2027-03-01' },
    { category: 'from a newer version' },
  ]) {
    onResponse({ notification: { request: { content: { data } } } } as never);
  }
  expect(navigate.mock.calls.map((parts) => parts.slice(0, 2))).toEqual([
    ['Results', { scanId: ITEM_ID }],
    ['Trend', { id: 'navy-blazer' }],
    ['WardrobeItem', { id: ITEM_ID }],
    ['Home', { screen: 'Planner', params: { date: '2027-03-01' } }],
  ]);
  jest.restoreAllMocks();
});

test('with permission denied nothing is scheduled or registered, and a banner leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch('denied');
  fromAnotherDevice('plans', plan('a', 2));
  render(
    <Provider store={store}>
      <NavigationContainer>
        <NotificationSettingsScreen />
      </NavigationContainer>
    </Provider>,
  );
  fireEvent.press(await screen.findByLabelText('Open system settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(scheduled()).toEqual([]);
  expect(call).not.toHaveBeenCalledWith(registerDevice, expect.anything());
});
