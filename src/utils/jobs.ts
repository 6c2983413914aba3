import type { Job } from '../services/api/models';

export const getBalanceCents = (job: Job): number =>
  Math.max(job.totalCents - job.paidCents, 0);

/** Whether the work is done and the client has yet to pay. */
export const isOwed = (job: Job): boolean =>
  job.status === 'completed' &&
  (job.paymentState === 'unpaid' || job.paymentState === 'pending');

export const isUnstarted = (job: Job): boolean =>
  job.status === 'scheduled' || job.status === 'en_route';

/** Whether the job blocks time and counts as a stop of its day. */
export const isStop = (job: Job): boolean => job.status !== 'canceled';
