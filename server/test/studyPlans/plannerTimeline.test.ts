import { describe, expect, test } from 'vitest';
import {
  buildCards,
  buildSeenCards,
  buildTotals,
  createPlan,
  listDailyCounts,
} from '../helpers/plannerData.js';

describe('the final review', () => {
  test.each([
    ['2027-11-27', '2027-11-13'],
    ['2027-04-10', '2027-04-02'],
    ['2027-03-05', '2027-03-05'],
  ])('for an exam on %s starts on %s', (examDate, expectedDate) => {
    expect(createPlan(buildCards(10), { examDate }).finalReviewStartDate).toBe(expectedDate);
  });

  test('has no new cards and no daily limit', () => {
    const plan = createPlan([...buildSeenCards(200, '2027-03-09'), ...buildCards(1000)], {
      examDate: '2027-03-11',
    });

    expect(plan.days[8]).toMatchObject({
      date: '2027-03-09',
      isFinalReview: true,
      targets: [{ dueCount: 200, newCount: 0, reason: 'finalReview' }],
    });
  });

  test('keeps its start date when the plan is recalculated', () => {
    const previousPlan = createPlan(buildCards(100));

    const plan = createPlan(buildCards(100), { today: '2027-10-18', previousPlan });

    expect(plan.finalReviewStartDate).toBe('2027-11-13');
  });

  test('is postponed when it arrives while cards are unseen', () => {
    const previousPlan = createPlan(buildCards(100));

    const plan = createPlan(buildCards(100), { today: '2027-11-13', previousPlan });

    expect(plan).toMatchObject({ finalReviewStartDate: '2027-11-25', leftOutCardCount: 0 });
  });

  test('follows a changed exam date', () => {
    const previousPlan = createPlan(buildCards(100));

    expect(
      createPlan(buildCards(100), { examDate: '2027-04-10', previousPlan }).finalReviewStartDate,
    ).toBe('2027-04-02');
  });
});

describe('unseen cards', () => {
  test('are front-loaded', () => {
    const newCounts = listDailyCounts(
      createPlan(buildCards(600), { examDate: '2027-05-10' }),
      'newCount',
    );

    expect([newCounts[0], newCounts[27]]).toEqual([19, 12]);
    expect(newCounts).toEqual(newCounts.toSorted((left, right) => right - left));
  });

  test('are finished on track by a learner with no history and nine months', () => {
    const plan = createPlan(buildCards(1950));

    expect(plan).toMatchObject({
      isOnTrack: true,
      totalCardCount: 1950,
      seenCardCount: 0,
      leftOutCardCount: 0,
    });
    expect(plan.allSeenDate < '2027-11-06').toBe(true);
  });

  test('come at 10 a day for an exam in two years', () => {
    const plan = createPlan(buildCards(1950), { examDate: '2029-03-01' });

    expect(plan).toMatchObject({ isOnTrack: true, allSeenDate: '2027-09-11' });
    expect(listDailyCounts(plan, 'newCount')).toEqual(Array(28).fill(10));
  });

  test('are mostly left out for an exam tomorrow', () => {
    const plan = createPlan(buildCards(1950), { examDate: '2027-03-02' });

    expect(plan).toMatchObject({
      isOnTrack: false,
      leftOutCardCount: 1875,
      allSeenDate: null,
      days: [{ targetCards: 75 }],
    });
  });

  test.each([
    ['2027-03-10', true],
    ['2027-03-09', false],
  ])(
    'need 7 spare days: finished today for an exam on %s, isOnTrack is %s',
    (examDate, isOnTrack) => {
      expect(createPlan(buildCards(10), { examDate })).toMatchObject({
        isOnTrack,
        allSeenDate: '2027-03-01',
        leftOutCardCount: 0,
      });
    },
  );

  test('of priority 1 come first when time is short, even before a weaker subject', () => {
    const cards = [...buildCards(900, { subjectId: 'research', priority: 2 }), ...buildCards(70)];

    const plan = createPlan(cards, {
      examDate: '2027-03-11',
      answerTotals: [buildTotals('research', 42)],
    });

    expect(plan.days[0].targets).toMatchObject([
      { subjectId: 'history', newCount: 70, reason: 'highPriority' },
      { subjectId: 'research', newCount: 5 },
    ]);
  });

  test('are each either planned or counted as left out', () => {
    const plan = createPlan(buildCards(1950), { examDate: '2027-03-21' });

    expect(
      listDailyCounts(plan, 'newCount').reduce(
        (total, count) => total + count,
        plan.leftOutCardCount,
      ),
    ).toBe(1950);
  });

  test('are left out if they need over five years, however distant the exam is', () => {
    const plan = createPlan(buildCards(8400), { examDate: '2999-01-01' });

    expect(plan).toMatchObject({ isOnTrack: false, allSeenDate: null });
  });

  test('are absent from an empty catalog, whose plan is on track', () => {
    expect(createPlan([], { examDate: '2027-03-02' })).toMatchObject({
      isOnTrack: true,
      allSeenDate: null,
      days: [{ targetCards: 0, targets: [] }],
    });
  });
});
