/** Positions on a day's timeline, in wall-clock minutes from midnight. */
import type { Availability } from '../../services/api/models';
import { getWeekday } from '../../utils/dates';
import {
  getZonedClockTime,
  getZonedDate,
  type Instant,
} from '../../utils/time';

export const MINUTES_PER_DAY = 24 * 60;
/** Shorter entries are drawn this long, so that they stay readable. */
const MIN_ENTRY_MINUTES = 30;

interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface PositionedEntry<Entry> extends MinuteRange {
  entry: Entry;
  laneIndex: number;
  /** The number of lanes that its group of overlapping entries shares. */
  laneCount: number;
}

const parseClockTime = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

export const formatMinuteOfDay = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** An instant on another day is clamped to the start or end of `date`. */
export const getMinuteOfDay = (
  instant: Instant,
  date: string,
  timezone: string,
): number => {
  const instantDate = getZonedDate(instant, timezone);
  if (instantDate === date) {
    return parseClockTime(getZonedClockTime(instant, timezone));
  }
  return instantDate < date ? 0 : MINUTES_PER_DAY;
};

/** Puts entries that overlap side by side. */
export const positionEntries = <Entry extends { start: string; end: string }>(
  entries: Entry[],
  date: string,
  timezone: string,
): PositionedEntry<Entry>[] => {
  const positionedEntries = entries
    .map(entry => {
      const startMinute = getMinuteOfDay(entry.start, date, timezone);
      const endMinute = Math.max(
        getMinuteOfDay(entry.end, date, timezone),
        startMinute + MIN_ENTRY_MINUTES,
      );
      return { entry, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
    })
    .sort((a, b) => a.startMinute - b.startMinute);

  let group: PositionedEntry<Entry>[] = [];
  let laneEnds: number[] = [];
  for (const current of positionedEntries) {
    const isLaneFree = (laneEnd: number) => laneEnd <= current.startMinute;
    if (laneEnds.every(isLaneFree)) {
      group = [];
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex(isLaneFree);
    current.laneIndex = freeLaneIndex < 0 ? laneEnds.length : freeLaneIndex;
    laneEnds[current.laneIndex] = current.endMinute;
    group.push(current);
    for (const member of group) {
      member.laneCount = laneEnds.length;
    }
  }
  return positionedEntries;
};

export const listWorkingRanges = (
  { weekly, daysOff }: Availability,
  date: string,
): MinuteRange[] =>
  daysOff?.includes(date)
    ? []
    : weekly
        .filter(window => window.weekday === getWeekday(date))
        .map(window => ({
          startMinute: parseClockTime(window.start),
          endMinute: parseClockTime(window.end),
        }))
        .sort((a, b) => a.startMinute - b.startMinute);

/** Returns the parts of `date` that are outside the working hours. */
export const listClosedRanges = (
  availability: Availability,
  date: string,
): MinuteRange[] => {
  const closedRanges: MinuteRange[] = [];
  let startMinute = 0;
  for (const range of listWorkingRanges(availability, date)) {
    closedRanges.push({ startMinute, endMinute: range.startMinute });
    startMinute = Math.max(startMinute, range.endMinute);
  }
  closedRanges.push({ startMinute, endMinute: MINUTES_PER_DAY });
  return closedRanges.filter(range => range.endMinute > range.startMinute);
};
