import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { currentLanguage } from '../i18n';
import { createStore } from '../store';
import { BLANK_PROFILE } from '../store/accountSlice';
import { scansAdded } from '../store/scans/slice';
import { setSession } from './session';
import { accountUnreadable, startApp } from './startApp';
import { storage } from './storage';

jest.mock('./secrets', () => require('../../test/secrets'));
jest.mock('./api', () => ({ ...jest.requireActual('./api'), call: () => new Promise(() => {}) }));
jest.mock('expo-file-system', () => require('../../test/phone').fileSystem);
jest.mock('./notifications', () => ({ keepNotificationsInStep: () => () => {} }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@outfit/contract/locales', () => ({ english: {}, loadStrings: async () => ({}) }));

test.each([
  ['mirrors after a reload', true],
  ['never reports that it has', false],
])('Arabic chosen on an English phone that %s reloads once, however often it starts', async (_, mirrors) => {
  await storage.clear('');
  await setSession({ userId: 'ada', accessToken: 'a', refreshToken: 'r' });
  const profile = { ...BLANK_PROFILE, language: 'ar' };
  await storage.write({ 'account/ada/preferences': { values: { profile }, unsent: {} } });
  jest.mocked(reloadAppAsync).mockClear();

  for (let start = 0; start < 3; start++) {
    I18nManager.isRTL = mirrors && start > 0;
    (await startApp(createStore()))();
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(currentLanguage()).toBe('ar');
});

test('an account that cannot be read is reported, and the next one starts with nothing of it running', async () => {
  await storage.clear('');
  await setSession({ userId: 'ada', accessToken: 'a', refreshToken: 'r' });
  await AsyncStorage.setItem('account/ada/preferences', '{"values');
  const store = createStore();
  const stop = await startApp(store);
  expect([accountUnreadable.get(), store.getState().device.userId]).toEqual([true, null]);

  await setSession({ userId: 'bo', accessToken: 'b', refreshToken: 's' });
  await waitFor(() => expect(accountUnreadable.get()).toBe(false));
  store.dispatch(scansAdded([{ id: 'scan', source: 'camera', createdAt: '2026-01-01', status: 'done' }]));
  await waitFor(async () => expect(await storage.readAll('account/bo/scans/')).toHaveLength(1));
  expect(await storage.readAll('account/ada/')).toEqual([]);
  stop();
});
