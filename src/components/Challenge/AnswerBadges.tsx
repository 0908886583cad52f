import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeAnswer } from '../../domain/challenge';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

export type AnswerProps = Pick<ChallengeAnswer, 'card' | 'response' | 'hintsUsed'>;

interface AnswerBadgeProps {
  icon: LucideIcon;
  tone: 'success' | 'danger';
  text: string;
  accessibilityLabel: string;
}

/** Unlike Badge, it keeps its padding when an answer wraps onto several lines. */
function AnswerBadge({
  icon: Icon,
  tone,
  text,
  accessibilityLabel,
}: AnswerBadgeProps): ReactElement {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={[layout.row, styles.badge, { backgroundColor: background }]}>
      <View>
        <Icon size={14} color={foreground} />
      </View>
      <AppText
        aria-label={accessibilityLabel}
        variant="footnote"
        weight="bold"
        color={tone}
        style={layout.shrink}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The learner's wrong answer, if any, followed by the correct one. */
export function AnswerBadges({ card, response, hintsUsed }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const responseText = response.text || t('challenge.result.noAnswer');
  return (
    <View style={styles.badges}>
      {!response.isCorrect && (
        <AnswerBadge
          icon={X}
          tone="danger"
          text={responseText}
          accessibilityLabel={t('question.yourAnswer', { answer: responseText })}
        />
      )}
      <AnswerBadge
        icon={Check}
        tone="success"
        text={card.answer}
        accessibilityLabel={t('challenge.result.correctAnswer', { answer: card.answer })}
      />
      {hintsUsed > 0 && (
        <Badge
          tone="accentSubtle"
          icon={Lightbulb}
          label={t('review.hintsUsed', { count: hintsUsed })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: { maxWidth: '100%', gap: 5, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 13 },
});
