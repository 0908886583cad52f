import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_WEAKNESS_ANSWER_COUNT,
  WEAKNESS_WINDOW_DAYS,
  type SubjectWeakness,
} from '../../domain/subjectWeakness';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { StatsCard } from './StatsCard';

const COLLAPSED_ROW_COUNT = 3;

function WeaknessRow({ subjectId, weakness }: SubjectWeakness): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const subject = t(`common.subjects.${subjectId}`);
  const percent = useFormatters().formatPercent(weakness);
  return (
    <Touchable
      aria-label={t('stats.weakness.rowLabel', { subject, percent })}
      onPress={() => navigation.navigate('Subject', { subjectId })}
      style={styles.row}
    >
      <IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} size={32} />
      <View style={styles.bar}>
        <View style={layout.spreadRow}>
          <AppText variant="bodySmall" weight="semiBold">
            {subject}
          </AppText>
          <AppText variant="bodySmall" weight="bold">
            {percent}
          </AppText>
        </View>
        <ProgressBar ratio={weakness} tone={subjectId} />
      </View>
      <ChevronRight size={18} color={colors.borderStrong} />
    </Touchable>
  );
}

export const WeaknessCard = memo(function WeaknessCardView({
  weaknesses,
}: {
  weaknesses: SubjectWeakness[];
}): ReactElement {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  return (
    <StatsCard
      title={t('stats.weakness.title')}
      detail={t('stats.weakness.detail', { dayCount: WEAKNESS_WINDOW_DAYS })}
      isEmpty={weaknesses.length === 0}
      emptyMessage={t('stats.weakness.empty', {
        answerCount: MIN_WEAKNESS_ANSWER_COUNT,
        dayCount: WEAKNESS_WINDOW_DAYS,
      })}
    >
      <View>
        {weaknesses.slice(0, rowLimit).map(weakness => (
          <WeaknessRow key={weakness.subjectId} {...weakness} />
        ))}
      </View>
      {weaknesses.length > rowLimit && (
        <Button
          isSmall
          variant="muted"
          label={t('stats.weakness.showAll', { subjectCount: weaknesses.length })}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
    </StatsCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 46, paddingVertical: 6 },
  bar: { flex: 1, gap: 5 },
});
