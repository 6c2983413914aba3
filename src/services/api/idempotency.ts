import { nanoid } from '@reduxjs/toolkit';

import type { Transport } from './apiClient';
import { ApiError, isRetryable } from './errors';

/**
 * Gives each write an Idempotency-Key. A write that repeats the last unanswered one gets the same
 * key, so that the server applies it once even if only the response was lost.
 */
export const addIdempotencyKeys = (transport: Transport): Transport => {
  let unanswered: { fingerprint: string; key: string } | null = null;

  return async request => {
    if (request.method === 'get') {
      return transport(request);
    }
    const fingerprint = JSON.stringify(request);
    const key =
      unanswered?.fingerprint === fingerprint ? unanswered.key : nanoid();
    unanswered = { fingerprint, key };
    try {
      const body = await transport({ ...request, idempotencyKey: key });
      unanswered = null;
      return body;
    } catch (error) {
      if (error instanceof ApiError && !isRetryable(error)) {
        unanswered = null;
      }
      throw error;
    }
  };
};
