import { Mutex } from 'async-mutex';
import { calculateScore, type ChallengeAnswer } from '../domain/challenge';
import { recordChallengeAnswer, saveChallengeScore, type StartedChallenge } from './challenge';
import type { Services } from './services';

/** Takes all `answers` of the run so far, and stores those not yet stored and the score. */
type ChallengeWriter = (challenge: StartedChallenge, answers: ChallengeAnswer[]) => Promise<void>;

/** Creates the writer of one run. Each call also retries the answers of a failed earlier call. */
export function createChallengeWriter(services: Services): ChallengeWriter {
  const writeMutex = new Mutex();
  let savedAnswerCount = 0;
  return (challenge, answers) =>
    writeMutex.runExclusive(async () => {
      for (const answer of answers.slice(savedAnswerCount)) {
        await recordChallengeAnswer(services, answer);
        savedAnswerCount += 1;
      }
      await saveChallengeScore(services, challenge, calculateScore(answers));
    });
}
