import { useNavigation } from '@react-navigation/native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { InlineBanner } from '../../components/InlineBanner';
import { ScreenContainer, ScreenScroll } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { useLastResetReason } from '../../hooks/queries/useLastResetReason';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SIZES } from '../../theme/tokens';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const isTrialAvailable = useSetting('trialStartedAt') === null;
  const resetReason = useLastResetReason().data;
  return (
    <ScreenContainer
      header={
        <View style={styles.header}>
          <Wordmark />
        </View>
      }
      footer={
        <>
          <Button
            label={t('onboarding.welcome.start')}
            onPress={() => navigation.navigate('ExamDateStep')}
          />
          <Button
            variant="text"
            label={t('onboarding.welcome.signIn')}
            onPress={() => navigation.navigate('SignInStep', { origin: 'welcome' })}
          />
        </>
      }
    >
      <ScreenScroll>
        {resetReason && (
          <InlineBanner icon={Info} message={t(`account.resetNotices.${resetReason}`)} />
        )}
        <View style={styles.artwork}>
          <View style={StyleSheet.absoluteFill}>
            <Artwork name="welcome" width="100%" height="100%" />
          </View>
        </View>
        <AppText role="heading" variant={isShortWindow ? 'titleLarge' : 'headline'}>
          {t('onboarding.welcome.title')}
        </AppText>
        <AppText color="textMuted">{t('onboarding.welcome.description')}</AppText>
        <View style={[layout.row, styles.offer]}>
          <IconTile isRound icon={InfinityIcon} tone="accent" size={28} />
          <AppText variant="label" style={layout.fill}>
            {t(isTrialAvailable ? 'onboarding.welcome.trial' : 'onboarding.welcome.free')}
          </AppText>
        </View>
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.appBar, justifyContent: 'center' },
  artwork: { flexGrow: 1, minHeight: 120 },
  offer: { marginVertical: 6 },
});
