import type { Job } from '../src/services/api/models';
import {
  ADDRESSES,
  devApi,
  expect,
  test,
  toInstant,
  type Owner,
} from './support';

const MINUTE_MS = 60_000;
const PAST_DATES = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];

const addMinutes = (instant: string, minutes: number) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

/** Completes `job` after a drive that took twice its planned time. */
const recordSlowDrive = async (owner: Owner, job: Job) => {
  const statusTimes = {
    en_route: addMinutes(job.start, -2 * job.travelFromPrevMin!),
    in_progress: job.start,
    completed: job.end,
  };
  for (const [status, statusChangedAt] of Object.entries(statusTimes)) {
    await owner.api.patch(`/jobs/${job.id}`, { status, statusChangedAt });
  }
};

test('the fifth slow drive lengthens upcoming drives, and Settings says why', async ({
  owner,
  phone,
}) => {
  const client = await owner.createClient({ address: ADDRESSES.carrasco });
  const service = await owner.createService();
  const createJob = (date?: string) =>
    owner.createJob(client, service, toInstant('10:00', date));
  for (const date of PAST_DATES) {
    await recordSlowDrive(owner, await createJob(date));
  }
  const todayJob = await createJob();
  const tomorrowJob = await createJob('2027-01-13');
  await phone.launch(owner);

  await phone.press('On my way');
  await expect(phone.getText('On the way · arrive by')).toBeVisible();
  await phone.setClock(toInstant('09:50'));
  await phone.press('Start job');
  await expect
    .poll(() => owner.api.get<Job>(`/jobs/${todayJob.id}`))
    .toMatchObject({ status: 'in_progress' });
  await devApi.post('/dev/travel-factors');

  await phone.openTab('Settings');
  await expect(
    phone.getText('We add 60% to match your own drives'),
  ).toBeVisible();
  const updatedJob = await owner.api.get<Job>(`/jobs/${tomorrowJob.id}`);
  expect(updatedJob.travelFromPrevMin).toBeGreaterThan(
    tomorrowJob.travelFromPrevMin!,
  );
});
