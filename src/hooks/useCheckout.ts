import { useState } from 'react';
import { describeMissingPremium } from '../i18n/billingDescriptions';
import { describeError } from '../i18n/errorDescriptions';
import { ApiError } from '../services/api/apiError';
import {
  purchaseProduct,
  redeemActivationCode,
  restorePurchases,
} from '../services/billing/purchases';
import type {
  ActivationCodeRequest,
  Product,
  PurchasePresenter,
  PurchaseResult,
} from '../types/billing';
import { useAccountMutation } from './queries/useAccountMutation';
import { useTranslation } from './useTranslation';

export interface CodeSheetProps extends ActivationCodeRequest {
  onFinish: (result: PurchaseResult) => void;
}

export interface Checkout {
  pendingOperation: 'purchase' | 'restore' | null;
  /** The latest purchase or restore gave premium. */
  hasSucceeded: boolean;
  errorMessage: string | null;
  /** Set while the billing waits for an activation code. */
  codeSheet: CodeSheetProps | null;
  startPurchase: (product: Product) => void;
  startRedemption: () => void;
  startRestore: () => void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const [codeSheet, setCodeSheet] = useState<CodeSheetProps | null>(null);
  const presenter: PurchasePresenter = {
    presentCodeSheet: request =>
      new Promise<PurchaseResult>(onFinish => setCodeSheet({ ...request, onFinish })).finally(() =>
        setCodeSheet(null),
      ),
  };
  const { data, error, isPending, mutate, variables } = useAccountMutation(
    (services, request: Product | 'redeem' | 'restore'): Promise<PurchaseResult> => {
      switch (request) {
        case 'redeem':
          return redeemActivationCode(services, presenter);
        case 'restore':
          return restorePurchases(services);
        default:
          return purchaseProduct(services, request, presenter);
      }
    },
  );
  const operation = variables === 'restore' ? 'restore' : 'purchase';
  const entitlement = data === 'cancelled' ? undefined : data;

  function describeFailure(): string | null {
    if (error) {
      return operation === 'purchase' && !(error instanceof ApiError)
        ? t('paywall.errors.purchaseFailed')
        : describeError(t, error);
    }
    return entitlement?.tier === 'none' ? describeMissingPremium(t, entitlement) : null;
  }

  return {
    pendingOperation: isPending ? operation : null,
    hasSucceeded: entitlement?.tier === 'premium',
    errorMessage: describeFailure(),
    codeSheet,
    startPurchase: mutate,
    startRedemption: () => mutate('redeem'),
    startRestore: () => mutate('restore'),
  };
}
