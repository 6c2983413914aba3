import { useTranslation } from 'react-i18next';

import type { Job } from '../services/api/models';
import type { Tone } from '../theme';
import { StatusBadge } from './StatusBadge';

const TONES = {
  scheduled: 'primary',
  en_route: 'travel',
  in_progress: 'primary',
  completed: 'success',
  canceled: 'neutral',
  unpaid: 'error',
  pending: 'travel',
  paid: 'success',
  refunded: 'neutral',
} satisfies Record<Job['status'] | Job['paymentState'], Tone>;

export const JobStatusBadge = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`day.status.${job.status}`)}
      tone={TONES[job.status]}
    />
  );
};

/** An unpaid job is marked as a debt only once it is completed. */
export const JobPaymentBadge = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const isNotDue = job.paymentState === 'unpaid' && job.status !== 'completed';
  return (
    <StatusBadge
      label={t(`day.payment.${job.paymentState}`)}
      tone={isNotDue ? 'neutral' : TONES[job.paymentState]}
    />
  );
};
