import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RefusedEditsBanner } from '../../components';
import { useDriveLabel } from '../../hooks/useDriveLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { JobProgress } from '../../hooks/useJobProgress';
import { useJobSyncState } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { isUnstarted } from '../../utils/jobs';
import { toMilliseconds } from '../../utils/time';
import type { JobLeg } from './useJobLeg';

interface JobNoticesProps {
  leg: JobLeg;
  progress: JobProgress;
}

const DriveNotice = ({ leg, progress }: JobNoticesProps) => {
  const { t } = useTranslation();
  const { formatTime, toDate } = useFormatter();
  const getDriveLabel = useDriveLabel();
  const now = useNow();
  const { job, previousJob, isFromPosition } = leg;
  if (!isUnstarted(job) || !job.leaveBy || toMilliseconds(job.end) <= now) {
    return null;
  }

  const plannedOriginKey = previousJob ? 'fromJob' : 'fromBase';
  const drive = job.travelFromPrevMin
    ? t(`day.drive.${isFromPosition ? 'fromPosition' : plannedOriginKey}`, {
        leg: getDriveLabel(job),
        client: previousJob?.clientName,
      })
    : getDriveLabel(job);
  const departure =
    toMilliseconds(job.leaveBy) > now
      ? t('day.drive.leaveBy', { time: formatTime(job.leaveBy) })
      : t('day.drive.leaveNow');
  const isScheduled = job.status === 'scheduled';

  return (
    <>
      <Banner
        tone="travel"
        icon="car-clock"
        title={isScheduled ? departure : undefined}
        message={isScheduled ? `\n${drive}` : drive}
      />
      {isScheduled && toDate(job.leaveBy) <= toDate(now) && (
        <Button
          variant="secondary"
          size="compact"
          icon="message-text-outline"
          label={t('day.action.onMyWay')}
          onPress={() => progress.markOnTheWay(job)}
        />
      )}
    </>
  );
};

export const JobNotices = ({ leg, progress }: JobNoticesProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDuration, formatTime } = useFormatter();
  const { job, conflicts } = leg;
  const syncState = useJobSyncState(job.id);
  const isOnline = useIsOnline();
  const conflictMessages = conflicts.map(({ kind, other, lateByMin }) =>
    t(`jobDetail.overlap.${kind}`, {
      duration: formatDuration(lateByMin),
      client: other.clientName,
      time: formatTime(other.start),
    }),
  );

  return (
    <>
      <RefusedEditsBanner jobId={job.id} />
      {syncState === 'pending' && !isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          title={t('jobDetail.pending.title')}
          message={t('jobDetail.pending.message')}
        />
      )}
      {conflicts.length > 0 && (
        <Banner
          tone="travel"
          title={t('jobDetail.overlap.title')}
          message={conflictMessages.join(' ')}
          action={{
            label: t('jobDetail.overlap.action'),
            onPress: () => navigate('JobForm', { jobId: job.id }),
          }}
        />
      )}
      <DriveNotice leg={leg} progress={progress} />
    </>
  );
};
