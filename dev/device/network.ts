import { getDeviceState, watchDeviceState } from './deviceState';

/** Makes requests and sockets to the API fail while the simulated phone is offline. */
export const installOfflineSwitch = (apiUrl: string): void => {
  const apiHost = new URL(apiUrl).host;
  const disconnectors = new Set<() => void>();

  watchDeviceState('isOffline', isOffline => {
    if (isOffline) {
      disconnectors.forEach(disconnect => disconnect());
    }
  });

  const trackConnection = (
    connection: EventTarget,
    endEvent: string,
    disconnect: () => void,
  ) => {
    disconnectors.add(disconnect);
    connection.addEventListener(endEvent, () =>
      disconnectors.delete(disconnect),
    );
    if (getDeviceState().isOffline) {
      queueMicrotask(disconnect);
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
      trackConnection(this, 'loadend', () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
        this.dispatchEvent(new ProgressEvent('loadend'));
      });
      if (!getDeviceState().isOffline) {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Vite's own socket stays open.
      if (new URL(url).host === apiHost) {
        trackConnection(this, 'close', () => this.close());
      }
    }
  };
};
