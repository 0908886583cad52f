import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateSavingPercent } from '../../domain/pricing';
import type { ServerQuery } from '../../hooks/queries/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import type { Product } from '../../types/billing';
import { InlineBanner } from '../InlineBanner';
import { LoadingPlaceholder, PlaceholderCard } from '../LoadingPlaceholder';
import { ProductCard } from './ProductCard';

interface ProductPickerProps {
  query: ServerQuery<Product[]>;
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

const PLACEHOLDER = (
  <LoadingPlaceholder>
    <View style={layout.grid}>
      {[0, 1].map(index => (
        <View key={index} style={layout.gridCell}>
          <PlaceholderCard bodyHeight={44} />
        </View>
      ))}
    </View>
  </LoadingPlaceholder>
);

export function ProductPicker({
  query,
  selectedId,
  onSelect,
}: ProductPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const products = query.data;
  if (!products) {
    return query.isFetching ? PLACEHOLDER : null;
  }
  if (products.length === 0) {
    return <InlineBanner icon={Store} message={t('paywall.noProducts')} />;
  }
  return (
    <View role="radiogroup" style={[layout.grid, styles.products]}>
      {products.map(product => (
        <ProductCard
          key={product.id}
          product={product}
          savingPercent={calculateSavingPercent(product, products)}
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

// Leaves room for the saving badge above a card.
const styles = StyleSheet.create({ products: { marginTop: 14 } });
