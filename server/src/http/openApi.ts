import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.js';
import type { AccessLevel, Route } from './route.js';

const ACCESS_RULES: Record<
  AccessLevel,
  { security: RouteConfig['security']; errorCodes: ErrorCode[] }
> = {
  public: { security: [], errorCodes: [] },
  optionalUser: { security: [{}, { bearerToken: [] }], errorCodes: [] },
  user: { security: [{ bearerToken: [] }], errorCodes: ['unauthorized', 'account_deleted'] },
  premium: {
    security: [{ bearerToken: [] }],
    errorCodes: ['unauthorized', 'account_deleted', 'premium_required'],
  },
};

function describeContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function listErrorCodes(route: Route): ErrorCode[] {
  const errorCodes = [...ACCESS_RULES[route.access].errorCodes, ...(route.errorCodes ?? [])];
  if (route.params || route.query || route.body) {
    errorCodes.push('invalid_request');
  }
  if (route.body) {
    errorCodes.push('payload_too_large');
  }
  return errorCodes;
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const content = describeContent(errorResponseSchema);
  const responses: RouteConfig['responses'] = route.response
    ? { 200: { description: 'Success', content: describeContent(route.response) } }
    : { 204: { description: 'Success' } };
  const errorCodes = listErrorCodes(route);
  for (const status of new Set(errorCodes.map(code => STATUS_BY_ERROR_CODE[code]))) {
    const description = errorCodes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', ');
    responses[status] = { description, content };
  }
  return { ...responses, default: { description: 'internal_error, service_unavailable', content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    'x-access-level': route.access,
    security: ACCESS_RULES[route.access].security,
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: describeContent(route.body) },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Chalkdeck API', version: '1.0.0' },
  });
}
