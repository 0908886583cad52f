import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../../domain/catalog';
import { calculateMonthlyPrice, findCheapestPeriod, type PricedPeriod } from '../../domain/pricing';
import { useProducts } from '../../hooks/queries/useProducts';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../i18n/billingDescriptions';
import { TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from '../AppText';

function describeStartingPrice(t: TFunction, period: PricedPeriod, language: Language): string {
  const monthlyPrice = calculateMonthlyPrice(period);
  const price = formatPrice(monthlyPrice ?? period.priceMinorUnits, period.currency, language);
  return monthlyPrice === null
    ? t('paywall.periodPrice', { price, count: period.durationDays })
    : t('paywall.startingPrice', { price });
}

/** Blank until the products have loaded. */
export function StartingPrice(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const period = findCheapestPeriod(useProducts().data ?? []);
  return (
    <View style={styles.line}>
      {period && (
        <AppText variant="footnote" color="textMuted" align="center">
          {describeStartingPrice(t, period, language)}
        </AppText>
      )}
    </View>
  );
}

// The reserved height keeps the button above it from moving when the price arrives.
const styles = StyleSheet.create({ line: { minHeight: TYPOGRAPHY.footnote.lineHeight } });
