/** The server stores days off as single dates; the screens show and edit them as ranges. */
import { addDays, countDaysBetween, listDates } from '../../utils/dates';

export interface DateRange {
  first: string;
  last: string;
}

export const MAX_RANGE_DAYS = 366;

export const countRangeDays = ({ first, last }: DateRange): number =>
  countDaysBetween(first, last) + 1;

/** Joins consecutive dates from `today` on. */
export const listUpcomingRanges = (
  daysOff: string[],
  today: string,
): DateRange[] => {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(daysOff)].sort()) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addDays(lastRange.last, 1) === date) {
      lastRange.last = date;
    } else if (date >= today) {
      ranges.push({ first: date, last: date });
    }
  }
  return ranges;
};

/** Also drops past dates, which would otherwise fill the server's limit. */
export const addRange = (
  daysOff: string[],
  range: DateRange,
  today: string,
): string[] =>
  [...new Set([...daysOff, ...listDates(range.first, countRangeDays(range))])]
    .filter(date => date >= today)
    .sort();

export const removeRange = (daysOff: string[], range: DateRange): string[] =>
  daysOff.filter(date => date < range.first || date > range.last);

export const formatRange = (
  { first, last }: DateRange,
  formatDate: (date: string) => string,
): string =>
  first === last
    ? formatDate(first)
    : `${formatDate(first)} – ${formatDate(last)}`;
