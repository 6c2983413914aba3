import { useEffect } from 'react';

import { useStoreContext } from '../store/hooks';

const POLLING_INTERVAL_MS = 2000;

/**
 * Syncs on a timer while `isEnabled`. It runs beside the WebSocket, because a socket that has
 * lost its network can still report that it is open.
 */
export const useSyncPolling = (isEnabled: boolean): void => {
  const { syncEngine } = useStoreContext();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timer = setInterval(
      () => syncEngine.synchronize(),
      POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isEnabled, syncEngine]);
};
