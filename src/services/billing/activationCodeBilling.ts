import type { Billing, Entitlement } from '../../types/billing';
import type { ApiClient } from '../api/apiClient';

/** Sells premium through single-use codes from the publisher's own shop. */
export function createActivationCodeBilling(api: ApiClient): Billing {
  const fetchEntitlement = (): Promise<Entitlement> => api.request('get', '/entitlement');
  const redeemCode = (code: string): Promise<Entitlement> =>
    api.request('post', '/entitlement/redeem', { body: { code } });
  return {
    getProducts: async () => (await api.request('get', '/products')).products,
    purchase: ({ purchaseUrl }, presenter) =>
      presenter.presentCodeSheet({ purchaseUrl, redeemCode }),
    redeem: presenter => presenter.presentCodeSheet({ purchaseUrl: null, redeemCode }),
    restore: fetchEntitlement,
    currentEntitlement: fetchEntitlement,
  };
}
