import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Theory } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import type { TheoryDetail } from '../../services/theories';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';

const STUDY_WORDS_PER_MINUTE = 100;

function estimateReadingMinutes({ summary, keyPoints, classroomApplication }: Theory): number {
  const text = [summary, classroomApplication, ...keyPoints.map(keyPoint => keyPoint.detail)].join(
    ' ',
  );
  return Math.ceil(text.split(' ').length / STUDY_WORDS_PER_MINUTE);
}

interface TheoryArticleProps {
  theory: TheoryDetail;
  onOpenTheory: (theoryId: string) => void;
}

export function TheoryArticle({ theory, onOpenTheory }: TheoryArticleProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SurfaceCard variant="large" style={styles.card}>
      <View style={styles.introduction}>
        <View style={layout.spreadRow}>
          <SubjectBadge subjectId={theory.subjectId} />
          <AppText variant="footnote" color="textMuted">
            {t('theory.metadata', {
              level: theory.difficulty,
              minutes: estimateReadingMinutes(theory),
            })}
          </AppText>
        </View>
        <AppText role="heading" variant="titleLarge">
          {theory.title}
        </AppText>
        <AppText color="textMuted">{theory.summary}</AppText>
      </View>
      <Divider />
      <SectionHeader isInsideCard title={t('theory.keyPoints')} />
      {theory.keyPoints.map((keyPoint, index) => (
        <View key={index} accessible style={styles.keyPoint}>
          <View style={[layout.center, styles.number]}>
            <AppText
              variant="footnote"
              weight="bold"
              color="textOnAccent"
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </AppText>
          </View>
          <View style={styles.keyPointText}>
            <AppText variant="label">{keyPoint.term}</AppText>
            <AppText variant="bodySmall" color="textMuted">
              {keyPoint.detail}
            </AppText>
          </View>
        </View>
      ))}
      {theory.classroomApplication !== '' && (
        <View style={styles.introduction}>
          <SectionHeader title={t('theory.classroomApplication')} />
          <AppText variant="bodySmall" color="textMuted">
            {theory.classroomApplication}
          </AppText>
        </View>
      )}
      {theory.comparedTheories.map(({ id, title }) => (
        <ListRow
          key={id}
          isFilled
          icon={ArrowLeftRight}
          title={title}
          subtitle={t('theory.confusedWith')}
          onPress={() => onOpenTheory(id)}
        />
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1, gap: 18 },
  introduction: { gap: 10 },
  keyPoint: { flexDirection: 'row', gap: 12 },
  number: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.accent },
  keyPointText: { flex: 1, gap: 2, paddingTop: 3 },
}));
