import { useApiMutation } from '../../hooks/useApiMutation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { ApiError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/models';

export interface SentCode {
  request: Schemas['CodeRequest'];
  /** Milliseconds since the Unix epoch. */
  resendAt: number;
}

export const useCodeRequest = () => {
  const { clock } = useDeviceServices();

  return useApiMutation(
    async (api, request: Schemas['CodeRequest']): Promise<SentCode> => {
      const buildSentCode = (delaySeconds: number) => ({
        request,
        resendAt: clock.now() + delaySeconds * 1000,
      });
      try {
        const response = await api.post('/auth/code', { body: request });
        return buildSentCode(response.resendAfterSeconds);
      } catch (error) {
        // The code that was sent moments ago is still valid, so the user can enter it.
        if (
          error instanceof ApiError &&
          error.code === 'code_resend_too_soon'
        ) {
          return buildSentCode(Number(error.params.retryAfterSeconds));
        }
        throw error;
      }
    },
  );
};
