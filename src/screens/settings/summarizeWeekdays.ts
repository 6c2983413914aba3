import { DAYS_PER_WEEK } from '../../utils/dates';

const MIN_RANGE_LENGTH = 3;

/** Lists `weekdays` from `firstWeekday` on, with runs of days as ranges: "Mon – Wed, Fri". */
export const summarizeWeekdays = (
  weekdays: number[],
  firstWeekday: number,
  formatWeekday: (weekday: number) => string,
): string => {
  const runs: string[][] = [[]];
  for (let offset = 0; offset < DAYS_PER_WEEK; offset++) {
    const weekday = (firstWeekday + offset) % DAYS_PER_WEEK;
    if (weekdays.includes(weekday)) {
      runs.at(-1)?.push(formatWeekday(weekday));
    } else {
      runs.push([]);
    }
  }
  return runs
    .flatMap(run =>
      run.length < MIN_RANGE_LENGTH ? run : `${run[0]} – ${run.at(-1)}`,
    )
    .join(', ');
};
