import type * as Localize from 'react-native-localize';

import type { DeviceLocale } from '../deviceServices';

export const getDeviceLocale = (
  localize: Pick<
    typeof Localize,
    'getLocales' | 'getCountry' | 'uses24HourClock' | 'usesMetricSystem'
  >,
): DeviceLocale => ({
  languageTag: localize.getLocales()[0]?.languageTag ?? 'en-US',
  country: localize.getCountry(),
  uses24HourClock: localize.uses24HourClock(),
  usesMetricSystem: localize.usesMetricSystem(),
});
