import { buildJob, buildSyncResponse } from '../../../test/factories';
import { createTestServices } from '../../../test/testServices';
import { createSignedInStore, signInAs } from '../../../test/testStore';
import { connectivityChanged } from '../../store/connectionSlice';
import { selectJobsById } from '../../store/jobSelectors';
import { updateJob } from '../../store/jobThunks';
import { createConnectionError, createResponseError } from '../api/errors';
import { createSyncEngine } from './syncEngine';

const createRefusal = (status, code) =>
  createResponseError(status, { code, message: code, params: {} });

/** Queues an edit of each job id, and returns an engine whose writes go to `handleWrite`. */
const createEngine = async (jobIds, handleWrite, handlePull = () => {}) => {
  const jobs = jobIds.map(id => buildJob({ id }));
  const store = await createSignedInStore(createTestServices(), { jobs });
  for (const jobId of jobIds) {
    await store.dispatch(updateJob(jobId, { notes: 'Side door' }));
  }
  const writes = [];
  const engine = createSyncEngine(async request => {
    if (request.method === 'get') {
      await handlePull(store);
      return buildSyncResponse({ jobs });
    }
    writes.push(request);
    return handleWrite(request);
  }, store);
  return { engine, store, writes };
};

const listStatuses = store => store.getState().queue.map(entry => entry.status);

test.each([
  ['a timeout', createConnectionError('timeout')],
  ['a rate limit', createRefusal(429, 'rate_limited')],
  ['an outage', createRefusal(503, 'service_unavailable')],
  ["a proxy's error page", createResponseError(404, '<html>')],
])('after %s, the first edit is sent again with its key', async (_, error) => {
  const { engine, store, writes } = await createEngine(['a', 'b'], () =>
    Promise.reject(error),
  );

  await engine.synchronize();
  await engine.synchronize();

  const { key } = store.getState().queue[0];
  expect(writes.map(write => write.idempotencyKey)).toEqual([key, key]);
  expect(listStatuses(store)).toEqual(['pending', 'pending']);
});

test("a refusal also marks that job's later edits, without sending them", async () => {
  const { engine, store, writes } = await createEngine(
    ['a', 'b', 'a'],
    ({ path }) =>
      path.job_id === 'a'
        ? Promise.reject(createRefusal(404, 'client_not_found'))
        : {},
  );

  await engine.synchronize();

  expect(writes.map(write => write.path.job_id)).toEqual(['a', 'b']);
  expect(listStatuses(store)).toEqual(['refused', 'refused']);
});

test('a conflict that arrives after the user stopped waiting is overridden', async () => {
  const { engine, store, writes } = await createEngine(['a'], ({ body }) => {
    removeInlineMark();
    return body.allowConflict
      ? {}
      : Promise.reject(createRefusal(409, 'job_conflict'));
  });
  const removeInlineMark = engine.markInline(store.getState().queue[0].key);

  await engine.synchronize();

  expect(writes.map(write => write.body.allowConflict)).toEqual([
    undefined,
    true,
  ]);
  expect(listStatuses(store)).toEqual([]);
});

test('an accepted edit stays visible when the pull after it fails', async () => {
  const { engine, store } = await createEngine(
    ['a'],
    () => ({}),
    () => Promise.reject(createConnectionError('timeout')),
  );

  await engine.synchronize();

  expect(selectJobsById(store.getState()).a.notes).toBe('Side door');
});

test('an edit that the server keeps failing on does not stop pulls', async () => {
  const handlePull = jest.fn();
  const { engine, store } = await createEngine(
    ['a'],
    () => Promise.reject(createResponseError(500, 'Internal Server Error')),
    handlePull,
  );
  store.dispatch(connectivityChanged(true));

  await engine.synchronize();

  expect(handlePull).toHaveBeenCalledTimes(1);
});

test('a pull that ends after another account signed in is ignored', async () => {
  const { engine, store } = await createEngine(
    ['a'],
    () => ({}),
    currentStore => signInAs(currentStore, 'user-2'),
  );

  await engine.synchronize();

  expect(store.getState().records.jobs).toEqual({});
});
