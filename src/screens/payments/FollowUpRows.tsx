import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobs } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { Job } from '../../services/api/models';
import { findNextJob, getBalanceCents } from '../../utils/jobs';
import { toMilliseconds } from '../../utils/time';

export const BalanceRow = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { replaceScreen } = useScreenExit();

  return (
    <ListRow
      icon="cash-clock"
      tone="travel"
      title={t('payments.paid.balance', {
        amount: formatMoney(getBalanceCents(job)),
      })}
      onPress={() => replaceScreen('Charge', { jobId: job.id })}
    />
  );
};

/** Shows the next booking of `job`'s client, or offers to make one. */
export const RebookingRow = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormatter();
  const clientJobs = useJobs().filter(
    ({ id, clientId }) =>
      id !== job.id && clientId && clientId === job.clientId,
  );
  const booking = findNextJob(clientJobs, useNow());

  return booking ? (
    <ListRow
      icon="calendar-check-outline"
      tone="success"
      title={t('payments.paid.booked')}
      subtitle={formatDateTime(booking.start)}
      onPress={() => navigate('JobDetail', { jobId: booking.id })}
    />
  ) : (
    <ListRow
      icon="calendar-refresh-outline"
      title={t('day.action.bookAgain')}
      subtitle={job.serviceName}
      onPress={() => navigate('JobForm', { templateJobId: job.id })}
    />
  );
};

export const NextJobRow = ({ job, now }: { job: Job; now: number }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTime } = useFormatter();
  const leaveBy = job.leaveBy ?? job.start;

  return (
    <ListRow
      icon="car-clock"
      tone="travel"
      title={t('payments.paid.next', { name: job.clientName })}
      subtitle={
        toMilliseconds(leaveBy) > now
          ? t('payments.paid.leaveBy', { time: formatTime(leaveBy) })
          : t('payments.paid.leaveNow')
      }
      onPress={() => navigate('JobDetail', { jobId: job.id })}
    />
  );
};
