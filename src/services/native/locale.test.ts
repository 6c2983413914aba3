import type { Locale } from 'react-native-localize';

import { getDeviceLocale } from './locale';

test('the locale combines the first language with the regional settings', () => {
  const locale = getDeviceLocale({
    getLocales: () =>
      [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }] as Locale[],
    getCountry: () => 'US',
    uses24HourClock: () => true,
    usesMetricSystem: () => false,
  });

  expect(locale).toEqual({
    languageTag: 'es-MX',
    country: 'US',
    uses24HourClock: true,
    usesMetricSystem: false,
  });
});
