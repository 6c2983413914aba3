import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow, StatusBadge } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Client, Job } from '../../services/api/models';
import type { ClientActivity } from '../../utils/clientActivity';
import { countDaysBetween, DAYS_PER_WEEK } from '../../utils/dates';

interface ClientActivityRowProps {
  client: Client;
  activity: ClientActivity | undefined;
  now: number;
  /** Shows what a search can match instead of the next or last job. */
  showsContactDetails: boolean;
}

const MAX_RELATIVE_WEEK_COUNT = 5;

/** Memoized, so that a search keystroke renders only the rows that change. */
export const ClientActivityRow = memo(
  ({ client, activity, now, showsContactDetails }: ClientActivityRowProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatPrice, formatTime, toDate } = useFormatter();

    const describeNextJob = ({ start }: Job): string => {
      const dayCount = countDaysBetween(toDate(now), toDate(start));
      const time = formatTime(start);
      if (dayCount <= 1) {
        const day = dayCount === 0 ? 'nextToday' : 'nextTomorrow';
        return t(`clients.activity.${day}`, { time });
      }
      const style = dayCount < DAYS_PER_WEEK ? 'weekdayShort' : 'short';
      const day = formatDate(toDate(start), style);
      return t('clients.activity.next', { day, time });
    };

    const describeLastJob = ({ start }: Job): string => {
      const dayCount = countDaysBetween(toDate(start), toDate(now));
      const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
      if (dayCount <= 1) {
        return t(`clients.activity.${dayCount < 1 ? 'today' : 'yesterday'}`);
      }
      if (weekCount === 0) {
        return t('clients.activity.daysAgo', { dayCount });
      }
      if (weekCount <= MAX_RELATIVE_WEEK_COUNT) {
        return t('clients.activity.weeksAgo', { count: weekCount });
      }
      const month = formatDate(toDate(start), 'monthName');
      return t('clients.activity.inMonth', { month });
    };

    const { nextJob, lastJob, owedCents = 0 } = activity ?? {};
    const summary = nextJob
      ? describeNextJob(nextJob)
      : lastJob && describeLastJob(lastJob);

    return (
      <ClientRow
        client={client}
        subtitle={showsContactDetails ? undefined : summary}
        trailing={
          owedCents > 0 ? (
            <StatusBadge
              tone="error"
              label={t('clients.activity.owes', {
                amount: formatPrice(owedCents),
              })}
            />
          ) : undefined
        }
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id })
        }
      />
    );
  },
);
