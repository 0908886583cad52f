import { Mutex } from 'async-mutex';
import type {
  Billing,
  Entitlement,
  Product,
  PurchasePresenter,
  PurchaseResult,
} from '../../types/billing';
import { assertCurrentToken } from '../account/session';
import { acquireToken } from '../account/sessionStart';
import { trackEvent } from '../analytics';
import { getTimestamp } from '../localTime';
import type { Services } from '../services';

// A slow refresh must not overwrite the result of a later purchase.
const entitlementMutex = new Mutex();

function getBilling({ api, createBilling }: Services): Billing {
  return createBilling(api);
}

/** Rejects, and stores nothing, once the session of `token` has ended. */
function cacheEntitlement(
  { clock, session, settings }: Services,
  token: string,
  getEntitlement: () => Promise<Entitlement>,
): Promise<Entitlement> {
  return entitlementMutex.runExclusive(async () => {
    assertCurrentToken(session, token);
    const { tier, expiresAt } = await getEntitlement();
    assertCurrentToken(session, token);
    const refreshedAt = getTimestamp(clock);
    await settings.updateSettings({
      entitlement: tier === 'premium' && expiresAt !== null ? { expiresAt, refreshedAt } : null,
    });
    return { tier, expiresAt };
  });
}

export function fetchProducts(services: Services): Promise<Product[]> {
  return getBilling(services).getProducts();
}

export async function refreshEntitlement(services: Services): Promise<Entitlement> {
  const token = await acquireToken(services);
  return cacheEntitlement(services, token, () => getBilling(services).currentEntitlement());
}

export async function restorePurchases(services: Services): Promise<Entitlement> {
  const token = await acquireToken(services);
  return cacheEntitlement(services, token, () => getBilling(services).restore());
}

async function completePurchase(
  services: Services,
  requestPurchase: (billing: Billing) => Promise<PurchaseResult>,
): Promise<PurchaseResult> {
  const token = await acquireToken(services);
  const result = await requestPurchase(getBilling(services));
  if (result === 'cancelled') {
    return result;
  }
  if (result.tier === 'premium') {
    trackEvent(services, 'purchase_completed');
  }
  return cacheEntitlement(services, token, async () => result);
}

export function purchaseProduct(
  services: Services,
  product: Product,
  presenter: PurchasePresenter,
): Promise<PurchaseResult> {
  return completePurchase(services, billing => billing.purchase(product, presenter));
}

export function redeemActivationCode(
  services: Services,
  presenter: PurchasePresenter,
): Promise<PurchaseResult> {
  return completePurchase(services, billing => billing.redeem(presenter));
}
