/** The drive to the next job from where the phone is, instead of from the planned stop. */
import type { Job } from '../services/api/models';
import { applyDrive, isSamePoint } from '../utils/scheduling';
import type { PositionDrive } from './alertsSlice';

export const applyPositionDrive = (
  job: Job,
  positionDrive: PositionDrive | null,
): Job =>
  positionDrive?.jobId === job.id &&
  isSamePoint(positionDrive.destination, job.address)
    ? applyDrive(job, positionDrive.drive)
    : job;
