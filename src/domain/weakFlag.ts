import { isMiss, type ReviewLog } from './reviewLog';
import { GRADE } from './scheduler';

const WEAK_LAPSE_COUNT = 2;
const CHALLENGE_WINDOW_SIZE = 3;
const WEAK_CHALLENGE_MISS_COUNT = 2;
const CLEARING_PASS_COUNT = 2;

interface WeakFlagState {
  isWeak: boolean;
  /** Consecutive self-grades of `knewIt` or better since the flag was last set. */
  consecutivePassCount: number;
  recentChallengeMisses: boolean[];
}

export const INITIAL_WEAK_FLAG_STATE: WeakFlagState = {
  isWeak: false,
  consecutivePassCount: 0,
  recentChallengeMisses: [],
};

function applyChallengeAnswer(state: WeakFlagState, log: ReviewLog): WeakFlagState {
  const recentChallengeMisses = [...state.recentChallengeMisses, isMiss(log)].slice(
    -CHALLENGE_WINDOW_SIZE,
  );
  if (!isMiss(log)) {
    return { ...state, recentChallengeMisses };
  }
  const missCount = recentChallengeMisses.filter(Boolean).length;
  const isWeak = state.isWeak || missCount >= WEAK_CHALLENGE_MISS_COUNT;
  return { isWeak, consecutivePassCount: 0, recentChallengeMisses };
}

function applySelfGrade(state: WeakFlagState, log: ReviewLog, lapses: number): WeakFlagState {
  if (log.grade < GRADE.knewIt) {
    const isWeak = state.isWeak || (isMiss(log) && lapses >= WEAK_LAPSE_COUNT);
    return { ...state, isWeak, consecutivePassCount: 0 };
  }
  const consecutivePassCount = state.consecutivePassCount + 1;
  const isWeak = state.isWeak && consecutivePassCount < CLEARING_PASS_COUNT;
  return { ...state, isWeak, consecutivePassCount };
}

/** `lapses` is the card's lapse count after `log`. */
export function updateWeakFlag(
  state: WeakFlagState,
  log: ReviewLog,
  lapses: number,
): WeakFlagState {
  const nextState =
    log.mode === 'challenge'
      ? applyChallengeAnswer(state, log)
      : applySelfGrade(state, log, lapses);
  return log.isMarkedWeak ? { ...nextState, isWeak: true, consecutivePassCount: 0 } : nextState;
}
