import { useEffect } from 'react';

import { catchApiError } from '../services/api/errors';
import type { Job } from '../services/api/models';
import { positionDriveMeasured } from '../store/alertsSlice';
import {
  useAppDispatch,
  useAppSelector,
  useStoreContext,
} from '../store/hooks';
import { selectJobsOnDate } from '../store/jobSelectors';
import { measurePositionDrive } from '../store/positionDrive';
import { findNextJob, isStop } from '../utils/jobs';
import { getMinutesBetween, MINUTE_MS, toMilliseconds } from '../utils/time';
import { useNow, useToday } from './useNow';

const RECALCULATION_INTERVAL_MS = 15 * MINUTE_MS;
const CHECKPOINTS_BEFORE_START_MIN = [60, 20];

/** The first job of a day is reached from the base, and a later one once the previous is over. */
const findJobReachedFromPosition = (dayJobs: Job[], now: number) => {
  const stops = dayJobs.filter(isStop);
  const nextJob = findNextJob(stops, now);
  const previousJob = nextJob && stops[stops.indexOf(nextJob) - 1];
  const isPreviousOver =
    previousJob &&
    (previousJob.status === 'completed' ||
      toMilliseconds(previousJob.end) <= now);
  return isPreviousOver ? nextJob : undefined;
};

/** Refreshes drive times every 15 minutes, and 60 and 20 minutes before the next job. */
export const useTravelRecalculation = (isEnabled: boolean): void => {
  const dispatch = useAppDispatch();
  const { api, syncEngine } = useStoreContext();
  const now = useNow();
  const today = useToday();
  const dayJobs = useAppSelector(state => selectJobsOnDate(state, today));
  const job = findJobReachedFromPosition(dayJobs, now);

  const intervalIndex = Math.floor(now / RECALCULATION_INTERVAL_MS);
  const passedCheckpointCount = CHECKPOINTS_BEFORE_START_MIN.filter(
    minutes => job && getMinutesBetween(now, job.start) <= minutes,
  ).length;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timer = setInterval(async () => {
      await catchApiError(api.post('/schedule/refresh'));
      await syncEngine.synchronize();
    }, RECALCULATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, api, syncEngine]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    const measurement = job ? dispatch(measurePositionDrive(job)) : null;
    Promise.resolve(measurement).then(positionDrive => {
      if (isCurrent) {
        dispatch(positionDriveMeasured(positionDrive));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, job, intervalIndex, passedCheckpointCount, dispatch]);
};
