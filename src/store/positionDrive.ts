/** The drive to the next job from where the phone is, instead of from the planned stop. */
import { catchApiError } from '../services/api/errors';
import type { Job } from '../services/api/models';
import type { Coordinates } from '../services/deviceServices';
import { isUnstarted } from '../utils/jobs';
import {
  applyDrive,
  estimateTravel,
  isSamePoint,
  type Drive,
} from '../utils/scheduling';
import { toIsoString, toMilliseconds } from '../utils/time';
import type { PositionDrive } from './alertsSlice';
import type { AppThunk } from './types';

export const applyPositionDrive = (
  job: Job,
  positionDrive: PositionDrive | null,
): Job =>
  positionDrive?.jobId === job.id &&
  isUnstarted(job) &&
  isSamePoint(positionDrive.destination, job.address)
    ? applyDrive(job, positionDrive.drive)
    : job;

const routeToJob =
  (origin: Coordinates, job: Job): AppThunk<Promise<Drive>> =>
  async (_dispatch, _getState, { api, services }) => {
    const departAt = Math.max(
      services.clock.now(),
      toMilliseconds(job.leaveBy ?? job.start),
    );
    const route = await catchApiError(
      api.get('/routes', {
        query: {
          fromLat: origin.lat,
          fromLng: origin.lng,
          toLat: job.address.lat,
          toLng: job.address.lng,
          departAt: toIsoString(departAt),
        },
      }),
    );
    if (!route.ok || route.data.isEstimated) {
      return estimateTravel(origin, job.address);
    }
    return {
      minutes: Math.ceil(route.data.durationSeconds / 60),
      distanceMeters: route.data.distanceMeters,
      isEstimated: false,
    };
  };

/** Resolves with null without location permission or a fix. The planned drive then applies. */
export const measurePositionDrive =
  (job: Job): AppThunk<Promise<PositionDrive | null>> =>
  async (dispatch, _getState, { services }) => {
    const origin = await services.location.getPosition();
    return (
      origin && {
        jobId: job.id,
        origin,
        destination: job.address,
        drive: await dispatch(routeToJob(origin, job)),
      }
    );
  };
