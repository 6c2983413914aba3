import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertPermissions, Coordinates } from '../services/deviceServices';
import type { Drive } from '../utils/scheduling';
import { accountLoaded } from './accountLoaded';

/** The drive to the next job from the phone's position. */
export interface PositionDrive {
  jobId: string;
  origin: Coordinates;
  destination: Coordinates;
  drive: Drive;
}

export interface AlertsState {
  positionDrive: PositionDrive | null;
  permissions: AlertPermissions | null;
  /** The job of a tapped alert, until its screen opens. */
  tappedJobId: string | null;
}

const initialState: AlertsState = {
  positionDrive: null,
  permissions: null,
  tappedJobId: null,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionsRead(state, { payload }: PayloadAction<AlertPermissions>) {
      state.permissions = payload;
    },
    positionDriveMeasured(
      state,
      { payload }: PayloadAction<PositionDrive | null>,
    ) {
      state.positionDrive = payload;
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
      state.positionDrive = null;
      state.tappedJobId = null;
    }),
});

export const {
  permissionsRead,
  positionDriveMeasured,
  alertTapped,
  tappedJobOpened,
} = alertsSlice.actions;
