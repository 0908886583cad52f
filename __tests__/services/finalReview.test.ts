import { listFinalReviewCardIds } from '../../src/services/finalReview';
import { getHomeSummary } from '../../src/services/homeSummary';
import { updateProfile } from '../../src/services/profile';
import { setLogFlag } from '../../src/services/reviewLogs';
import { createCatalogSeed, createTheory } from '../support/catalog';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

let services;

const setDate = date => services.clock.setTime(`${date}T09:00:00+09:00`);

async function passOnDates(cardId, dates) {
  for (const date of dates) {
    setDate(date);
    await gradeCard(services, cardId, 'knewIt');
  }
}

async function getFinalReviewOn(date) {
  setDate(date);
  return (await getHomeSummary(services, 'en')).finalReview;
}

function listCardIdsOn(date) {
  setDate(date);
  return listFinalReviewCardIds(services);
}

// The exam is on March 20. A fourth pass has an interval of 38 days.
beforeEach(async () => {
  const theories = [
    createTheory('major', 'psychology', 'minor'),
    createTheory('minor', 'psychology', 'major', { priority: 2 }),
  ];
  services = await createTestServices({ catalogSeed: createCatalogSeed(theories) });
  await updateProfile(services, { examDate: '2027-03-20' });
  const firstPasses = ['2027-01-01', '2027-01-02', '2027-01-08'];
  await passOnDates('major-flash', [...firstPasses, '2027-03-01']);
  await passOnDates('major-mcq', [...firstPasses, '2027-02-20']);
  await passOnDates('minor-flash', [...firstPasses, '2027-02-15']);
  await passOnDates('major-blank', [...firstPasses, '2027-02-09']);
});

describe('the final review', () => {
  it.each(['2027-03-05', '2027-03-20'])('is not offered on %s', async date => {
    expect(await getFinalReviewOn(date)).toBeNull();
  });

  it('starts 14 days before the exam, without the cards that come due by then', async () => {
    expect((await getFinalReviewOn('2027-03-06')).remainingCount).toBe(3);
  });

  it('orders by priority, then by lowest memory strength on the exam date', async () => {
    expect(await listCardIdsOn('2027-03-19')).toEqual(['major-mcq', 'major-flash', 'minor-flash']);
  });

  it('puts a weak card first', async () => {
    await setLogFlag(
      services,
      [await answerChallenge(services, 'minor-flash', false)],
      'isMarkedWeak',
    );

    expect((await listCardIdsOn('2027-03-19'))[0]).toBe('minor-flash');
  });

  it('spreads the cards over the remaining days', async () => {
    expect(await listCardIdsOn('2027-03-17')).toEqual(['major-mcq']);
  });

  it('is done for the day once its share is graded', async () => {
    await getFinalReviewOn('2027-03-17');

    await gradeCard(services, 'major-mcq', 'knewIt');

    expect(await getFinalReviewOn('2027-03-17')).toEqual({
      todayCount: 0,
      remainingCount: 2,
      freeCapacity: null,
    });
  });

  it('does not count a lapse as progress on the due cards of the day', async () => {
    setDate('2027-03-19');

    await gradeCard(services, 'major-mcq', 'dontKnow');

    expect((await getHomeSummary(services, 'en')).cardCounts).toMatchObject({
      dueCount: 1,
      rescheduledTodayCount: 0,
    });
  });

  it('tells a free learner how many cards fit beside the due ones', async () => {
    await updateProfile(services, { trialStartedAt: '2027-01-01T00:00:00.000Z' });
    await passOnDates('minor-mcq', Array(27).fill('2027-03-19'));

    expect((await getFinalReviewOn('2027-03-19')).freeCapacity).toBe(2);
  });
});
