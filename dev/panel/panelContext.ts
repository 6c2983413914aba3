import { createContext, useContext } from 'react';

import type { DevApi } from '../devApi';
import type { DeviceState } from '../device/deviceState';
import type { ServerState } from './useServerState';

export interface Panel {
  /** Authenticated as the app's user, if one is signed in. */
  api: DevApi;
  device: DeviceState;
  /** Null while the API is unreachable. */
  server: ServerState | null;
  resumeApp(): void;
  restartApp(): void;
  /** Runs `action`, then reloads the server's state or shows the error. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

export const PanelContext = createContext<Panel | null>(null);

export const usePanel = (): Panel => {
  const panel = useContext(PanelContext);
  if (!panel) {
    throw new Error('usePanel requires a PanelContext');
  }
  return panel;
};
