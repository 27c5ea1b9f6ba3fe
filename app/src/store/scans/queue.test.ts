import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type AppStore } from '..';
import { files, photoFile } from '../../../test/phone';
import { server } from '../../../test/scanServer';
import { setSession } from '../../services/session';
import { accountOpened, connectionChanged } from '../deviceSlice';
import { deleteScans, loadScans } from './requests';
import { keepScansMoving } from './service';
import { selectScan, selectScans } from './slice';
import { retryScan, startScans } from './starting';

jest.mock('axios', () => require('../../../test/scanServer').axios);
jest.mock('../../services/secrets', () => require('../../../test/secrets'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
jest.mock('expo-file-system', () => require('../../../test/phone').fileSystem);
jest.mock('expo-image-manipulator', () => require('../../../test/phone').imageManipulator);

let store: AppStore;
let stop = () => {};

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const scan = (id: string) => selectScan(store.getState(), id)!;
const keptPhotos = () => [...files.keys()].filter((uri) => uri.includes('/photos/'));

async function start(userId = 'ada') {
  stop();
  await setSession({ userId, accessToken: 'a', refreshToken: 'r' });
  store = createStore();
  stop = await keepScansMoving(store, userId);
  store.dispatch(accountOpened(userId));
  await pass();
}

async function share() {
  const [id] = store.dispatch(startScans([{ picked: photoFile('file:///look.png') }], 'share'));
  await pass();
  return id!;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server.reset();
  files.clear();
  await AsyncStorage.clear();
  await start();
});

test('an upload whose reply is lost is one scan after a restart, and the same bytes shared again are another', async () => {
  server.faults = ['lostReply'];
  const id = await share();
  expect(scan(id).status).toBe('uploading');
  await start();
  expect(server.uploads).toEqual([id, id]);
  expect(scan(id).status).toBe('done');
  expect(keptPhotos()).toEqual([]);
  await share();
  expect(server.scans.size).toBe(2);
});

test.each([408, 429, 500, 503])(
  'a %i is tried again after the wait that the server asks for',
  async (status) => {
    server.faults = [{ status, code: 'unavailable', retryAfter: '5' }];
    const id = await share();
    await pass(4900);
    expect(server.uploads).toHaveLength(1);
    await pass(200);
    expect(scan(id).status).toBe('done');
  },
);

test('another 4xx fails with its reason, and stays failed after a restart', async () => {
  server.faults = [{ status: 422, code: 'photo_damaged' }];
  const id = await share();
  await start();
  await pass(120_000);
  expect(scan(id)).toMatchObject({ status: 'failed', errorCode: 'photo_damaged' });
  expect(server.uploads).toHaveLength(1);
});

test('the 60 seconds start with the upload, and a scan that ran out of them can be retried', async () => {
  store.dispatch(connectionChanged(false));
  server.faults = ['silence'];
  const id = await share();
  await pass(600_000);
  store.dispatch(connectionChanged(true));
  await pass(59_000);
  expect(scan(id).status).toBe('uploading');
  await pass(1100);
  expect(scan(id)).toMatchObject({ status: 'failed', errorCode: 'scan_timeout' });
  store.dispatch(retryScan(scan(id)));
  await pass();
  expect(scan(id).status).toBe('done');
});

test('losing the network during an upload queues the scan again', async () => {
  server.faults = ['silence'];
  const id = await share();
  store.dispatch(connectionChanged(false));
  await pass(120_000);
  expect(scan(id).status).toBe('queued');
  store.dispatch(connectionChanged(true));
  await pass();
  expect(scan(id).status).toBe('done');
});

test('a queue belongs to its account', async () => {
  store.dispatch(connectionChanged(false));
  await share();
  await start('bo');
  expect(selectScans(store.getState())).toEqual([]);
  expect(server.uploads).toEqual([]);
});

test('a queued scan that is deleted is never sent, and leaves no photo', async () => {
  store.dispatch(connectionChanged(false));
  await store.dispatch(deleteScans([await share()]));
  await pass();
  await start();
  expect(server.uploads).toEqual([]);
  expect(keptPhotos()).toEqual([]);
});

test('the list drops a scan that another device deleted, and keeps one that is still queued', async () => {
  await share();
  store.dispatch(connectionChanged(false));
  const queued = await share();
  server.scans.clear();
  await store.dispatch(loadScans());
  expect(selectScans(store.getState())).toMatchObject([{ id: queued }]);
});
