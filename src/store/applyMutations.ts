/** Derives the jobs that screens show from the confirmed jobs and the queue. */
import type { Business, Job, SeriesScope } from '../services/api/models';
import type { Coordinates } from '../services/deviceServices';
import { addDays } from '../utils/dates';
import { compareByStart, isStop } from '../utils/jobs';
import {
  applyDrive,
  estimateTravel,
  findLatestStop,
  getDrive,
  isSamePoint,
} from '../utils/scheduling';
import { getZonedDate, getZonedDayStart, toMilliseconds } from '../utils/time';
import {
  predictCreatedJob,
  predictPatchedJob,
  type Catalog,
} from './predictJob';
import type { Mutation } from './queueSlice';
import type { Table } from './recordsReducer';

type MutableJobs = Record<string, Job>;

interface Leg {
  origin: Coordinates;
  job: Job;
}

const listLaterRepeats = (jobs: Table<Job>, job: Job, scope?: SeriesScope) =>
  scope === 'this_and_later' && job.seriesId
    ? Object.values(jobs).filter(
        other =>
          other.seriesId === job.seriesId &&
          other.status === 'scheduled' &&
          toMilliseconds(other.start) > toMilliseconds(job.start),
      )
    : [];

/** Updates `jobs` in place, and returns the ids that it touched. */
const applyMutation = (
  jobs: MutableJobs,
  mutation: Mutation,
  business: Business,
  catalog: Catalog,
): string[] => {
  const { jobId } = mutation;
  const job = jobs[jobId];
  if (mutation.type === 'create') {
    jobs[jobId] =
      job ?? predictCreatedJob(jobId, mutation.body, business, catalog);
    return [jobId];
  }
  if (!job) {
    return [];
  }
  if (mutation.type === 'delete') {
    const deletedJobs = [job, ...listLaterRepeats(jobs, job, mutation.scope)];
    deletedJobs.forEach(({ id }) => delete jobs[id]);
    return deletedJobs.map(({ id }) => id);
  }
  // Canceled repeats must not raise alerts. Their other changes wait for the next pull.
  const { status, scope } = mutation.body;
  const repeats =
    status === 'canceled' ? listLaterRepeats(jobs, job, scope) : [];
  for (const repeat of repeats) {
    jobs[repeat.id] = { ...repeat, status: 'canceled' };
  }
  jobs[jobId] = predictPatchedJob(job, mutation.body, catalog);
  return [jobId, ...repeats.map(({ id }) => id)];
};

const listLegs = (
  jobs: Table<Job>,
  date: string,
  business: Business,
): Leg[] => {
  const dayStart = getZonedDayStart(date, business.timezone);
  const dayEnd = getZonedDayStart(addDays(date, 1), business.timezone);
  const stops = Object.values(jobs)
    .filter(job => {
      const start = toMilliseconds(job.start);
      return isStop(job) && start >= dayStart && start < dayEnd;
    })
    .sort(compareByStart);
  return stops.map((job, index) => ({
    job,
    origin:
      findLatestStop(stops.slice(0, index))?.address ??
      business.baseAddress ??
      job.address,
  }));
};

/** A leg that the server has routed keeps its drive. Any other is a straight-line estimate. */
const predictDrive = ({ origin, job }: Leg, confirmedLegs: Leg[]) => {
  const routedLeg = confirmedLegs.find(
    leg =>
      isSamePoint(leg.origin, origin) &&
      isSamePoint(leg.job.address, job.address),
  );
  return (
    (routedLeg && getDrive(routedLeg.job)) ??
    estimateTravel(origin, job.address)
  );
};

export const applyMutations = (
  confirmedJobs: Table<Job>,
  queue: Mutation[],
  business: Business | null,
  catalog: Catalog,
): Table<Job> => {
  const mutations = queue.filter(mutation => mutation.status !== 'refused');
  if (mutations.length === 0 || !business) {
    return confirmedJobs;
  }

  const jobs = { ...confirmedJobs };
  const touchedDates = new Set(
    mutations
      .flatMap(mutation => applyMutation(jobs, mutation, business, catalog))
      .flatMap(id => [confirmedJobs[id], jobs[id]])
      .flatMap(job => (job ? getZonedDate(job.start, business.timezone) : [])),
  );
  const confirmedLegs = [...touchedDates].flatMap(date =>
    listLegs(confirmedJobs, date, business),
  );
  for (const date of touchedDates) {
    for (const leg of listLegs(jobs, date, business)) {
      jobs[leg.job.id] = applyDrive(leg.job, predictDrive(leg, confirmedLegs));
    }
  }
  return jobs;
};
