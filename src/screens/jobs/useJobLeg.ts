import { useFormatter } from '../../hooks/useFormatter';
import { useJobsOnDate } from '../../hooks/useJobs';
import { useBusiness } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { useAppSelector } from '../../store/hooks';
import { applyPositionDrive } from '../../store/positionDrive';
import { isStop, isUnstarted } from '../../utils/jobs';
import { findLatestStop, findScheduledConflicts } from '../../utils/scheduling';

/** The job as a stop of its day: its number, where its drive starts, and what it overlaps. */
export const useJobLeg = (plannedJob: Job) => {
  const { toDate } = useFormatter();
  const { baseAddress } = useBusiness();
  const positionDrive = useAppSelector(state => state.alerts.positionDrive);
  const stops = useJobsOnDate(toDate(plannedJob.start)).filter(isStop);

  const index = stops.findIndex(stop => stop.id === plannedJob.id);
  const previousJob = findLatestStop(stops.slice(0, Math.max(index, 0)));
  const job = applyPositionDrive(plannedJob, positionDrive);
  const position = job === plannedJob ? undefined : positionDrive?.origin;
  const plannedOrigin =
    index < 0 ? null : (previousJob?.address ?? baseAddress);

  return {
    job,
    stopNumber: index < 0 ? null : index + 1,
    previousJob,
    isFromPosition: position !== undefined,
    origin: position ?? plannedOrigin,
    conflicts: isUnstarted(job)
      ? findScheduledConflicts(plannedJob, stops)
      : [],
  };
};

export type JobLeg = ReturnType<typeof useJobLeg>;
