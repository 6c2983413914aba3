import { addRange, listUpcomingRanges, removeRange } from './daysOff';

const TODAY = '2027-01-30';

test('consecutive dates form one range across a month end', () => {
  const daysOff = ['2027-02-03', '2027-02-01', '2027-01-31'];

  expect(listUpcomingRanges(daysOff, TODAY)).toEqual([
    { first: '2027-01-31', last: '2027-02-01' },
    { first: '2027-02-03', last: '2027-02-03' },
  ]);
});

test('a range that has begun is listed from today', () => {
  expect(listUpcomingRanges(['2027-01-29', TODAY], TODAY)).toEqual([
    { first: TODAY, last: TODAY },
  ]);
});

test('adding a range stores each upcoming date once', () => {
  const range = { first: '2027-02-01', last: '2027-02-02' };

  expect(addRange(['2026-12-25', '2027-02-02'], range, TODAY)).toEqual([
    '2027-02-01',
    '2027-02-02',
  ]);
});

test('removing a range keeps the other dates', () => {
  const range = { first: '2027-02-01', last: '2027-02-02' };

  expect(
    removeRange(['2027-02-01', '2027-02-02', '2027-02-04'], range),
  ).toEqual(['2027-02-04']);
});
