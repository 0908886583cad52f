import { useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { InlineBanner } from '../../components/InlineBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { BenefitList } from '../../components/Premium/BenefitList';
import { SubscriptionStatus } from '../../components/Premium/SubscriptionStatus';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ServerQueryBanner } from '../../components/ServerQueryBanner';
import { useEntitlement } from '../../hooks/queries/useEntitlement';
import { useCheckout } from '../../hooks/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { useAccount } from '../../store/authStore';
import { useIsPremium } from '../../store/learnerStore';

function SubscriptionActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { errorMessage, hasSucceeded, pendingOperation, startRestore } = useCheckout();
  return (
    <>
      {errorMessage !== null && <ErrorMessage message={errorMessage} />}
      {hasSucceeded && <InlineBanner icon={Check} tone="success" message={t('paywall.restored')} />}
      <Button
        label={t(isPremium ? 'paywall.subscription.extend' : 'paywall.subscription.upgrade')}
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('Paywall', { reason: isPremium ? 'extension' : 'premiumFeature' })
        }
      />
      <Button
        variant="text"
        label={t('paywall.subscription.restore')}
        isDisabled={!isOnline}
        isPending={pendingOperation === 'restore'}
        onPress={startRestore}
      />
    </>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useAccount();
  const guestNotice = useSetting('entitlement') === null ? 'signIn' : 'addEmail';
  const isFocused = useIsFocused();
  const query = useEntitlement();
  const entitlement = query.data;
  return (
    <ScreenContainer
      header={<AppBar title={t('paywall.subscription.title')} />}
      // A purchase or a sign-in on another screen makes the result of a restore obsolete.
      footer={<SubscriptionActions key={String(isFocused)} />}
    >
      <ScreenScroll>
        <ServerQueryBanner query={query} offlineMessage={t('paywall.subscription.offline')} />
        <SubscriptionStatus endedAt={entitlement?.tier === 'none' ? entitlement.expiresAt : null} />
        {status === 'guest' && (
          <ListCard>
            <ListRow
              icon={Mail}
              tone="info"
              title={t(`paywall.${guestNotice}.action`)}
              subtitle={t(`paywall.${guestNotice}.message`)}
              onPress={() => navigation.navigate('SignIn')}
            />
          </ListCard>
        )}
        <SectionHeader title={t('paywall.subscription.benefits')} />
        <BenefitList />
      </ScreenScroll>
    </ScreenContainer>
  );
}
