import type { UploadRequest } from '../deviceServices';
import type {
  HttpMethod,
  OptionsArgument,
  ParameterOptions,
  PathWith,
  RequestOptions,
  ResponseBody,
} from './operations';

type UploadOptions = Pick<UploadRequest, 'file' | 'fields' | 'onProgress'>;

export interface ApiRequest extends Partial<UploadOptions> {
  method: HttpMethod;
  /** A path of the OpenAPI schema, such as `/jobs/{job_id}`. */
  pathTemplate: string;
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** Resolves with the response body. Rejects with an ApiError. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

type TypedMethod<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  pathTemplate: Path,
  ...options: OptionsArgument<RequestOptions<Path, Method>>
) => Promise<ResponseBody<Path, Method>>;

export type ApiClient = { [Method in HttpMethod]: TypedMethod<Method> } & {
  upload<Path extends PathWith<'post'>>(
    pathTemplate: Path,
    options: ParameterOptions<Path, 'post'> & UploadOptions,
  ): Promise<ResponseBody<Path, 'post'>>;
};

export const createApiClient = (transport: Transport): ApiClient => {
  const bindMethod =
    (method: HttpMethod) => (pathTemplate: string, options?: object) =>
      transport({ ...options, method, pathTemplate });

  // Responses are not validated at run time: CI keeps the generated types equal to the server's.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    upload: bindMethod('post'),
  } as ApiClient;
};
