import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { checkTypedAnswer } from '../../domain/cardResponse';
import type { ChallengeQuestion } from '../../domain/challenge';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { useTranslation } from '../../hooks/useTranslation';
import type { ChallengeState } from '../../store/challengeStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { EntranceView } from '../EntranceView';
import { AnswerOptions } from '../Question/AnswerOptions';
import { BlankField } from '../Question/BlankField';
import { ComparisonOptions } from '../Question/ComparisonOptions';
import { HintPanel } from '../Question/HintPanel';
import { QuestionPrompt } from '../Question/QuestionPrompt';
import { ScreenScroll } from '../Screen';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';
import { TapGuard } from '../TapGuard';
import { AnswerBadges } from './AnswerBadges';

// A longer prompt does not fit above the keyboard or the options at the regular size.
const MAX_REGULAR_PROMPT_LENGTH = 110;

export interface QuestionProps {
  challenge: ChallengeState;
  question: ChallengeQuestion;
}

/** Give each question its own `key`, so that it starts at the top, shuffled and empty. */
export function QuestionView({ challenge, question }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { card, hintsUsed, response } = question;
  const { answers, submitResponse } = challenge;
  const isDense = useIsShortWindow();
  const isPromptTooLong = card.prompt.length > MAX_REGULAR_PROMPT_LENGTH;
  // A hint appears above the options, so only a typed answer needs the end kept in view.
  const scrollRef = useScrollToEnd(card.type === 'blank' ? hintsUsed : 0);
  const optionProps = { card, response, onRespond: submitResponse };
  useEffect(() => AccessibilityInfo.announceForAccessibility(card.prompt), [card.prompt]);

  return (
    <ScreenScroll ref={scrollRef}>
      <EntranceView entrance="fromRight" style={layout.grow}>
        <SurfaceCard variant={isDense ? 'regular' : 'large'} style={layout.grow}>
          <View style={layout.spreadRow}>
            <SubjectBadge subjectId={card.subjectId} />
            <AppText variant="footnote" color="textMuted">
              {t('challenge.run.questionNumber', { number: answers.length + (response ? 0 : 1) })}
            </AppText>
          </View>
          <QuestionPrompt card={card} isDense={isDense || isPromptTooLong} />
          <HintPanel hints={card.hints} hintsUsed={response ? 0 : hintsUsed} />
          {card.type === 'blank' &&
            (response ? (
              <AnswerBadges card={card} response={response} hintsUsed={hintsUsed} />
            ) : (
              <BlankField
                autoFocus
                hasText={challenge.typedText !== ''}
                onChangeText={challenge.setTypedText}
                onSubmit={text => submitResponse(checkTypedAnswer(card, text))}
              />
            ))}
        </SurfaceCard>
      </EntranceView>
      {card.type !== 'blank' && (
        <TapGuard>
          {card.type === 'compare' ? (
            <ComparisonOptions {...optionProps} optionKeyTerms={question.optionKeyTerms} />
          ) : (
            <AnswerOptions {...optionProps} isDense={isDense} />
          )}
        </TapGuard>
      )}
    </ScreenScroll>
  );
}
