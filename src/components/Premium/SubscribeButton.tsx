import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Checkout } from '../../hooks/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../i18n/billingDescriptions';
import type { Product } from '../../types/billing';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';

interface SubscribeButtonProps {
  checkout: Checkout;
  /** Without one, the button redeems a code that the learner already holds. */
  product: Product | undefined;
  hasLoadedProducts: boolean;
}

export function SubscribeButton({
  checkout,
  product,
  hasLoadedProducts,
}: SubscribeButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const price = product && formatPrice(product.priceMinorUnits, product.currency, language);
  const fallbackLabel = t(hasLoadedProducts ? 'paywall.code.enter' : 'paywall.subscribe');
  return (
    <View style={styles.container}>
      {checkout.errorMessage !== null && <ErrorMessage message={checkout.errorMessage} />}
      <Button
        label={price ? t('paywall.subscribeForPrice', { price }) : fallbackLabel}
        isDisabled={!hasLoadedProducts || !isOnline || checkout.pendingOperation === 'restore'}
        isPending={checkout.pendingOperation === 'purchase'}
        onPress={() => (product ? checkout.startPurchase(product) : checkout.startRedemption())}
      />
      {product && (
        <AppText variant="labelSmall" weight="medium" color="textMuted" align="center">
          {t('paywall.renewalNote', {
            duration: t('paywall.duration', { count: product.durationDays }),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
