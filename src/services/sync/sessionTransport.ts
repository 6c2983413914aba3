import { responseMissed, responseReceived } from '../../store/connectionSlice';
import { tokenRejected } from '../../store/sessionSlice';
import type { StoreAccess } from '../../store/types';
import type { Transport } from '../api/apiClient';
import { ApiError, createConnectionError } from '../api/errors';
import { createHttpTransport } from '../api/httpTransport';
import type { DeviceServices } from '../deviceServices';

/** Sends requests with the session's token, and reports each outcome to the store. */
export const createSessionTransport = (
  services: DeviceServices,
  { getState, dispatch }: StoreAccess,
): Transport => {
  const sendRequest = createHttpTransport(services);

  return async request => {
    const { connection, session } = getState();
    if (!connection.isConnected) {
      throw createConnectionError('the phone has no network');
    }
    try {
      const body = await sendRequest(request, session.token);
      dispatch(responseReceived());
      return body;
    } catch (error) {
      if (error instanceof ApiError) {
        dispatch(error.status === null ? responseMissed() : responseReceived());
        if (error.code === 'unauthorized' && session.token) {
          dispatch(tokenRejected(session.token));
        }
      }
      throw error;
    }
  };
};
