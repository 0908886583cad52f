import { getCardState } from '../../src/database/cardStateRepository';
import { getTotals } from '../../src/database/hourlyStatisticsRepository';
import { listCardLogs } from '../../src/database/reviewLogRepository';
import { getQuota } from '../../src/services/quota';
import { recordAnswer, setLogFlag } from '../../src/services/reviewLogs';
import { answerChallenge, createAnswer, createTestServices, gradeCard } from '../support/services';

const CARD_ID = 'piaget-flash';
let services;

const getState = () => getCardState(services.database, CARD_ID);
const listLogs = () => listCardLogs(services.database, [CARD_ID]);
const getTodayTotals = () => getTotals(services.database, '2027-03-02', '2027-03-02');

beforeEach(async () => {
  services = await createTestServices();
});

describe('recordAnswer', () => {
  it('acceptance check 2: a perfect grade makes a new card due tomorrow', async () => {
    await gradeCard(services, CARD_ID, 'perfect');

    expect(await getState()).toMatchObject({
      reps: 1,
      intervalDays: 1,
      ef: 2.6,
      dueAt: '2027-03-03',
    });
  });

  it('stores the UTC instant with the local date and hour', async () => {
    await gradeCard(services, CARD_ID, 'knewIt');

    expect(await listLogs()).toMatchObject([
      { at: '2027-03-01T23:30:00.000Z', localDate: '2027-03-02', localHour: 8 },
    ]);
  });

  it('commits one transaction for a grade', async () => {
    const commitListener = jest.fn();
    services.database.subscribe(commitListener);

    await gradeCard(services, CARD_ID, 'knewIt');

    expect(commitListener).toHaveBeenCalledTimes(1);
  });

  it('caps msTaken at 120 seconds', async () => {
    const log = await gradeCard(services, CARD_ID, 'knewIt', { msTaken: 600_000 });

    expect(log.msTaken).toBe(120_000);
  });

  it('refuses a perfect grade after a hint', async () => {
    await expect(gradeCard(services, CARD_ID, 'perfect', { hintsUsed: 1 })).rejects.toThrow(
      'grade 3 is not allowed with hintsUsed 1',
    );
  });

  it('stores one log for two concurrent submissions of one attempt', async () => {
    const submitAttempt = () => gradeCard(services, CARD_ID, 'perfect', { id: 'attempt' });

    await Promise.all([submitAttempt(), submitAttempt()]);

    expect(await listLogs()).toHaveLength(1);
  });

  it('leaves the schedule and the card quota alone for a challenge answer', async () => {
    await answerChallenge(services, CARD_ID, true);

    expect((await getState()).dueAt).toBeNull();
    expect((await getQuota(services)).cardsUsed).toBe(0);
  });

  it('counts a hinted challenge answer as a miss in the statistics', async () => {
    await answerChallenge(services, CARD_ID, true, { hintsUsed: 1 });

    expect(await getTodayTotals()).toEqual({
      reviewCount: 0,
      answerCount: 1,
      correctCount: 0,
      msTaken: 5000,
    });
  });

  it('edge case: early practice logs five grades and stays due tomorrow', async () => {
    for (let index = 0; index < 5; index += 1) {
      await gradeCard(services, CARD_ID, 'perfect', { mode: 'theory' });
    }

    expect(await listLogs()).toHaveLength(5);
    expect((await getState()).dueAt).toBe('2027-03-03');
  });

  it('edge case: failed write of the card state rolls the log back', async () => {
    services.sqlConnection.failStatements('INTO card_states');

    await expect(gradeCard(services, CARD_ID, 'perfect')).rejects.toThrow('disk I/O error');

    expect(await listLogs()).toEqual([]);
  });
});

describe('undo', () => {
  it('restores the previous state of the card, including its weak flag', async () => {
    await gradeCard(services, CARD_ID, 'dontKnow');
    const secondLapse = await gradeCard(services, CARD_ID, 'dontKnow');

    await setLogFlag(services, [secondLapse], 'isVoided');

    expect(await getState()).toMatchObject({ ef: 1.96, lapses: 1, isWeak: false });
  });

  it('removes the grade from the statistics', async () => {
    const log = await gradeCard(services, CARD_ID, 'knewIt');

    await setLogFlag(services, [log], 'isVoided');

    expect(await getTodayTotals()).toEqual({
      reviewCount: 0,
      answerCount: 0,
      correctCount: 0,
      msTaken: 0,
    });
  });

  it('returns the card to the quota', async () => {
    const log = await gradeCard(services, CARD_ID, 'knewIt');

    await setLogFlag(services, [log], 'isVoided');

    expect((await getQuota(services)).cardsUsed).toBe(0);
  });
});

describe('recordAnswer with the logs that were read when the card was shown', () => {
  let knownLogs;

  const recordLapse = () => recordAnswer(services, createAnswer(CARD_ID, 'dontKnow'), knownLogs);

  beforeEach(async () => {
    await gradeCard(services, CARD_ID, 'dontKnow');
    knownLogs = await listLogs();
  });

  it('does not read them again while they are current', async () => {
    services.sqlConnection.failStatements('AS hintsUsed');

    await recordLapse();

    expect((await getState()).lapses).toBe(2);
  });

  it('replays a log that was added since', async () => {
    await gradeCard(services, CARD_ID, 'dontKnow');

    await recordLapse();

    expect((await getState()).lapses).toBe(3);
  });

  it('omits a log that was voided since', async () => {
    await setLogFlag(services, knownLogs, 'isVoided');

    await recordLapse();

    expect((await getState()).lapses).toBe(1);
  });

  it('keeps a weak mark that was set since', async () => {
    await setLogFlag(services, knownLogs, 'isMarkedWeak');

    await recordAnswer(services, createAnswer(CARD_ID, 'knewIt'), knownLogs);

    expect((await getState()).isWeak).toBe(true);
  });
});
