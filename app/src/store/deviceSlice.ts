import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  /** The account whose stored data has been loaded. */
  userId: string | null;
  online: boolean;
}

const initialState: DeviceState = { userId: null, online: true };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    accountOpened(state, { payload }: PayloadAction<string>) {
      state.userId = payload;
    },
    /** Resets the whole store. */
    accountClosed() {},
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { selectUserId: (state) => state.userId, selectOnline: (state) => state.online },
});

export const { accountOpened, accountClosed, connectionChanged } = deviceSlice.actions;
export const { selectUserId, selectOnline } = deviceSlice.selectors;
