import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { checkTypedAnswer } from '../../domain/cardResponse';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TapGuard } from '../TapGuard';
import { FeedbackPanel } from './FeedbackPanel';
import type { QuestionProps } from './QuestionView';
import { SaveFailureBanner } from '../SaveFailureBanner';

function QuestionActions({ challenge, question }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { card, hintsUsed } = question;
  const { typedText } = challenge;
  const isBlank = card.type === 'blank';
  const firstHintKey = isBlank ? 'review.hint' : 'challenge.run.showHint';
  const hintButton = {
    icon: Lightbulb,
    label: t(hintsUsed === 0 ? firstHintKey : 'review.nextHint'),
    isDisabled: hintsUsed === card.hints.length,
    onPress: challenge.showHint,
  };
  if (!isBlank) {
    return <Button variant="text" {...hintButton} />;
  }
  return (
    <ButtonRow
      secondary={hintButton}
      primary={{
        label: t(typedText.trim() === '' ? 'challenge.run.pass' : 'question.checkAnswer'),
        onPress: () => challenge.submitResponse(checkTypedAnswer(card, typedText)),
      }}
    />
  );
}

export function QuestionFooter({ challenge, question }: QuestionProps): ReactElement {
  const { id, card, hintsUsed, response } = question;
  return (
    <TapGuard key={`${id}:${response !== null}`} style={layout.stack}>
      {challenge.hasSaveFailed && <SaveFailureBanner onRetry={challenge.saveAnswers} />}
      {response ? (
        <FeedbackPanel
          card={card}
          response={response}
          hintsUsed={hintsUsed}
          onNext={challenge.showNextQuestion}
        />
      ) : (
        <QuestionActions challenge={challenge} question={question} />
      )}
    </TapGuard>
  );
}
