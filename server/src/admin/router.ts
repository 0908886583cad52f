import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';

export function createAdminRouter(dependencies: Dependencies): Router {
  dependencies.logger.debug('Mounting the admin site');
  return Router();
}
