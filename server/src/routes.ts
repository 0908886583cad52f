import { authRoutes } from './auth/routes.js';
import { cardReportRoutes } from './cardReports/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { syncRoutes } from './sync/routes.js';

export const apiRoutes: Route[] = [
  ...authRoutes,
  ...syncRoutes,
  ...catalogRoutes,
  ...cardReportRoutes,
  ...entitlementRoutes,
  ...healthRoutes,
];
