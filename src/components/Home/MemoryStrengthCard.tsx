import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { MemorySummary } from '../../services/homeSummary';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ProgressRing } from '../ProgressRing';
import { HomeShortcuts } from './HomeShortcuts';

export const MemoryStrengthCard = memo(function MemoryStrengthCardView({
  memory,
}: {
  memory: MemorySummary;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();
  const { meanStrength, studiedCardCount } = memory;
  const [title, description] =
    meanStrength === null
      ? [t('home.memory.emptyTitle'), t('home.memory.emptyDescription')]
      : [
          t('home.memory.strength', { percent: formatPercent(meanStrength) }),
          t('home.memory.studied', { count: studiedCardCount }),
        ];
  return (
    <ListCard>
      <View style={styles.summary}>
        <ProgressRing size={56} ratio={meanStrength ?? 0}>
          <GraduationCap size={22} color={colors.textPrimary} />
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        </View>
      </View>
      <HomeShortcuts />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
