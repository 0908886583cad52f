import { v4 as createUuid } from 'uuid';
import { getCard } from '../database/cardRepository';
import { listQuestionCandidates } from '../database/challengeQuestionRepository';
import { getBestScore } from '../database/challengeRunRepository';
import { findTheory } from '../database/theoryRepository';
import type { Language } from '../domain/catalog';
import {
  orderQuestionIds,
  type ChallengeAnswer,
  type ChallengeQuestion,
  type ChallengeScore,
} from '../domain/challenge';
import { GRADE } from '../domain/scheduler';
import type { ChallengeRun, ChallengeSetup } from '../domain/syncRecord';
import { getTimestamp, getToday } from './localTime';
import { getQuota } from './quota';
import { saveRecords } from './records';
import { recordAnswer } from './reviewLogs';
import type { Services } from './services';

export interface StartedChallenge {
  status: 'started';
  runId: string;
  run: Omit<ChallengeRun, keyof ChallengeScore>;
  cardIds: string[];
  previousBestScore: number;
}

export type StartRefusal = 'quotaReached' | 'noQuestions';

export function saveChallengeScore(
  services: Services,
  { runId, run }: StartedChallenge,
  score: ChallengeScore,
): Promise<void> {
  return saveRecords(services, [{ kind: 'challengeRun', key: runId, value: { ...run, ...score } }]);
}

/** Stores the run, which uses one start of the quota. A refused start uses none. */
export async function startChallenge(
  services: Services,
  setup: ChallengeSetup,
): Promise<StartedChallenge | { status: StartRefusal }> {
  const { database, clock } = services;
  const [quota, candidates, previousBestScore] = await Promise.all([
    getQuota(services),
    listQuestionCandidates(database, setup),
    getBestScore(database, setup),
  ]);
  if (quota.remainingChallengeCount === 0) {
    return { status: 'quotaReached' };
  }
  if (candidates.length === 0) {
    return { status: 'noQuestions' };
  }
  const challenge: StartedChallenge = {
    status: 'started',
    runId: createUuid(),
    run: { ...setup, startedAt: getTimestamp(clock), localDate: getToday(clock) },
    cardIds: orderQuestionIds(candidates, setup.difficulty),
    previousBestScore,
  };
  await services.settings.updateSettings({ challengeSetup: setup });
  await saveChallengeScore(services, challenge, { answeredCount: 0, correctCount: 0 });
  return challenge;
}

export async function loadQuestion(
  { database }: Services,
  cardId: string,
  language: Language,
): Promise<ChallengeQuestion> {
  const card = await getCard(database, cardId, language);
  const { theoryId, compareTheoryId } = card;
  const optionTheoryIds = theoryId && compareTheoryId ? [theoryId, compareTheoryId] : [];
  const theories = await Promise.all(optionTheoryIds.map(id => findTheory(database, id, language)));
  return {
    id: createUuid(),
    card,
    optionKeyTerms: theories.map(theory => theory?.keyPoints.map(({ term }) => term) ?? []),
    hintsUsed: 0,
    response: null,
  };
}

export async function recordChallengeAnswer(
  services: Services,
  { id, card, response, hintsUsed, msTaken }: ChallengeAnswer,
): Promise<void> {
  await recordAnswer(services, {
    id,
    cardId: card.id,
    grade: response.isCorrect ? GRADE.knewIt : GRADE.dontKnow,
    mode: 'challenge',
    correct: response.isCorrect,
    hintsUsed,
    msTaken,
  });
}
