import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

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
import { useLeaveAlerts } from './useLeaveAlerts';
import { useTravelRecalculation } from './useTravelRecalculation';

/** iOS reports `inactive` during system prompts and the app switcher; that is still foreground. */
const useIsForeground = (): boolean => {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
};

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
