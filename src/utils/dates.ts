/** Arithmetic on `YYYY-MM-DD` dates, which have no time zone. */
import moment from 'moment-timezone';

import { DAY_MS } from './time';

export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

// From the Unicode CLDR. In other countries the week starts on Monday.
const SUNDAY_FIRST_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export const addDays = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

export const addMonths = (date: string, monthCount: number): string =>
  moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);

export const countDaysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const listDates = (firstDate: string, dayCount: number): string[] =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

/** 0 is Sunday. */
export const getWeekday = (date: string): number => new Date(date).getUTCDay();

export const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;

export const getMonthEnd = (date: string): string =>
  moment.utc(date).endOf('month').format(DATE_FORMAT);

export const getWeekStart = (date: string, firstWeekday: number): string =>
  addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));

export const getFirstWeekday = (country: string): number => {
  if (SUNDAY_FIRST_COUNTRIES.split(' ').includes(country)) {
    return 0;
  }
  return SATURDAY_FIRST_COUNTRIES.split(' ').includes(country) ? 6 : 1;
};
