import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobsByDate } from '../../hooks/useJobs';
import type { Schemas } from '../../services/api/models';
import { findConflicts } from '../../utils/scheduling';
import { getRepeat } from './jobFormValues';
import type { JobForm } from './useJobForm';

export type JobConflict = Schemas['ConflictResponse'];

/** Returns the drive and the conflicts of the form's job: from the server, or estimated offline. */
export const useScheduleCheck = (jobForm: JobForm) => {
  const { job, patch, placement, values, bufferMin } = jobForm;
  const isOnline = useIsOnline();
  const otherJobs = useJobsByDate(values.date, 1)
    .flatMap(day => day.jobs)
    .filter(({ id }) => id !== job?.id);
  const isRescheduled = Boolean(patch?.start ?? patch?.end ?? patch?.address);
  const candidate = !job || isRescheduled ? placement : null;

  const { data, refetch } = useApiQuery(
    '/schedule/check',
    {
      query: {
        lat: candidate?.address.lat ?? 0,
        lng: candidate?.address.lng ?? 0,
        start: candidate?.start ?? '',
        end: candidate?.end ?? '',
        bufferMin,
        ...(job ? { jobId: job.id, scope: values.scope } : getRepeat(values)),
      },
    },
    { skip: !candidate || !isOnline, refetchOnSync: true },
  );

  const estimateConflicts = (): JobConflict[] =>
    candidate
      ? findConflicts({ ...candidate, bufferMin }, otherJobs)
          .slice(0, 1)
          .map(({ other, ...conflict }) => ({
            ...conflict,
            start: candidate.start,
            otherId: other.id,
            otherName: other.clientName,
            otherStart: other.start,
            otherEnd: other.end,
          }))
      : [];

  const check = candidate && isOnline ? data : undefined;
  return {
    drive: check,
    conflicts: isOnline ? (check?.conflicts ?? []) : estimateConflicts(),
    refetch,
  };
};
