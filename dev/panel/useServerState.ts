import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Business, Payment } from '../../src/services/api/models';
import {
  createDevApi,
  type DemoData,
  type DevApi,
  type SentMessage,
} from '../devApi';

const POLL_INTERVAL_MS = 1500;

export interface ServerState {
  clockOffsetMs: number;
  demo: DemoData;
  messages: SentMessage[];
  /** Null without a valid session. */
  business: Business | null;
  pendingCharges: Payment[];
}

const loadAccountState = async (api: DevApi) => {
  const [business, payments] = await Promise.all([
    api.get<Business>('/business'),
    api.get<{ items: Payment[] }>('/payments?limit=10'),
  ]);
  return {
    business,
    pendingCharges: payments.items.filter(
      payment => payment.status === 'pending',
    ),
  };
};

const loadServerState = async (
  api: DevApi,
  isSignedIn: boolean,
): Promise<ServerState> => {
  const { now } = await api.get<{ now: string }>('/dev/clock');
  const clockOffsetMs = Date.parse(now) - Date.now();
  const [demo, messages, accountState] = await Promise.all([
    api.get<DemoData>('/dev/demo'),
    api.listMessages(),
    isSignedIn ? loadAccountState(api).catch(() => null) : null,
  ]);
  return {
    clockOffsetMs,
    demo,
    messages,
    business: null,
    pendingCharges: [],
    ...accountState,
  };
};

export const useServerState = (token: string | null) => {
  const api = useMemo(
    () => createDevApi(import.meta.env.API_URL, token),
    [token],
  );
  const [server, setServer] = useState<ServerState | null>(null);

  const reloadServerState = useCallback(
    () =>
      loadServerState(api, token !== null).then(setServer, () =>
        setServer(null),
      ),
    [api, token],
  );

  useEffect(() => {
    let isStopped = false;
    const pollServer = async () => {
      if (!isStopped) {
        await reloadServerState();
        setTimeout(pollServer, POLL_INTERVAL_MS);
      }
    };
    pollServer();
    return () => {
      isStopped = true;
    };
  }, [reloadServerState]);

  return { api, server, reloadServerState };
};
