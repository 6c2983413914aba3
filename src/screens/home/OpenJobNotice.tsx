import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsByDate } from '../../hooks/useJobs';
import { addDays } from '../../utils/dates';
import { isChargeable } from '../../utils/jobs';

const LOOKBACK_DAY_COUNT = 7;

/** Counts the earlier jobs that are neither completed nor paid, which Unpaid does not list. */
export const OpenJobNotice = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate, toDate } = useFormatter();
  const pastDays = useJobsByDate(
    addDays(today, -LOOKBACK_DAY_COUNT),
    LOOKBACK_DAY_COUNT,
  );
  // A job that crosses midnight is listed on both days.
  const pastJobs = [...new Set(pastDays.flatMap(day => day.jobs))];
  const openJobs = pastJobs.filter(
    job =>
      job.status !== 'completed' &&
      isChargeable(job) &&
      toDate(job.end) < today,
  );
  const [oldestJob] = openJobs;

  return oldestJob ? (
    <Banner
      tone="travel"
      icon="clock-alert-outline"
      message={t('home.openJob.message', {
        count: openJobs.length,
        client: oldestJob.clientName,
        date: formatDate(toDate(oldestJob.start), 'short'),
      })}
      action={{
        label: t('home.openJob.action'),
        onPress: () => navigate('JobDetail', { jobId: oldestJob.id }),
      }}
    />
  ) : null;
};
