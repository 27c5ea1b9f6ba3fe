import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import { files, photoFile, resized, shareFromAndroid, shareFromIos } from '../../../test/phone';
import { server } from '../../../test/scanServer';
import { setSession } from '../session';

jest.mock('axios', () => require('../../../test/scanServer').axios);
jest.mock('../secrets', () => require('../../../test/secrets'));
jest.mock('../notifications', () => ({ keepNotificationsInStep: () => () => {} }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
jest.mock('expo-file-system', () => require('../../../test/phone').fileSystem);
jest.mock('expo-image-manipulator', () => require('../../../test/phone').imageManipulator);
jest.mock(
  'expo-share-intent/build/ExpoShareIntentModule',
  () => require('../../../test/phone').shareIntentModule,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('../../../test/phone').linking,
  createURL: (path: string) => `outfitfinder://${path}`,
}));
jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({
    assets: [{ uri: require('../../../test/phone').photoFile('file:///camera.jpg') }],
  }),
}));

const SESSION = { userId: 'ada', accessToken: 'a', refreshToken: 'r' };
const PATIENCE = { timeout: 60_000, interval: 200 };

const image = () => ({
  type: 'media',
  files: [{ path: photoFile('file:///group/look.png'), mimeType: 'image/png' }],
});
const see = (text: string) => screen.findByText(text, {}, PATIENCE);
const until = (check: () => void) => waitFor(check, PATIENCE);
const sent = () => [...server.scans.values()];

function setConnected(isConnected: boolean) {
  const listen = jest.mocked(NetInfo.addEventListener);
  const report = (listener: any) => listener({ isConnected });
  act(() => listen.mock.calls.slice(-1).forEach(([listener]) => report(listener)));
  listen.mockImplementation((listener) => (report(listener), () => {}));
}

async function restart() {
  await act(async () => screen.unmount());
  render(<App />);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server.reset();
  files.clear();
  setConnected(true);
  await AsyncStorage.clear();
  await setSession(SESSION);
});

test('a share that opens the app shows Share Landing, then Results, and is not scanned again at the next start', async () => {
  const earlier = photoFile('file:///group/earlier.HEIC');
  shareFromIos(image());
  render(<App />);
  await see('Finding this look…');
  await see('Navy skirt');
  expect(files.has(earlier)).toBe(false);
  expect(resized).toHaveBeenCalledWith({ width: 1536, height: 2048 });

  await restart();
  await see('1 piece');
  expect(server.uploads).toHaveLength(1);
  expect(sent()).toMatchObject([{ source: 'share' }]);
});

test('a share that arrives before the tokens and screens have loaded makes one scan', async () => {
  render(<App />);
  shareFromAndroid(image());
  await see('Finding this look…');
  await see('Results');
  expect(sent()).toHaveLength(1);
});

test('the same image shared twice, with the app in front throughout, makes two scans', async () => {
  render(<App />);
  await see('Scan your first look');
  act(() => shareFromIos(image()));
  await see('Results');
  act(() => shareFromIos(image()));
  await see('Finding this look…');
  await until(() => expect(sent()).toHaveLength(2));
  expect(sent()[0]!.createdAt).not.toBe(sent()[1]!.createdAt);
});

test('several images make several scans, whatever their names and folders, and a link makes one', async () => {
  render(<App />);
  await see('Scan your first look');
  const paths = ['/data/twin.png', '/data/twin.png', '/data/50% [1].png', '/storage/emulated/0/look.png'];
  const unreadable = paths.map((filePath, index) => ({
    contentUri: photoFile(`content://a/${index}`),
    filePath,
    mimeType: 'image/png',
  }));
  act(() => shareFromAndroid({ files: unreadable }));
  act(() => shareFromAndroid({ text: 'Love this (https://shop.example/w_500,h_700/coat.jpg)!' }));
  await until(() => expect(sent()).toHaveLength(5));
  expect(server.links).toEqual(['https://shop.example/w_500,h_700/coat.jpg']);
});

test('a share while signed out outlasts a restart, and is scanned once after sign-in', async () => {
  await setSession(null);
  shareFromIos(image());
  render(<App />);
  await see('Sign in to scan what you shared.');
  files.delete('file:///group/look.png');
  await restart();
  await see('Sign in to scan what you shared.');

  await act(() => setSession(SESSION));
  await see('Results');
  await restart();
  await see('1 piece');
  expect(server.uploads).toHaveLength(1);
});

test('in airplane mode a photo stays queued past the time limit and a restart, and completes with the network', async () => {
  render(<App />);
  await see('Scan your first look');
  setConnected(false);
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await see('This scan will be sent when you’re back online.');
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  await restart();
  await see('Queued');
  expect(server.uploads).toEqual([]);

  setConnected(true);
  await see('1 piece');
  expect(sent()).toMatchObject([{ source: 'camera' }]);
});
