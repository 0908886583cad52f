import { promisify } from 'node:util';
import express, { Router, type RequestHandler } from 'express';
import type { z } from 'zod';
import { authorizeRequest } from '../auth/authorization.js';
import type { Dependencies } from '../dependencies.js';
import { getClientAddress } from '../rateLimits/clientAddress.js';
import { ApiError, formatValidationError } from './errors.js';
import type { Route } from './route.js';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatValidationError(result.error, inputName));
  }
  return result.data;
}

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const readJsonBody = promisify(
    express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
  );
  return async (request, response) => {
    const session = await authorizeRequest(
      dependencies,
      route.access,
      request.get('Authorization'),
    );
    if (route.body) {
      await readJsonBody(request, response);
    }
    const result = await route.handleRequest(
      {
        session,
        params: route.params ? parseInput(route.params, request.params, 'path') : {},
        query: route.query ? parseInput(route.query, request.query, 'query') : {},
        body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
        clientAddress: getClientAddress(request),
      },
      dependencies,
    );
    response.set('Cache-Control', 'no-store');
    if (route.response) {
      response.json(result);
    } else {
      response.status(204).end();
    }
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(route, dependencies));
  }
  return router;
}
