import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMonthlyPrice } from '../../domain/pricing';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../i18n/billingDescriptions';
import { layout } from '../../theme/layout';
import type { Product } from '../../types/billing';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ChoiceCard } from '../ChoiceCard';

interface ProductCardProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductCard({
  product,
  savingPercent,
  isSelected,
  onPress,
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { names, currency, durationDays, priceMinorUnits } = product;
  const monthlyPrice = calculateMonthlyPrice(product);
  return (
    <ChoiceCard
      role="radio"
      leading={
        <AppText variant="label" style={layout.fill}>
          {names[language]}
        </AppText>
      }
      label={formatPrice(priceMinorUnits, currency, language)}
      labelVariant="title"
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText variant="footnote" color="textMuted" style={styles.detail}>
        {monthlyPrice === null
          ? t('paywall.duration', { count: durationDays })
          : t('paywall.monthlyPrice', { price: formatPrice(monthlyPrice, currency, language) })}
      </AppText>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <Badge tone="accent" label={t('paywall.saving', { percent: savingPercent })} />
        </View>
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -8 },
  saving: { position: 'absolute', top: -18, left: 10 },
});
