import { listClosedRanges, positionEntries } from './dayLayout';

const MONDAY = '2027-06-07';

const buildEntry = (start: string, end: string) => ({
  start: `${MONDAY}T${start}:00-04:00`,
  end: `${MONDAY}T${end}:00-04:00`,
});

const listLanes = (...entries: ReturnType<typeof buildEntry>[]) =>
  positionEntries(entries, MONDAY, 'America/New_York').map(
    ({ laneIndex, laneCount }) => `${laneIndex + 1} of ${laneCount}`,
  );

test('consecutive jobs take the full width', () => {
  expect(
    listLanes(buildEntry('09:00', '10:00'), buildEntry('10:00', '11:00')),
  ).toEqual(['1 of 1', '1 of 1']);
});

test('overlapping jobs share the width and reuse a free lane', () => {
  expect(
    listLanes(
      buildEntry('09:00', '13:00'),
      buildEntry('09:30', '10:30'),
      buildEntry('11:00', '12:00'),
      buildEntry('14:00', '15:00'),
    ),
  ).toEqual(['1 of 2', '2 of 2', '2 of 2', '1 of 1']);
});

test('a job that crosses midnight is drawn on both days', () => {
  const job = { start: '2027-06-08T02:30:00Z', end: '2027-06-08T05:30:00Z' };

  const ranges = [MONDAY, '2027-06-08'].flatMap(date =>
    positionEntries([job], date, 'America/New_York'),
  );

  expect(ranges).toMatchObject([
    { startMinute: 22.5 * 60, endMinute: 24 * 60 },
    { startMinute: 0, endMinute: 90 },
  ]);
});

test('the time around and between working hours is closed', () => {
  const weekly = [
    { weekday: 1, start: '14:00', end: '24:00' },
    { weekday: 1, start: '09:00', end: '12:00' },
  ];

  expect(listClosedRanges({ weekly }, MONDAY)).toEqual([
    { startMinute: 0, endMinute: 9 * 60 },
    { startMinute: 12 * 60, endMinute: 14 * 60 },
  ]);
});

test('a day off is closed all day', () => {
  const weekly = [{ weekday: 1, start: '09:00', end: '17:00' }];

  expect(listClosedRanges({ weekly, daysOff: [MONDAY] }, MONDAY)).toEqual([
    { startMinute: 0, endMinute: 24 * 60 },
  ]);
});
