import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createStore } from '../store';
import { selectOnline } from '../store/deviceSlice';
import { watchNetwork } from './network';

const homeNetwork = { type: 'wifi', isConnected: true, isInternetReachable: false };

jest.unmock('@react-native-community/netinfo');

test('on an Android network without internet, the app is online for as long as its server answers', async () => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(homeNetwork);
  const health = jest.spyOn(globalThis, 'fetch').mockResolvedValue({} as Response);
  const store = createStore();
  const stop = watchNetwork(store);
  await jest.advanceTimersByTimeAsync(1000);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', homeNetwork);
  await jest.advanceTimersByTimeAsync(1000);
  expect(selectOnline(store.getState())).toBe(true);

  health.mockRejectedValue(new Error('Unreachable'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectOnline(store.getState())).toBe(false);
  stop();
});
