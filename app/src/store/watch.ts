import { AppState } from 'react-native';
import type { AppStore, RootState } from '.';
import { selectOnline } from './deviceSlice';

const POLL_MS = 30_000;

/** Calls `listener` whenever the selected value becomes another. */
export function onChange<T>(
  store: AppStore,
  select: (state: RootState) => T,
  listener: (value: T) => void,
): () => void {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === seen) return;
    seen = value;
    listener(value);
  });
}

/** Calls `refresh` now, when the app wakes or reconnects, and twice a minute while it is on screen. */
export function keepFresh(store: AppStore, refresh: () => void): () => void {
  const timer = setInterval(() => AppState.currentState !== 'background' && refresh(), POLL_MS);
  const waking = AppState.addEventListener('change', (status) => status === 'active' && refresh());
  const stopWatching = onChange(store, selectOnline, (online) => online && refresh());
  refresh();
  return () => {
    clearInterval(timer);
    waking.remove();
    stopWatching();
  };
}
