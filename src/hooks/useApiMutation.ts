import { useCallback, useState } from 'react';

import { createApiClient, type ApiClient } from '../services/api/apiClient';
import {
  catchApiError,
  type ApiFailure,
  type ApiResult,
} from '../services/api/errors';
import { addIdempotencyKeys } from '../services/api/idempotency';
import { useStoreContext } from '../store/hooks';

interface ApiMutation<Input, Data> {
  /** Resolves after the write and the sync that follows it. */
  run(input: Input): Promise<ApiResult<Data>>;
  isPending: boolean;
  error: ApiFailure | null;
  reset(): void;
}

/** A write that needs a connection. Job edits go through useJobActions instead. */
export const useApiMutation = <Data, Input = void>(
  write: (api: ApiClient, input: Input) => Promise<Data>,
): ApiMutation<Input, Data> => {
  const { transport, syncEngine } = useStoreContext();
  const [api] = useState(() => createApiClient(addIdempotencyKeys(transport)));
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);
  const reset = useCallback(() => setError(null), []);

  const run = async (input: Input) => {
    setIsPending(true);
    setError(null);
    try {
      const result = await catchApiError(write(api, input));
      if (result.ok) {
        await syncEngine.synchronize();
      } else {
        setError(result.error);
      }
      return result;
    } finally {
      setIsPending(false);
    }
  };

  return { run, isPending, error, reset };
};
