import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { calculateAccuracy } from '../../domain/answerTotals';
import { calculateScore, type ChallengeAnswer } from '../../domain/challenge';
import type { ChallengeSetup } from '../../domain/syncRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { describeChallengeSetup } from '../../i18n/challengeDescriptions';
import { DARK_COLORS } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';
import { SurfaceCard } from '../SurfaceCard';

interface ScoreCardProps {
  setup: ChallengeSetup;
  answers: ChallengeAnswer[];
  previousBestScore: number;
}

function AnswerSequence({ answers }: { answers: ChallengeAnswer[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.sequence}>
      {answers.map(({ id, response: { isCorrect } }) => (
        <View key={id} style={[layout.center, styles.mark, !isCorrect && styles.wrongMark]}>
          {isCorrect ? (
            <Check size={13} strokeWidth={3} color={colors.textOnInverse} />
          ) : (
            <X size={13} strokeWidth={3} color={colors.surfaceInverse} />
          )}
        </View>
      ))}
    </View>
  );
}

export function ScoreCard({ setup, answers, previousBestScore }: ScoreCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();
  const score = calculateScore(answers);
  const accuracy = calculateAccuracy({ ...score, answerCount: score.answeredCount });
  const scoreLabel = t('challenge.result.score', score);
  const bestScore = Math.max(score.correctCount, previousBestScore);
  const isNewBest = bestScore > previousBestScore;
  const bestScoreColor = isNewBest ? 'accent' : 'textOnInverseMuted';
  useEffect(() => AccessibilityInfo.announceForAccessibility(scoreLabel), [scoreLabel]);

  return (
    <SurfaceCard variant="hero">
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="footnote" color="textOnInverseMuted" maxFontSizeMultiplier={1.3}>
            {describeChallengeSetup(t, setup)}
          </AppText>
          <View accessible role="heading" aria-label={scoreLabel} style={styles.score}>
            <AppText variant="display" color="textOnInverse">
              {score.correctCount}
            </AppText>
            <AppText variant="heading" color="textOnInverse">
              {t('challenge.result.scoreUnit', score)}
            </AppText>
          </View>
        </View>
        {accuracy !== null && (
          <ProgressRing size={80} thickness={8} tone="inverse" ratio={accuracy}>
            <AppText variant="heading" color="textOnInverse" maxFontSizeMultiplier={1.2}>
              {formatPercent(accuracy)}
            </AppText>
          </ProgressRing>
        )}
      </View>
      <AnswerSequence answers={answers} />
      {bestScore > 0 && (
        <View style={layout.row}>
          <Trophy size={16} color={colors[bestScoreColor]} />
          <AppText variant="footnote" weight="bold" color={bestScoreColor} style={layout.fill}>
            {isNewBest ? t('challenge.result.newBest') : t('challenge.result.best', { bestScore })}
          </AppText>
        </View>
      )}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  sequence: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  mark: { width: 22, height: 24, borderRadius: RADII.small, backgroundColor: colors.trackInverse },
  // The card is dark in both themes.
  wrongMark: { backgroundColor: DARK_COLORS.danger },
}));
