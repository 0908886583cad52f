import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMasteryRatio, type SubjectProgress } from '../../domain/library';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

export const SubjectTile = memo(function SubjectTileView({
  subject,
}: {
  subject: SubjectProgress;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { subjectId } = subject;
  const ratio = calculateMasteryRatio(subject);
  const percent = useFormatters().formatPercent(ratio);
  const name = t(`common.subjects.${subjectId}`);
  const theoryCount = t('library.theoryCount', { count: subject.theoryCount });
  return (
    <Touchable
      aria-label={[name, t('library.percentMastered', { percent }), theoryCount].join(', ')}
      onPress={() => navigation.navigate('Subject', { subjectId })}
      style={[layout.gridCell, isCompact && styles.fullWidth]}
    >
      <SurfaceCard style={styles.card}>
        <View style={[layout.row, styles.header]}>
          <IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} size={36} />
          <View style={layout.fill}>
            <AppText variant="heading" align="right">
              {percent}
            </AppText>
            <AppText variant="labelSmall" weight="regular" color="textMuted" align="right">
              {theoryCount}
            </AppText>
          </View>
        </View>
        <AppText variant="label" style={layout.grow}>
          {name}
        </AppText>
        <ProgressBar ratio={ratio} tone={subjectId} thickness={5} />
      </SurfaceCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { gap: 0 },
  fullWidth: { flexBasis: '100%' },
  card: { flexGrow: 1, gap: 7, paddingHorizontal: 12, paddingTop: 11, paddingBottom: 13 },
});
