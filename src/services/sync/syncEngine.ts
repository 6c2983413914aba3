import {
  selectIsOnline,
  syncFailed,
  syncSucceeded,
} from '../../store/connectionSlice';
import { queryApi } from '../../store/queryApi';
import { mutationAccepted, mutationRefused } from '../../store/queueSlice';
import { changesPulled } from '../../store/recordsReducer';
import type { StoreAccess } from '../../store/types';
import { createApiClient, type Transport } from '../api/apiClient';
import { catchApiError, isRetryable } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/httpTransport';
import type { Unsubscribe } from '../deviceServices';
import { sendMutation } from './sendMutation';

/** A full copy of a large business takes longer than other requests on a slow network. */
const FULL_SYNC_TIMEOUT_MS = 60_000;

/** Pushes the queue in order and then pulls, with one request in flight at a time. */
export interface SyncEngine {
  /** Resolves after a sync that started after the call, whether or not it succeeded. */
  synchronize(): Promise<void>;
  /** Like synchronize, but resolves at once when offline, and after 10 seconds at the latest. */
  synchronizeBriefly(): Promise<void>;
  /**
   * Marks the mutation `key` as one that the user is waiting for, until the returned function is
   * called. Only such a mutation can be refused as a conflict.
   */
  markInline(key: string): Unsubscribe;
}

const waitWithTimeout = (task: Promise<void>, timeoutMs: number) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const createSyncEngine = (
  transport: Transport,
  { getState, dispatch }: StoreAccess,
): SyncEngine => {
  const api = createApiClient(transport);
  const inlineKeys = new Set<string>();
  let lastRun = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  // After a sign-out or a change of account, a late response must not reach the store.
  const isCurrent = (token: string) => getState().session.token === token;

  const findPendingMutation = () =>
    getState().queue.find(mutation => mutation.status === 'pending');

  /** Returns false if a mutation has to be sent again later. */
  const pushQueue = async (token: string): Promise<boolean> => {
    for (let next = findPendingMutation(); next; next = findPendingMutation()) {
      const isReplay = !inlineKeys.has(next.key);
      const failure = await sendMutation(transport, next, isReplay);
      if (!isCurrent(token) || (failure && isRetryable(failure))) {
        return false;
      }
      // A conflict that arrives after the user stopped waiting is sent again, as a replay.
      const isLateConflict =
        failure?.code === 'job_conflict' &&
        !isReplay &&
        !inlineKeys.has(next.key);
      if (!failure) {
        dispatch(mutationAccepted(next.key));
      } else if (!isLateConflict) {
        dispatch(mutationRefused({ jobId: next.jobId, refusal: failure }));
      }
    }
    return true;
  };

  const pullChanges = async (token: string): Promise<boolean> => {
    const { cursor } = getState().records;
    const result = await catchApiError(
      api.get(
        '/sync',
        cursor ? { query: cursor } : { timeoutMs: FULL_SYNC_TIMEOUT_MS },
      ),
    );
    if (!result.ok || !isCurrent(token)) {
      return false;
    }
    dispatch(changesPulled(result.data));
    if (getState().records.cursor !== cursor) {
      dispatch(queryApi.util.invalidateTags(['refetchOnSync']));
    }
    return true;
  };

  const runSync = async () => {
    waitingRun = null;
    const { token } = getState().session;
    if (!token) {
      return;
    }
    const isPushed = await pushQueue(token);
    // A mutation that the server keeps failing on must not hide new bookings.
    const canPull = isPushed || selectIsOnline(getState());
    const isPulled = canPull && isCurrent(token) && (await pullChanges(token));
    dispatch(isPushed && isPulled ? syncSucceeded() : syncFailed());
  };

  const synchronize = () => {
    waitingRun ??= lastRun.then(runSync, runSync);
    lastRun = waitingRun;
    return waitingRun;
  };

  return {
    synchronize,
    async synchronizeBriefly() {
      const run = synchronize();
      if (selectIsOnline(getState())) {
        await waitWithTimeout(run, REQUEST_TIMEOUT_MS);
      }
    },
    markInline(key) {
      inlineKeys.add(key);
      return () => inlineKeys.delete(key);
    },
  };
};
