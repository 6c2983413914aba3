import type { Mutation } from '../../store/queueSlice';
import { createApiClient, type Transport } from '../api/apiClient';
import { catchApiError, type ApiFailure } from '../api/errors';

/** Refusals that mean the mutation's goal is already reached. */
const isAlreadyApplied = (mutation: Mutation, { code }: ApiFailure) =>
  (mutation.type === 'create' && code === 'already_exists') ||
  (mutation.type === 'delete' && code === 'job_not_found');

const sendRequest = (
  transport: Transport,
  mutation: Mutation,
  isReplay: boolean,
): Promise<unknown> => {
  const api = createApiClient(request =>
    transport({ ...request, idempotencyKey: mutation.key }),
  );
  const path = { job_id: mutation.jobId };
  // Nobody is there to answer a warning about a replayed edit, so the overlap is flagged instead.
  const override = isReplay && { allowConflict: true };

  switch (mutation.type) {
    case 'create':
      return api.post('/jobs', {
        body: { ...mutation.body, ...override, id: mutation.jobId },
      });
    case 'update':
      return api.patch('/jobs/{job_id}', {
        path,
        body: { ...mutation.body, ...override },
      });
    case 'delete':
      return api.delete('/jobs/{job_id}', {
        path,
        query: { scope: mutation.scope },
      });
  }
};

/** Resolves with null once the server has applied `mutation`, and otherwise with the failure. */
export const sendMutation = async (
  transport: Transport,
  mutation: Mutation,
  isReplay: boolean,
): Promise<ApiFailure | null> => {
  const result = await catchApiError(
    sendRequest(transport, mutation, isReplay),
  );
  return result.ok || isAlreadyApplied(mutation, result.error)
    ? null
    : result.error;
};
