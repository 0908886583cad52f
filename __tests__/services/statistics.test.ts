import { compareTotals } from '../../src/domain/period';
import { getStreakDays } from '../../src/services/homeSummary';
import { saveRecords } from '../../src/services/records';
import { setLogFlag } from '../../src/services/reviewLogs';
import { getStatistics, getStudyOverview } from '../../src/services/statistics';
import { gradeCardAt, recordReviews, setSeoulTime } from '../support/answerHistory';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

let services;

const getWeek = (offset = 0) => getStatistics(services, 'week', offset);
const listAnsweredHours = async offset =>
  (await getStatistics(services, 'day', offset)).buckets
    .filter(bucket => bucket.answerCount > 0)
    .map(bucket => bucket.hour);

beforeEach(async () => {
  services = await createTestServices();
});

describe('totals', () => {
  it('has no first answer date on a new install', async () => {
    expect((await getWeek()).firstAnswerDate).toBeNull();
  });

  it('counts self-grades as reviews, and all answers toward accuracy and time', async () => {
    await gradeCard(services, 'piaget-flash', 'unsure');
    await gradeCard(services, 'piaget-mcq', 'dontKnow');
    await answerChallenge(services, 'tyler-mcq', true);

    expect((await getWeek()).totals).toEqual({
      reviewCount: 2,
      answerCount: 3,
      correctCount: 2,
      msTaken: 15_000,
    });
  });

  it('counts a hinted challenge answer as wrong', async () => {
    await answerChallenge(services, 'tyler-mcq', true, { hintsUsed: 1 });

    expect((await getWeek()).totals).toMatchObject({ answerCount: 1, correctCount: 0 });
  });

  it('counts a hinted passing self-grade as correct', async () => {
    await gradeCard(services, 'tyler-mcq', 'knewIt', { hintsUsed: 1 });

    expect((await getWeek()).totals).toMatchObject({ answerCount: 1, correctCount: 1 });
  });

  it('omits an undone grade', async () => {
    await gradeCard(services, 'piaget-flash', 'knewIt');
    await setLogFlag(services, [await gradeCard(services, 'tyler-mcq', 'knewIt')], 'isVoided');

    expect((await getWeek()).totals.reviewCount).toBe(1);
  });
});

describe('periods', () => {
  beforeEach(async () => {
    await recordReviews(services, '2027-02-23 09:00', { correctCount: 1, missCount: 1 });
    await recordReviews(services, '2027-02-28 23:59', { correctCount: 4 });
    await recordReviews(services, '2027-03-01 00:00', { correctCount: 2 });
    await recordReviews(services, '2027-03-02 07:10', { correctCount: 2 });
    await recordReviews(services, '2027-03-02 20:00', { missCount: 1 });
  });

  it('splits a day into hours', async () => {
    expect(await listAnsweredHours(0)).toEqual([7, 20]);
  });

  it('starts a week at midnight on Monday', async () => {
    expect((await getWeek()).buckets.map(day => day.reviewCount)).toEqual([2, 3, 0, 0, 0, 0, 0]);
  });

  it('returns an earlier week', async () => {
    expect((await getWeek(-1)).buckets.map(day => day.reviewCount)).toEqual([0, 2, 0, 0, 0, 0, 4]);
  });

  it('returns every date of a calendar month', async () => {
    const { buckets, totals } = await getStatistics(services, 'month', -1);

    expect([buckets.length, totals.reviewCount]).toEqual([28, 6]);
  });

  it('compares an unfinished week with the same days of the week before', async () => {
    const { totals, baselineTotals } = await getWeek();

    expect(compareTotals(totals, baselineTotals)).toEqual({ reviewCount: 3, accuracyPoints: 30 });
  });

  it('has no comparison with a period that has no answers', async () => {
    const { totals, baselineTotals } = await getWeek(-1);

    expect(compareTotals(totals, baselineTotals)).toBeNull();
  });

  it.each([
    ['2027-03-02', 0, '2027-02-01', '2027-02-02'],
    ['2027-03-30', 0, '2027-02-01', '2027-02-28'],
    ['2027-03-01', -1, '2027-01-01', '2027-01-31'],
    ['2028-01-31', 0, '2027-12-01', '2027-12-31'],
  ])('on %s compares month %i with %s to %s', async (today, offset, startDate, endDate) => {
    setSeoulTime(services, `${today} 12:00`);

    const { baselinePeriod } = await getStatistics(services, 'month', offset);

    expect(baselinePeriod).toMatchObject({ startDate, endDate });
  });
});

describe('subject weakness', () => {
  const listWeaknesses = async () =>
    (await getStudyOverview(services)).weaknesses.map(({ subjectId, weakness }) => [
      subjectId,
      weakness,
    ]);

  it('hides a subject with 9 attempts', async () => {
    await recordReviews(services, '2027-03-02 08:00', { missCount: 9 });

    expect(await listWeaknesses()).toEqual([]);
  });

  it('ranks the subjects with 10 attempts, weakest first', async () => {
    await recordReviews(services, '2027-03-02 08:00', { correctCount: 6, missCount: 4 });
    await recordReviews(services, '2027-03-02 09:00', {
      correctCount: 8,
      missCount: 2,
      cardId: 'tyler-flash',
    });

    expect(await listWeaknesses()).toEqual([
      ['psychology', 0.4],
      ['curriculum', 0.2],
    ]);
  });

  it('counts a hinted challenge answer as a missed attempt', async () => {
    await recordReviews(services, '2027-03-02 08:00', { correctCount: 9 });
    await answerChallenge(services, 'piaget-mcq', true, { hintsUsed: 2 });

    expect(await listWeaknesses()).toEqual([['psychology', 0.1]]);
  });

  it('covers today and the 29 days before it', async () => {
    await recordReviews(services, '2027-01-31 23:00', { missCount: 5 });
    await recordReviews(services, '2027-02-01 00:00', { correctCount: 7, missCount: 3 });
    setSeoulTime(services, '2027-03-02 08:00');

    expect(await listWeaknesses()).toEqual([['psychology', 0.3]]);
  });
});

describe('due forecast', () => {
  const listCardCounts = async () =>
    (await getStudyOverview(services)).dueForecast.map(day => day.cardCount);

  it('counts overdue cards today and the others on their dates', async () => {
    await gradeCardAt(services, '2027-02-20 08:00', 'knewIt', 'tyler-flash');
    await gradeCardAt(services, '2027-03-01 08:00', 'knewIt', 'tyler-mcq');
    await gradeCardAt(services, '2027-03-01 08:00', 'knewIt', 'piaget-flash');
    await gradeCardAt(services, '2027-03-02 08:00', 'knewIt', 'piaget-flash');
    await gradeCardAt(services, '2027-03-02 08:00', 'knewIt', 'piaget-mcq');

    expect(await listCardCounts()).toEqual([2, 1, 0, 0, 0, 0, 1]);
  });

  it('omits a suspended card', async () => {
    await gradeCard(services, 'piaget-flash', 'knewIt');
    await saveRecords(services, [{ kind: 'suspension', key: 'piaget-flash', value: true }]);

    expect(await listCardCounts()).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('counts a card graded under a future clock today', async () => {
    await gradeCardAt(services, '2030-03-02 08:00', 'knewIt');
    setSeoulTime(services, '2027-03-02 08:00');

    expect(await listCardCounts()).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });
});

describe('streak', () => {
  async function gradeOnDatesOutOfOrder() {
    await gradeCardAt(services, '2027-02-28 08:00', 'knewIt');
    await gradeCardAt(services, '2027-03-02 08:00', 'knewIt');
    const middleLog = await gradeCardAt(services, '2027-03-01 08:00', 'knewIt');
    setSeoulTime(services, '2027-03-02 21:00');
    return middleLog;
  }

  it('joins two streaks when the date between them gets an answer', async () => {
    await gradeOnDatesOutOfOrder();

    expect(await getStreakDays(services)).toBe(3);
  });

  it('splits a streak when the only answer of a date is undone', async () => {
    await setLogFlag(services, [await gradeOnDatesOutOfOrder()], 'isVoided');

    expect(await getStreakDays(services)).toBe(1);
  });

  it('ignores answers dated after today', async () => {
    await gradeOnDatesOutOfOrder();
    setSeoulTime(services, '2027-03-01 21:00');

    expect(await getStreakDays(services)).toBe(2);
  });

  it.each([
    ['2027-03-01', 2],
    ['2027-03-02', 2],
    ['2027-03-03', 0],
  ])(
    'after answers on Feb 26, Feb 28 and Mar 1, the streak on %s is %i',
    async (today, expectedDays) => {
      await gradeCardAt(services, '2027-02-26 08:00', 'knewIt');
      await gradeCardAt(services, '2027-02-28 08:00', 'dontKnow');
      setSeoulTime(services, '2027-03-01 08:00');
      await answerChallenge(services, 'piaget-mcq', false);
      setSeoulTime(services, `${today} 21:00`);

      expect(await getStreakDays(services)).toBe(expectedDays);
    },
  );
});

describe('edge case: travel', () => {
  beforeEach(async () => {
    for (const time of ['2027-03-01 23:00', '2027-03-02 08:00', '2027-03-03 23:00']) {
      await gradeCardAt(services, time, 'knewIt');
    }
    services.clock.setTimeZone('Europe/London');
  });

  it('keeps the streak', async () => {
    expect(await getStreakDays(services)).toBe(3);
  });

  it('keeps the date and hour of each answer', async () => {
    expect(await Promise.all([-2, -1, 0].map(listAnsweredHours))).toEqual([[23], [8], [23]]);
  });
});
