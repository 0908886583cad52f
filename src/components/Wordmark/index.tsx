import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Artwork } from '../Artwork';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Artwork name="logo" width={34} height={34} />
      <AppText role="heading" variant="title" weight="extraBold" maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </AppText>
    </View>
  );
}
