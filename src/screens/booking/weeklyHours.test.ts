import {
  appendWindow,
  findWindowError,
  getDayHours,
  setDayHours,
  suggestDayHours,
} from './weeklyHours';

const MORNING = { start: '08:00', end: '12:00' };
const AFTERNOON = { start: '13:00', end: '17:30' };

test('copying hours replaces those of the chosen days only', () => {
  const weekly = setDayHours([], [1, 2, 3], [MORNING]);

  const copied = setDayHours(weekly, [1, 2], [AFTERNOON]);

  expect([1, 2, 3].map(weekday => getDayHours(copied, weekday))).toEqual([
    [AFTERNOON],
    [AFTERNOON],
    [MORNING],
  ]);
});

test('a day that is switched on takes the hours of the open day before it', () => {
  const weekly = [
    { weekday: 1, ...MORNING },
    { weekday: 5, ...AFTERNOON },
  ];

  expect(suggestDayHours(weekly, 0)).toEqual([AFTERNOON]);
});

test.each([
  ['17:30', { start: '18:30', end: '20:30' }],
  ['21:30', { start: '22:30', end: '24:00' }],
  ['23:00', { start: '23:00', end: '24:00' }],
])('a window added after %s stays within the day', (end, expectedWindow) => {
  expect(appendWindow([{ start: '09:00', end }])[1]).toEqual(expectedWindow);
});

test.each([
  [{ start: '12:00', end: '24:00' }, null],
  [{ start: '11:59', end: '14:00' }, 'overlap'],
  [{ start: '15:00', end: '15:00' }, 'endBeforeStart'],
])('the window %j after a morning has the error %s', (hours, expectedError) => {
  expect(findWindowError(hours, [MORNING])).toBe(expectedError);
});
