import type { Unsubscribe } from '../deviceServices';
import { getRetryDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveOptions {
  apiUrl: string;
  token: string;
  /** Called with the business's revision on connecting and after each change. */
  onRevision(revision: number): void;
  onUnauthorized(): void;
}

/** Keeps a WebSocket to /live open until the returned function is called. */
export const openLiveConnection = ({
  apiUrl,
  token,
  onRevision,
  onUnauthorized,
}: LiveOptions): Unsubscribe => {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const connect = () => {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      const message: { revision: number } = JSON.parse(data);
      onRevision(message.revision);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
      } else {
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      }
    };
  };

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
