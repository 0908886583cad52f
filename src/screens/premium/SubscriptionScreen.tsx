import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { InlineBanner } from '../../components/InlineBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { BenefitList } from '../../components/Premium/BenefitList';
import { SubscriptionStatus } from '../../components/Premium/SubscriptionStatus';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useEntitlement } from '../../hooks/queries/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeMissingPremium } from '../../i18n/billingDescriptions';
import { describeError } from '../../i18n/errorDescriptions';
import { restorePurchases } from '../../services/billing/purchases';
import { useAccount } from '../../store/authStore';
import { useIsPremium } from '../../store/learnerStore';
import { showSnackbar } from '../../store/snackbarStore';

function SubscriptionActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { data: entitlement, error, isPending, mutate } = useAccountMutation(restorePurchases);
  const startRestore = (): void =>
    mutate(undefined, {
      onSuccess: ({ tier }) => tier === 'premium' && showSnackbar(t('paywall.restored')),
    });
  return (
    <>
      {error && <ErrorMessage message={describeError(t, error)} />}
      {entitlement?.tier === 'none' && !isPremium && (
        <ErrorMessage message={describeMissingPremium(t, entitlement)} />
      )}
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
        isPending={isPending}
        onPress={startRestore}
      />
    </>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useAccount();
  const guestNotice = useIsPremium() ? 'addEmail' : 'signIn';
  const { data: entitlement, error, isUnreachable } = useEntitlement();
  return (
    <ScreenContainer
      header={<AppBar title={t('paywall.subscription.title')} />}
      footer={<SubscriptionActions />}
    >
      <ScreenScroll>
        {isUnreachable ? (
          <OfflineBanner message={t('paywall.subscription.offline')} />
        ) : (
          error && <InlineBanner tone="warning" message={describeError(t, error)} />
        )}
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
