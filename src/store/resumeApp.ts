import { catchApiError } from '../services/api/errors';
import { permissionsRead } from './alertsSlice';
import { syncFailed } from './connectionSlice';
import { queryApi } from './queryApi';
import type { AppThunk } from './types';

/**
 * Runs on every cold start, resume, reconnect and pull to refresh. It checks the session, pushes
 * the queue and pulls the changes, which include the plan. Leave alerts then follow the store.
 */
export const resumeApp =
  (): AppThunk =>
  async (dispatch, getState, { api, services, syncEngine }) => {
    dispatch(permissionsRead(await services.alerts.getPermissions()));
    if (!getState().session.token) {
      return;
    }
    const sessionCheck = await catchApiError(api.get('/session'));
    if (!sessionCheck.ok) {
      dispatch(syncFailed());
      return;
    }
    await syncEngine.synchronize();
    dispatch(queryApi.util.invalidateTags(['refetchOnResume']));
  };
