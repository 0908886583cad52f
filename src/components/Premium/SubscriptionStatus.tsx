import type { ReactElement } from 'react';
import { View } from 'react-native';
import { convertToLocalTime } from '../../domain/calendar';
import { FREE_CARDS_PER_DAY, FREE_CHALLENGES_PER_DAY } from '../../domain/quota';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { useQuota } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Artwork } from '../Artwork';
import { SurfaceCard } from '../SurfaceCard';

/** `endedAt` is the expiry of a premium that has ended. */
export function SubscriptionStatus({ endedAt }: { endedAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { tier } = useQuota();
  const entitlement = useSetting('entitlement');
  const formatExpiry = (timestamp: string): string => {
    const epochMs = Date.parse(timestamp);
    const { localDate } = convertToLocalTime(epochMs, clock.getUtcOffsetMinutes(epochMs));
    return formatDate(localDate, 'yearMonthDay');
  };
  const isUnconfirmed =
    tier !== 'premium' && entitlement && Date.parse(entitlement.expiresAt) > clock.getEpochMs();
  const sentences = [
    isUnconfirmed && t('paywall.subscription.unconfirmed'),
    tier !== 'premium' &&
      endedAt &&
      t('paywall.subscription.ended', { date: formatExpiry(endedAt) }),
    t(`paywall.subscription.${tier}`, {
      date: entitlement && formatExpiry(entitlement.expiresAt),
      cardCount: FREE_CARDS_PER_DAY,
      challengeCount: FREE_CHALLENGES_PER_DAY,
    }),
  ];
  return (
    <SurfaceCard variant="hero">
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="footnote" color="textOnInverseMuted">
            {t('paywall.subscription.current')}
          </AppText>
          <AppText role="heading" variant="headline" color="textOnInverse">
            {t(`settings.tiers.${tier}`)}
          </AppText>
        </View>
        <Artwork isOnInverse name={tier === 'free' ? 'deck' : 'premium'} width={96} height={76} />
      </View>
      <AppText variant="bodySmall" color="textOnInverse">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </SurfaceCard>
  );
}
