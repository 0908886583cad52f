import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { ActivationCodeSheet } from '../../components/Premium/ActivationCodeSheet';
import { BenefitList } from '../../components/Premium/BenefitList';
import { PaywallLinks } from '../../components/Premium/PaywallLinks';
import { ProductPicker } from '../../components/Premium/ProductPicker';
import { PurchaseConfirmation } from '../../components/Premium/PurchaseConfirmation';
import { SubscribeButton } from '../../components/Premium/SubscribeButton';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { ServerQueryBanner } from '../../components/ServerQueryBanner';
import { TapGuard } from '../../components/TapGuard';
import { useProducts } from '../../hooks/queries/useProducts';
import { useCheckout } from '../../hooks/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { trackEvent } from '../../services/analytics';
import { layout } from '../../theme/layout';

type PaywallReason = 'cardQuota' | 'challengeQuota' | 'premiumFeature' | 'extension';

function PaywallHeadline({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.headline}>
      {!isShortWindow && <Artwork name="premium" width="100%" height={104} />}
      <AppText role="heading" variant={isShortWindow ? 'title' : 'titleLarge'} align="center">
        {t(`paywall.${reason}.title`)}
      </AppText>
      <AppText variant="label" weight="regular" color="textMuted" align="center">
        {t(`paywall.${reason}.message`)}
      </AppText>
    </View>
  );
}

export function PaywallScreen({
  route,
}: StaticScreenProps<{ reason: PaywallReason }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const checkout = useCheckout();
  const productsQuery = useProducts();
  const [selectedId, setSelectedId] = useState<string>();
  const product =
    productsQuery.data?.find(({ id }) => id === selectedId) ?? productsQuery.data?.at(0);
  useEffect(() => trackEvent(services, 'paywall_shown'), [services]);

  if (checkout.hasSucceeded) {
    return <PurchaseConfirmation />;
  }
  const restoreButton = (
    <Button
      variant="text"
      label={t('paywall.restore')}
      isDisabled={!isOnline || checkout.pendingOperation === 'purchase'}
      isPending={checkout.pendingOperation === 'restore'}
      onPress={checkout.startRestore}
      style={styles.restore}
    />
  );
  return (
    <TapGuard style={layout.fill}>
      <ScreenContainer
        header={<AppBar onClose={navigation.goBack} trailing={restoreButton} />}
        footer={
          <View>
            <SubscribeButton
              checkout={checkout}
              product={product}
              hasLoadedProducts={productsQuery.data !== undefined}
            />
            {!isShortWindow && <PaywallLinks />}
          </View>
        }
      >
        <ScreenScroll>
          <ServerQueryBanner query={productsQuery} offlineMessage={t('paywall.offline')} />
          <PaywallHeadline reason={route.params.reason} />
          <BenefitList />
          <ProductPicker query={productsQuery} selectedId={product?.id} onSelect={setSelectedId} />
          {isShortWindow && <PaywallLinks />}
        </ScreenScroll>
        {checkout.codeSheet && <ActivationCodeSheet {...checkout.codeSheet} />}
      </ScreenContainer>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 4, marginTop: -6, marginBottom: 2 },
  restore: { marginRight: -14 },
});
