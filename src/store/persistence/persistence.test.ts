import { nanoid } from '@reduxjs/toolkit';

import { buildJob, buildSyncResponse } from '../../../test/factories';
import { createTestServices } from '../../../test/testServices';
import {
  createSignedInStore,
  signInAs,
  waitUntilStored,
} from '../../../test/testStore';
import { DAY_MS } from '../../utils/time';
import { createStore } from '../createStore';
import { draftChanged } from '../draftsSlice';
import { selectJobs } from '../jobSelectors';
import { updateJob } from '../jobThunks';
import { preferencesChanged } from '../preferencesSlice';
import { changesPulled } from '../recordsReducer';
import { tokenRejected } from '../sessionSlice';
import { signOut } from '../sessionThunks';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

const buildJobs = count =>
  Array.from({ length: count }, () => buildJob({ id: nanoid() }));

/** A phone with one cached job, one queued edit of it and one draft. */
const createUsedPhone = async () => {
  const services = createTestServices();
  const store = await createSignedInStore(services, { jobs: [buildJob()] });
  store.dispatch(draftChanged({ key: 'client:new', values: { name: 'Zoë' } }));
  await store.dispatch(updateJob('job-1', { notes: 'Side door' }));
  return { services, store, entries: services.phone.storedEntries };
};

const restartApp = async (store, services) => {
  await waitUntilStored(store);
  return (await createStore(services)).getState();
};

test('a restart restores the session, the rows, the queue and the drafts', async () => {
  const { services, store } = await createUsedPhone();
  const { session, records, queue, drafts } = store.getState();

  expect(await restartApp(store, services)).toMatchObject({
    session,
    records,
    queue,
    drafts,
  });
});

test('preferences outlive a sign-out', async () => {
  const { services, store } = await createUsedPhone();
  store.dispatch(preferencesChanged({ theme: 'dark' }));

  await store.dispatch(signOut());

  expect((await restartApp(store, services)).preferences.theme).toBe('dark');
});

test('the token is stored only in the keychain', async () => {
  const { services, entries } = await createUsedPhone();

  expect(await services.secureStorage.read()).toBe('token-of-user-1');
  expect([...entries.values()].join()).not.toContain('token-of-user-1');
});

test('signing out removes the token and everything of that user', async () => {
  const { services, store, entries } = await createUsedPhone();

  await store.dispatch(signOut());

  expect(await services.secureStorage.read()).toBeNull();
  expect([...entries].join()).not.toMatch(/user-1|Priya|Zoë/);
});

test('another account on the same phone sees none of the rows, edits or drafts', async () => {
  const { services, store } = await createUsedPhone();
  store.dispatch(tokenRejected('token-of-user-1'));

  await signInAs(store, 'user-2');

  for (const state of [store.getState(), await restartApp(store, services)]) {
    expect(JSON.stringify(state)).not.toMatch(/user-1|Priya|Side door|Zoë/);
  }
});

test("a user's edits and drafts wait while another account uses the phone", async () => {
  const { store } = await createUsedPhone();
  const { queue, drafts } = store.getState();
  store.dispatch(tokenRejected('token-of-user-1'));
  await signInAs(store, 'user-2');
  await store.dispatch(signOut());

  await signInAs(store, 'user-1');

  expect(store.getState()).toMatchObject({ queue, drafts });
});

test('a token left in the keychain by an uninstall does not sign in', async () => {
  const { services, entries } = await createUsedPhone();
  entries.clear();

  const store = await createStore(services);

  expect(store.getState().session.status).toBe('signedOut');
});

test('an unreadable token counts as an expired session', async () => {
  const services = createTestServices();
  await createSignedInStore(services);
  services.secureStorage.read = () => Promise.reject(new Error('invalid key'));

  const store = await createStore(services);

  expect(store.getState().session.status).toBe('expired');
});

test('a token that cannot be stored fails the sign-in with a cause', async () => {
  const services = createTestServices();
  services.secureStorage.write = () => Promise.reject(new Error('disk full'));

  await expect(createSignedInStore(services)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('an unreadable cache is discarded, and the queue is kept', async () => {
  const { services, store, entries } = await createUsedPhone();
  entries.set('user:user-1:cache:jobs:0', '[{"id":');

  const { records, queue } = await restartApp(store, services);

  expect(records.cursor).toBeNull();
  expect(queue).toHaveLength(1);
});

test('an edit that cannot be stored is refused instead of shown as saved', async () => {
  const { services, store } = await createUsedPhone();
  services.storage.setMany = () => Promise.reject(new Error('disk full'));

  const result = await store.dispatch(updateJob('job-1', { notes: 'Lost' }));

  expect(result).toMatchObject({ error: { code: 'storage_failed' } });
  expect(selectJobs(store.getState())[0].notes).toBe('Side door');
});

test('after 90 days, only a job that is still owed stays cached', async () => {
  const services = createTestServices();
  const store = await createSignedInStore(services, {
    jobs: [
      buildJob({ id: 'paid', status: 'completed', paymentState: 'paid' }),
      buildJob({ id: 'owed', status: 'completed' }),
    ],
  });
  services.phone.now += 91 * DAY_MS;

  const { records } = await restartApp(store, services);

  expect(Object.keys(records.jobs)).toEqual(['owed']);
});

test("no entry nears Android's size limit with 5,000 jobs", async () => {
  const services = createTestServices();
  await createSignedInStore(services, { jobs: buildJobs(5000) });

  const sizes = [...services.phone.storedEntries.values()].map(
    text => text.length,
  );

  expect(Math.max(...sizes)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES / 10);
});

test('a changed job rewrites one shard, together with the cursor', async () => {
  const services = createTestServices();
  const jobs = buildJobs(200);
  const store = await createSignedInStore(services, { jobs });
  const setMany = jest.spyOn(services.storage, 'setMany');
  const changes = { isFull: false, revision: 2, services: [], clients: [] };

  store.dispatch(
    changesPulled(
      buildSyncResponse({ ...changes, jobs: [{ ...jobs[0], notes: 'New' }] }),
    ),
  );
  await waitUntilStored(store);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [expect.stringMatching(/header$/), expect.stringMatching(/jobs:\d+$/)],
  ]);
});
