import type { z } from 'zod';
import type { Session } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { ErrorCode } from './errors.js';

interface SessionByAccessLevel {
  public: undefined;
  /** Open to everyone. A valid bearer token gives a session, and any other is ignored. */
  optionalUser: Session | undefined;
  user: Session;
  premium: Session;
}

export type AccessLevel = keyof SessionByAccessLevel;

interface RouteRequest<Access extends AccessLevel, Params, Query, Body> {
  session: SessionByAccessLevel[Access];
  params: Params;
  query: Query;
  body: Body;
  /** The key for per-client rate limits. */
  clientAddress: string;
}

export interface Route<
  Access extends AccessLevel = AccessLevel,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/groups/{groupId}`. */
  path: string;
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  maxBodyBytes?: number;
  /** A route without a response schema answers 204. `.meta({ id })` names a component schema. */
  response?: Result;
  /** The codes that the handler throws. Those of access control and validation are implied. */
  errorCodes?: ErrorCode[];
  handleRequest(
    request: RouteRequest<Access, z.output<Params>, z.output<Query>, z.output<Body>>,
    dependencies: Dependencies,
  ): Promise<NoInfer<z.output<Result>>>;
}

/** Infers the handler's types from the route's access level and schemas. */
export function defineRoute<
  Access extends AccessLevel,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(route: Route<Access, Params, Query, Body, Result>): Route {
  return route;
}
