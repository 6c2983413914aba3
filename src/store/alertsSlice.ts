import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertPermissions } from '../services/deviceServices';
import { accountLoaded } from './accountLoaded';

export interface AlertsState {
  permissions: AlertPermissions | null;
  /** The job of a tapped alert, until its screen opens. */
  tappedJobId: string | null;
}

const initialState: AlertsState = { permissions: null, tappedJobId: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionsRead(state, { payload }: PayloadAction<AlertPermissions>) {
      state.permissions = payload;
    },
    alertTapped(state, { payload: jobId }: PayloadAction<string>) {
      state.tappedJobId = jobId;
    },
    tappedJobOpened(state) {
      state.tappedJobId = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, state => {
      state.tappedJobId = null;
    }),
});

export const { permissionsRead, alertTapped, tappedJobOpened } =
  alertsSlice.actions;
