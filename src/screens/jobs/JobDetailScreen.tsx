import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  DetailText,
  ErrorBanner,
  JobStatusBadge,
  joinDetails,
  Screen,
  StatusBarScrim,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobProgress } from '../../hooks/useJobProgress';
import { useJob } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import type { Job } from '../../services/api/models';
import { createThemedStyles, radii, spacing } from '../../theme';
import { JobContactCard } from './JobContactCard';
import { JobFooter } from './JobFooter';
import { JobMap } from './JobMap';
import { JobMenuSheet } from './JobMenuSheet';
import { JobNotices } from './JobNotices';
import { JobPaymentCard } from './JobPaymentCard';
import { RemoveJobSheet, type Removal } from './RemoveJobSheet';
import { UncachedJob } from './UncachedJob';
import { useJobLeg } from './useJobLeg';

interface JobDetailProps {
  job: Job;
  onDeletingChange: (isDeleting: boolean) => void;
}

const JobTitle = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate, formatTimeRange, toDate } = useFormatter();
  const today = useToday();

  return (
    <View>
      <AppText role="heading" variant="title">
        {job.serviceName}
      </AppText>
      <View style={styles.timeLine}>
        <View style={styles.time}>
          <DetailText>
            {joinDetails([
              formatRelativeDate(toDate(job.start), today),
              formatTimeRange(job.start, job.end),
            ])}
          </DetailText>
        </View>
        <JobStatusBadge job={job} />
      </View>
      {job.repeatEveryWeeks !== null && (
        <AppText variant="detail" color="textSecondary">
          {t('jobDetail.repeats', { count: job.repeatEveryWeeks })}
        </AppText>
      )}
    </View>
  );
};

const JobDetail = ({ job, onDeletingChange }: JobDetailProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { refresh } = useRefresh();
  const progress = useJobProgress();
  const leg = useJobLeg(job);
  const [openSheet, setOpenSheet] = useState<'menu' | Removal | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      isFullBleed
      onRefresh={refresh}
      contentStyle={styles.content}
      overlay={<StatusBarScrim />}
      footer={
        <>
          <ErrorBanner message={progress.errorMessage} />
          <JobFooter job={job} progress={progress} />
        </>
      }
    >
      <JobMap leg={leg} onMenuPress={() => setOpenSheet('menu')} />
      <View style={styles.panel}>
        <JobTitle job={job} />
        <JobNotices leg={leg} progress={progress} />
        <JobContactCard job={job} />
        <JobPaymentCard job={job} />
        {job.notes ? (
          <Card>
            <AppText variant="detail" color="textSecondary">
              {t('jobDetail.notes')}
            </AppText>
            <AppText selectable>{job.notes}</AppText>
          </Card>
        ) : null}
      </View>

      <JobMenuSheet
        isOpen={openSheet === 'menu'}
        job={job}
        progress={progress}
        onClose={closeSheet}
        onRemove={setOpenSheet}
      />
      {(openSheet === 'cancel' || openSheet === 'delete') && (
        <RemoveJobSheet
          job={job}
          removal={openSheet}
          onClose={closeSheet}
          onDeletingChange={onDeletingChange}
        />
      )}
    </Screen>
  );
};

export const JobDetailScreen = ({ route }: RootScreenProps<'JobDetail'>) => {
  const { jobId } = route.params;
  // A deleted job leaves the store at once, but stays on screen in case the server refuses.
  const [deletedJob, setDeletedJob] = useState<Job>();
  const job = useJob(jobId) ?? deletedJob;

  return job ? (
    <JobDetail
      key={jobId}
      job={job}
      onDeletingChange={isDeleting =>
        setDeletedJob(isDeleting ? job : undefined)
      }
    />
  ) : (
    <UncachedJob jobId={jobId} />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  time: { flexShrink: 1 },
}));
