import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMasteryRatio } from '../../domain/library';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import type { TheoryProgress } from '../../services/library';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';
import { Touchable } from '../Touchable';

interface TheoryRowProps {
  theory: TheoryProgress;
  /** Omit it for a row that opens another screen. Such a row also names its subject. */
  isExpanded?: boolean;
  onPress: () => void;
}

function getChevronIcon(isExpanded: boolean | undefined): LucideIcon {
  if (isExpanded === undefined) {
    return ChevronRight;
  }
  return isExpanded ? ChevronUp : ChevronDown;
}

export function TheoryRow({ theory, isExpanded, onPress }: TheoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const { title, subjectId, masteredCount, cardCount, recallResult } = theory;
  const ChevronIcon = getChevronIcon(isExpanded);
  const subtitle = [
    isExpanded === undefined && t(`common.subjects.${subjectId}`),
    theory.priority === 1 && t('library.highPriority'),
    recallResult
      ? t('recall.shortResult', { ...recallResult })
      : t('library.level', { level: theory.difficulty }),
  ]
    .filter(Boolean)
    .join(' · ');
  const mastery = t('library.cardsMastered', { masteredCount, count: cardCount });
  return (
    <Touchable
      aria-label={[title, subtitle, mastery].join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" weight="regular" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <ProgressRing size={42} thickness={4} tone={subjectId} ratio={calculateMasteryRatio(theory)}>
        <AppText
          variant="labelSmall"
          maxFontSizeMultiplier={1}
        >{`${masteredCount}/${cardCount}`}</AppText>
      </ProgressRing>
      {!isCompact && <ChevronIcon size={18} color={colors.borderStrong} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
