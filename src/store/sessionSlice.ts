import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded, type Account } from './accountLoaded';

interface SessionState {
  /** The owner of the per-user state. An expired session keeps it. */
  account: Account | null;
  token: string | null;
  status: 'signedOut' | 'signingIn' | 'signedIn' | 'expired';
}

const initialState: SessionState = {
  account: null,
  token: null,
  status: 'signedOut',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = state.token ? 'signedIn' : 'expired';
    },
    tokenRejected(state, { payload: token }: PayloadAction<string>) {
      if (state.token === token) {
        state.token = null;
        state.status = 'expired';
      }
    },
    signedOut: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (_, { payload }) => ({
      account: payload.account,
      token: payload.token,
      status: 'signingIn',
    })),
});

export const { sessionStarted, tokenRejected, signedOut } =
  sessionSlice.actions;
