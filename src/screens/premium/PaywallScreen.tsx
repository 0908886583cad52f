import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { StateView } from '../../components/StateView';

export type PaywallReason = 'cardQuota' | 'challengeQuota' | 'premiumFeature' | 'extension';

export function PaywallScreen({
  route,
}: StaticScreenProps<{ reason: PaywallReason }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason } = route.params;
  return (
    <ScreenContainer header={<AppBar onClose={navigation.goBack} />}>
      <ScreenScroll>
        <StateView
          artwork="premium"
          title={t(`paywall.${reason}.title`)}
          message={t(`paywall.${reason}.message`)}
        />
      </ScreenScroll>
    </ScreenContainer>
  );
}
