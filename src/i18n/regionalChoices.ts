import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from 'libphonenumber-js';
import moment from 'moment-timezone';

import type { Choice } from '../components';
import type { Language } from '../services/api/models';
import displayNames from './displayNames.generated.json';

const MAX_LISTED_COUNTRIES = 3;

const getCountryName = (language: Language, country: string): string => {
  const names: Record<string, string> = displayNames[language].countries;
  return names[country] ?? country;
};

const sortByLabel = <Value>(choices: Choice<Value>[], language: Language) => {
  const collator = new Intl.Collator(language);
  return choices.sort((a, b) => collator.compare(a.label, b.label));
};

export const listCountryChoices = (language: Language): Choice<CountryCode>[] =>
  sortByLabel(
    getCountries().map(country => ({
      value: country,
      label: `${getCountryName(language, country)} (+${getCountryCallingCode(country)})`,
    })),
    language,
  );

export const listCurrencyChoices = (language: Language): Choice<string>[] =>
  Object.entries(displayNames[language].currencies).map(([currency, name]) => ({
    value: currency,
    label: currency,
    description: name,
  }));

/** Includes `currentTimezone`, which may be an alias that no country lists. */
export const listTimezoneChoices = (
  language: Language,
  currentTimezone: string,
  now: number,
): Choice<string>[] => {
  const timezones = new Set([
    currentTimezone,
    ...moment.tz
      .countries()
      .flatMap(country => moment.tz.zonesForCountry(country)),
  ]);
  const choices = [...timezones].flatMap(timezone => {
    const zone = moment.tz.zone(timezone);
    if (!zone) {
      return [];
    }
    const city = timezone
      .slice(timezone.lastIndexOf('/') + 1)
      .replaceAll('_', ' ');
    const countries = zone
      .countries()
      .map(country => getCountryName(language, country));
    const offset = `GMT${moment.tz(now, timezone).format('Z')}`;
    return {
      value: timezone,
      label: city,
      // A zone that many countries share would list all of them.
      description: [
        offset,
        ...(countries.length > MAX_LISTED_COUNTRIES ? [] : countries),
      ].join(' · '),
    };
  });
  return sortByLabel(choices, language);
};
