import { summarizeWeekdays } from './summarizeWeekdays';

const NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

test.each([
  { weekdays: [1, 2, 3, 4, 5], firstWeekday: 0, expected: 'Mon – Fri' },
  { weekdays: [1, 2, 3, 5], firstWeekday: 0, expected: 'Mon – Wed, Fri' },
  { weekdays: [2, 1, 1], firstWeekday: 0, expected: 'Mon, Tue' },
  { weekdays: [5, 6, 0], firstWeekday: 1, expected: 'Fri – Sun' },
  { weekdays: [], firstWeekday: 0, expected: '' },
])(
  'weekdays $weekdays are summarized as "$expected"',
  ({ weekdays, firstWeekday, expected }) => {
    expect(
      summarizeWeekdays(weekdays, firstWeekday, weekday => NAMES[weekday]!),
    ).toBe(expected);
  },
);
