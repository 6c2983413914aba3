import type { Address, Language } from '../services/api/models';
import type { DeviceLocale } from '../services/deviceServices';
import { createDateFormatter } from './dateFormatter';
import { createMoneyFormatter } from './moneyFormatter';
import { formatPhone } from './phone';
import { appendUnit } from './text';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;

interface FormatterSettings {
  timezone: string;
  currency: string;
  /** The country whose phone numbers are shown without a country code. */
  phoneCountry: string;
  language: Language;
  locale: DeviceLocale;
}

/** `h` and `min` are the same symbols in English and Spanish. */
const formatDuration = (minutes: number): string => {
  const totalMinutes = Math.round(minutes);
  const hours = Math.floor(totalMinutes / 60);
  const remainder = totalMinutes % 60;
  const hoursText = appendUnit(hours, 'h');
  const minutesText = appendUnit(remainder, 'min');
  if (hours === 0) {
    return minutesText;
  }
  return remainder === 0 ? hoursText : `${hoursText} ${minutesText}`;
};

const formatAddress = ({ text, unit }: Address): string =>
  unit ? `${text}, ${unit}` : text;

export const createFormatter = ({
  timezone,
  currency,
  phoneCountry,
  language,
  locale,
}: FormatterSettings) => {
  const numberFormat = new Intl.NumberFormat(locale.languageTag, {
    maximumFractionDigits: 4,
  });
  const formatNumber = (value: number, maxDecimals = 0): string =>
    numberFormat.format(Number(value.toFixed(maxDecimals)));

  return {
    ...createDateFormatter(timezone, language, locale),
    ...createMoneyFormatter(currency, locale.languageTag),
    formatDuration,
    formatAddress,
    formatNumber,
    formatDistance: (meters: number): string =>
      locale.usesMetricSystem
        ? appendUnit(formatNumber(meters / METERS_PER_KILOMETER, 1), 'km')
        : appendUnit(formatNumber(meters / METERS_PER_MILE, 1), 'mi'),
    formatPhone: (phoneE164: string) => formatPhone(phoneE164, phoneCountry),
  };
};

export type Formatter = ReturnType<typeof createFormatter>;
