import NetInfo from '@react-native-community/netinfo';
import type { AppStore } from '../store';
import { connectionChanged } from '../store/deviceSlice';
import { serverAddress } from './serverAddress';

/** Online means that our own server answers, which it may do on a network with no internet. */
export function watchNetwork(store: AppStore): () => void {
  const report = (online: boolean): void => void store.dispatch(connectionChanged(online));
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    async reachabilityTest() {
      // NetInfo passes on Android's own "no internet" at every event, and does not repeat an answer that it had before.
      report(true);
      return true;
    },
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
  // Chromium's connection events, which NetInfo prefers, miss some changes that these report.
  const refresh = (): void => void NetInfo.refresh();
  const events = ['online', 'offline'];
  events.forEach((event) => globalThis.addEventListener?.(event, refresh));
  return () => {
    stop();
    events.forEach((event) => globalThis.removeEventListener?.(event, refresh));
  };
}
