import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded } from './accountLoaded';

export interface ScreenRoute {
  name: string;
  params?: object;
}

export interface DraftsState {
  valuesByKey: Record<string, object>;
  /** The screen of the draft that was being edited when the session expired. */
  interruptedRoute: ScreenRoute | null;
}

export const emptyDrafts: DraftsState = {
  valuesByKey: {},
  interruptedRoute: null,
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: emptyDrafts,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ key: string; values: object }>,
    ) {
      state.valuesByKey[payload.key] = payload.values;
    },
    draftDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state.valuesByKey[key];
    },
    draftInterrupted(state, { payload }: PayloadAction<ScreenRoute>) {
      state.interruptedRoute = payload;
    },
    draftReopened(state) {
      state.interruptedRoute = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (_, { payload }) => payload.drafts),
});

export const { draftChanged, draftDiscarded, draftInterrupted, draftReopened } =
  draftsSlice.actions;
