import {
  BASE_ADDRESS,
  buildBusiness,
  buildJob,
  buildService,
  CLIENT_ADDRESS,
  getMondayInstant,
} from '../../test/factories';
import { createTestServices } from '../../test/testServices';
import { createSignedInStore } from '../../test/testStore';
import {
  selectCalendarDays,
  selectJobs,
  selectMonthlyJobCount,
} from './jobSelectors';
import { createJob, deleteJob, updateJob } from './jobThunks';

const NEW_JOB = {
  clientId: 'client-1',
  serviceId: 'service-1',
  address: CLIENT_ADDRESS,
  start: getMondayInstant('10:00'),
};

const createOfflineStore = records =>
  createSignedInStore(createTestServices(), records);

const listJobsAfter = async (records, write) => {
  const store = await createOfflineStore(records);
  await store.dispatch(write);
  return selectJobs(store.getState());
};

test('a job created offline has the price, tax and duration of its service and add-ons', async () => {
  const addOn = { id: 'suv', name: 'SUV', priceCents: 2000, durationMin: 20 };
  const records = {
    business: buildBusiness({ taxRatePercent: 10 }),
    services: [buildService({ addOns: [addOn] })],
  };

  const jobs = await listJobsAfter(
    records,
    createJob({ ...NEW_JOB, addOnIds: ['suv'] }),
  );

  expect(jobs).toMatchObject([
    { totalCents: 22000, end: getMondayInstant('11:20') },
  ]);
});

test('a job created offline has an estimated drive from the base', async () => {
  expect(await listJobsAfter({}, createJob(NEW_JOB))).toMatchObject([
    {
      travelFromPrevMin: 17,
      isTravelEstimated: true,
      leaveBy: getMondayInstant('09:38'),
    },
  ]);
});

test('a job moved offline keeps its duration and its routed drive', async () => {
  const jobs = await listJobsAfter(
    { jobs: [buildJob()] },
    updateJob('job-1', { start: getMondayInstant('14:00') }),
  );

  expect(jobs).toMatchObject([
    {
      end: getMondayInstant('15:00'),
      leaveBy: getMondayInstant('13:30'),
      isTravelEstimated: false,
    },
  ]);
});

test('deleting a job offline recalculates the drive of the next', async () => {
  const nextJob = buildJob({
    id: 'job-2',
    start: getMondayInstant('13:00'),
    address: BASE_ADDRESS,
  });

  const jobs = await listJobsAfter(
    { jobs: [buildJob(), nextJob] },
    deleteJob('job-1'),
  );

  expect(jobs).toMatchObject([{ id: 'job-2', travelFromPrevMin: 0 }]);
});

test('canceling this and later jobs offline leaves the earlier repeat', async () => {
  const series = ['07', '14', '21'].map(day =>
    buildJob({
      id: day,
      seriesId: 'weekly',
      start: `2027-06-${day}T14:00:00Z`,
    }),
  );

  const jobs = await listJobsAfter(
    { jobs: series },
    updateJob('14', { status: 'canceled', scope: 'this_and_later' }),
  );

  expect(jobs.map(job => job.status)).toEqual([
    'scheduled',
    'canceled',
    'canceled',
  ]);
});

test('a job that crosses midnight is on both calendar days', async () => {
  const store = await createOfflineStore({
    jobs: [buildJob({ start: getMondayInstant('23:30') })],
  });

  const days = selectCalendarDays(store.getState(), '2027-06-07', 3);

  expect(days.map(day => day.jobs.length)).toEqual([1, 1, 0]);
});

test('the monthly count follows the business zone and skips canceled jobs', async () => {
  const store = await createOfflineStore({
    jobs: [
      buildJob({ id: 'may-31', start: '2027-06-01T03:00:00Z' }),
      buildJob({ id: 'june-30', start: '2027-07-01T03:00:00Z' }),
      buildJob({ id: 'canceled', status: 'canceled' }),
    ],
  });

  expect(selectMonthlyJobCount(store.getState(), '2027-06-07')).toBe(1);
});
