import { describe, expect, test } from 'vitest';
import { calculatePlan } from '../../src/studyPlans/planner.js';

function buildCards(count, overrides = {}) {
  return Array(count).fill({
    subjectId: 'history',
    priority: 1,
    dueAt: null,
    intervalDays: 0,
    reps: 0,
    todayActivity: 'none',
    ...overrides,
  });
}

function buildSeenCards(count, dueAt, overrides = {}) {
  return buildCards(count, { dueAt, intervalDays: 40, reps: 4, ...overrides });
}

function buildTotals(subjectId, wrongCount, attemptCount = 100) {
  return { subjectId, attemptCount, correctCount: attemptCount - wrongCount };
}

function createPlan(cards, overrides = {}) {
  return calculatePlan({
    today: '2027-03-01',
    examDate: '2027-11-27',
    cards,
    answerTotals: [],
    ...overrides,
  });
}

/** The sum of one count over the subjects, for each day. */
function listDailyCounts(plan, countName) {
  return plan.days.map(day => day.targets.reduce((total, target) => total + target[countName], 0));
}

describe("a day's targets", () => {
  test('cover due cards, backlog and new cards', () => {
    const plan = createPlan([
      ...buildSeenCards(8, '2027-03-01'),
      ...buildSeenCards(5, '2027-02-20'),
      ...buildCards(100),
    ]);

    expect(plan.days[0]).toEqual({
      date: '2027-03-01',
      isFinalReview: false,
      targetCards: 23,
      targets: [
        {
          subjectId: 'history',
          targetCards: 23,
          dueCount: 8,
          backlogCount: 5,
          newCount: 10,
          followUpCount: 0,
          reason: 'mostlyUnseen',
          wrongPercent: null,
        },
      ],
    });
  });

  test('put each scheduled card on its due date', () => {
    const plan = createPlan(buildSeenCards(4, '2027-03-03'));

    expect(listDailyCounts(plan, 'dueCount').slice(0, 4)).toEqual([0, 0, 4, 0]);
  });

  test('allow for the reviews of new cards, mostly 1 and 7 days later', () => {
    const plan = createPlan(buildCards(10));

    expect(listDailyCounts(plan, 'followUpCount').slice(0, 8)).toEqual([0, 10, 3, 1, 1, 0, 1, 7]);
  });

  test('never exceed 150 cards, and further due cards carry over', () => {
    const plan = createPlan([...buildSeenCards(170, '2027-03-01'), ...buildCards(100)]);

    expect(plan.days[0].targets).toMatchObject([{ targetCards: 150, dueCount: 150, newCount: 0 }]);
    expect(plan.days[1].targets).toMatchObject([{ backlogCount: 20 }]);
  });

  test('spread a large backlog within the daily limit', () => {
    const plan = createPlan([...buildSeenCards(1500, '2027-01-01'), ...buildCards(450)]);

    expect(plan.days[0].targets).toMatchObject([
      { backlogCount: 150, newCount: 0, reason: 'backlog' },
    ]);
    expect(Math.max(...listDailyCounts(plan, 'targetCards'))).toBe(150);
    expect(listDailyCounts(plan, 'backlogCount').reduce((total, count) => total + count)).toBe(
      1500,
    );
  });

  test("stay the same after part of today's work is done", () => {
    const morningPlan = createPlan([...buildSeenCards(8, '2027-03-01'), ...buildCards(100)]);

    const noonPlan = createPlan([
      ...buildSeenCards(8, '2027-06-01', { reps: 5, intervalDays: 92, todayActivity: 'reviewed' }),
      ...buildSeenCards(6, '2027-03-02', { reps: 1, intervalDays: 1, todayActivity: 'introduced' }),
      ...buildCards(94),
    ]);

    expect(noonPlan).toEqual({ ...morningPlan, seenCardCount: 14 });
  });

  test('edge case: future clock: a card scheduled from a wrong date is due today', () => {
    const plan = createPlan(buildSeenCards(1, '2030-03-02', { intervalDays: 1 }));

    expect(plan.days[0].targets).toMatchObject([{ dueCount: 1, reason: 'dueOnly' }]);
  });
});

describe('weakness', () => {
  const subjectIds = ['history', 'methods', 'research'];
  const answerTotals = [
    buildTotals('history', 10),
    buildTotals('methods', 31),
    buildTotals('research', 42),
  ];
  const unseenCards = subjectIds.flatMap(subjectId => buildCards(200, { subjectId }));

  test('gives a weaker subject more new cards, and is its reason', () => {
    const plan = createPlan(unseenCards, { answerTotals, examDate: '2027-04-20' });

    expect(plan.days[0].targets).toMatchObject([
      { subjectId: 'research', newCount: 11, reason: 'weakest', wrongPercent: 42 },
      { subjectId: 'methods', newCount: 10, reason: 'weak', wrongPercent: 31 },
      { subjectId: 'history', newCount: 7, reason: 'mostlyUnseen', wrongPercent: 10 },
    ]);
  });

  test('gives a weaker subject a larger share of the backlog', () => {
    const cards = subjectIds.flatMap(subjectId => buildSeenCards(50, '2027-02-01', { subjectId }));

    expect(createPlan(cards, { answerTotals }).days[0].targets).toMatchObject([
      { subjectId: 'research', backlogCount: 12 },
      { subjectId: 'methods', backlogCount: 10 },
      { subjectId: 'history', backlogCount: 8 },
    ]);
  });

  test('is unknown below 10 answers', () => {
    const plan = createPlan(buildCards(20), { answerTotals: [buildTotals('history', 9, 9)] });

    expect(plan.days[0].targets).toMatchObject([{ reason: 'mostlyUnseen', wrongPercent: null }]);
  });

  test('ties give the same plan for any order of the cards', () => {
    expect(createPlan(unseenCards.toReversed())).toEqual(createPlan(unseenCards));
  });
});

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

  test('are absent from an empty catalog, whose plan is on track', () => {
    expect(createPlan([], { examDate: '2027-03-02' })).toMatchObject({
      isOnTrack: true,
      allSeenDate: null,
      days: [{ targetCards: 0, targets: [] }],
    });
  });
});
