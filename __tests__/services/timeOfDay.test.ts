import { listGoldenHours } from '../../src/services/goldenHours';
import { setLogFlag } from '../../src/services/reviewLogs';
import { getStudyOverview } from '../../src/services/statistics';
import { recordReviews } from '../support/answerHistory';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('golden hours', () => {
  const listHours = async () => (await listGoldenHours(services)).map(({ hour }) => hour);

  it('omits an hour with 14 answers', async () => {
    await recordReviews(services, '2027-03-02 07:00', { correctCount: 14 });

    expect(await listHours()).toEqual([]);
  });

  it('sums an hour over all weekdays and all history', async () => {
    await recordReviews(services, '2025-06-01 07:00', { correctCount: 10 });
    await recordReviews(services, '2027-03-02 07:59', { correctCount: 2, missCount: 3 });

    expect(await listGoldenHours(services)).toEqual([{ hour: 7, accuracy: 0.8, answerCount: 15 }]);
  });

  it('returns the two most accurate hours', async () => {
    await recordReviews(services, '2027-03-02 07:00', { correctCount: 13, missCount: 2 });
    await recordReviews(services, '2027-03-02 12:00', { correctCount: 15, missCount: 5 });
    await recordReviews(services, '2027-03-02 20:00', { correctCount: 14, missCount: 1 });

    expect(await listHours()).toEqual([20, 7]);
  });

  it('gives a tie to more answers, then to the earlier hour', async () => {
    await recordReviews(services, '2027-03-01 12:00', { correctCount: 12, missCount: 3 });
    await recordReviews(services, '2027-03-02 07:00', { correctCount: 12, missCount: 3 });
    await recordReviews(services, '2027-03-02 20:00', { correctCount: 16, missCount: 4 });

    expect(await listHours()).toEqual([20, 7]);
  });

  it('counts a hinted challenge answer as wrong', async () => {
    await recordReviews(services, '2027-03-02 07:00', { correctCount: 19 });
    await answerChallenge(services, 'tyler-mcq', true, { hintsUsed: 1 });

    expect(await listGoldenHours(services)).toEqual([{ hour: 7, accuracy: 0.95, answerCount: 20 }]);
  });

  it('drops an hour when its 15th answer is undone', async () => {
    await recordReviews(services, '2027-03-02 07:00', { correctCount: 14 });
    await setLogFlag(services, [await gradeCard(services, 'tyler-mcq', 'knewIt')], 'isVoided');

    expect(await listHours()).toEqual([]);
  });
});

describe('heatmap', () => {
  it('groups accuracy by weekday and part of the day', async () => {
    await recordReviews(services, '2027-03-01 04:59', { correctCount: 1 });
    await recordReviews(services, '2027-03-01 05:00', { correctCount: 3, missCount: 1 });
    await recordReviews(services, '2027-03-01 22:00', { missCount: 1 });
    await recordReviews(services, '2027-03-03 11:00', { missCount: 1 });
    await recordReviews(services, '2027-03-07 17:00', { correctCount: 1 });
    await recordReviews(services, '2027-03-14 21:59', { missCount: 3 });

    const { heatmap } = await getStudyOverview(services);

    expect(Object.fromEntries(heatmap.map(row => [row.dayPart.name, row.accuracies]))).toEqual({
      morning: [0.75, null, null, null, null, null, null],
      midday: [null, null, 0, null, null, null, null],
      evening: [null, null, null, null, null, null, 0.25],
      night: [0.5, null, null, null, null, null, null],
    });
  });
});
