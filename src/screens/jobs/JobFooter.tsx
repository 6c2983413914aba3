import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, JobActionRow, type ButtonProps } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { JobProgress } from '../../hooks/useJobProgress';
import { useToday } from '../../hooks/useNow';
import type { Job } from '../../services/api/models';
import { isChargeable } from '../../utils/jobs';

/** The job's next step, with the second most likely action before it. */
export const JobFooter = ({
  job,
  progress,
}: {
  job: Job;
  progress: JobProgress;
}) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { toDate } = useFormatter();
  const today = useToday();

  const charge: ButtonProps | null = isChargeable(job)
    ? {
        icon: 'qrcode',
        label: t('day.action.charge'),
        onPress: () => navigate('Charge', { jobId: job.id }),
      }
    : null;
  const start: ButtonProps = {
    icon: 'play',
    label: t('day.action.start'),
    onPress: () => progress.startJob(job),
  };
  const complete: ButtonProps = {
    icon: 'check',
    label: t('day.action.complete'),
    onPress: () => progress.completeJob(job),
  };
  const restore: ButtonProps = {
    label: t('day.action.restore'),
    onPress: () => progress.restoreJob(job),
  };
  const bookAgain: ButtonProps = {
    label: t('day.action.bookAgain'),
    onPress: () => navigate('JobForm', { templateJobId: job.id }),
  };
  const firstStep = toDate(job.end) < today ? complete : start;

  const actionsByStatus: Record<
    Job['status'],
    [ButtonProps | null, ButtonProps]
  > = {
    scheduled: [charge, firstStep],
    en_route: [charge, firstStep],
    in_progress: [charge, complete],
    completed: charge ? [bookAgain, charge] : [null, bookAgain],
    canceled: [restore, bookAgain],
  };
  const [secondary, primary] = actionsByStatus[job.status];

  return (
    <JobActionRow progress={progress}>
      {secondary && <Button variant="secondary" {...secondary} />}
      <Button {...primary} />
    </JobActionRow>
  );
};
