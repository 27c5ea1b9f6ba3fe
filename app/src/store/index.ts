import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { chatSlice } from './chatSlice';
import { accountClosed, deviceSlice } from './deviceSlice';
import { recordsSlice } from './records/slice';
import { scansSlice } from './scans/slice';

const slices = combineSlices(deviceSlice, scansSlice, recordsSlice, accountSlice, chatSlice);

export type RootState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<T = void> = ThunkAction<T, RootState, undefined, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export const createStore = (): AppStore =>
  configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(accountClosed.match(action) ? undefined : state, action),
    // These development checks walk the whole state on every action, which is slow with a large wardrobe.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
