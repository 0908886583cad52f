import { loadQuestion, saveChallengeScore, startChallenge } from '../../src/services/challenge';
import { getQuota } from '../../src/services/quota';
import { saveRecords } from '../../src/services/records';
import { createTestServices } from '../support/services';

function startRun(services, overrides = {}) {
  return startChallenge(services, {
    subjectIds: ['curriculum'],
    difficulty: 1,
    mode: 'mixed',
    ...overrides,
  });
}

async function listQuestionIds(services, overrides = {}) {
  const start = await startRun(services, overrides);
  return start.status === 'started' ? start.cardIds.sort() : [];
}

async function completeRun(services, correctCount, overrides = {}) {
  const start = await startRun(services, overrides);
  if (start.status === 'started') {
    await saveChallengeScore(services, start, { answeredCount: 20, correctCount });
  }
}

async function createServicesAfterFiveFreeStarts() {
  const services = await createTestServices();
  await services.settings.updateSettings({ trialStartedAt: '2027-02-01T00:00:00.000Z' });
  for (let runIndex = 0; runIndex < 5; runIndex += 1) {
    await startRun(services);
  }
  return services;
}

describe('startChallenge', () => {
  it('takes each card of the chosen subjects once, except flashcards', async () => {
    const services = await createTestServices();

    expect(await listQuestionIds(services)).toEqual(['tyler-blank', 'tyler-compare', 'tyler-mcq']);
  });

  it('takes only the cards of the chosen mode', async () => {
    const services = await createTestServices();

    const cardIds = await listQuestionIds(services, { subjectIds: ['psychology'], mode: 'blank' });

    expect(cardIds).toEqual(['piaget-blank', 'vygotsky-blank']);
  });

  it('excludes a suspended card', async () => {
    const services = await createTestServices();
    await saveRecords(services, [{ kind: 'suspension', key: 'tyler-mcq', value: true }]);

    expect(await listQuestionIds(services)).toEqual(['tyler-blank', 'tyler-compare']);
  });

  it('stores the setup for the next run', async () => {
    const services = await createTestServices();

    await startRun(services, { difficulty: 3 });

    expect(services.settings.getState().challengeSetup).toEqual({
      subjectIds: ['curriculum'],
      difficulty: 3,
      mode: 'mixed',
    });
  });

  it('counts a start without answers toward the quota', async () => {
    const services = await createServicesAfterFiveFreeStarts();

    expect((await getQuota(services)).challengesUsed).toBe(5);
  });

  it('refuses the sixth free start of a day', async () => {
    const services = await createServicesAfterFiveFreeStarts();

    expect(await startRun(services)).toEqual({ status: 'quotaReached' });
  });

  it('uses no quota when the setup matches no question', async () => {
    const services = await createTestServices();

    const start = await startRun(services, { subjectIds: ['history'] });

    expect(start).toEqual({ status: 'noQuestions' });
    expect((await getQuota(services)).challengesUsed).toBe(0);
  });

  it('returns the best score of the same mode and difficulty', async () => {
    const services = await createTestServices();
    await completeRun(services, 9);
    await completeRun(services, 4);
    await completeRun(services, 15, { mode: 'mcq' });
    await completeRun(services, 12, { difficulty: 2 });

    expect(await startRun(services)).toMatchObject({ previousBestScore: 9 });
  });
});

describe('loadQuestion', () => {
  it('adds the key terms of both theories to a compare card', async () => {
    const question = await loadQuestion(await createTestServices(), 'tyler-compare', 'en');

    expect(question.optionKeyTerms).toEqual([
      ['alpha', 'beta', 'gamma'],
      ['alpha', 'beta', 'gamma'],
    ]);
  });
});
