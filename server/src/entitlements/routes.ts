import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { limitFailures } from '../rateLimits/rateLimiter.js';
import { redeemActivationCode } from './activationCodes.js';
import { getEntitlement } from './entitlements.js';
import { listActiveProducts } from './products.js';
import { entitlementSchema, productSchema } from './schemas.js';

export const entitlementRoutes = [
  defineRoute({
    operationId: 'listProducts',
    summary: 'List the products on sale, longest duration first',
    method: 'get',
    path: '/products',
    access: 'public',
    response: z.object({ products: z.array(productSchema) }).meta({ id: 'ProductList' }),
    async handleRequest(_request, { database }) {
      return { products: await listActiveProducts(database) };
    },
  }),
  defineRoute({
    operationId: 'getEntitlement',
    summary: "Read the account's entitlement",
    method: 'get',
    path: '/entitlement',
    access: 'user',
    response: entitlementSchema,
    handleRequest({ session }, { database, clock }) {
      return getEntitlement(database, session.userId, clock.getNow());
    },
  }),
  defineRoute({
    operationId: 'redeemActivationCode',
    summary: 'Start or extend premium with a single-use code',
    method: 'post',
    path: '/entitlement/redeem',
    access: 'user',
    body: z.object({
      code: z.string().min(1).max(100).describe('Case, spaces and dashes are ignored.'),
    }),
    response: entitlementSchema,
    errorCodes: ['activation_code_invalid', 'activation_code_used', 'rate_limited'],
    async handleRequest({ session: { userId }, body, clientAddress }, dependencies) {
      const { database, clock } = dependencies;
      await limitFailures(
        dependencies,
        { redeemFailuresPerUser: userId, redeemFailuresPerClient: clientAddress },
        () => redeemActivationCode(database, userId, body.code, clock.getNow()),
      );
      return getEntitlement(database, userId, clock.getNow());
    },
  }),
];
