/** Derives request and response types for each path and method from the OpenAPI schema. */
import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Operation<
  Path extends keyof paths,
  Method extends HttpMethod,
> = paths[Path][Method];

export type ParameterOptions<
  Path extends keyof paths,
  Method extends HttpMethod,
> =
  Operation<Path, Method> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'> & { timeoutMs?: number }
    : never;

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyOption<Definition> = Definition extends { requestBody?: never }
  ? { body?: never }
  : Definition extends { requestBody: JsonContent<infer Body> }
    ? { body: Body }
    : Definition extends { requestBody?: JsonContent<infer Body> }
      ? { body?: Body }
      : never;

export type RequestOptions<
  Path extends keyof paths,
  Method extends HttpMethod,
> = ParameterOptions<Path, Method> & BodyOption<Operation<Path, Method>>;

/** An argument list in which `options` is optional unless it has a required field. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

type Content<Response> = Response extends { content: infer Bodies }
  ? Bodies[keyof Bodies]
  : void;

export type ResponseBody<Path extends keyof paths, Method extends HttpMethod> =
  Operation<Path, Method> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
