import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { apiRoutes } from '../src/routes.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`,
);
