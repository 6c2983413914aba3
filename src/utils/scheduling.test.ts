import cases from '../../server/tests/scheduling/offline_rules.json';
import {
  buildJob,
  CLIENT_ADDRESS,
  BASE_ADDRESS,
  getMondayInstant,
} from '../../test/factories';
import {
  calculateLateByMin,
  calculateLeaveBy,
  estimateTravel,
  findConflicts,
  findOverlappedTimeBlock,
} from './scheduling';

test.each(cases.lateBy)(
  'conflict: $name',
  ({ previousEnd, bufferMin, travelMin, start, expectedMin }) => {
    expect(calculateLateByMin(previousEnd, bufferMin, travelMin, start)).toBe(
      expectedMin,
    );
  },
);

test.each(cases.blockedTime)(
  'blocked time: $name',
  ({ start, end, travelMin, blockStart, blockEnd, expected }) => {
    const timeBlocks = [{ start: blockStart, end: blockEnd }];

    const block = findOverlappedTimeBlock(
      { start, end },
      travelMin,
      timeBlocks,
    );

    expect(block !== undefined).toBe(expected);
  },
);

test.each(cases.leaveBy)(
  'leave-by: $name',
  ({ start, travelMin, expected }) => {
    expect(new Date(calculateLeaveBy(start, travelMin))).toEqual(
      new Date(expected),
    );
  },
);

test.each(cases.estimatedTravel)(
  'estimate: $name',
  ({ origin, destination, expectedMin }) => {
    expect(estimateTravel(origin, destination).minutes).toBe(expectedMin);
  },
);

const buildStop = (start, overrides = {}) =>
  buildJob({ id: start, start: getMondayInstant(start), ...overrides });

test('a job is checked against the previous and the next stop', () => {
  const others = [buildStop('09:00', { bufferMin: 10 }), buildStop('11:30')];
  const candidate = buildStop('10:20', { address: BASE_ADDRESS });

  expect(findConflicts(candidate, others)).toMatchObject([
    { kind: 'previous_job', lateByMin: 7, travelMin: 17, bufferMin: 10 },
    { kind: 'next_job', lateByMin: 7 },
  ]);
});

test('a canceled job is no conflict', () => {
  const others = [buildStop('10:00', { status: 'canceled' })];

  expect(findConflicts(buildStop('10:30'), others)).toEqual([]);
});

test('a long job conflicts although a shorter one starts in between', () => {
  const longJob = buildStop('08:00', { end: getMondayInstant('13:00') });
  const candidate = buildStop('11:00', { address: CLIENT_ADDRESS });

  expect(findConflicts(candidate, [longJob, buildStop('09:00')])).toMatchObject(
    [{ other: longJob, lateByMin: 120 }],
  );
});
