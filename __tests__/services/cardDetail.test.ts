import { getCardState } from '../../src/database/cardStateRepository';
import { findCardDetail } from '../../src/services/cardDetail';
import { getHomeSummary } from '../../src/services/homeSummary';
import { saveRecords } from '../../src/services/records';
import { setLogFlag } from '../../src/services/reviewLogs';
import { gradeCardAt, setSeoulTime } from '../support/answerHistory';
import { answerChallenge, createTestServices } from '../support/services';

const CARD_ID = 'piaget-flash';
let services;

function getDetailOn(date) {
  setSeoulTime(services, `${date} 21:00`);
  return findCardDetail(services, CARD_ID, 'en');
}

const matchPoint = (dayOffset, retention) => ({
  dayOffset,
  retention: expect.closeTo(retention, 3),
});

beforeEach(async () => {
  services = await createTestServices();
});

describe('a card passed on October 4, 5 and 11', () => {
  beforeEach(async () => {
    for (const date of ['2027-10-04', '2027-10-05', '2027-10-11']) {
      await gradeCardAt(services, `${date} 08:00`, 'knewIt');
    }
  });

  it('has a strength of 67% after 6 of its 15 days', async () => {
    expect((await getDetailOn('2027-10-17')).curve.todayPoint).toEqual(matchPoint(0, 0.6703));
  });

  it('has the same strength on Home', async () => {
    setSeoulTime(services, '2027-10-17 21:00');

    expect((await getHomeSummary(services, 'en')).memory.meanStrength).toBeCloseTo(0.6703, 3);
  });

  it('forecasts 37% on the due date', async () => {
    const { curve } = await getDetailOn('2027-10-17');

    expect(curve.forecastPoints.at(-1)).toEqual(matchPoint(9, 0.3679));
  });

  it('returns from 37% to 100% at a review on its due date', async () => {
    const { curve } = await getDetailOn('2027-10-17');

    expect(curve.pastPoints.filter(point => point.dayOffset === -6)).toEqual([
      matchPoint(-6, 0.3679),
      matchPoint(-6, 1),
    ]);
  });

  it('keeps decaying past the due date', async () => {
    expect((await getDetailOn('2027-11-10')).curve).toMatchObject({
      duePoint: matchPoint(-15, 0.3679),
      todayPoint: matchPoint(0, 0.1353),
    });
  });

  it('restarts at an early pass, which keeps the due date', async () => {
    await gradeCardAt(services, '2027-10-17 08:00', 'perfect');

    expect((await getDetailOn('2027-10-17')).curve).toMatchObject({
      todayPoint: matchPoint(0, 1),
      duePoint: matchPoint(9, 0.5488),
    });
  });

  it('plots the last self-grade of each date', async () => {
    await gradeCardAt(services, '2027-10-11 09:00', 'dontKnow');

    expect((await getDetailOn('2027-10-12')).curve.reviews).toMatchObject([
      { dayOffset: -8, grade: 2 },
      { dayOffset: -7, grade: 2 },
      { dayOffset: -1, grade: 0 },
    ]);
  });

  it('lists the history latest first, without an undone grade', async () => {
    await setLogFlag(
      services,
      [await gradeCardAt(services, '2027-10-12 08:00', 'dontKnow')],
      'isVoided',
    );

    const { history } = await getDetailOn('2027-10-17');

    expect(history.map(({ log, schedule }) => [log.localDate, schedule.intervalDays])).toEqual([
      ['2027-10-11', 15],
      ['2027-10-05', 6],
      ['2027-10-04', 1],
    ]);
  });
});

it('lists a challenge answer, which starts no curve', async () => {
  await answerChallenge(services, CARD_ID, false);

  expect(await getDetailOn('2027-03-02')).toMatchObject({
    curve: null,
    history: [{ schedule: null }],
  });
});

it('has no detail for a deleted own card', async () => {
  const saveOwnCard = value => saveRecords(services, [{ kind: 'ownCard', key: 'own-1', value }]);
  await saveOwnCard({ subjectId: 'history', front: 'front', back: 'back' });
  await saveOwnCard(null);

  expect(await findCardDetail(services, 'own-1', 'en')).toBeNull();
});

describe('edge case: overflow', () => {
  it('has a finite curve of the last 10 of 30 perfect grades', async () => {
    let date = null;
    for (let gradeCount = 0; gradeCount < 30; gradeCount += 1) {
      date = (await getCardState(services.database, CARD_ID)).dueAt ?? '2027-03-02';
      await gradeCardAt(services, `${date} 08:00`, 'perfect');
    }

    const { curve } = await getDetailOn(date);
    const coordinates = [...curve.pastPoints, ...curve.forecastPoints].flatMap(Object.values);

    expect(curve.reviews).toHaveLength(10);
    expect(curve.duePoint).toEqual(matchPoint(3650, 0.3679));
    expect(coordinates.every(Number.isFinite)).toBe(true);
  });
});

describe('edge case: future clock', () => {
  beforeEach(() => gradeCardAt(services, '2030-03-02 08:00', 'perfect'));

  it('shows the card as due today at 100%', async () => {
    expect((await getDetailOn('2027-03-02')).curve).toMatchObject({
      todayPoint: { dayOffset: 0, retention: 1 },
      duePoint: { dayOffset: 0, retention: 1 },
    });
  });

  it('leaves the future grade off the curve after the next review', async () => {
    await gradeCardAt(services, '2027-03-02 08:00', 'knewIt');

    expect((await getDetailOn('2027-03-04')).curve.reviews).toMatchObject([
      { dayOffset: -2, grade: 2 },
    ]);
  });
});
