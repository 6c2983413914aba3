/** Edits of the weekly hours. `HH:mm` times compare correctly as text. */
import type { Schemas } from '../../services/api/models';
import { END_OF_DAY } from '../../utils/time';

type WeeklyWindow = Schemas['WeeklyWindow'];
export type Hours = Pick<WeeklyWindow, 'start' | 'end'>;

/** The server accepts 70 windows a week. */
export const MAX_WINDOWS_PER_DAY = 10;
const DEFAULT_HOURS: Hours = { start: '09:00', end: '17:00' };

const addHours = (clockTime: string, hourCount: number): string => {
  const hour = Number(clockTime.slice(0, 2)) + hourCount;
  return hour >= 24
    ? END_OF_DAY
    : `${String(hour).padStart(2, '0')}${clockTime.slice(2)}`;
};

export const listWeekdays = (firstWeekday: number): number[] =>
  Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);

export const getDayHours = (weekly: WeeklyWindow[], weekday: number): Hours[] =>
  weekly
    .filter(window => window.weekday === weekday)
    .map(({ start, end }) => ({ start, end }))
    .sort((a, b) => a.start.localeCompare(b.start));

export const setDayHours = (
  weekly: WeeklyWindow[],
  weekdays: number[],
  dayHours: Hours[],
): WeeklyWindow[] => [
  ...weekly.filter(window => !weekdays.includes(window.weekday)),
  ...weekdays.flatMap(weekday =>
    dayHours.map(hours => ({ weekday, ...hours })),
  ),
];

/** A day that is switched on takes the hours of the nearest open day before it. */
export const suggestDayHours = (
  weekly: WeeklyWindow[],
  weekday: number,
): Hours[] =>
  listWeekdays(weekday)
    .map(otherWeekday => getDayHours(weekly, otherWeekday))
    .reverse()
    .find(dayHours => dayHours.length > 0) ?? [DEFAULT_HOURS];

/** Appends two hours that begin an hour after the last window, or as late as the day allows. */
export const appendWindow = (dayHours: Hours[]): Hours[] => {
  const lastEnd = dayHours[dayHours.length - 1]?.end ?? DEFAULT_HOURS.start;
  const start = lastEnd < '22:00' ? addHours(lastEnd, 1) : '23:00';
  return [...dayHours, { start, end: addHours(start, 2) }];
};

export const findWindowError = (
  hours: Hours,
  earlierHours: Hours[],
): 'endBeforeStart' | 'overlap' | null => {
  if (hours.end <= hours.start) {
    return 'endBeforeStart';
  }
  const hasOverlap = earlierHours.some(
    other => other.start < hours.end && hours.start < other.end,
  );
  return hasOverlap ? 'overlap' : null;
};
