import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { cardReportRoutes } from './cardReports/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import { eventRoutes } from './events/routes.js';
import { groupRoutes } from './groups/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { studyPlanRoutes } from './studyPlans/routes.js';
import { syncRoutes } from './sync/routes.js';

export const apiRoutes: Route[] = [
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...catalogRoutes,
  ...cardReportRoutes,
  ...entitlementRoutes,
  ...studyPlanRoutes,
  ...groupRoutes,
  ...eventRoutes,
  ...healthRoutes,
];
