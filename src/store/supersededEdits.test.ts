import { buildJob, buildSyncResponse } from '../../test/factories';
import { createTestServices } from '../../test/testServices';
import { createSignedInStore } from '../../test/testStore';
import type { JobPatch } from '../services/api/models';
import type { AppStore } from './createStore';
import { retryRefusedEdits, updateJob } from './jobThunks';
import {
  mutationAccepted,
  mutationRefused,
  mutationWithdrawn,
} from './queueSlice';
import { changesPulled } from './recordsReducer';

const START = '2027-06-07T15:00:00Z';
const END = '2027-06-07T17:00:00Z';
const REFUSAL = { status: 404, code: 'client_not_found', params: {} } as const;

/** Returns an offline store in which the server has refused `patch` of job `a`. */
const createStoreWithRefusal = async (patch: JobPatch) => {
  const store = await createSignedInStore(createTestServices(), {
    jobs: [buildJob({ id: 'a' }), buildJob({ id: 'b' })],
  });
  await store.dispatch(updateJob('a', patch));
  store.dispatch(mutationRefused({ jobId: 'a', refusal: REFUSAL }));
  return store;
};

/** Returns the key of the queued edit. */
const queueEdit = async (store: AppStore, jobId: string, patch: JobPatch) => {
  await store.dispatch(updateJob(jobId, patch));
  return store.getState().queue.at(-1).key;
};

const saveEdit = async (store: AppStore, jobId: string, patch: JobPatch) => {
  store.dispatch(mutationAccepted(await queueEdit(store, jobId, patch)));
  store.dispatch(changesPulled(buildSyncResponse({ isFull: false })));
};

const listPatchesOfRetry = async (store: AppStore) => {
  await store.dispatch(retryRefusedEdits('a'));
  return store.getState().queue.map(mutation => mutation.body);
};

test('a retry leaves out a field that a newer edit has saved', async () => {
  const store = await createStoreWithRefusal({ notes: 'Old', isPinned: true });

  await saveEdit(store, 'a', { notes: 'New' });

  expect(await listPatchesOfRetry(store)).toEqual([{ isPinned: true }]);
});

test('a retry leaves out a field that a newer edit is still sending', async () => {
  const store = await createStoreWithRefusal({ notes: 'Old', isPinned: true });

  await queueEdit(store, 'a', { notes: 'New' });

  expect(await listPatchesOfRetry(store)).toEqual([
    { isPinned: true },
    { notes: 'New' },
  ]);
});

test('a refused edit leaves the queue once newer edits have replaced all its values', async () => {
  const store = await createStoreWithRefusal({
    status: 'en_route',
    notifyClient: true,
  });

  await saveEdit(store, 'a', { status: 'completed' });

  expect(store.getState().queue).toEqual([]);
});

test.each([
  ['an end after a newer start', { end: END }, { start: START }],
  ['a service after a newer end', { serviceId: 'service-2' }, { end: END }],
  ['add-ons after a newer price', { addOnIds: ['wax'] }, { priceCents: 100 }],
])('a retry leaves out %s', async (_, refusedPatch, newerPatch) => {
  const store = await createStoreWithRefusal({ ...refusedPatch, notes: 'Old' });

  await saveEdit(store, 'a', newerPatch);

  expect(await listPatchesOfRetry(store)).toEqual([{ notes: 'Old' }]);
});

test('an edit of another job replaces nothing', async () => {
  const store = await createStoreWithRefusal({ notes: 'Old' });

  await saveEdit(store, 'b', { notes: 'New' });

  expect(await listPatchesOfRetry(store)).toEqual([{ notes: 'Old' }]);
});

test('a newer edit that was returned to its form replaces nothing', async () => {
  const store = await createStoreWithRefusal({ notes: 'Old' });

  const key = await queueEdit(store, 'a', { notes: 'New' });
  store.dispatch(mutationWithdrawn(key));

  expect(await listPatchesOfRetry(store)).toEqual([{ notes: 'Old' }]);
});

test("accepting another job's edit does not make a pending edit replace anything", async () => {
  const store = await createStoreWithRefusal({ notes: 'Old' });
  const otherJobKey = await queueEdit(store, 'b', { isPinned: true });
  const key = await queueEdit(store, 'a', { notes: 'New' });

  store.dispatch(mutationAccepted(otherJobKey));
  store.dispatch(mutationWithdrawn(key));

  expect(await listPatchesOfRetry(store)).toContainEqual({ notes: 'Old' });
});
