import { readFile } from 'node:fs/promises';

import type { Job } from '../src/services/api/models';
import {
  ADDRESSES,
  devApi,
  expect,
  test,
  toInstant,
  TODAY,
  type Owner,
} from './support';
import { createWorkday } from './support/workday';

const getJob = (owner: Owner, { id }: Job) => owner.api.get<Job>(`/jobs/${id}`);

const listJobs = async (owner: Owner, to = TODAY) =>
  (await owner.api.get<{ items: Job[] }>(`/jobs?from=${TODAY}&to=${to}`)).items;

const listTexts = async (phoneE164: string) =>
  (await devApi.listMessages(phoneE164)).map(message => message.body);

const createSingleJob = async (owner: Owner, fields: object = {}) => {
  const client = await owner.createClient();
  const service = await owner.createService();
  const job = await owner.createJob(
    client,
    service,
    toInstant('10:00'),
    fields,
  );
  return { job, phoneE164: String(client.phoneE164) };
};

test('a job saved elsewhere appears on Home without a refresh', async ({
  owner,
  phone,
}) => {
  await phone.launch(owner);
  await expect(phone.getText('Add your first job')).toBeVisible();

  await createSingleJob(owner);

  await expect(phone.getText('Today · 1 job')).toBeVisible();
});

test('an alert is set for the leave-by time, and a tap opens its job', async ({
  owner,
  phone,
}) => {
  const { job } = await createSingleJob(owner, { notes: 'Grey SUV' });
  await phone.launch(owner);
  await expect
    .poll(async () => (await phone.getState()).scheduledAlerts)
    .toMatchObject([{ jobId: job.id, fireAt: Date.parse(`${job.leaveBy}`) }]);

  await phone.updateState({ tappedJobId: job.id });

  await expect(phone.getText('Grey SUV')).toBeVisible();
});

test('a tap on an alert launches the app on its job', async ({
  owner,
  phone,
}) => {
  const { job } = await createSingleJob(owner, { notes: 'Grey SUV' });

  await phone.launch(owner, { tappedJobId: job.id });

  await expect(phone.getText('Grey SUV')).toBeVisible();
});

test('On my way texts the arrival time to the client', async ({
  owner,
  phone,
}) => {
  const { phoneE164 } = await createSingleJob(owner);
  await phone.launch(owner);

  await phone.press('On my way');

  await expect(phone.getText('On the way · arrive by')).toBeVisible();
  await expect
    .poll(() => listTexts(phoneE164))
    .toEqual([expect.stringMatching(/on the way.*9:[12]\d/is)]);
});

test('Home points out an earlier job until it is completed', async ({
  owner,
  phone,
}) => {
  await createSingleJob(owner, { start: toInstant('10:00', '2027-01-11') });
  await phone.launch(owner);

  await phone.press('Your Jan 11 job for Priya Nair is still open');
  await phone.press(/^Complete$/);
  await phone.press(/^Back$/);

  await expect(phone.getText('No jobs today')).toBeVisible();
  await expect(phone.getText('is still open')).toBeHidden();
});

test('completing a job can be undone', async ({ owner, phone }) => {
  const { job } = await createSingleJob(owner);
  await phone.launch(owner);
  await phone.press('Priya Nair');
  await phone.press('Start job');
  await phone.press('Complete');
  await expect(phone.getText('Job completed')).toBeVisible();

  await phone.press('Undo');

  await expect
    .poll(async () => (await getJob(owner, job)).status)
    .toBe('in_progress');
});

test('canceling this and later jobs tells the client once', async ({
  owner,
  phone,
  page,
}) => {
  const { phoneE164 } = await createSingleJob(owner, {
    repeat: { everyWeeks: 1, jobCount: 3 },
  });
  await phone.launch(owner);
  await phone.press('Priya Nair');
  await phone.press('More actions');
  await phone.press('Cancel job');

  await page.getByRole('radio', { name: 'This and later jobs' }).click();
  await phone.press('Cancel job');

  await expect
    .poll(() => listTexts(phoneE164))
    .toEqual([expect.stringMatching(/cancel/i)]);
  const statuses = (await listJobs(owner, '2027-01-31')).map(job => job.status);
  expect(statuses).toEqual(['canceled', 'canceled', 'canceled']);
});

test('deleting a job returns to Home without it', async ({ owner, phone }) => {
  await createSingleJob(owner);
  await phone.launch(owner);
  await phone.press('Priya Nair');
  await phone.press('More actions');
  await phone.press('Delete job');

  await phone.press('Delete job');

  await expect(phone.getText('Add your first job')).toBeVisible();
  expect(await listJobs(owner)).toEqual([]);
});

test('a job older than the cached history opens from the server', async ({
  owner,
  phone,
}) => {
  const { job } = await createSingleJob(owner, {
    start: toInstant('10:00', '2026-03-03'),
    notes: 'Last spring',
  });
  await phone.launch(owner);

  await phone.updateState({ tappedJobId: job.id });

  await expect(phone.getText('Last spring')).toBeVisible();
});

test('the next drive starts at the phone once the previous job is over', async ({
  owner,
  phone,
}) => {
  const { priya } = await createWorkday(owner);
  await phone.launch(owner, {
    locationPermission: 'granted',
    position: ADDRESSES.malvin,
  });

  await phone.press('Priya Nair');

  await expect(phone.getText('from where you are')).toBeVisible();
  const [alert] = (await phone.getState()).scheduledAlerts.filter(
    ({ jobId }) => jobId === priya.job.id,
  );
  expect(alert?.fireAt).toBeGreaterThan(Date.parse(`${priya.job.leaveBy}`));
});

test('acceptance 10: jobs and earnings load after a cold start in airplane mode', async ({
  owner,
  phone,
}) => {
  await createWorkday(owner);
  await owner.api.post('/payments', { amountCents: 6900, method: 'cash' });
  await phone.launch(owner);
  await expect(phone.getText('$69.00')).toBeVisible();
  await phone.setOffline(true);

  await phone.restart();

  await expect(phone.getText("You're offline")).toBeVisible();
  await expect(phone.getText('Today · 4 jobs')).toBeVisible();
  await expect(phone.getText('$69.00')).toBeVisible();
});

test('an edit made offline is marked, then sent on reconnecting', async ({
  owner,
  phone,
}) => {
  const { job } = await createSingleJob(owner);
  await phone.launch(owner);
  await phone.press('Priya Nair');
  await phone.setOffline(true);
  await phone.press('Start job');
  await expect(phone.getText('Saved on this phone')).toBeVisible();

  await phone.setOffline(false);

  await expect
    .poll(async () => (await getJob(owner, job)).status)
    .toBe('in_progress');
});

test('Reorder my day saves driving, keeps a pinned job and tells who moved', async ({
  owner,
  phone,
}) => {
  const { priya, ken } = await createWorkday(owner);
  await phone.launch(owner);
  await phone.press('Route');
  await phone.press('Pin the time for Priya Nair');
  await expect(phone.getText("Reordering won't move")).toBeVisible();

  await phone.press('Reorder my day');
  await phone.press('Use this order');

  await expect(phone.getText('No other order saves driving')).toBeVisible();
  const names = (await listJobs(owner)).map(job => job.clientName);
  expect(names).toEqual(['Tom Becker', 'Priya Nair', 'Ken Ito', 'Elena Ruiz']);
  await expect.poll(() => listTexts(ken.phoneE164)).toHaveLength(1);
  expect(await listTexts(priya.phoneE164)).toEqual([]);
});

test('the mileage log exports the drive to a completed job and back', async ({
  owner,
  phone,
  page,
}) => {
  const { job } = await createSingleJob(owner);
  await owner.api.patch(`/jobs/${job.id}`, { status: 'completed' });
  await phone.launch(owner);
  await phone.press('Route');
  await phone.press('Mileage');
  await expect(phone.getText('1 job · 1 day')).toBeVisible();

  const download = page.waitForEvent('download');
  await phone.press('Export 2027 log');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('Ramón Masini 3260,"Full detail, Priya Nair"'),
    expect.stringContaining(`${TODAY},Ramón Masini 3260,`),
  ]);
});
