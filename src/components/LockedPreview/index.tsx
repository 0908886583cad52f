import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { Artwork, type ArtworkName } from '../Artwork';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { StartingPrice } from './StartingPrice';

export function PremiumBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="inverse" icon={Lock} label={t('stats.locked.premium')} />;
}

export function ExampleBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="neutral" icon={Eye} label={t('stats.locked.example')} />;
}

/** Opens the paywall. The small form, for use inside a card, shows no price. */
export function UnlockButton({ isSmall = false }: { isSmall?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.action}>
      <Button
        isSmall={isSmall}
        icon={LockOpen}
        label={t('stats.locked.unlock')}
        onPress={() => navigation.navigate('Paywall', { reason: 'premiumFeature' })}
      />
      {!isSmall && !isShortWindow && <StartingPrice />}
    </View>
  );
}

interface LockedPreviewProps {
  artwork?: ArtworkName;
  title: string;
  message: string;
}

/**
 * Introduces a premium feature above `children`, its real layout with an ExampleBadge. The screen
 * puts a PremiumBadge in its header and an UnlockButton in its footer.
 */
export function LockedPreview({
  artwork,
  title,
  message,
  children,
}: PropsWithChildren<LockedPreviewProps>): ReactElement {
  return (
    <>
      <View style={styles.introduction}>
        {artwork && <Artwork name={artwork} width="100%" height={160} />}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="label" weight="regular" color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  action: { gap: 8 },
  introduction: { gap: 6, paddingHorizontal: 12, paddingBottom: 6 },
});
