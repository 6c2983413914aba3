import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  JobRow,
  LinkButton,
  ListCard,
  SectionHeader,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsOnDate } from '../../hooks/useJobs';
import type { Job } from '../../services/api/models';
import { useAppSelector } from '../../store/hooks';
import { selectHasJobs, selectStopsFromDate } from '../../store/jobSelectors';
import { addDays } from '../../utils/dates';
import { findNextJob, isStop } from '../../utils/jobs';
import { findScheduledConflicts } from '../../utils/scheduling';
import { EarningsLink } from './EarningsLink';

const JobList = ({ jobs, nextJob }: { jobs: Job[]; nextJob?: Job }) => {
  const { navigate } = useNavigation();
  return (
    <ListCard>
      {jobs.map(job => (
        <JobRow
          key={job.id}
          job={job}
          isNext={job === nextJob}
          hasOverlap={findScheduledConflicts(job, jobs).length > 0}
          onPress={() => navigate('JobDetail', { jobId: job.id })}
        />
      ))}
    </ListCard>
  );
};

/** The first later day that has jobs. */
const NextWorkday = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeDate, toDate } = useFormatter();
  const tomorrow = addDays(today, 1);
  const firstJob = useAppSelector(
    state => selectStopsFromDate(state, tomorrow)[0],
  );
  const date = firstJob ? toDate(firstJob.start) : tomorrow;
  const stops = useJobsOnDate(date).filter(isStop);
  if (stops.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('home.dayHeading', {
          day: formatRelativeDate(date, today),
          count: stops.length,
        })}
        trailing={
          <LinkButton
            label={t('common.tabs.Calendar')}
            onPress={() =>
              navigate('Tabs', { screen: 'Calendar', params: { date } })
            }
          />
        }
      />
      <JobList jobs={stops} />
    </>
  );
};

export const Agenda = ({ now, today }: { now: number; today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const hasJobs = useAppSelector(selectHasJobs);
  const jobs = useJobsOnDate(today);
  const stopCount = jobs.filter(isStop).length;
  const nextJob = findNextJob(jobs, now);
  const day = formatRelativeDate(today, today);
  const emptyKind = hasJobs ? 'today' : 'first';

  return (
    <>
      <SectionHeader
        title={
          stopCount > 0 ? t('home.dayHeading', { day, count: stopCount }) : day
        }
        trailing={<EarningsLink today={today} />}
      />
      {jobs.length > 0 ? (
        <JobList jobs={jobs} nextJob={nextJob} />
      ) : (
        <EmptyState
          icon="van-utility"
          title={t(`home.empty.${emptyKind}.title`)}
          message={t(`home.empty.${emptyKind}.message`)}
          action={{
            icon: 'plus',
            label: t('day.action.newJob'),
            onPress: () => navigate('JobForm'),
          }}
        />
      )}
      {!nextJob && <NextWorkday today={today} />}
    </>
  );
};
