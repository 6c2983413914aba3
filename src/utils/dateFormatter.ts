import type { Language } from '../services/api/models';
import type { DeviceLocale } from '../services/deviceServices';
import {
  addDays,
  countDaysBetween,
  getFirstWeekday,
  getWeekStart,
} from './dates';
import { appendUnit } from './text';
import {
  getZonedClockTime,
  getZonedDate,
  getZonedDayStart,
  getZonedInstant,
  type Instant,
} from './time';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Hermes has no Intl.RelativeTimeFormat.
const RELATIVE_DAY_NAMES: Record<Language, Record<number, string>> = {
  en: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
  es: { [-1]: 'Ayer', 0: 'Hoy', 1: 'Mañana' },
};

const ANY_SUNDAY = '2023-01-01';

/** Spanish names of days and months are lower case, but a label starts with a capital. */
export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const createDateFormatter = (
  timezone: string,
  language: Language,
  locale: DeviceLocale,
) => {
  const firstWeekday = getFirstWeekday(locale.country);
  const languageTag = locale.languageTag.startsWith(language)
    ? locale.languageTag
    : language;
  const formatsByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

  // Dates are formatted in UTC, because iOS throws for a zone that its own data lacks.
  const formatDate = (date: string, style: DateStyle = 'medium'): string => {
    const format =
      formatsByStyle.get(style) ??
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
    formatsByStyle.set(style, format);
    return format.format(Date.parse(date));
  };

  /** Splits `HH:mm` into its digits and its AM or PM, which is empty on a 24-hour clock. */
  const splitClockTime = (clockTime: string) => {
    const hour = Number(clockTime.slice(0, 2));
    const minutes = clockTime.slice(3);
    return locale.uses24HourClock
      ? { digits: `${hour}:${minutes}`, period: '' }
      : {
          digits: `${hour % 12 || 12}:${minutes}`,
          period: hour % 24 < 12 ? 'AM' : 'PM',
        };
  };

  const formatClockTime = (clockTime: string): string => {
    const { digits, period } = splitClockTime(clockTime);
    return period ? appendUnit(digits, period) : digits;
  };

  const toDate = (instant: Instant) => getZonedDate(instant, timezone);
  const toClockTime = (instant: Instant) =>
    getZonedClockTime(instant, timezone);
  const formatTime = (instant: Instant) =>
    formatClockTime(toClockTime(instant));

  return {
    timezone,
    firstWeekday,
    toDate,
    toClockTime,
    /** Returns null for a time that a clock change skips. */
    toInstant: (date: string, clockTime: string) =>
      getZonedInstant(date, clockTime, timezone),
    getDayStart: (date: string) => getZonedDayStart(date, timezone),
    getWeekStart: (date: string) => getWeekStart(date, firstWeekday),

    formatDate,
    formatClockTime,
    formatTime,
    splitTime: (instant: Instant) => splitClockTime(toClockTime(instant)),
    formatTimeRange: (start: Instant, end: Instant) =>
      `${formatTime(start)} – ${formatTime(end)}`,
    formatHour: (hour: number) => {
      const text = formatClockTime(`${String(hour).padStart(2, '0')}:00`);
      return locale.uses24HourClock ? text : text.replace(':00', '');
    },
    formatDateTime: (instant: Instant) =>
      `${formatDate(toDate(instant))}, ${formatTime(instant)}`,
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number, style: DateStyle = 'weekday') =>
      capitalize(formatDate(addDays(ANY_SUNDAY, weekday), style)),
    formatRelativeDate: (date: string, today: string) =>
      RELATIVE_DAY_NAMES[language][countDaysBetween(today, date)] ??
      capitalize(formatDate(date)),
  };
};
