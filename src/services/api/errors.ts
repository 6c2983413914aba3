import type { ErrorCode, Schemas } from './models';

type ErrorResponse = Schemas['ErrorResponse'];

/** A failed request as plain data, which the store can hold and persist. */
export interface ApiFailure {
  code: ErrorCode | 'needs_connection' | 'storage_failed';
  params: ErrorResponse['params'];
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
}

export const STORAGE_FAILURE: ApiFailure = {
  code: 'storage_failed',
  params: {},
  status: null,
};

export type ApiResult<Data> =
  { ok: true; data: Data } | { ok: false; error: ApiFailure };

export class ApiError extends Error implements ApiFailure {
  readonly code: ApiFailure['code'];
  readonly params: ApiFailure['params'];
  readonly status: ApiFailure['status'];

  constructor(message: string, { code, params, status }: ApiFailure) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

export const createConnectionError = (message: string): ApiError =>
  new ApiError(message, { code: 'needs_connection', params: {}, status: null });

const isErrorResponse = (body: unknown): body is ErrorResponse =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  'params' in body;

/** A body that is not an ErrorResponse comes from a proxy or a crash, so it counts as an outage. */
export const createResponseError = (status: number, body: unknown): ApiError =>
  isErrorResponse(body)
    ? new ApiError(body.message, { ...body, status })
    : new ApiError(`status=${status} without an error body`, {
        code: 'service_unavailable',
        params: {},
        status,
      });

/** Whether the same request may succeed later, possibly after a new sign-in. */
export const isRetryable = ({ code, status }: ApiFailure): boolean =>
  status === null ||
  status === 401 ||
  status === 429 ||
  status >= 500 ||
  code === 'service_unavailable';

/** Converts an ApiError to a result. Any other error is a defect and propagates. */
export const catchApiError = async <Data>(
  request: Promise<Data>,
): Promise<ApiResult<Data>> => {
  try {
    return { ok: true, data: await request };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { code, params, status } = error;
    return { ok: false, error: { code, params, status } };
  }
};

export const isPhoneError = ({ code }: ApiFailure): boolean =>
  code === 'invalid_phone' || code === 'phone_area_code_missing';
