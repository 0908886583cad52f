import { useState } from 'react';
import { Keyboard } from 'react-native';
import { CARD_SIDES, findCardProblem } from '../domain/ownCard';
import type { OwnCard } from '../domain/syncRecord';

export interface OwnCardForm {
  card: OwnCard;
  initialCard: OwnCard;
  /** Changes with each reset. The uncontrolled fields use it as their key. */
  resetCount: number;
  areErrorsShown: boolean;
  hasTextChanges: boolean;
  updateCard(changes: Partial<OwnCard>): void;
  /** Calls `onValid`, or else shows the errors. */
  submitCard(onValid: (card: OwnCard) => void): void;
  /** Restores the initial text and keeps the selected subject. */
  resetText(): void;
}

export function useOwnCardForm(initialCard: OwnCard): OwnCardForm {
  const [card, setCard] = useState(initialCard);
  const [resetCount, setResetCount] = useState(0);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const showErrors = (): void => {
    // On a small phone the keyboard would cover the field that has the error.
    Keyboard.dismiss();
    setAreErrorsShown(true);
  };
  return {
    card,
    initialCard,
    resetCount,
    areErrorsShown,
    hasTextChanges: CARD_SIDES.some(side => card[side].trim() !== initialCard[side]),
    updateCard: changes => setCard(current => ({ ...current, ...changes })),
    submitCard: onValid => (findCardProblem(card) ? showErrors() : onValid(card)),
    resetText() {
      setCard(({ subjectId }) => ({ ...initialCard, subjectId }));
      setAreErrorsShown(false);
      setResetCount(count => count + 1);
    },
  };
}
