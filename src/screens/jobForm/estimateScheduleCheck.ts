import type { Job, Schemas, TimeBlock } from '../../services/api/models';
import type { Coordinates } from '../../services/deviceServices';
import {
  calculateLateByMin,
  calculateLeaveBy,
  estimateTravel,
  findConflicts,
  findNeighbors,
  findOverlappedTimeBlock,
  type Stop,
} from '../../utils/scheduling';

export type JobConflict = Schemas['ConflictResponse'];

interface CachedSchedule {
  base: Coordinates | null;
  /** The other jobs of the candidate's day, in start order. */
  jobs: Job[];
  timeBlocks: TimeBlock[];
}

const describeOther = (other: Job | TimeBlock, otherName: string) => ({
  otherId: other.id,
  otherName,
  otherStart: other.start,
  otherEnd: other.end,
});

/** Like the server, it reports only the first conflict: with a job, or else with blocked time. */
const findFirstConflict = (
  candidate: Stop,
  travelMin: number,
  { jobs, timeBlocks }: CachedSchedule,
): JobConflict | undefined => {
  const { start } = candidate;
  const [jobConflict] = findConflicts(candidate, jobs);
  if (jobConflict) {
    const { other, ...leg } = jobConflict;
    return { ...leg, start, ...describeOther(other, other.clientName) };
  }

  const block = findOverlappedTimeBlock(candidate, travelMin, timeBlocks);
  return (
    block && {
      kind: 'time_block',
      lateByMin: calculateLateByMin(block.end, 0, travelMin, start),
      bufferMin: 0,
      travelMin,
      start,
      ...describeOther(block, block.title),
    }
  );
};

/** The offline counterpart of `GET /schedule/check`, with straight-line drives. */
export const estimateScheduleCheck = (
  candidate: Stop,
  schedule: CachedSchedule,
): Schemas['ScheduleCheckResponse'] => {
  const { previous } = findNeighbors(candidate.start, schedule.jobs);
  const origin = previous?.address ?? schedule.base ?? candidate.address;
  const { minutes, isEstimated } = estimateTravel(origin, candidate.address);
  const conflict = findFirstConflict(candidate, minutes, schedule);
  return {
    travelMin: minutes,
    isTravelEstimated: isEstimated,
    leaveBy: calculateLeaveBy(candidate.start, minutes),
    conflicts: conflict ? [conflict] : [],
  };
};
