import type { ApiClient } from '../services/api/apiClient';
import type { ApiSchemas } from '../services/api/types';

export type Product = ApiSchemas['Product'];
export type Entitlement = ApiSchemas['Entitlement'];

export type PurchaseResult = Entitlement | 'cancelled';

export interface ActivationCodeRequest {
  /** Where to buy a code; null when the learner only redeems one. */
  purchaseUrl: string | null;
  redeemCode(code: string): Promise<Entitlement>;
}

/** The sheets that the app draws for a purchase. An app store presents its own. */
export interface PurchasePresenter {
  /** Resolves once `request.redeemCode` has succeeded or the learner has closed the sheet. */
  presentCodeSheet(request: ActivationCodeRequest): Promise<PurchaseResult>;
}

/** Each method rejects when it fails. Every entitlement comes from the server. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(product: Product, presenter: PurchasePresenter): Promise<PurchaseResult>;
  /** Asks for a code that the learner already holds. It needs no product on sale. */
  redeem(presenter: PurchasePresenter): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

/** Called for each operation, so an adapter keeps its connection outside the returned object. */
export type BillingFactory = (api: ApiClient) => Billing;
