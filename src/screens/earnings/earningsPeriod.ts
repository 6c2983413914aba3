import type { Payment, Schemas } from '../../services/api/models';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  listDates,
} from '../../utils/dates';
import { isPaid } from '../../utils/payments';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

export type DayTotal = Pick<
  Schemas['EarningsDay'],
  'date' | 'totalCents' | 'tipCents'
>;

export const isInRange = (date: string, { from, to }: DateRange): boolean =>
  from <= date && date <= to;

/** `offset` is 0 for the current period and negative for earlier ones. A week ends today. */
export const getPeriod = (
  unit: PeriodUnit,
  offset: number,
  today: string,
): DateRange => {
  if (unit === 'week') {
    const to = addDays(today, 7 * offset);
    return { from: addDays(to, -6), to };
  }
  if (unit === 'month') {
    const from = addMonths(getMonthStart(today), offset);
    return { from, to: getMonthEnd(from) };
  }
  const year = Number(today.slice(0, 4)) + offset;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
};

/** Returns the range of each bar: the months of a year, or else the days. */
export const splitPeriod = (
  unit: PeriodUnit,
  { from, to }: DateRange,
): DateRange[] =>
  unit === 'year'
    ? Array.from({ length: 12 }, (_, index) => getPeriod('month', index, from))
    : listDates(from, countDaysBetween(from, to) + 1).map(date => ({
        from: date,
        to: date,
      }));

export const sumDays = (days: DayTotal[], range: DateRange) =>
  days
    .filter(day => isInRange(day.date, range))
    .reduce(
      (sum, day) => ({
        totalCents: sum.totalCents + day.totalCents,
        tipCents: sum.tipCents + day.tipCents,
      }),
      { totalCents: 0, tipCents: 0 },
    );

/** Compares an unfinished `period` with as many days of `previous`. Null without a base. */
export const calculateChangePercent = (
  days: DayTotal[],
  period: DateRange,
  previous: DateRange,
  today: string,
): number | null => {
  const matchingDate = addDays(
    previous.from,
    countDaysBetween(period.from, today),
  );
  const to =
    today < period.to && matchingDate < previous.to
      ? matchingDate
      : previous.to;
  const baseCents = sumDays(days, { from: previous.from, to }).totalCents;
  return baseCents > 0
    ? Math.round((sumDays(days, period).totalCents / baseCents - 1) * 100)
    : null;
};

/** One entry for each payment, and a negative one for each refund on the day of the refund. */
export const listDayEntries = (
  payments: Payment[],
  toDate: (instant: string) => string,
): DayTotal[] =>
  payments
    .filter(isPaid)
    .flatMap(({ paidAt, totalCents, tipCents, refunds }) => [
      { date: toDate(paidAt), totalCents, tipCents },
      ...refunds.map(refund => ({
        date: toDate(refund.createdAt),
        totalCents: -refund.amountCents,
        tipCents: 0,
      })),
    ]);
