import { useCallback } from 'react';

import type { ApiRequest } from '../services/api/apiClient';
import type { ApiFailure } from '../services/api/errors';
import type {
  ParameterOptions,
  PathWith,
  ResponseBody,
} from '../services/api/operations';
import { queryApi } from '../store/queryApi';

interface QuerySettings {
  skip?: boolean;
  /** Loads again whenever any of the business's data changes. */
  refetchOnSync?: boolean;
  pollingIntervalMs?: number;
}

interface ApiQuery<Data> {
  /** The answer for the current arguments. */
  data: Data | undefined;
  /** The latest answer for any arguments. */
  previousData: Data | undefined;
  /** True while a request runs and `data` is undefined. */
  isLoading: boolean;
  isFetching: boolean;
  error: ApiFailure | null;
  refetch(): Promise<void>;
}

/** A read that needs a connection. It loads again on mount, resume and reconnect. */
export const useApiQuery = <Path extends PathWith<'get'>>(
  pathTemplate: Path,
  options: ParameterOptions<Path, 'get'>,
  { skip, refetchOnSync = false, pollingIntervalMs }: QuerySettings = {},
): ApiQuery<ResponseBody<Path, 'get'>> => {
  type Data = ResponseBody<Path, 'get'> | undefined;
  const request: ApiRequest = {
    ...(options as object),
    method: 'get',
    pathTemplate,
  };
  const query = queryApi.useReadQuery(
    { request, refetchOnSync },
    { skip, pollingInterval: pollingIntervalMs },
  );

  const { isUninitialized, refetch: refetchQuery } = query;
  const refetch = useCallback(async () => {
    if (!isUninitialized) {
      await refetchQuery();
    }
  }, [isUninitialized, refetchQuery]);

  return {
    data: query.currentData as Data,
    previousData: query.data as Data,
    isLoading: query.isFetching && query.currentData === undefined,
    isFetching: query.isFetching,
    error: query.isError ? (query.error as ApiFailure) : null,
    refetch,
  };
};
