import { useRef, useState } from 'react';

import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAvailability } from '../../hooks/useRecords';
import type { Availability } from '../../services/api/models';

/** A request may omit the fields that have defaults, but a response has all of them. */
type CompleteAvailability = Required<Availability>;

/** Shows each change at once and saves the changes in order. A refused change is reverted. */
export const useAvailabilityEditor = () => {
  const stored = useAvailability() as CompleteAvailability;
  const [pending, setPending] = useState<CompleteAvailability | null>(null);
  const lastRequestRef = useRef<Promise<unknown>>(Promise.resolve());
  const getErrorMessage = useErrorMessage();
  const mutation = useApiMutation((api, body: Availability) =>
    api.put('/availability', { body }),
  );
  const availability = pending ?? stored;

  const save = async (changes: Partial<Availability>): Promise<boolean> => {
    const changed = { ...availability, ...changes };
    setPending(changed);
    const request = lastRequestRef.current.then(() => mutation.run(changed));
    lastRequestRef.current = request;
    const { ok } = await request;
    setPending(latest => (latest === changed ? null : latest));
    return ok;
  };

  return {
    availability,
    save,
    isSaving: mutation.isPending,
    clearError: mutation.reset,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
  };
};

export type AvailabilityEditor = ReturnType<typeof useAvailabilityEditor>;
