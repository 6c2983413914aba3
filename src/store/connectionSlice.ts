import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Whether the phone has a network. */
  isConnected: boolean;
  /** Whether the latest request got a response. */
  isServerReachable: boolean;
  /** Failures since the last complete sync. It sets the retry delay. */
  failureCount: number;
}

const initialState: ConnectionState = {
  isConnected: true,
  isServerReachable: true,
  failureCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    responseReceived(state) {
      state.isServerReachable = true;
    },
    responseMissed(state) {
      state.isServerReachable = false;
      state.failureCount = Math.max(state.failureCount, 1);
    },
    syncSucceeded(state) {
      state.failureCount = 0;
    },
    syncFailed(state) {
      state.failureCount += 1;
    },
  },
  selectors: {
    selectIsOnline: state => state.isConnected && state.isServerReachable,
  },
});

export const {
  connectivityChanged,
  responseReceived,
  responseMissed,
  syncSucceeded,
  syncFailed,
} = connectionSlice.actions;

export const { selectIsOnline } = connectionSlice.selectors;
