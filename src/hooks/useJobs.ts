/** Jobs as screens show them: the confirmed rows with the unsent edits applied. */
import { useAppSelector } from '../store/hooks';
import {
  selectCalendarDays,
  selectJobs,
  selectJobsById,
  selectJobsOnDate,
  selectJobSyncState,
  selectMonthlyJobCount,
  selectUnsentEditCount,
} from '../store/jobSelectors';

export const useJob = (id: string | null | undefined) =>
  useAppSelector(state => (id ? selectJobsById(state)[id] : undefined));

/** Every cached job in start order, canceled ones included. */
export const useJobs = () => useAppSelector(selectJobs);

/** The jobs that start on `date` in start order, canceled ones included. */
export const useJobsOnDate = (date: string) =>
  useAppSelector(state => selectJobsOnDate(state, date));

/** For each day, the jobs and time blocks that overlap it. Canceled jobs are left out. */
export const useJobsByDate = (firstDate: string, dayCount: number) =>
  useAppSelector(state => selectCalendarDays(state, firstDate, dayCount));

export const useMonthlyJobCount = (date: string) =>
  useAppSelector(state => selectMonthlyJobCount(state, date));

export const useJobSyncState = (id: string) =>
  useAppSelector(state => selectJobSyncState(state, id));

export const useUnsentEditCount = () => useAppSelector(selectUnsentEditCount);
