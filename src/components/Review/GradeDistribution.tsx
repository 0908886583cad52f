import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADE_NAMES } from '../../domain/scheduler';
import { useTranslation } from '../../hooks/useTranslation';
import { GRADE_CHART_COLORS } from '../../theme/colors';
import { GRADE_APPEARANCE } from '../../theme/gradeAppearance';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { SurfaceCard } from '../SurfaceCard';

/** `gradeCounts` is indexed by grade. */
export function GradeDistribution({ gradeCounts }: { gradeCounts: number[] }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const grades = GRADE_NAMES.map((name, grade) => ({
    name,
    label: t(`common.grades.${name}`),
    count: gradeCounts[grade],
  }));
  return (
    <SurfaceCard>
      <View aria-hidden style={styles.row}>
        {grades
          .filter(({ count }) => count > 0)
          .map(({ name, count }) => (
            <View
              key={name}
              style={[styles.segment, { flex: count, backgroundColor: GRADE_CHART_COLORS[name] }]}
            />
          ))}
      </View>
      <View style={styles.row}>
        {grades.map(({ name, label, count }) => (
          <View key={name} accessible aria-label={`${label}: ${count}`} style={layout.fill}>
            <AppText
              variant="titleLarge"
              align="center"
              style={{ color: tones[GRADE_APPEARANCE[name].tone].foreground }}
            >
              {count}
            </AppText>
            <AppText
              variant="footnote"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: 4 },
});
