import type { Job, SeriesScope } from '../services/api/models';
import { toMilliseconds } from './time';

export const SERIES_SCOPES: SeriesScope[] = ['this', 'this_and_later'];

export const getBalanceCents = (job: Job): number =>
  Math.max(job.totalCents - job.paidCents, 0);

export const sumBalances = (jobs: Job[]): number =>
  jobs.reduce((sum, job) => sum + getBalanceCents(job), 0);

export const isChargeable = (job: Job): boolean =>
  job.status !== 'canceled' &&
  (job.paymentState === 'unpaid' || job.paymentState === 'pending');

/** Whether the work is done and the client has yet to pay. */
export const isOwed = (job: Job): boolean =>
  job.status === 'completed' && isChargeable(job) && getBalanceCents(job) > 0;

export const isUnstarted = (job: Job): boolean =>
  job.status === 'scheduled' || job.status === 'en_route';

/** Whether the job blocks time and counts as a stop of its day. */
export const isStop = (job: Job): boolean => job.status !== 'canceled';

type Scheduled = Pick<Job, 'id' | 'start'>;

/** Ties are broken by id, as on the server. */
export const compareByStart = (a: Scheduled, b: Scheduled): number =>
  toMilliseconds(a.start) - toMilliseconds(b.start) || (a.id < b.id ? -1 : 1);

/** Returns the job to drive to. A job that was never started is skipped once its time is over. */
export const findNextJob = (jobs: Job[], now: number): Job | undefined =>
  jobs.find(job => job.status === 'en_route') ??
  jobs.find(job => job.status === 'scheduled' && toMilliseconds(job.end) > now);
