import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendar';
import { checkTypedAnswer, type CardResponse } from '../../domain/cardResponse';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useToday } from '../../store/learnerStore';
import type { CardAttempt } from '../../store/reviewStore';
import { AppText } from '../AppText';
import { AnswerOptions } from '../Question/AnswerOptions';
import { BlankField } from '../Question/BlankField';
import { HintPanel } from '../Question/HintPanel';
import { QuestionPrompt } from '../Question/QuestionPrompt';
import { Flashcard } from './Flashcard';

interface CardFrontProps {
  attempt: CardAttempt;
  onChangeText: (text: string) => void;
  onCardChange: () => void;
  onRespond: (response: CardResponse) => void;
}

export function CardFront({
  attempt,
  onChangeText,
  onCardChange,
  onRespond,
}: CardFrontProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isDense = useIsShortWindow();
  const { card, cardState, hintsUsed, typedText } = attempt;
  const status = cardState.lastReviewedOn
    ? t('review.lastSeen', {
        count: Math.max(0, countDaysBetween(cardState.lastReviewedOn, today)),
      })
    : t('review.newCard');
  return (
    <Flashcard
      card={card}
      onCardChange={onCardChange}
      status={
        <AppText variant="footnote" color="textMuted">
          {status}
        </AppText>
      }
    >
      <QuestionPrompt card={card} isDense={isDense} />
      <HintPanel hints={card.hints} hintsUsed={hintsUsed} />
      {card.options.length > 0 && (
        <AnswerOptions card={card} isDense={isDense} onRespond={onRespond} />
      )}
      {card.type === 'blank' && (
        <BlankField
          hasText={typedText !== ''}
          onChangeText={onChangeText}
          onSubmit={text => onRespond(checkTypedAnswer(card, text))}
        />
      )}
    </Flashcard>
  );
}
