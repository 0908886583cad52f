import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getCard } from '../database/cardRepository';
import { getCardState } from '../database/cardStateRepository';
import type { CardResponse } from '../domain/cardResponse';
import type { CardState } from '../domain/cardState';
import type { Card, Language } from '../domain/catalog';
import type { ReviewMode } from '../domain/reviewLog';
import type { GradedCard } from '../domain/reviewSummary';
import { getNextSchedule, type Grade } from '../domain/scheduler';
import { getQuota } from '../services/quota';
import { recordAnswer, setLogFlag } from '../services/reviewLogs';
import type { Services } from '../services/services';

export type ReviewOptions = {
  /** An `ungraded` review writes no log and uses no quota. */
  mode: ReviewMode | 'ungraded';
  cardIds: string[];
};

/** One showing of a card. Its `id` becomes the id of the log. */
export interface CardAttempt {
  id: string;
  cardIndex: number;
  card: Card;
  cardState: CardState;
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
  /** Set while the latest step has failed. */
  retryFailedStep: (() => Promise<void>) | null;
  showNextCard(): Promise<void>;
  showHint(): void;
  setTypedText(text: string): void;
  revealAnswer(response: CardResponse | null): void;
  gradeCard(grade: Grade): Promise<void>;
  undoGrade(): Promise<void>;
  finishReview(): void;
}

export function createReviewStore(
  services: Services,
  { mode, cardIds }: ReviewOptions,
  language: Language,
): StoreApi<ReviewState> {
  const { database, clock } = services;
  let isStepRunning = false;

  /** Returns the state that shows the card at `cardIndex`, or that ends the review. */
  async function loadCardAt(cardIndex: number): Promise<Partial<ReviewState>> {
    if (cardIndex === cardIds.length) {
      return { isFinished: true };
    }
    const [card, cardState, quota] = await Promise.all([
      getCard(database, cardIds[cardIndex], language),
      getCardState(database, cardIds[cardIndex]),
      getQuota(services),
    ]);
    if (mode !== 'ungraded' && quota.remainingCardCount === 0) {
      return { isFinished: true };
    }
    return {
      attempt: {
        id: createUuid(),
        cardIndex,
        card,
        cardState,
        startedAtMonotonicMs: clock.getMonotonicMs(),
        hintsUsed: 0,
        typedText: '',
        isRevealed: false,
        isRestored: false,
        response: null,
      },
    };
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
        set({ ...(await step()), retryFailedStep: null });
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
      retryFailedStep: null,

      showNextCard() {
        const { attempt } = get();
        return runStep(() => loadCardAt(attempt ? attempt.cardIndex + 1 : 0));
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
            const nextState = await loadCardAt(attempt.cardIndex + 1);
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
            };
          });
        }
      },

      finishReview: () => set({ isFinished: true, retryFailedStep: null }),
    };
  });
}
