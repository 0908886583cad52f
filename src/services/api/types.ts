import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

/** The `path` parameters, `query` and `body` that `Operation` declares. */
type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : { body?: never });

type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

/** Resolves to the response body, or rejects with an `ApiError`. */
export type RequestFunction = <Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  ...options: OptionsArgument<RequestOptions<paths[Path][Method]>>
) => Promise<ResponseBody<paths[Path][Method]>>;
