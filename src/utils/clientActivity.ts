import type { Job } from '../services/api/models';
import { getBalanceCents, isOwed, isStop } from './jobs';
import { toMilliseconds } from './time';

export interface ClientActivity {
  nextJob?: Job;
  lastJob?: Job;
  owedCents: number;
}

/** `jobs` must be sorted by start. Clients without a job have no entry. */
export const summarizeActivity = (
  jobs: readonly Job[],
  now: number,
): Map<string, ClientActivity> => {
  const activityByClientId = new Map<string, ClientActivity>();
  for (const job of jobs) {
    if (!job.clientId || !isStop(job)) {
      continue;
    }
    const activity = activityByClientId.get(job.clientId) ?? { owedCents: 0 };
    if (job.status === 'completed' || toMilliseconds(job.start) < now) {
      activity.lastJob = job;
    } else {
      activity.nextJob ??= job;
    }
    activity.owedCents += isOwed(job) ? getBalanceCents(job) : 0;
    activityByClientId.set(job.clientId, activity);
  }
  return activityByClientId;
};

/** The clients of the latest jobs that have started, latest first. `jobs` must be sorted by start. */
export const listRecentClientIds = (
  jobs: readonly Job[],
  now: number,
  maxCount: number,
): string[] => {
  const clientIds = jobs
    .filter(job => isStop(job) && toMilliseconds(job.start) <= now)
    .flatMap(job => job.clientId ?? [])
    .reverse();
  return [...new Set(clientIds)].slice(0, maxCount);
};
