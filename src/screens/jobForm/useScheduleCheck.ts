import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobsByDate } from '../../hooks/useJobs';
import { useBusiness, useTimeBlocks } from '../../hooks/useRecords';
import { estimateScheduleCheck } from './estimateScheduleCheck';
import { getRepeat } from './jobFormValues';
import type { JobForm } from './useJobForm';

/** Returns the drive and the conflicts of the form's job: from the server, or estimated offline. */
export const useScheduleCheck = (jobForm: JobForm) => {
  const { job, patch, placement, values, bufferMin } = jobForm;
  const isOnline = useIsOnline();
  const { baseAddress } = useBusiness();
  const timeBlocks = useTimeBlocks();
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

  if (!candidate) {
    return { drive: undefined, conflicts: [], refetch };
  }
  const check = isOnline
    ? data
    : estimateScheduleCheck(
        { ...candidate, bufferMin },
        { base: baseAddress, jobs: otherJobs, timeBlocks },
      );
  return { drive: check, conflicts: check?.conflicts ?? [], refetch };
};
