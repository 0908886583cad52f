import compression from 'compression';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { createAdminRouter } from './admin/router.js';
import type { Dependencies } from './dependencies.js';
import { handleError } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRouter } from './http/router.js';
import { serializeError } from './logger.js';
import { apiRoutes } from './routes.js';

/** The default serializers would log the Authorization header, cookies and the client's address. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}

export function createApp(dependencies: Dependencies, routes = apiRoutes): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use('/admin', createAdminRouter(dependencies));
  // Only downloads are large enough for compression to be worth its CPU time.
  app.use(compression({ filter: request => request.method === 'GET' }));
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
