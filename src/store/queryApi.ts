import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ApiRequest, Transport } from '../services/api/apiClient';
import { catchApiError, type ApiFailure } from '../services/api/errors';

interface QueryArgument {
  request: ApiRequest;
  refetchOnSync: boolean;
}

/** Caches the reads that are not part of sync. useApiQuery types them by path. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  tagTypes: ['refetchOnResume', 'refetchOnSync'],
  refetchOnMountOrArgChange: true,
  endpoints: builder => ({
    read: builder.query<unknown, QueryArgument>({
      async queryFn({ request }, { extra }) {
        const { transport } = extra as { transport: Transport };
        const result = await catchApiError(transport(request));
        return result.ok ? { data: result.data } : { error: result.error };
      },
      providesTags: (_data, _error, { refetchOnSync }) =>
        refetchOnSync
          ? ['refetchOnResume', 'refetchOnSync']
          : ['refetchOnResume'],
    }),
  }),
});
