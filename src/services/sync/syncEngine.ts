import { syncFailed, syncSucceeded } from '../../store/connectionSlice';
import { queryApi } from '../../store/queryApi';
import { changesPulled } from '../../store/recordsReducer';
import type { StoreAccess } from '../../store/types';
import { createApiClient, type Transport } from '../api/apiClient';
import { catchApiError } from '../api/errors';

/** A full copy of a large business takes longer than other requests on a slow network. */
const FULL_SYNC_TIMEOUT_MS = 60_000;

export interface SyncEngine {
  /** Resolves after a sync that started after the call, whether or not it succeeded. */
  synchronize(): Promise<void>;
}

export const createSyncEngine = (
  transport: Transport,
  { getState, dispatch }: StoreAccess,
): SyncEngine => {
  const api = createApiClient(transport);
  let lastRun = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  const pullChanges = async (): Promise<boolean> => {
    const { records, session } = getState();
    const result = await catchApiError(
      api.get(
        '/sync',
        records.cursor
          ? { query: records.cursor }
          : { timeoutMs: FULL_SYNC_TIMEOUT_MS },
      ),
    );
    // A response for the previous account must not reach the next one's cache.
    if (!result.ok || getState().session.token !== session.token) {
      return false;
    }
    dispatch(changesPulled(result.data));
    if (getState().records.cursor !== records.cursor) {
      dispatch(queryApi.util.invalidateTags(['refetchOnSync']));
    }
    return true;
  };

  const runSync = async () => {
    waitingRun = null;
    if (getState().session.token) {
      dispatch((await pullChanges()) ? syncSucceeded() : syncFailed());
    }
  };

  return {
    synchronize() {
      waitingRun ??= lastRun.then(runSync, runSync);
      lastRun = waitingRun;
      return waitingRun;
    },
  };
};
