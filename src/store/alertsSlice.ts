import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertPermissions, Coordinates } from '../services/deviceServices';
import type { Drive } from '../utils/scheduling';
import { accountLoaded } from './accountLoaded';
import { syncSucceeded } from './connectionSlice';
import { tokenRejected } from './sessionSlice';

/** The drive to the next job from the phone's position. */
export interface PositionDrive {
  jobId: string;
  origin: Coordinates;
  destination: Coordinates;
  drive: Drive;
}

interface AlertsState {
  positionDrive: PositionDrive | null;
  permissions: AlertPermissions | null;
  /** The job of a tapped alert, until its screen opens. */
  tappedJobId: string | null;
  /** The job that an alert opened, until a sync shows that the session is still valid. */
  openedJobId: string | null;
}

const initialState: AlertsState = {
  positionDrive: null,
  permissions: null,
  tappedJobId: null,
  openedJobId: null,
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
      state.openedJobId = state.tappedJobId;
      state.tappedJobId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncSucceeded, state => {
        state.openedJobId = null;
      })
      // The sign-in screen replaces the job's screen, which has to open again afterwards.
      .addCase(tokenRejected, state => {
        state.tappedJobId ??= state.openedJobId;
      })
      .addCase(accountLoaded, (state, { payload }) => ({
        ...initialState,
        permissions: state.permissions,
        tappedJobId: payload.isSameUser ? state.tappedJobId : null,
      })),
});

export const {
  permissionsRead,
  positionDriveMeasured,
  alertTapped,
  tappedJobOpened,
} = alertsSlice.actions;
