import { createSelector } from '@reduxjs/toolkit';

import type { Job, TimeBlock } from '../services/api/models';
import { addDays, addMonths, getMonthStart, listDates } from '../utils/dates';
import { compareByStart, isStop } from '../utils/jobs';
import { getZonedDayStart, toMilliseconds } from '../utils/time';
import { applyMutations } from './applyMutations';
import type { Table } from './recordsReducer';
import { selectBusiness, selectTimezone } from './recordSelectors';
import type { RootState } from './rootReducer';

export interface CalendarDay {
  date: string;
  jobs: Job[];
  timeBlocks: TimeBlock[];
}

type JobSyncState = 'saved' | 'pending' | 'refused';

/** A row with its instants parsed once, so that a date filter compares only numbers. */
interface Span<Row> {
  row: Row;
  start: number;
  end: number;
}

const listSpans = <Row extends Job | TimeBlock>(
  table: Table<Row>,
): Span<Row>[] =>
  Object.values(table).map(row => ({
    row,
    start: toMilliseconds(row.start),
    end: toMilliseconds(row.end),
  }));

const filterOverlapping = <Row>(spans: Span<Row>[], from: number, to: number) =>
  spans.filter(span => span.start < to && span.end > from);

const filterStarting = <Row>(spans: Span<Row>[], from: number, to: number) =>
  spans.filter(span => span.start >= from && span.start < to);

const sortRows = <Row extends Job | TimeBlock>(spans: Span<Row>[]): Row[] =>
  spans.map(span => span.row).sort(compareByStart);

const selectQueue = (state: RootState) => state.queue;
const selectDate = (_: RootState, date: string) => date;

/** The confirmed jobs with the queue applied. */
export const selectJobsById = createSelector(
  [
    (state: RootState) => state.records.jobs,
    selectQueue,
    selectBusiness,
    (state: RootState) => state.records.clients,
    (state: RootState) => state.records.services,
  ],
  (jobs, queue, business, clients, services) =>
    applyMutations(jobs, queue, business, { clients, services }),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

const selectJobSpans = createSelector([selectJobsById], listSpans<Job>);

const selectTimeBlockSpans = createSelector(
  [(state: RootState) => state.records.timeBlocks],
  listSpans<TimeBlock>,
);

export const selectHasJobs = (state: RootState): boolean =>
  selectJobSpans(state).length > 0;

export const selectJobs = createSelector([selectJobSpans], spans =>
  [...spans].sort((a, b) => a.start - b.start).map(span => span.row),
);

export const selectJobsOnDate = createSelector(
  [selectJobSpans, selectTimezone, selectDate],
  (spans, timezone, date) => {
    const from = getZonedDayStart(date, timezone);
    const to = getZonedDayStart(addDays(date, 1), timezone);
    return sortRows(filterStarting(spans, from, to));
  },
);

/** The jobs that start on or after `date`, canceled ones excepted. */
export const selectStopsFromDate = createSelector(
  [selectJobSpans, selectTimezone, selectDate],
  (spans, timezone, date) => {
    const from = getZonedDayStart(date, timezone);
    return sortRows(filterStarting(spans, from, Infinity)).filter(isStop);
  },
);

export const selectCalendarDays = createSelector(
  [
    selectJobSpans,
    selectTimeBlockSpans,
    selectTimezone,
    selectDate,
    (_: RootState, _firstDate: string, dayCount: number) => dayCount,
  ],
  (jobSpans, blockSpans, timezone, firstDate, dayCount): CalendarDay[] => {
    const getDayStart = (dayIndex: number) =>
      getZonedDayStart(addDays(firstDate, dayIndex), timezone);
    const rangeSpans = filterOverlapping(
      jobSpans,
      getDayStart(0),
      getDayStart(dayCount),
    ).filter(span => isStop(span.row));

    return listDates(firstDate, dayCount).map((date, index) => {
      const [from, to] = [getDayStart(index), getDayStart(index + 1)];
      return {
        date,
        jobs: sortRows(filterOverlapping(rangeSpans, from, to)),
        timeBlocks: sortRows(filterOverlapping(blockSpans, from, to)),
      };
    });
  },
);

/** What the free plan counts: the jobs that start in the month of `date` and are not canceled. */
export const selectMonthlyJobCount = createSelector(
  [selectJobSpans, selectTimezone, selectDate],
  (spans, timezone, date) => {
    const monthStart = getMonthStart(date);
    const from = getZonedDayStart(monthStart, timezone);
    const to = getZonedDayStart(addMonths(monthStart, 1), timezone);
    return filterStarting(spans, from, to).filter(span => isStop(span.row))
      .length;
  },
);

export const selectJobSyncState = (
  state: RootState,
  jobId: string,
): JobSyncState => {
  const statuses = state.queue
    .filter(mutation => mutation.jobId === jobId)
    .map(mutation => mutation.status);
  if (statuses.includes('refused')) {
    return 'refused';
  }
  return statuses.includes('pending') ? 'pending' : 'saved';
};

export const selectRefusedMutations = createSelector([selectQueue], queue =>
  queue.filter(mutation => mutation.status === 'refused'),
);

export const selectPendingEditCount = (state: RootState): number =>
  state.queue.filter(mutation => mutation.status === 'pending').length;

/** Counts the pending and the refused mutations: signing out would lose both. */
export const selectUnsentEditCount = (state: RootState): number =>
  state.queue.filter(mutation => mutation.status !== 'accepted').length;
