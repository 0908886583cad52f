import type { AxiosInstance } from 'axios';
import { createActivationCodeBilling } from '../../src/services/billing/activationCodeBilling';
import { getTimestamp } from '../../src/services/localTime';
import type { Billing, BillingFactory, Entitlement } from '../../src/types/billing';
import type { Clock } from '../../src/types/device';

/** `activationCode` scripts nothing: it is the billing of a release build. */
export type BillingOutcome = 'success' | 'cancelled' | 'failed' | 'expired' | 'activationCode';

export interface BillingScript {
  outcome: BillingOutcome;
  /** Uses a route that only the server's dev entry mounts. */
  issueCode(productId: string): Promise<string>;
  createBilling: BillingFactory;
}

export function createBillingScript(httpClient: AxiosInstance, clock: Clock): BillingScript {
  const rejectOperation = (): Promise<never> =>
    Promise.reject(new Error('billingScript.outcome is "failed"'));
  const getExpiredEntitlement = async (): Promise<Entitlement> => ({
    tier: 'none',
    expiresAt: getTimestamp(clock),
  });
  const script: BillingScript = {
    outcome: 'success',
    issueCode: async productId =>
      (await httpClient.post('/dev/activation-codes', { productId })).data.code,
    createBilling(api) {
      const billing = createActivationCodeBilling(api);
      const overrides: Record<BillingOutcome, Partial<Billing>> = {
        success: {
          purchase: product =>
            billing.purchase(product, {
              presentCodeSheet: ({ redeemCode }) => script.issueCode(product.id).then(redeemCode),
            }),
        },
        cancelled: { purchase: async () => 'cancelled' },
        failed: { purchase: rejectOperation, restore: rejectOperation },
        expired: {
          purchase: getExpiredEntitlement,
          restore: getExpiredEntitlement,
          currentEntitlement: getExpiredEntitlement,
        },
        activationCode: {},
      };
      return { ...billing, ...overrides[script.outcome] };
    },
  };
  return script;
}
