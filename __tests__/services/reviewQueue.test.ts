import { getCardState } from '../../src/database/cardStateRepository';
import { setCardFlag } from '../../src/services/cardAnnotations';
import { getHomeSummary } from '../../src/services/homeSummary';
import { updateProfile } from '../../src/services/profile';
import { listDailyCardIds, listExtraCardIds } from '../../src/services/reviewQueue';
import { createTestServices, gradeCard } from '../support/services';

const CARD_ID = 'piaget-flash';
let services;

async function gradeAt(time, cardId = CARD_ID, gradeName = 'knewIt') {
  services.clock.setTime(time);
  await gradeCard(services, cardId, gradeName);
}

function getHomeAt(time) {
  services.clock.setTime(time);
  return getHomeSummary(services, 'en');
}

const getState = () => getCardState(services.database, CARD_ID);

beforeEach(async () => {
  services = await createTestServices();
});

describe('the daily queue', () => {
  it('lists the most overdue cards first, then new cards', async () => {
    await updateProfile(services, { newCardsPerDay: 1 });
    await gradeAt('2027-03-02T09:00:00+09:00', 'tyler-mcq');
    await gradeAt('2027-03-04T09:00:00+09:00', 'piaget-mcq');
    services.clock.setTime('2027-03-05T09:00:00+09:00');

    expect(await listDailyCardIds(services)).toEqual(['tyler-mcq', 'piaget-mcq', 'piaget-flash']);
  });

  it('is cut to the remaining free quota', async () => {
    await updateProfile(services, { trialStartedAt: '2027-01-01T00:00:00.000Z' });
    for (let gradeIndex = 0; gradeIndex < 28; gradeIndex += 1) {
      await gradeCard(services, CARD_ID, 'knewIt');
    }

    expect(await listDailyCardIds(services)).toHaveLength(2);
  });

  it('leaves out a suspended card', async () => {
    await setCardFlag(services, { cardId: CARD_ID, kind: 'suspension', isSet: true });

    expect(await listDailyCardIds(services)).not.toContain(CARD_ID);
  });

  it('takes a resumed card back', async () => {
    await setCardFlag(services, { cardId: CARD_ID, kind: 'suspension', isSet: true });
    await setCardFlag(services, { cardId: CARD_ID, kind: 'suspension', isSet: false });

    expect(await listDailyCardIds(services)).toContain(CARD_ID);
  });

  it('offers 10 more new cards beyond the setting', async () => {
    await updateProfile(services, { newCardsPerDay: 0 });

    expect(await listExtraCardIds(services)).toHaveLength(10);
  });
});

describe('the mean memory strength', () => {
  it('averages over the studied cards', async () => {
    await gradeAt('2027-03-02T09:00:00+09:00', 'tyler-mcq');
    await gradeAt('2027-03-03T09:00:00+09:00', 'piaget-mcq');

    const { memory } = await getHomeAt('2027-03-03T10:00:00+09:00');

    expect(memory).toEqual({ studiedCardCount: 2, meanStrength: expect.closeTo(0.684, 3) });
  });
});

describe('dates', () => {
  it('edge case: day boundary in Seoul does not fall at UTC midnight', async () => {
    await gradeAt('2027-03-02T08:30:00+09:00');

    const home = await getHomeAt('2027-03-02T09:01:00+09:00');

    expect((await getState()).dueAt).toBe('2027-03-03');
    expect(home).toMatchObject({ cardCounts: { dueCount: 0 }, quota: { cardsUsed: 1 } });
  });

  it('edge case: daylight saving keeps a 25-hour day as one date', async () => {
    services.clock.setTimeZone('America/New_York');
    await gradeAt('2027-11-07T00:30:00-04:00');

    const home = await getHomeAt('2027-11-07T23:30:00-05:00');

    expect((await getState()).dueAt).toBe('2027-11-08');
    expect(home.cardCounts.dueCount).toBe(0);
  });

  it('edge case: clock change still replays the new log last', async () => {
    await gradeAt('2027-03-02T10:00:00+09:00');

    await gradeAt('2027-03-02T09:00:00+09:00', CARD_ID, 'dontKnow');

    expect(await getState()).toMatchObject({
      lastGrade: 0,
      lastReviewedAt: '2027-03-02T01:00:00.001Z',
    });
  });

  it('edge case: future clock leaves the card due, at no more than full strength', async () => {
    await gradeAt('2030-03-02T09:00:00+09:00');

    expect(await getHomeAt('2027-03-02T09:00:00+09:00')).toMatchObject({
      cardCounts: { dueCount: 1 },
      memory: { meanStrength: 1 },
    });
  });

  it('edge case: future clock is repaired by the next grade', async () => {
    await gradeAt('2030-03-02T09:00:00+09:00');

    await gradeAt('2027-03-02T09:00:00+09:00');

    expect((await getState()).dueAt).toBe('2027-03-08');
  });
});
