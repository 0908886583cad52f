import type { Billing, Entitlement } from '../../types/billing';
import type { ApiClient } from '../api/apiClient';

/** Sells premium through single-use codes from the publisher's own shop. */
export function createActivationCodeBilling(api: ApiClient): Billing {
  const fetchEntitlement = (): Promise<Entitlement> => api.request('get', '/entitlement');
  return {
    getProducts: async () => (await api.request('get', '/products')).products,
    purchase: (product, presenter) =>
      presenter.presentCodeSheet({
        product,
        redeemCode: code => api.request('post', '/entitlement/redeem', { body: { code } }),
      }),
    restore: fetchEntitlement,
    currentEntitlement: fetchEntitlement,
  };
}
