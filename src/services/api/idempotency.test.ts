import { createApiClient } from './apiClient';
import { catchApiError, createConnectionError } from './errors';
import { addIdempotencyKeys } from './idempotency';

/** Posts each body in turn, and returns the keys that were sent. The first response may be lost. */
const listSentKeys = async (bodies, { isFirstResponseLost }) => {
  const keys = [];
  const api = createApiClient(
    addIdempotencyKeys(async request => {
      keys.push(request.idempotencyKey);
      if (isFirstResponseLost && keys.length === 1) {
        throw createConnectionError('timeout');
      }
    }),
  );
  for (const body of bodies) {
    await catchApiError(api.post('/clients', { body }));
  }
  return new Set(keys);
};

const ANA = { name: 'Ana' };

test('retrying the same input after a lost response reuses the key', async () => {
  const keys = await listSentKeys([ANA, ANA], { isFirstResponseLost: true });

  expect(keys.size).toBe(1);
});

test('changed input after a lost response gets a new key', async () => {
  const keys = await listSentKeys([ANA, { name: 'Eva' }], {
    isFirstResponseLost: true,
  });

  expect(keys.size).toBe(2);
});

test('repeating a successful write gets a new key', async () => {
  const keys = await listSentKeys([ANA, ANA], { isFirstResponseLost: false });

  expect(keys.size).toBe(2);
});
