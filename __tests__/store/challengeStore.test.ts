import { getCardState } from '../../src/database/cardStateRepository';
import { listChallengeScores } from '../../src/database/challengeRunRepository';
import { listCardLogs } from '../../src/database/reviewLogRepository';
import { checkOption } from '../../src/domain/cardResponse';
import { listMistakes } from '../../src/domain/challenge';
import { getQuota } from '../../src/services/quota';
import { initializeServices } from '../../src/services/services';
import { createChallengeStore } from '../../src/store/challengeStore';
import { createTestPlatform } from '../support/services';

const CARD_IDS = ['piaget-mcq', 'vygotsky-mcq'];
const CORRECT_INDEX = 2;
const WRONG_INDEX = 0;

/** Starts a run over the two questions in CARD_IDS. */
async function startRun({ isForeground = true } = {}) {
  const platform = await createTestPlatform();
  const services = await initializeServices(platform);
  platform.lifecycle.setForeground(isForeground);
  const { getState } = createChallengeStore(
    services,
    { subjectIds: ['psychology'], difficulty: 1, mode: 'mcq' },
    'en',
  );
  await getState().showNextQuestion();
  return {
    ...platform,
    services,
    getState,
    selectOption: index => getState().submitResponse(checkOption(getState().question.card, index)),
    listLogs: () => listCardLogs(services.database, CARD_IDS),
    listScores: () => listChallengeScores(services.database, '2027-03-02'),
    getCardState: () => getCardState(services.database, getState().question.card.id),
    advanceCountdown(durationMs) {
      platform.clock.advanceTime(durationMs);
      return getState().updateCountdown();
    },
  };
}

describe('answers', () => {
  it('stores the log and the score after each answer', async () => {
    const run = await startRun();
    await run.advanceCountdown(4000);

    await run.selectOption(WRONG_INDEX);

    expect(await run.listLogs()).toMatchObject([
      { mode: 'challenge', grade: 0, correct: false, msTaken: 4000 },
    ]);
    expect(await run.listScores()).toEqual([{ answeredCount: 1, correctCount: 0 }]);
  });

  it('changes neither the schedule nor the card quota', async () => {
    const run = await startRun();

    await run.selectOption(CORRECT_INDEX);

    expect((await run.getCardState()).dueAt).toBeNull();
    expect((await getQuota(run.services)).cardsUsed).toBe(0);
  });

  it('ignores a second response to one question', async () => {
    const run = await startRun();

    await Promise.all([run.selectOption(WRONG_INDEX), run.selectOption(CORRECT_INDEX)]);

    expect(await run.listScores()).toEqual([{ answeredCount: 1, correctCount: 0 }]);
  });

  it('counts a hinted correct answer in the score and as a miss', async () => {
    const run = await startRun();
    run.getState().showHint();

    await run.selectOption(CORRECT_INDEX);

    expect(await run.listScores()).toEqual([{ answeredCount: 1, correctCount: 1 }]);
    expect(listMistakes(run.getState().answers)).toHaveLength(1);
    expect((await run.getCardState()).missCount).toBe(1);
  });

  it.each([
    ['correct', 900, CORRECT_INDEX],
    ['wrong', 1800, WRONG_INDEX],
  ])('shows the feedback of a %s answer for %i ms', async (_, durationMs, optionIndex) => {
    const run = await startRun();
    await run.selectOption(optionIndex);

    await run.advanceCountdown(durationMs - 1);
    expect(run.getState().question.response).not.toBeNull();
    await run.advanceCountdown(1);
    expect(run.getState().question.response).toBeNull();
  });

  it('ends when every question was answered once', async () => {
    const run = await startRun();

    await run.selectOption(CORRECT_INDEX);
    await run.getState().showNextQuestion();
    await run.selectOption(CORRECT_INDEX);
    await run.getState().showNextQuestion();

    expect(run.getState().endReason).toBe('exhausted');
    expect((await run.listLogs()).map(log => log.cardId).sort()).toEqual(CARD_IDS);
  });

  it('sets the weak flag of an added mistake', async () => {
    const run = await startRun();
    await run.selectOption(WRONG_INDEX);

    await run.getState().addToWeak(run.getState().answers);

    expect((await run.getCardState()).isWeak).toBe(true);
  });
});

describe('pause', () => {
  it('excludes paused time from the countdown and from msTaken', async () => {
    const run = await startRun();
    await run.advanceCountdown(5000);
    run.getState().pauseRun();
    await run.advanceCountdown(300_000);
    run.getState().resumeRun();
    await run.advanceCountdown(2000);

    await run.selectOption(CORRECT_INDEX);

    expect(run.getState().remainingSeconds).toBe(53);
    expect(await run.listLogs()).toMatchObject([{ msTaken: 7000 }]);
  });

  it('ignores a response while paused', async () => {
    const run = await startRun();
    run.getState().pauseRun();

    await run.selectOption(CORRECT_INDEX);

    expect(run.getState().answers).toEqual([]);
  });

  it('starts paused when the first question loads in the background', async () => {
    const run = await startRun({ isForeground: false });

    expect(run.getState().status).toBe('paused');
  });
});

describe('storage failures', () => {
  it('reports a failed save, and stores the answer on retry', async () => {
    const run = await startRun();
    run.sqlConnection.failStatements('INTO card_states');
    await run.selectOption(CORRECT_INDEX);
    expect(run.getState().hasSaveFailed).toBe(true);

    run.sqlConnection.failStatements(null);
    await run.getState().saveAnswers();

    expect(run.getState().hasSaveFailed).toBe(false);
    expect(await run.listLogs()).toHaveLength(1);
  });

  it('stops the countdown until a failed question has loaded', async () => {
    const run = await startRun();
    await run.selectOption(CORRECT_INDEX);
    run.sqlConnection.failStatements('card_texts');
    await run.getState().showNextQuestion();
    await run.advanceCountdown(90_000);
    expect(run.getState().status).toBe('loadFailed');

    run.sqlConnection.failStatements(null);
    await run.getState().showNextQuestion();

    expect(run.getState()).toMatchObject({ status: 'running', remainingSeconds: 60 });
    expect(await run.listScores()).toHaveLength(1);
  });
});

describe('edge case: timer', () => {
  it('counts a response at 59.9 s', async () => {
    const run = await startRun();
    await run.advanceCountdown(59_900);

    await run.selectOption(CORRECT_INDEX);

    expect(await run.listScores()).toEqual([{ answeredCount: 1, correctCount: 1 }]);
  });

  it('ignores a response at 60.1 s that precedes the countdown update', async () => {
    const run = await startRun();
    await run.advanceCountdown(59_900);
    run.clock.advanceTime(200);

    await run.selectOption(CORRECT_INDEX);

    expect(await run.listLogs()).toEqual([]);
    expect(await run.listScores()).toEqual([{ answeredCount: 0, correctCount: 0 }]);
  });
});

describe('edge case: clock change', () => {
  it('ends the challenge after 60 s when the clock is set back an hour', async () => {
    const run = await startRun();
    run.clock.setTime('2027-03-02T07:30:00+09:00');

    await run.advanceCountdown(59_999);
    expect(run.getState().endReason).toBeNull();
    await run.advanceCountdown(1);
    expect(run.getState().endReason).toBe('expired');
  });

  it('logs the real duration of a challenge answer', async () => {
    const run = await startRun();
    run.clock.setTime('2027-03-02T07:30:00+09:00');
    await run.advanceCountdown(3000);

    await run.selectOption(CORRECT_INDEX);

    expect(await run.listLogs()).toMatchObject([{ msTaken: 3000 }]);
  });
});
