import {
  BASE_ADDRESS,
  buildJob,
  getMondayInstant,
} from '../../../test/factories';
import { estimateScheduleCheck } from './estimateScheduleCheck';

const LUNCH = {
  id: 'block-1',
  title: 'Lunch',
  start: getMondayInstant('12:00'),
  end: getMondayInstant('13:00'),
};

/** Checks a one-hour job that is 17 minutes from the base. */
const listConflicts = (start, jobs = []) =>
  estimateScheduleCheck(buildJob({ start: getMondayInstant(start) }), {
    base: BASE_ADDRESS,
    jobs,
    timeBlocks: [LUNCH],
  }).conflicts;

test('a job that overlaps blocked time conflicts with it', () => {
  expect(listConflicts('11:30')).toMatchObject([
    { kind: 'time_block', otherName: 'Lunch' },
  ]);
});

test('a drive that overlaps blocked time conflicts with it', () => {
  expect(listConflicts('13:10')).toMatchObject([
    { kind: 'time_block', travelMin: 17, lateByMin: 7 },
  ]);
});

test.each([
  ['ends as blocked time starts', '11:00'],
  ['is driven to as blocked time ends', '13:17'],
])('a job that %s has no conflict', (_description, start) => {
  expect(listConflicts(start)).toEqual([]);
});

test('the drive starts at the previous job instead of the base', () => {
  const jobAtSameAddress = buildJob({ start: getMondayInstant('09:00') });

  expect(listConflicts('13:00', [jobAtSameAddress])).toEqual([]);
});

test('a conflict with a job is reported instead of one with blocked time', () => {
  const otherJob = buildJob({ start: getMondayInstant('11:00') });

  expect(listConflicts('11:30', [otherJob])).toMatchObject([
    { kind: 'previous_job', otherName: 'Priya Nair' },
  ]);
});
