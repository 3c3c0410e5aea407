import type { paths } from '../../types/api.gen';

export type Method = 'get' | 'post' | 'patch' | 'delete';

/** The paths of the OpenAPI file that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyOption<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? { body: Body }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type RequestOptions<
  M extends Method,
  Path extends keyof paths,
> = ParameterOptions<paths[Path][M]> &
  BodyOption<paths[Path][M]> & { signal?: AbortSignal };

/** The options argument, which is required only when the operation has a body or a path parameter. */
export type OptionsArgument<M extends Method, Path extends keyof paths> =
  Record<string, never> extends RequestOptions<M, Path>
    ? [options?: RequestOptions<M, Path>]
    : [options: RequestOptions<M, Path>];

export type ResponseBody<
  M extends Method,
  Path extends keyof paths,
> = paths[Path][M] extends {
  responses:
    { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;
