import { defineRoute } from '../http/route.js';
import { consumeRateLimit } from '../rateLimits/rateLimiter.js';
import { storeCardReport } from './cardReports.js';
import { cardReportSchema } from './schemas.js';

export const cardReportRoutes = [
  defineRoute({
    operationId: 'createCardReport',
    summary: 'Report a problem with a card, without identifying the learner',
    method: 'post',
    path: '/card-reports',
    access: 'public',
    body: cardReportSchema,
    errorCodes: ['rate_limited'],
    async handleRequest({ body, clientAddress }, dependencies) {
      await consumeRateLimit(dependencies, 'cardReportsPerClient', clientAddress);
      await storeCardReport(dependencies.database, body, dependencies.clock.getNow());
    },
  }),
];
