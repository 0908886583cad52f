import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EntranceView } from '../EntranceView';
import { StatusIcon } from '../StatusIcon';
import type { AnswerProps } from './AnswerBadges';

/** Belongs in a screen's footer, whose padding it cancels to reach the edges of the screen. */
export function FeedbackPanel({
  card,
  response: { isCorrect },
  hintsUsed,
  onNext,
}: AnswerProps & { onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const tone = isCorrect ? 'success' : 'danger';
  const backgroundColor = useAppTheme().tones[tone].background;
  const correctTitle = t(hintsUsed > 0 ? 'challenge.run.correctWithHint' : 'question.correct');
  const title = isCorrect ? correctTitle : t('question.incorrect');
  const correction = t('challenge.result.correctAnswer', { answer: card.answer });
  const announcement = isCorrect ? title : `${title}. ${correction}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <EntranceView
      style={[
        styles.panel,
        { backgroundColor, marginBottom: -bottomInset, paddingBottom: bottomInset },
      ]}
    >
      <View style={layout.row}>
        <StatusIcon icon={isCorrect ? Check : X} tone={tone} size={26} />
        <AppText variant="title" color={tone} maxFontSizeMultiplier={1.2} style={layout.fill}>
          {title}
        </AppText>
      </View>
      {!isCorrect && (
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {correction}
        </AppText>
      )}
      <AppText variant="bodySmall" numberOfLines={4} maxFontSizeMultiplier={1.3}>
        {card.explanation}
      </AppText>
      <Button label={t('challenge.run.nextQuestion')} onPress={onNext} style={styles.button} />
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 6,
    marginHorizontal: -SPACING.screenPadding,
    paddingHorizontal: SPACING.screenPadding,
    paddingTop: 18,
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
  },
  button: { marginTop: 8 },
});
