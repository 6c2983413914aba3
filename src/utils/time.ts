/** Instants, and their wall-clock dates and times in a named zone. */
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const MIDNIGHT = '00:00';
export const END_OF_DAY = '24:00';

/** An ISO 8601 string with an offset, or milliseconds since the Unix epoch. */
export type Instant = string | number;

export interface Interval {
  start: Instant;
  end: Instant;
}

export const toMilliseconds = (instant: Instant): number =>
  typeof instant === 'number' ? instant : Date.parse(instant);

export const toIsoString = (instant: Instant): string =>
  new Date(instant).toISOString();

export const addMinutes = (instant: Instant, minutes: number): string =>
  toIsoString(toMilliseconds(instant) + minutes * MINUTE_MS);

export const getMinutesBetween = (from: Instant, to: Instant): number =>
  (toMilliseconds(to) - toMilliseconds(from)) / MINUTE_MS;

/** Intervals that only touch do not overlap. */
export const isOverlapping = (a: Interval, b: Interval): boolean =>
  toMilliseconds(a.start) < toMilliseconds(b.end) &&
  toMilliseconds(b.start) < toMilliseconds(a.end);

/** Returns `YYYY-MM-DDTHH:mm`. It skips moment's objects, which are slow in long lists. */
const getWallClock = (instant: Instant, timezone: string): string => {
  const milliseconds = toMilliseconds(instant);
  const minutesBehindUtc = moment.tz.zone(timezone)?.utcOffset(milliseconds);
  return addMinutes(milliseconds, -(minutesBehindUtc ?? 0)).slice(0, 16);
};

export const getZonedDate = (instant: Instant, timezone: string): string =>
  getWallClock(instant, timezone).slice(0, 10);

/** Returns `HH:mm`. */
export const getZonedClockTime = (instant: Instant, timezone: string): string =>
  getWallClock(instant, timezone).slice(11);

/** Returns null for a time that a clock change skips. A repeated time means its first occurrence. */
export const getZonedInstant = (
  date: string,
  clockTime: string,
  timezone: string,
): string | null => {
  const wallClock = `${date}T${clockTime}`;
  const instant = moment.tz(wallClock, timezone).valueOf();
  const isEndOfDay = clockTime === END_OF_DAY;
  return isEndOfDay || getWallClock(instant, timezone) === wallClock
    ? toIsoString(instant)
    : null;
};

/** Returns the first instant of `date`, which is 01:00 where a clock change skips midnight. */
export const getZonedDayStart = (date: string, timezone: string): number =>
  moment.tz(date, 'YYYY-MM-DD', timezone).valueOf();
