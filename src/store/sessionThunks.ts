import {
  ApiError,
  catchApiError,
  STORAGE_FAILURE,
} from '../services/api/errors';
import type { Schemas } from '../services/api/models';
import { accountLoaded, type Account } from './accountLoaded';
import { preferencesChanged } from './preferencesSlice';
import { queryApi } from './queryApi';
import { sessionStarted, signedOut } from './sessionSlice';
import type { AppThunk } from './types';

const loadAccount =
  (account: Account, token: string | null): AppThunk =>
  async (dispatch, getState, { persistence, services }) => {
    const userState = await persistence.loadUserState(
      account.userId,
      services.clock.now(),
    );
    const isSameUser = getState().session.account?.userId === account.userId;
    dispatch(accountLoaded({ ...userState, account, token, isSameUser }));
    persistence.markUserStateSaved();
    dispatch(queryApi.util.resetApiState());
  };

export const restoreState =
  (): AppThunk =>
  async (dispatch, _getState, { persistence, services }) => {
    const { preferences, account } = await persistence.loadDeviceState();
    dispatch(preferencesChanged(preferences));
    // The iOS keychain outlives an uninstall, so a token counts only with its stored account.
    if (account) {
      // Android can invalidate the key of the token. A new sign-in then replaces the token.
      const token = await services.secureStorage.read().catch(() => null);
      await dispatch(loadAccount(account, token));
      dispatch(sessionStarted());
    }
  };

export const signIn =
  ({ token, ...account }: Schemas['VerifyResponse']): AppThunk =>
  async (dispatch, _getState, { persistence, services, syncEngine }) => {
    try {
      // The stored account is written first, so that the new token never meets the previous user.
      await services.secureStorage.clear();
      await persistence.save();
      await dispatch(loadAccount(account, token));
      await persistence.save();
      await services.secureStorage.write(token);
    } catch (error) {
      throw new ApiError(
        `storing the session failed: ${String(error)}`,
        STORAGE_FAILURE,
      );
    }
    await syncEngine.synchronize();
    dispatch(sessionStarted());
  };

export const signOut =
  (): AppThunk =>
  async (dispatch, getState, { api, persistence, services }) => {
    const { account } = getState().session;
    // Not awaited: signing out works offline, and an unused token expires by itself.
    catchApiError(api.delete('/session'));
    dispatch(signedOut());
    await services.secureStorage.clear();
    if (account) {
      await persistence.removeUserState(account.userId);
    }
  };
