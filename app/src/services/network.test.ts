import { DeviceEventEmitter } from 'react-native';
import { createStore } from '../store';
import { selectOnline } from '../store/deviceSlice';
import { watchNetwork } from './network';

const mockHomeNetwork = { type: 'wifi', isConnected: true, isInternetReachable: false };

jest.unmock('@react-native-community/netinfo');
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => mockHomeNetwork,
}));

test('on an Android network without internet, the app is online for as long as its server answers', async () => {
  jest.useFakeTimers();
  const health = jest.spyOn(globalThis, 'fetch').mockResolvedValue({} as Response);
  const store = createStore();
  const stop = watchNetwork(store);
  await jest.advanceTimersByTimeAsync(1000);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', mockHomeNetwork);
  await jest.advanceTimersByTimeAsync(1000);
  expect(selectOnline(store.getState())).toBe(true);

  health.mockRejectedValue(new Error('Unreachable'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectOnline(store.getState())).toBe(false);
  stop();
});
