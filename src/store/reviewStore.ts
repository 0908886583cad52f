import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CardResponse } from '../domain/cardResponse';
import type { Language } from '../domain/catalog';
import type { ReviewMode } from '../domain/reviewLog';
import type { GradedCard } from '../domain/reviewSummary';
import { getNextSchedule, type Grade } from '../domain/scheduler';
import { getQuota } from '../services/quota';
import { findReviewCard, type ReviewCard } from '../services/reviewCard';
import { recordAnswer, setLogFlag } from '../services/reviewLogs';
import type { Services } from '../services/services';

export type ReviewOptions = {
  /** An `ungraded` review writes no log and uses no quota. */
  mode: ReviewMode | 'ungraded';
  cardIds: string[];
};

/** One showing of a card. Its `id` becomes the id of the log. */
export interface CardAttempt extends ReviewCard {
  id: string;
  cardIndex: number;
  startedAtMonotonicMs: number;
  hintsUsed: number;
  typedText: string;
  isRevealed: boolean;
  /** True when undo brought the card back. */
  isRestored: boolean;
  response: CardResponse | null;
}

interface GradedAttempt extends GradedCard {
  attempt: CardAttempt;
}

export interface ReviewState {
  /** Null before the first card has loaded. */
  attempt: CardAttempt | null;
  gradedAttempts: GradedAttempt[];
  isFinished: boolean;
  isClosedEarly: boolean;
  /** Set while the latest step has failed. */
  retryFailedStep: (() => Promise<void>) | null;
  showNextCard(): Promise<void>;
  /** Loads the first card, or reloads the current one and skips it if it left the review. */
  refreshCard(): Promise<void>;
  showHint(): void;
  setTypedText(text: string): void;
  revealAnswer(response: CardResponse | null): void;
  gradeCard(grade: Grade): Promise<void>;
  undoGrade(): Promise<void>;
  finishReview(): void;
}

function createAttempt(
  reviewCard: ReviewCard,
  cardIndex: number,
  startedAtMonotonicMs: number,
): CardAttempt {
  return {
    ...reviewCard,
    id: createUuid(),
    cardIndex,
    startedAtMonotonicMs,
    hintsUsed: 0,
    typedText: '',
    isRevealed: false,
    isRestored: false,
    response: null,
  };
}

export function createReviewStore(
  services: Services,
  { mode, cardIds }: ReviewOptions,
  getLanguage: () => Language,
): StoreApi<ReviewState> {
  const { clock } = services;
  let isStepRunning = false;

  /** Returns the state that shows the first reviewable card from `startIndex`, or ends the review. */
  async function loadCardFrom(startIndex: number): Promise<Partial<ReviewState>> {
    const hasQuota = mode === 'ungraded' || (await getQuota(services)).remainingCardCount > 0;
    for (let cardIndex = startIndex; hasQuota && cardIndex < cardIds.length; cardIndex += 1) {
      const reviewCard = await findReviewCard(services, cardIds[cardIndex], getLanguage());
      if (reviewCard) {
        return { attempt: createAttempt(reviewCard, cardIndex, clock.getMonotonicMs()) };
      }
    }
    return { isFinished: true };
  }

  async function saveGrade(
    attempt: CardAttempt,
    grade: Grade,
    logMode: ReviewMode,
  ): Promise<GradedAttempt> {
    const log = await recordAnswer(services, {
      id: attempt.id,
      cardId: attempt.card.id,
      grade,
      mode: logMode,
      correct: attempt.response?.isCorrect ?? null,
      hintsUsed: attempt.hintsUsed,
      msTaken: clock.getMonotonicMs() - attempt.startedAtMonotonicMs,
    });
    const { dueAt } = getNextSchedule(attempt.cardState, log.grade, log.localDate);
    return { attempt, log, dueAt };
  }

  return createStore<ReviewState>((set, get) => {
    /** Ignores `step` while another one runs. Each step is idempotent, so it is safe to retry. */
    async function runStep(step: () => Promise<Partial<ReviewState>>): Promise<void> {
      if (isStepRunning) {
        return;
      }
      isStepRunning = true;
      try {
        set({ retryFailedStep: null, ...(await step()) });
      } catch {
        set({ retryFailedStep: () => runStep(step) });
      } finally {
        isStepRunning = false;
      }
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
      attempt: null,
      gradedAttempts: [],
      isFinished: false,
      isClosedEarly: false,
      retryFailedStep: null,

      showNextCard() {
        const { attempt } = get();
        return runStep(() => loadCardFrom(attempt ? attempt.cardIndex + 1 : 0));
      },

      async refreshCard() {
        const { attempt, isFinished, retryFailedStep, showNextCard } = get();
        if (attempt === null) {
          await showNextCard();
        } else if (!isFinished) {
          await runStep(async () => {
            const reviewCard = await findReviewCard(services, attempt.card.id, getLanguage());
            return reviewCard
              ? { attempt: { ...(get().attempt ?? attempt), ...reviewCard }, retryFailedStep }
              : loadCardFrom(attempt.cardIndex + 1);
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
            const gradedAttempt = await saveGrade(attempt, grade, mode);
            const nextState = await loadCardFrom(attempt.cardIndex + 1);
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
            // The card returns revealed, with its hints, so that undo cannot lift the grade cap.
            const startedAtMonotonicMs = clock.getMonotonicMs() - latest.log.msTaken;
            return {
              attempt: {
                ...latest.attempt,
                id: createUuid(),
                startedAtMonotonicMs,
                isRestored: true,
              },
              gradedAttempts: gradedAttempts.slice(0, -1),
              isFinished: false,
              isClosedEarly: false,
            };
          });
        }
      },

      finishReview: () => set({ isFinished: true, isClosedEarly: true, retryFailedStep: null }),
    };
  });
}
