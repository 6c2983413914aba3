import { useFormatter } from '../../hooks/useFormatter';
import { capitalize } from '../../utils/dateFormatter';
import { getMonthEnd, getMonthStart } from '../../utils/dates';
import type { DateRange } from './earningsPeriod';

/** Returns a function that names a day, a week, a month or a year. */
export const useRangeLabel = () => {
  const { formatDate } = useFormatter();

  return ({ from, to }: DateRange): string => {
    if (from === to) {
      return capitalize(formatDate(from, 'long'));
    }
    if (from.endsWith('-01-01') && to.endsWith('-12-31')) {
      return from.slice(0, 4);
    }
    if (from === getMonthStart(from) && to === getMonthEnd(from)) {
      return capitalize(formatDate(from, 'month'));
    }
    return `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
  };
};
