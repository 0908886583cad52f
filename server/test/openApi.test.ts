import { expect, test } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/http/openApi.js';
import { apiRoutes } from '../src/routes.js';

test('openapi.json matches the route schemas (`npm run openapi` updates it)', () => {
  expect(committedDocument).toEqual(createOpenApiDocument(apiRoutes));
});
