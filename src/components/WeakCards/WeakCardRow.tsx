import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeakCard } from '../../domain/weakCards';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

export function WeakCardRow({ card }: { card: WeakCard }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      style={[layout.row, styles.row]}
    >
      <View style={[layout.fill, layout.spreadRow]}>
        <AppText variant="label" weight="medium" numberOfLines={3} style={styles.prompt}>
          {card.prompt}
        </AppText>
        <Badge tone="danger" label={t('weakCards.missCount', { missCount: card.missCount })} />
      </View>
      <ChevronRight size={18} color={colors.borderStrong} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 12 },
  prompt: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
