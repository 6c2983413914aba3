import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Contact apps wrap copied numbers in invisible direction marks. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Returns E.164, or null. Like the server, it checks the length but not the prefix. */
export const parsePhone = (text: string, country: string): string | null => {
  const phone = parsePhoneNumberFromString(
    text.replace(FORMAT_CHARACTERS, ''),
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isPossible() ? phone.number : null;
};

/** Omits the country code of a number that can be dialled from `country` without it. */
export const formatPhone = (phoneE164: string, country: string): string => {
  const phone = parsePhoneNumberFromString(phoneE164);
  if (!phone) {
    return phoneE164;
  }
  const nationalFormat = phone.formatNational();
  return parsePhone(nationalFormat, country) === phone.number
    ? nationalFormat
    : phone.formatInternational();
};
