import { matchBlankAnswer } from './answerMatcher';
import type { Card } from './catalog';

/** The learner's answer to an `mcq`, `compare` or `blank` card. */
export interface CardResponse {
  text: string;
  /** Index into the card's unshuffled `options`; null for a typed answer. */
  optionIndex: number | null;
  isCorrect: boolean;
}

export function checkOption(card: Card, optionIndex: number): CardResponse {
  return {
    text: card.options[optionIndex],
    optionIndex,
    isCorrect: optionIndex === card.correctIndex,
  };
}

export function checkTypedAnswer(card: Card, input: string): CardResponse {
  return {
    text: input.trim(),
    optionIndex: null,
    isCorrect: matchBlankAnswer(input, card.blankAnswers),
  };
}
