import type { Schemas } from '../../src/services/api/models';
import type {
  Coordinates,
  LeaveAlert,
  PermissionStatus,
  Unsubscribe,
} from '../../src/services/deviceServices';

/** A hand-over to another app, which a browser can only record. */
export interface ExternalAction {
  kind: 'url' | 'directions' | 'share' | 'settings';
  value: string;
}

/** The simulated phone. It is kept in localStorage, where the panel and the app both see it. */
export interface DeviceState {
  isOffline: boolean;
  clockOffsetMs: number;
  /** Null follows the browser. */
  languageTag: string | null;
  notificationPermission: PermissionStatus;
  areExactAlarmsAllowed: boolean;
  locationPermission: PermissionStatus;
  position: Coordinates | null;
  scheduledAlerts: LeaveAlert[];
  firedAlerts: LeaveAlert[];
  /** Set to tap a fired alert. The app clears it. */
  tappedJobId: string | null;
  externalActions: ExternalAction[];
  /** The content of the keychain. */
  token: string | null;
  /** An unresponsive keychain holds the launch screen. */
  keychainState: 'working' | 'unresponsive';
  /** Becomes the stored session at the next launch. */
  pendingSignIn: Schemas['VerifyResponse'] | null;
}

declare global {
  interface Window {
    /** Controls the simulated phone from the panel and from end-to-end tests. */
    device: {
      getState: typeof getDeviceState;
      updateState: typeof updateDeviceState;
      simulateResume(): void;
    };
  }
}

export const DEVICE_STATE_KEY = 'vanward.device';

const INITIAL_STATE: DeviceState = {
  isOffline: false,
  clockOffsetMs: 0,
  languageTag: null,
  notificationPermission: 'granted',
  areExactAlarmsAllowed: true,
  locationPermission: 'undetermined',
  position: null,
  scheduledAlerts: [],
  firedAlerts: [],
  tappedJobId: null,
  externalActions: [],
  token: null,
  keychainState: 'working',
  pendingSignIn: null,
};

export const getDeviceState = (): DeviceState => ({
  ...INITIAL_STATE,
  ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
});

export const updateDeviceState = (changes: Partial<DeviceState>): void => {
  localStorage.setItem(
    DEVICE_STATE_KEY,
    JSON.stringify({ ...getDeviceState(), ...changes }),
  );
  // The browser notifies only the other frames.
  window.dispatchEvent(new Event('storage'));
};

export const subscribeToDeviceState = (listener: () => void): Unsubscribe => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};

/** Calls `listener` after each change of a primitive field. */
export const watchDeviceState = <Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe => {
  let lastValue = getDeviceState()[key];
  return subscribeToDeviceState(() => {
    const value = getDeviceState()[key];
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
};

export const getDeviceTime = (): number =>
  Date.now() + getDeviceState().clockOffsetMs;

export const recordExternalAction = async (
  kind: ExternalAction['kind'],
  value: string,
): Promise<void> =>
  updateDeviceState({
    externalActions: [...getDeviceState().externalActions, { kind, value }],
  });

/** Answers a system prompt with "Allow", unless it was answered before. */
export const answerPermissionPrompt = (
  key: 'notificationPermission' | 'locationPermission',
): PermissionStatus => {
  if (getDeviceState()[key] === 'undetermined') {
    updateDeviceState({ [key]: 'granted' });
  }
  return getDeviceState()[key];
};
