import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateMonthlyPrice } from '../../domain/pricing';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLanguage } from '../../hooks/useLanguage';
import { formatPrice } from '../../i18n/billingDescriptions';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import type { Product } from '../../types/billing';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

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
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompactLayout();
  const { names, currency, durationDays, priceMinorUnits } = product;
  const monthlyPrice = calculateMonthlyPrice(product);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        isCompact ? styles.fullWidth : layout.gridCell,
        styles.card,
        isSelected && styles.selected,
      ]}
    >
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {names[language]}
        </AppText>
        <SelectionMark isSelected={isSelected} />
      </View>
      <AppText variant="title">{formatPrice(priceMinorUnits, currency, language)}</AppText>
      <AppText variant="footnote" color="textMuted">
        {monthlyPrice === null
          ? t('paywall.duration', { count: durationDays })
          : t('paywall.monthlyPrice', { price: formatPrice(monthlyPrice, currency, language) })}
      </AppText>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <Badge tone="accent" label={t('paywall.saving', { percent: savingPercent })} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, elevation }) => ({
  card: {
    ...elevation.card,
    marginTop: 14,
    padding: 14,
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 2,
  },
  selected: { borderColor: colors.actionPrimary },
  fullWidth: { width: '100%' },
  saving: { position: 'absolute', top: -15, left: 10 },
}));
