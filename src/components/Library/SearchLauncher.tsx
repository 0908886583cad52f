import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

export function SearchLauncher(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <SurfaceCard style={[layout.row, styles.card]}>
      <Touchable
        onPress={() => navigation.navigate('LibrarySearch', {})}
        style={[layout.row, styles.field]}
      >
        <Search size={20} color={colors.textMuted} />
        <AppText color="textMuted" numberOfLines={1} style={layout.fill}>
          {t('library.searchPlaceholder')}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        color="textMuted"
        icon={SlidersHorizontal}
        label={t('library.filterCards')}
        onPress={() => navigation.navigate('LibrarySearch', { filter: 'all' })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, paddingRight: 4, borderRadius: RADII.button },
  field: { flex: 1, minHeight: 46, paddingLeft: SPACING.cardPadding },
});
