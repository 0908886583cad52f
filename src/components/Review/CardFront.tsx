import type { ReactElement } from 'react';
import { checkTypedAnswer, type CardResponse } from '../../domain/cardResponse';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { CardAttempt } from '../../store/reviewStore';
import { AnswerOptions } from '../Question/AnswerOptions';
import { BlankField } from '../Question/BlankField';
import { HintPanel } from '../Question/HintPanel';
import { QuestionPrompt } from '../Question/QuestionPrompt';

interface CardFrontProps {
  attempt: CardAttempt;
  onChangeText: (text: string) => void;
  onRespond: (response: CardResponse) => void;
}

export function CardFront({ attempt, onChangeText, onRespond }: CardFrontProps): ReactElement {
  const isDense = useIsShortWindow();
  const { card, hintsUsed, typedText } = attempt;
  return (
    <>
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
    </>
  );
}
