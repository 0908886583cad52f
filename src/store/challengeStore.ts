import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CardResponse } from '../domain/cardResponse';
import type { Language } from '../domain/catalog';
import {
  CHALLENGE_DURATION_SECONDS,
  getFeedbackDurationMs,
  type ChallengeAnswer,
  type ChallengeEndReason,
  type ChallengeQuestion,
} from '../domain/challenge';
import {
  calculateRemainingMs,
  createPausedCountdown,
  pauseCountdown,
  resumeCountdown,
} from '../domain/countdown';
import type { ChallengeSetup } from '../domain/syncRecord';
import {
  loadQuestion,
  startChallenge,
  type StartedChallenge,
  type StartRefusal,
} from '../services/challenge';
import { createChallengeWriter } from '../services/challengeWriter';
import { setLogFlag } from '../services/reviewLogs';
import type { Services } from '../services/services';

const MS_PER_SECOND = 1000;

type ChallengeStatus = 'loading' | 'loadFailed' | 'running' | 'paused' | 'ended' | StartRefusal;

export interface ChallengeState {
  /** The countdown advances only while this is `running`. */
  status: ChallengeStatus;
  endReason: ChallengeEndReason | null;
  remainingSeconds: number;
  /** Null before the first question has loaded. */
  question: ChallengeQuestion | null;
  typedText: string;
  answers: ChallengeAnswer[];
  previousBestScore: number;
  hasSaveFailed: boolean;
  /** The first call starts the run. After `loadFailed`, a call retries. */
  showNextQuestion(): Promise<void>;
  showHint(): void;
  setTypedText(text: string): void;
  submitResponse(response: CardResponse): Promise<void>;
  /** Reads the clock, and ends the run or the answer's feedback when its time has elapsed. */
  updateCountdown(): Promise<void>;
  pauseRun(): void;
  resumeRun(): void;
  quitRun(): void;
  saveAnswers(): Promise<void>;
  /** Rejects when the flags were not stored. */
  addToWeak(answers: ChallengeAnswer[]): Promise<void>;
}

export function createChallengeStore(
  services: Services,
  setup: ChallengeSetup,
  language: Language,
): StoreApi<ChallengeState> {
  const { clock, lifecycle } = services;
  const writeChallenge = createChallengeWriter(services);
  let challenge: StartedChallenge | null = null;
  let countdown = createPausedCountdown(CHALLENGE_DURATION_SECONDS * MS_PER_SECOND);
  // When the question or its feedback appeared, in countdown time, so that pauses are excluded.
  let shownAtRemainingMs = countdown.remainingMs;
  let isQuestionLoading = false;

  const getRemainingMs = (): number => calculateRemainingMs(countdown, clock.getMonotonicMs());

  return createStore<ChallengeState>((set, get) => {
    function setStatus(status: ChallengeStatus, changes: Partial<ChallengeState> = {}): void {
      if (get().status !== 'ended') {
        const applyStatus = status === 'running' ? resumeCountdown : pauseCountdown;
        countdown = applyStatus(countdown, clock.getMonotonicMs());
        set({ ...changes, status });
      }
    }

    async function loadNextQuestion(): Promise<void> {
      const start = challenge ?? (await startChallenge(services, setup));
      if (start.status !== 'started') {
        setStatus(start.status);
        return;
      }
      challenge = start;
      const cardId = start.cardIds.at(get().answers.length);
      if (cardId === undefined) {
        setStatus('ended', { endReason: 'exhausted' });
        return;
      }
      const question = await loadQuestion(services, cardId, language);
      const isPaused = get().status === 'paused' || !lifecycle.isForeground();
      shownAtRemainingMs = getRemainingMs();
      setStatus(isPaused ? 'paused' : 'running', {
        question,
        typedText: '',
        previousBestScore: start.previousBestScore,
      });
    }

    async function writeAnswers(): Promise<void> {
      if (challenge) {
        await writeChallenge(challenge, get().answers);
        set({ hasSaveFailed: false });
      }
    }

    /** Reads the clock, because a response can arrive between the expiry and the next update. */
    function findOpenQuestion(): ChallengeQuestion | null {
      const { status, question } = get();
      return status === 'running' && !question?.response && getRemainingMs() > 0 ? question : null;
    }

    return {
      status: 'loading',
      endReason: null,
      remainingSeconds: CHALLENGE_DURATION_SECONDS,
      question: null,
      typedText: '',
      answers: [],
      previousBestScore: 0,
      hasSaveFailed: false,

      async showNextQuestion() {
        if (isQuestionLoading || get().question?.response === null) {
          return;
        }
        isQuestionLoading = true;
        try {
          await loadNextQuestion();
        } catch {
          setStatus('loadFailed');
        } finally {
          isQuestionLoading = false;
        }
      },

      showHint() {
        const question = findOpenQuestion();
        if (question && question.hintsUsed < question.card.hints.length) {
          set({ question: { ...question, hintsUsed: question.hintsUsed + 1 } });
        }
      },

      setTypedText: typedText => set({ typedText }),

      async submitResponse(response) {
        const question = findOpenQuestion();
        if (question) {
          const answer = { ...question, response, msTaken: shownAtRemainingMs - getRemainingMs() };
          shownAtRemainingMs = getRemainingMs();
          set({ question: answer, answers: [...get().answers, answer] });
          await get().saveAnswers();
        }
      },

      async updateCountdown() {
        const remainingMs = getRemainingMs();
        const remainingSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
        const response = get().question?.response;
        if (remainingSeconds !== get().remainingSeconds) {
          set({ remainingSeconds });
        }
        if (remainingMs === 0) {
          setStatus('ended', { endReason: 'expired' });
        } else if (
          response &&
          shownAtRemainingMs - remainingMs >= getFeedbackDurationMs(response)
        ) {
          await get().showNextQuestion();
        }
      },

      pauseRun() {
        if (get().status === 'running') {
          setStatus('paused');
        }
      },

      resumeRun() {
        if (get().status === 'paused') {
          setStatus('running');
        }
      },

      quitRun: () => setStatus('ended', { endReason: 'quit' }),

      saveAnswers: () => writeAnswers().catch(() => set({ hasSaveFailed: true })),

      async addToWeak(answers) {
        await writeAnswers();
        const logs = answers.map(({ id, card }) => ({ id, cardId: card.id }));
        await setLogFlag(services, logs, 'isMarkedWeak');
      },
    };
  });
}
