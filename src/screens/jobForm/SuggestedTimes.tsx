import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import type { Address } from '../../services/api/models';
import { countDaysBetween } from '../../utils/dates';
import type { JobForm } from './useJobForm';

interface SuggestedTimesProps {
  jobForm: JobForm;
  address: Address;
  /** The first date to search. */
  fromDate: string;
  onSelect: (date: string, time: string) => void;
}

/** The three starts that add the least driving. */
export const SuggestedTimes = ({
  jobForm: { job, values, bufferMin },
  address,
  fromDate,
  onSelect,
}: SuggestedTimesProps) => {
  const { t } = useTranslation();
  const { formatDate, formatTime, toClockTime, toDate } = useFormatter();
  const today = useToday();
  const isOnline = useIsOnline();
  const { data, previousData, error } = useApiQuery(
    '/schedule/suggestions',
    {
      query: {
        lat: address.lat,
        lng: address.lng,
        from: fromDate,
        durationMin: values.durationMin,
        bufferMin,
        jobId: job?.id,
      },
    },
    { skip: !isOnline, refetchOnSync: true },
  );
  const suggestions = (data ?? previousData)?.items ?? [];
  if (!isOnline || error || suggestions.length === 0) {
    return null;
  }

  return (
    <ChipGroup label={t('jobForm.timesThatFit')}>
      {suggestions.map(({ start }) => {
        const [date, time] = [toDate(start), toClockTime(start)];
        const isThisWeek = countDaysBetween(today, date) < 7;
        const day = isThisWeek
          ? formatDate(date, 'weekdayShort')
          : `${formatDate(date, 'short')},`;
        return (
          <Chip
            key={start}
            label={`${day} ${formatTime(start)}`}
            isSelected={date === values.date && time === values.time}
            isDisabled={!data}
            onPress={() => onSelect(date, time)}
          />
        );
      })}
    </ChipGroup>
  );
};
