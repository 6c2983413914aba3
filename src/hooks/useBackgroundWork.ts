import { useEffect } from 'react';

import { getRetryDelayMs } from '../services/sync/backoff';
import { openLiveConnection } from '../services/sync/liveConnection';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useStoreContext,
} from '../store/hooks';
import { resumeApp } from '../store/resumeApp';
import { tokenRejected } from '../store/sessionSlice';
import { useIsForeground } from './useIsForeground';
import { useLeaveAlerts } from './useLeaveAlerts';
import { useTravelRecalculation } from './useTravelRecalculation';

const useLiveUpdates = (isEnabled: boolean) => {
  const store = useAppStore();
  const { services, syncEngine } = useStoreContext();
  const token = useAppSelector(state => state.session.token);

  useEffect(() => {
    if (!isEnabled || !token) {
      return;
    }
    return openLiveConnection({
      apiUrl: services.apiUrl,
      token,
      onRevision: revision => {
        if (revision !== store.getState().records.cursor?.since) {
          syncEngine.synchronize();
        }
      },
      onUnauthorized: () => store.dispatch(tokenRejected(token)),
    });
  }, [isEnabled, token, services, store, syncEngine]);
};

const useSyncRetry = (isEnabled: boolean) => {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector(state => state.connection.failureCount);

  useEffect(() => {
    if (!isEnabled || failureCount === 0) {
      return;
    }
    const delayMs = getRetryDelayMs(failureCount);
    const timer = setTimeout(() => dispatch(resumeApp()), delayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, failureCount, dispatch]);
};

/** Keeps the store and the leave alerts in step with the server. Call it once, at the root. */
export const useBackgroundWork = (): void => {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isConnected = useAppSelector(state => state.connection.isConnected);
  const isSignedIn = useAppSelector(
    state => state.session.status === 'signedIn',
  );
  const isActive = isSignedIn && isForeground;

  // `isConnected` is a dependency so that a reconnect also resumes.
  useEffect(() => {
    if (isActive) {
      dispatch(resumeApp());
    }
  }, [isActive, isConnected, dispatch]);

  useLiveUpdates(isActive && isConnected);
  useSyncRetry(isActive && isConnected);
  useTravelRecalculation(isActive);
  useLeaveAlerts();
};
