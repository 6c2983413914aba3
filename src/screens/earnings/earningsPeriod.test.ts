import { buildPayment } from '../../../test/factories';
import {
  calculateChangePercent,
  getPeriod,
  listDayEntries,
  splitPeriod,
} from './earningsPeriod';

const TODAY = '2027-03-10';
const MARCH = getPeriod('month', 0, TODAY);
const FEBRUARY = getPeriod('month', -1, TODAY);

const buildDay = (date: string, totalCents: number) => ({
  date,
  totalCents,
  tipCents: 0,
});

test('the current week is the seven days that end today', () => {
  expect(getPeriod('week', 0, TODAY)).toEqual({
    from: '2027-03-04',
    to: TODAY,
  });
});

test('a year has one bar for each month', () => {
  const bars = splitPeriod('year', getPeriod('year', 0, TODAY));

  expect(bars).toHaveLength(12);
  expect(bars[1]).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test('an unfinished month is compared with the same days of the month before', () => {
  const days = [
    buildDay('2027-02-10', 10000),
    buildDay('2027-02-11', 90000),
    buildDay('2027-03-02', 12000),
  ];

  expect(calculateChangePercent(days, MARCH, FEBRUARY, TODAY)).toBe(20);
});

test('there is no comparison with a period that earned nothing', () => {
  const days = [buildDay('2027-03-02', 12000)];

  expect(calculateChangePercent(days, MARCH, FEBRUARY, TODAY)).toBeNull();
});

test('a refund counts against the day of the refund', () => {
  const payment = buildPayment({
    status: 'succeeded',
    paidAt: '2027-03-02T12:00:00Z',
    totalCents: 12000,
    tipCents: 0,
    refunds: [{ amountCents: 2000, createdAt: '2027-03-05T12:00:00Z' }],
  });

  expect(listDayEntries([payment], instant => instant.slice(0, 10))).toEqual([
    buildDay('2027-03-02', 12000),
    buildDay('2027-03-05', -2000),
  ]);
});
