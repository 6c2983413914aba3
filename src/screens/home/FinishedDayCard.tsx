import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job } from '../../services/api/models';
import { isUnstarted } from '../../utils/jobs';
import { sumDrives } from '../../utils/scheduling';

export const FinishedDayCard = ({ jobs }: { jobs: Job[] }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDistance, formatDuration } = useFormatter();
  const completedJobs = jobs.filter(job => job.status === 'completed');
  const openJobs = jobs.filter(isUnstarted);
  const [firstOpenJob] = openJobs;
  const { minutes, distanceMeters } = sumDrives(completedJobs);

  return (
    <ListCard>
      {firstOpenJob ? (
        <ListRow
          icon="clock-alert-outline"
          tone="travel"
          title={t('home.finished.open', { count: openJobs.length })}
          subtitle={t('home.finished.openHint')}
          onPress={() => navigate('JobDetail', { jobId: firstOpenJob.id })}
        />
      ) : (
        <ListRow
          icon="check-all"
          tone="success"
          title={t('home.finished.title')}
          subtitle={t('home.finished.summary', {
            count: completedJobs.length,
            duration: formatDuration(minutes),
            distance: formatDistance(distanceMeters),
          })}
        />
      )}
    </ListCard>
  );
};
