import type {
  AlertPermissions,
  Coordinates,
  DeviceServices,
  KeyValueStorage,
  LeaveAlert,
  SecureStorage,
} from '../src/services/deviceServices';

/** Monday 2027-06-07, 08:00 in New York. */
export const TEST_NOW = Date.parse('2027-06-07T12:00:00Z');

/** What a test can set and inspect. It outlives a restart of the app, as a phone does. */
export interface TestPhone {
  now: number;
  permissions: AlertPermissions;
  position: Coordinates | null;
  isKeptAwake: boolean;
  storedEntries: Map<string, string>;
  pendingAlerts: Map<string, LeaveAlert & { isExact: boolean }>;
  setConnected(isConnected: boolean): void;
}

export type TestServices = DeviceServices & { phone: TestPhone };

const createMemoryStorage = (
  entries: Map<string, string>,
): KeyValueStorage => ({
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
  setMany: async values =>
    Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
  removeMany: async keys => keys.forEach(key => entries.delete(key)),
  getAllKeys: async () => [...entries.keys()],
});

const createMemoryKeychain = (): SecureStorage => {
  let storedSecret: string | null = null;
  return {
    read: async () => storedSecret,
    write: async secret => {
      storedSecret = secret;
    },
    clear: async () => {
      storedSecret = null;
    },
  };
};

const doNothing = async () => {};

/** An in-memory phone. It starts without a network, so that no test sends a request by accident. */
export const createTestServices = (
  overrides: Partial<DeviceServices> = {},
): TestServices => {
  let isConnected = false;
  let onConnectivityChange: ((isConnected: boolean) => void) | undefined;

  const phone: TestPhone = {
    now: TEST_NOW,
    permissions: { notifications: 'granted', areExactAlarmsAllowed: true },
    position: null,
    isKeptAwake: false,
    storedEntries: new Map(),
    pendingAlerts: new Map(),
    setConnected: value => {
      isConnected = value;
      onConnectivityChange?.(value);
    },
  };

  return {
    phone,
    apiUrl: 'http://api.invalid',
    clock: { now: () => phone.now },
    storage: createMemoryStorage(phone.storedEntries),
    secureStorage: createMemoryKeychain(),
    connectivity: {
      subscribe: listener => {
        onConnectivityChange = listener;
        listener(isConnected);
        return () => (onConnectivityChange = undefined);
      },
    },
    getLocale: () => ({
      languageTag: 'en-US',
      country: 'US',
      uses24HourClock: false,
      usesMetricSystem: false,
    }),
    alerts: {
      getPermissions: async () => ({ ...phone.permissions }),
      requestPermission: async () => ({ ...phone.permissions }),
      openNotificationSettings: doNothing,
      openExactAlarmSettings: doNothing,
      listScheduledJobIds: async () => [...phone.pendingAlerts.keys()],
      schedule: async (alert, { isExact }) => {
        if (alert.fireAt <= phone.now) {
          throw new Error(`fireAt=${alert.fireAt} is not in the future`);
        }
        phone.pendingAlerts.set(alert.jobId, { ...alert, isExact });
      },
      cancel: async jobIds =>
        jobIds.forEach(jobId => phone.pendingAlerts.delete(jobId)),
      subscribeToTaps: () => () => {},
    },
    location: {
      isPermitted: async () => Boolean(phone.position),
      requestPermission: async () => (phone.position ? 'granted' : 'denied'),
      getPosition: async () => phone.position,
    },
    files: {
      pickImage: async () => null,
      pickDocument: async () => null,
      upload: () => Promise.reject(new Error('the test phone has no network')),
      exportFile: doNothing,
    },
    externalApps: {
      openUrl: doNothing,
      openDirections: doNothing,
      openAppSettings: doNothing,
      shareText: doNothing,
    },
    keepAwake: {
      activate: () => {
        phone.isKeptAwake = true;
      },
      deactivate: () => {
        phone.isKeptAwake = false;
      },
    },
    DateTimePicker: () => null,
    WebContent: () => null,
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
    ...overrides,
  };
};
