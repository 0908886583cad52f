import { describe, expect, test } from 'vitest';
import {
  buildCards,
  buildSeenCards,
  buildTotals,
  createPlan,
  listDailyCounts,
} from '../helpers/plannerData.js';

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
