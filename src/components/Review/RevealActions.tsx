import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { checkTypedAnswer, type CardResponse } from '../../domain/cardResponse';
import { useTranslation } from '../../hooks/useTranslation';
import type { CardAttempt } from '../../store/cardAttempt';
import { AppText } from '../AppText';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface RevealActionsProps extends Pick<CardAttempt, 'card' | 'hintsUsed' | 'typedText'> {
  onShowHint: () => void;
  onReveal: (response: CardResponse | null) => void;
}

export function RevealActions({
  card,
  hintsUsed,
  typedText,
  onShowHint,
  onReveal,
}: RevealActionsProps): ReactElement {
  const { t } = useTranslation();
  const hintButton: ButtonProps = {
    icon: Lightbulb,
    label: t(hintsUsed === 0 ? 'review.hint' : 'review.nextHint'),
    isDisabled: hintsUsed === card.hints.length,
    onPress: onShowHint,
  };
  const revealButton: ButtonProps =
    typedText.trim() === ''
      ? { label: t('review.showAnswer'), onPress: () => onReveal(null) }
      : {
          label: t('question.checkAnswer'),
          onPress: () => onReveal(checkTypedAnswer(card, typedText)),
        };
  return (
    <>
      {hintsUsed > 0 && (
        <AppText variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {t('review.hintCap')}
        </AppText>
      )}
      <ButtonRow secondary={card.hints.length > 0 ? hintButton : null} primary={revealButton} />
    </>
  );
}
