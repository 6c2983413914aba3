import type { Job, SyncResponse } from '../src/services/api/models';
import { createJob, updateJob } from '../src/store/jobThunks';
import { changesPulled } from '../src/store/recordsReducer';
import { signIn } from '../src/store/sessionThunks';
import { findScheduledConflicts } from '../src/utils/scheduling';
import {
  test as baseTest,
  expect,
  signInOwner,
  toInstant,
  devApi,
  type Owner,
} from './support';
import {
  startHeadlessPhone,
  type HeadlessPhone,
} from './support/headlessPhone';

const test = baseTest.extend<{ jobs: [Job, Job, Job]; app: HeadlessPhone }>({
  jobs: async ({ owner }, runTest) => {
    const client = await owner.createClient();
    const service = await owner.createService();
    await runTest([
      await owner.createJob(client, service, toInstant('10:00')),
      await owner.createJob(client, service, toInstant('12:00')),
      await owner.createJob(client, service, toInstant('14:00')),
    ]);
  },
  app: async ({ owner, jobs: _jobs }, runTest) => {
    const app = await startHeadlessPhone(owner);
    await runTest(app);
    await app.stop();
  },
});

const getJob = (owner: Owner, id: string) => owner.api.get<Job>(`/jobs/${id}`);

const copyJobTo = (job: Job, clockTime: string) =>
  createJob({
    clientId: String(job.clientId),
    serviceId: job.serviceId,
    address: job.address,
    start: toInstant(clockTime),
  });

test('one refused edit neither blocks the queue nor loses its text', async ({
  owner,
  app,
  jobs: [jobA, jobB, jobC],
}) => {
  app.setNetwork('offline');
  await app.store.dispatch(updateJob(jobA.id, { status: 'completed' }));
  await app.store.dispatch(updateJob(jobB.id, { notes: 'Bring the ladder' }));
  await app.store.dispatch(updateJob(jobC.id, { notes: 'Side door' }));
  await owner.api.delete(`/jobs/${jobB.id}`);

  await app.restart();
  app.setNetwork('online');
  await app.resume();

  expect(await getJob(owner, jobA.id)).toMatchObject({ status: 'completed' });
  expect(await getJob(owner, jobC.id)).toMatchObject({ notes: 'Side door' });
  expect(app.store.getState().queue).toMatchObject([
    { body: { notes: 'Bring the ladder' }, refusal: { code: 'job_not_found' } },
  ]);
});

test('a conflict is returned inline and leaves nothing queued', async ({
  app,
  jobs: [job],
}) => {
  const result = await app.store.dispatch(copyJobTo(job, '10:30'));

  expect(result).toMatchObject({ error: { code: 'job_conflict' } });
  expect(app.store.getState().queue).toEqual([]);
});

test('a job created offline is saved despite a later overlap, and both are flagged', async ({
  owner,
  app,
  jobs: [job, , lastJob],
}) => {
  app.setNetwork('offline');
  await app.store.dispatch(copyJobTo(job, '16:00'));
  await owner.api.patch(`/jobs/${lastJob.id}`, { start: toInstant('15:30') });

  app.setNetwork('online');
  await app.resume();

  const jobs = app.listJobs();
  const flags = jobs.map(row => findScheduledConflicts(row, jobs).length > 0);
  expect(flags).toEqual([false, false, true, true]);
  expect(app.store.getState().queue).toEqual([]);
});

test('a job started offline keeps the time of the tap', async ({
  owner,
  app,
  jobs: [job],
}) => {
  app.setNetwork('offline');
  await app.store.dispatch(updateJob(job.id, { status: 'in_progress' }));
  await devApi.put('/dev/clock', { now: toInstant('11:00') });

  app.setNetwork('online');
  await app.resume();

  const { startedAt } = await getJob(owner, job.id);
  expect(Date.parse(String(startedAt))).toBe(Date.parse(toInstant('09:12')));
});

test('an expired session pauses the queue until the same user signs in', async ({
  owner,
  app,
  jobs: [job],
}) => {
  await owner.api.delete('/session');
  await app.store.dispatch(updateJob(job.id, { notes: 'Side door' }));
  expect(app.store.getState().session.status).toBe('expired');
  await devApi.put('/dev/clock', { now: toInstant('09:20') });

  const sameOwner = await signInOwner(owner.session.destination);
  await app.store.dispatch(signIn(sameOwner.session));

  expect(await getJob(sameOwner, job.id)).toMatchObject({ notes: 'Side door' });
});

test('after a server restore, the phone drops the lost rows and keeps its queued edits', async ({
  owner,
  app,
  jobs: [job],
}) => {
  // What the phone pulled between the backup and the restore, under the epoch of that database.
  const lostJob = { ...job, id: 'lost-job' };
  const snapshot = await owner.api.get<SyncResponse>('/sync');
  const jobsBeforeRestore = [...snapshot.jobs, lostJob];
  app.setNetwork('offline');
  app.store.dispatch(
    changesPulled({ ...snapshot, epoch: 'previous', jobs: jobsBeforeRestore }),
  );
  await app.store.dispatch(
    updateJob(lostJob.id, { notes: 'For the lost job' }),
  );
  await app.store.dispatch(updateJob(job.id, { notes: 'For the kept job' }));

  app.setNetwork('online');
  await app.resume();
  await app.restart();

  expect(app.listJobs().map(row => row.notes)).toEqual([
    'For the kept job',
    '',
    '',
  ]);
  expect(app.store.getState().queue).toMatchObject([
    { status: 'refused', body: { notes: 'For the lost job' } },
  ]);
});
