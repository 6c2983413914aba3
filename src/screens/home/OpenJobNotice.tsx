import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsByDate } from '../../hooks/useJobs';
import { addDays } from '../../utils/dates';
import { isChargeable } from '../../utils/jobs';

const LOOKBACK_DAY_COUNT = 7;

/** Names an earlier job that is neither completed nor paid, which Unpaid does not list. */
export const OpenJobNotice = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate, toDate } = useFormatter();
  const job = useJobsByDate(
    addDays(today, -LOOKBACK_DAY_COUNT),
    LOOKBACK_DAY_COUNT,
  )
    .flatMap(day => day.jobs)
    .find(
      pastJob =>
        pastJob.status !== 'completed' &&
        isChargeable(pastJob) &&
        toDate(pastJob.end) < today,
    );

  return job ? (
    <Banner
      tone="travel"
      icon="clock-alert-outline"
      message={t('home.openJob.message', {
        client: job.clientName,
        date: formatDate(toDate(job.start), 'short'),
      })}
      action={{
        label: t('home.openJob.action'),
        onPress: () => navigate('JobDetail', { jobId: job.id }),
      }}
    />
  ) : null;
};
