import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { getCatalogChanges } from './publishedCatalog.js';
import { MAX_CATALOG_VERSION, theorySchema } from './schemas.js';

export const catalogRoutes = [
  defineRoute({
    operationId: 'getCatalogChanges',
    summary: 'List the theories that changed after a catalog version, each with all its cards',
    method: 'get',
    path: '/catalog',
    access: 'public',
    query: z.object({
      sinceVersion: z.coerce.number().int().min(0).max(MAX_CATALOG_VERSION).default(0),
    }),
    response: z
      .object({
        version: z.int().describe('The next sinceVersion. Never below the requested one.'),
        theories: z.array(theorySchema),
      })
      .meta({ id: 'CatalogChanges' }),
    handleRequest({ query }, { database }) {
      return getCatalogChanges(database, query.sinceVersion);
    },
  }),
];
