import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  DeviceLocale,
  DeviceServices,
} from '../../src/services/deviceServices';
import { alerts } from './alerts';
import { DateTimePicker } from './DateTimePicker';
import {
  answerPermissionPrompt,
  getDeviceState,
  getDeviceTime,
  recordExternalAction,
  updateDeviceState,
  watchDeviceState,
} from './deviceState';
import { files } from './files';
import { WebContent } from './WebContent';

const COUNTRIES_WITH_MILES = ['US', 'GB'];

const getLocale = (): DeviceLocale => {
  const languageTag = getDeviceState().languageTag ?? navigator.language;
  const country = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return {
    languageTag,
    country,
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
    usesMetricSystem: !COUNTRIES_WITH_MILES.includes(country),
  };
};

let locale = getLocale();
watchDeviceState('languageTag', () => {
  locale = getLocale();
});

const readToken = async (): Promise<string | null> => {
  const { keychainState, token } = getDeviceState();
  return keychainState === 'unresponsive' ? new Promise(() => {}) : token;
};

export const browserServices: DeviceServices = {
  apiUrl: import.meta.env.API_URL,
  clock: { now: getDeviceTime },
  storage: AsyncStorage,
  secureStorage: {
    read: readToken,
    write: async token => updateDeviceState({ token }),
    clear: async () => updateDeviceState({ token: null }),
  },
  connectivity: {
    subscribe: listener => {
      listener(!getDeviceState().isOffline);
      return watchDeviceState('isOffline', isOffline => listener(!isOffline));
    },
  },
  getLocale: () => locale,
  alerts,
  location: {
    isPermitted: async () => getDeviceState().locationPermission === 'granted',
    requestPermission: async () => answerPermissionPrompt('locationPermission'),
    getPosition: async () => {
      const { locationPermission, position } = getDeviceState();
      return locationPermission === 'granted' ? position : null;
    },
  },
  files,
  externalApps: {
    openUrl: async url => {
      await recordExternalAction('url', url);
      if (url.startsWith('http')) {
        window.open(url, '_blank', 'noopener');
      }
    },
    openDirections: ({ lat, lng }) =>
      recordExternalAction('directions', `${lat},${lng}`),
    openAppSettings: () => recordExternalAction('settings', 'Vanward'),
    shareText: text => recordExternalAction('share', text),
  },
  // The simulated phone's display never dims.
  keepAwake: { activate: () => {}, deactivate: () => {} },
  DateTimePicker,
  WebContent,
  initialSafeAreaMetrics: null,
};
