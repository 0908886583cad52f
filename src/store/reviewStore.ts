import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CardResponse } from '../domain/cardResponse';
import type { Language } from '../domain/catalog';
import type { ReviewMode } from '../domain/reviewLog';
import type { Grade } from '../domain/scheduler';
import { getQuota } from '../services/quota';
import { findReviewCard, type ReviewCard } from '../services/reviewCard';
import { setLogFlag } from '../services/reviewLogs';
import type { Services } from '../services/services';
import {
  createAttempt,
  hasSameContent,
  restoreAttempt,
  saveGrade,
  type CardAttempt,
  type GradedAttempt,
} from './cardAttempt';

export type ReviewOptions = {
  /** An `ungraded` review writes no log and uses no quota. */
  mode: ReviewMode | 'ungraded';
  cardIds: string[];
  /** The card of `cardIds[0]`, when it was read ahead. */
  firstCard?: ReviewCard | null;
};

export interface ReviewState {
  /** Null before the first card has loaded. */
  attempt: CardAttempt | null;
  /** Null until `prefetchNextCard` has found a card that can follow `attempt`. */
  nextAttempt: CardAttempt | null;
  gradedAttempts: GradedAttempt[];
  isFinished: boolean;
  isClosedEarly: boolean;
  /** Set while the latest step has failed. */
  retryFailedStep: (() => Promise<void>) | null;
  showNextCard(): Promise<void>;
  prefetchNextCard(): Promise<void>;
  /** Loads the first card, or reloads the current one and skips it if it left the review. */
  refreshCard(): Promise<void>;
  showHint(): void;
  setTypedText(text: string): void;
  revealAnswer(response: CardResponse | null): void;
  gradeCard(grade: Grade): Promise<void>;
  undoGrade(): Promise<void>;
  finishReview(): void;
}

export type ReviewStore = StoreApi<ReviewState>;

export function createReviewStore(
  services: Services,
  { mode, cardIds, firstCard }: ReviewOptions,
  getLanguage: () => Language,
): ReviewStore {
  const { clock } = services;
  let isStepRunning = false;

  /** Finds the first reviewable card from `startIndex`, if the quota has `minQuota` cards left. */
  async function findAttempt(startIndex: number, minQuota = 1): Promise<CardAttempt | null> {
    const hasQuota =
      mode === 'ungraded' || (await getQuota(services)).remainingCardCount >= minQuota;
    for (let cardIndex = startIndex; hasQuota && cardIndex < cardIds.length; cardIndex += 1) {
      const reviewCard = await findReviewCard(services, cardIds[cardIndex], getLanguage());
      if (reviewCard) {
        return createAttempt(reviewCard, cardIndex, clock.getMonotonicMs());
      }
    }
    return null;
  }

  return createStore<ReviewState>((set, get) => {
    /** Ignores `step` while another one runs. Each step is idempotent, so it is safe to retry. */
    async function runStep(step: () => Promise<Partial<ReviewState>>): Promise<void> {
      if (isStepRunning) {
        return;
      }
      isStepRunning = true;
      try {
        set({ retryFailedStep: null, nextAttempt: null, ...(await step()) });
      } catch {
        set({ retryFailedStep: () => runStep(step) });
      } finally {
        isStepRunning = false;
      }
    }

    /** Returns the state that shows the next reviewable card, or ends the review. */
    async function loadNextCard(): Promise<Partial<ReviewState>> {
      const { attempt, nextAttempt } = get();
      const newAttempt = nextAttempt ?? (await findAttempt(attempt ? attempt.cardIndex + 1 : 0));
      return newAttempt
        ? { attempt: { ...newAttempt, startedAtMonotonicMs: clock.getMonotonicMs() } }
        : { isFinished: true };
    }

    function updateUnrevealedAttempt(
      getChanges: (attempt: CardAttempt) => Partial<CardAttempt>,
    ): void {
      const { attempt } = get();
      if (attempt && !attempt.isRevealed) {
        set({ attempt: { ...attempt, ...getChanges(attempt) } });
      }
    }

    return {
      attempt: firstCard ? createAttempt(firstCard, 0, clock.getMonotonicMs()) : null,
      nextAttempt: null,
      gradedAttempts: [],
      isFinished: false,
      isClosedEarly: false,
      retryFailedStep: null,

      showNextCard: () => runStep(loadNextCard),

      async prefetchNextCard() {
        const { attempt } = get();
        if (attempt) {
          // The open card uses the quota too. After a failure, `loadNextCard` reads and reports it.
          const nextAttempt = await findAttempt(attempt.cardIndex + 1, 2).catch(() => null);
          const isSameCardOpen = get().attempt?.card === attempt.card;
          if (isSameCardOpen && !hasSameContent(nextAttempt, get().nextAttempt)) {
            set({ nextAttempt });
          }
        }
      },

      async refreshCard() {
        const { attempt, isFinished, retryFailedStep, showNextCard } = get();
        if (attempt === null) {
          await showNextCard();
        } else if (!isFinished) {
          set({ nextAttempt: null });
          await runStep(async () => {
            const reviewCard = await findReviewCard(services, attempt.card.id, getLanguage());
            return reviewCard
              ? { attempt: { ...(get().attempt ?? attempt), ...reviewCard }, retryFailedStep }
              : loadNextCard();
          });
        }
      },

      showHint: () =>
        updateUnrevealedAttempt(({ card, hintsUsed }) => ({
          hintsUsed: Math.min(hintsUsed + 1, card.hints.length),
        })),

      setTypedText: typedText => updateUnrevealedAttempt(() => ({ typedText })),

      revealAnswer: response => updateUnrevealedAttempt(() => ({ isRevealed: true, response })),

      async gradeCard(grade) {
        const { attempt, gradedAttempts, isFinished } = get();
        if (attempt?.isRevealed && !isFinished && mode !== 'ungraded') {
          await runStep(async () => {
            const gradedAttempt = await saveGrade(services, attempt, grade, mode);
            const nextState = await loadNextCard();
            return { ...nextState, gradedAttempts: [...gradedAttempts, gradedAttempt] };
          });
        }
      },

      async undoGrade() {
        const { gradedAttempts } = get();
        const latest = gradedAttempts.at(-1);
        if (latest) {
          await runStep(async () => {
            await setLogFlag(services, [latest.log], 'isVoided');
            const reviewCard = await findReviewCard(services, latest.log.cardId, getLanguage());
            return {
              gradedAttempts: gradedAttempts.slice(0, -1),
              // A card that was suspended or deleted since its grade does not return.
              ...(reviewCard && {
                attempt: restoreAttempt(reviewCard, latest, clock.getMonotonicMs()),
                isFinished: false,
                isClosedEarly: false,
              }),
            };
          });
        }
      },

      finishReview: () => set({ isFinished: true, isClosedEarly: true, retryFailedStep: null }),
    };
  });
}
