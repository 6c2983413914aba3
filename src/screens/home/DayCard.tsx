import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import type { JobProgress } from '../../hooks/useJobProgress';
import { useJobsByDate } from '../../hooks/useJobs';
import type { Job } from '../../services/api/models';
import { useAppSelector } from '../../store/hooks';
import { applyPositionDrive } from '../../store/positionDrive';
import { findNextJob, isChargeable } from '../../utils/jobs';
import { getMinutesBetween } from '../../utils/time';
import { FinishedDayCard } from './FinishedDayCard';
import { JobHeroCard } from './JobHeroCard';

interface JobCardProps {
  job: Job;
  now: number;
  progress: JobProgress;
}

const NextJobCard = ({ job, now, progress }: JobCardProps) => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const { formatDuration, formatTime, splitTime } = useFormatter();
  const isEnRoute = job.status === 'en_route';
  const deadline = isEnRoute ? job.start : (job.leaveBy ?? job.start);
  const minutesLeft = Math.ceil(getMinutesBetween(now, deadline));
  const isDue = minutesLeft <= 0;
  const { digits, period } = splitTime(deadline);
  const drive = t(
    job.isTravelEstimated ? 'day.drive.estimated' : 'day.drive.typical',
    { duration: formatDuration(job.travelFromPrevMin ?? 0) },
  );

  const heading =
    isDue && !isEnRoute
      ? {
          overline: t('day.drive.leaveBy', { time: formatTime(deadline) }),
          figure: t('day.drive.leaveNow'),
        }
      : {
          overline: t(isEnRoute ? 'home.card.arriveBy' : 'home.card.leaveBy'),
          figure: digits,
          unit: period,
        };

  return (
    <JobHeroCard
      job={job}
      progress={progress}
      {...heading}
      countdown={
        isDue
          ? undefined
          : t('home.card.countdown', { duration: formatDuration(minutesLeft) })
      }
      drive={drive}
    >
      <Button
        variant="onGradient"
        icon="navigation-variant"
        label={t('day.action.navigate')}
        onPress={() => externalApps.openDirections(job.address)}
      />
      <Button
        variant="onGradientSecondary"
        icon={isEnRoute ? 'play' : 'message-text-outline'}
        label={t(isEnRoute ? 'day.action.start' : 'day.action.onMyWay')}
        onPress={() =>
          isEnRoute ? progress.startJob(job) : progress.markOnTheWay(job)
        }
      />
    </JobHeroCard>
  );
};

const CurrentJobCard = ({
  job,
  nextJob,
  now,
  progress,
}: JobCardProps & { nextJob?: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDuration, formatTime, splitTime } = useFormatter();
  const minutesLeft = Math.ceil(getMinutesBetween(now, job.end));
  const { digits, period } = splitTime(job.end);

  return (
    <JobHeroCard
      job={job}
      progress={progress}
      overline={t('home.card.inProgress')}
      figure={digits}
      unit={period}
      countdown={t(minutesLeft >= 0 ? 'home.card.left' : 'home.card.over', {
        duration: formatDuration(Math.abs(minutesLeft)),
      })}
      drive={
        nextJob?.leaveBy
          ? t('home.card.thenLeave', {
              time: formatTime(nextJob.leaveBy),
              client: nextJob.clientName,
            })
          : undefined
      }
    >
      <Button
        variant="onGradient"
        icon="check"
        label={t('day.action.complete')}
        onPress={() => progress.completeJob(job)}
      />
      {isChargeable(job) && (
        <Button
          variant="onGradientSecondary"
          icon="qrcode"
          label={t('day.action.charge')}
          onPress={() => navigate('Charge', { jobId: job.id })}
        />
      )}
    </JobHeroCard>
  );
};

/** What to do now: finish the current job, leave for the next, or close the day. */
export const DayCard = ({
  today,
  ...cardProps
}: Omit<JobCardProps, 'job'> & { today: string }) => {
  const jobs = useJobsByDate(today, 1).flatMap(day => day.jobs);
  const positionDrive = useAppSelector(state => state.alerts.positionDrive);
  const currentJob = jobs.filter(job => job.status === 'in_progress').at(-1);
  const plannedJob = findNextJob(jobs, cardProps.now);
  const nextJob = plannedJob && applyPositionDrive(plannedJob, positionDrive);

  if (currentJob && nextJob?.status !== 'en_route') {
    return <CurrentJobCard job={currentJob} nextJob={nextJob} {...cardProps} />;
  }
  if (nextJob) {
    return <NextJobCard job={nextJob} {...cardProps} />;
  }
  return jobs.length > 0 ? <FinishedDayCard jobs={jobs} /> : null;
};
