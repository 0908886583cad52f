import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Artwork } from '../components/Artwork';
import { ScreenBackground } from '../components/Screen/ScreenBackground';
import { useTranslation } from '../hooks/useTranslation';
import { layout } from '../theme/layout';

/** Continues the native launch screen while local storage opens. */
export function StartupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.fill, layout.center]}
    >
      <ScreenBackground />
      <Artwork name="logo" width={96} height={96} />
    </View>
  );
}
