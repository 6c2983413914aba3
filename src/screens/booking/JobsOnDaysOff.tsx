import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, JobRow } from '../../components';
import { useJobsByDate } from '../../hooks/useJobs';
import { spacing } from '../../theme';
import { countRangeDays, type DateRange } from './daysOff';

interface JobsOnDaysOffProps {
  range: DateRange;
  onOpenJob: (jobId: string) => void;
}

/** The jobs that remain scheduled in `range`. Renders nothing if there are none. */
export const JobsOnDaysOff = ({ range, onOpenJob }: JobsOnDaysOffProps) => {
  const { t } = useTranslation();
  const days = useJobsByDate(range.first, countRangeDays(range));
  // A job that crosses midnight belongs to two days.
  const jobs = [...new Set(days.flatMap(day => day.jobs))].filter(
    job => job.status !== 'completed',
  );
  if (jobs.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      <Banner
        tone="travel"
        title={t('daysOff.jobCount', { count: jobs.length })}
        message={t('daysOff.jobsKept')}
      />
      {jobs.map(job => (
        <JobRow
          key={job.id}
          job={job}
          showDate
          onPress={() => onOpenJob(job.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xs },
});
