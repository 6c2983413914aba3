/** The server's rules that the phone needs offline. offline_rules.json tests both copies. */
import type { Job, TimeBlock } from '../services/api/models';
import type { Coordinates } from '../services/deviceServices';
import { isStop } from './jobs';
import {
  addMinutes,
  getMinutesBetween,
  isOverlapping,
  toMilliseconds,
  type Instant,
  type Interval,
} from './time';

const LEAVE_MARGIN_MIN = 5;
const EARTH_RADIUS_METERS = 6_371_000;
const FALLBACK_SPEED_METERS_PER_SECOND = 40_000 / 3600;

export interface Drive {
  minutes: number;
  distanceMeters: number;
  isEstimated: boolean;
}

export type Stop = Pick<Job, 'start' | 'end' | 'bufferMin' | 'address'>;

interface Conflict {
  /** `previous_job`: the owner would be late for the candidate. `next_job`: for `other`. */
  kind: 'previous_job' | 'next_job';
  other: Job;
  lateByMin: number;
  bufferMin: number;
  travelMin: number;
}

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
const calculateDistanceMeters = (from: Coordinates, to: Coordinates) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const isSamePoint = (a: Coordinates, b: Coordinates): boolean =>
  a.lat === b.lat && a.lng === b.lng;

/** The straight line at 40 km/h. */
export const estimateTravel = (from: Coordinates, to: Coordinates): Drive => {
  const meters = calculateDistanceMeters(from, to);
  return {
    minutes: Math.ceil(meters / FALLBACK_SPEED_METERS_PER_SECOND / 60),
    distanceMeters: Math.round(meters),
    isEstimated: meters > 0,
  };
};

export const calculateLeaveBy = (start: Instant, travelMin: number): string =>
  addMinutes(start, -(travelMin + LEAVE_MARGIN_MIN));

/** Returns how late the arrival for `start` is. 0 means no conflict, as for an exact fit. */
export const calculateLateByMin = (
  previousEnd: Instant,
  bufferMin: number,
  travelMin: number,
  start: Instant,
): number =>
  Math.max(
    0,
    Math.ceil(getMinutesBetween(start, previousEnd) + bufferMin + travelMin),
  );

export const getDrive = (job: Job): Drive | null =>
  job.travelFromPrevMin === null
    ? null
    : {
        minutes: job.travelFromPrevMin,
        distanceMeters: job.travelDistanceMeters ?? 0,
        isEstimated: job.isTravelEstimated,
      };

export const sumDrives = (jobs: Job[]): Omit<Drive, 'isEstimated'> => ({
  minutes: jobs.reduce((sum, job) => sum + (job.travelFromPrevMin ?? 0), 0),
  distanceMeters: jobs.reduce(
    (sum, job) => sum + (job.travelDistanceMeters ?? 0),
    0,
  ),
});

export const applyDrive = (job: Job, drive: Drive): Job => ({
  ...job,
  travelFromPrevMin: drive.minutes,
  travelDistanceMeters: drive.distanceMeters,
  isTravelEstimated: drive.isEstimated,
  leaveBy: calculateLeaveBy(job.start, drive.minutes),
});

const getFreeAt = (stop: Stop) =>
  toMilliseconds(addMinutes(stop.end, stop.bufferMin));

/** Jobs can overlap, so the previous stop is the one that ends last, not the one that starts last. */
export const findLatestStop = (stops: Job[]): Job | undefined =>
  stops.reduce<Job | undefined>(
    (latest, stop) =>
      latest && getFreeAt(latest) > getFreeAt(stop) ? latest : stop,
    undefined,
  );

const estimateTravelMin = (from: Stop, to: Stop) =>
  estimateTravel(from.address, to.address).minutes;

/** Returns the stops before and after `start` among `jobs`, which are in start order. */
export const findNeighbors = (start: Instant, jobs: Job[]) => {
  const stops = jobs.filter(isStop);
  const isLater = (stop: Job) =>
    toMilliseconds(stop.start) > toMilliseconds(start);
  return {
    previous: findLatestStop(stops.filter(stop => !isLater(stop))),
    next: stops.find(isLater),
  };
};

/** Returns the first of `timeBlocks` that `candidate`, or the drive to it, overlaps. */
export const findOverlappedTimeBlock = (
  candidate: Interval,
  travelMin: number,
  timeBlocks: TimeBlock[],
): TimeBlock | undefined => {
  const departure = addMinutes(candidate.start, -travelMin);
  return timeBlocks.find(block =>
    isOverlapping(block, { start: departure, end: candidate.end }),
  );
};

/** Checks `candidate` against its previous and next stop among `otherJobs`, which are in start order. */
export const findConflicts = <Candidate extends Stop>(
  candidate: Candidate,
  otherJobs: Job[],
  getTravelMin: (
    from: Candidate | Job,
    to: Candidate | Job,
  ) => number = estimateTravelMin,
): Conflict[] => {
  const { previous, next } = findNeighbors(candidate.start, otherJobs);

  const measureLeg = (from: Candidate | Job, to: Candidate | Job) => {
    const { end, bufferMin } = from;
    const travelMin = getTravelMin(from, to);
    const lateByMin = calculateLateByMin(end, bufferMin, travelMin, to.start);
    return { lateByMin, bufferMin, travelMin };
  };

  const legs: Conflict[] = [];
  if (previous) {
    const leg = measureLeg(previous, candidate);
    legs.push({ kind: 'previous_job', other: previous, ...leg });
  }
  if (next) {
    legs.push({
      kind: 'next_job',
      other: next,
      ...measureLeg(candidate, next),
    });
  }
  return legs.filter(leg => leg.lateByMin > 0);
};

/** Like findConflicts for a job of `dayJobs`, with the drive times that those jobs carry. */
export const findScheduledConflicts = (job: Job, dayJobs: Job[]): Conflict[] =>
  findConflicts(
    job,
    dayJobs.filter(other => other.id !== job.id),
    (_from, to) => to.travelFromPrevMin ?? 0,
  );
