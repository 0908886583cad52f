import type { TFunction } from 'i18next';
import type { Language } from '../domain/catalog';
import type { Entitlement } from '../types/billing';

/** `minorUnits` counts the smallest unit of `currency`: won for KRW, cents for USD. */
export function formatPrice(minorUnits: number, currency: string, language: Language): string {
  const numberFormat = new Intl.NumberFormat(language, { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = numberFormat.resolvedOptions();
  return numberFormat.format(minorUnits / 10 ** maximumFractionDigits);
}

/** Says why a purchase or a restore that returned `entitlement` gave no premium. */
export function describeMissingPremium(t: TFunction, { expiresAt }: Entitlement): string {
  return t(expiresAt === null ? 'paywall.errors.nothingToRestore' : 'paywall.errors.expired');
}
