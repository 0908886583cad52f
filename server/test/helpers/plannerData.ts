import { calculatePlan } from '../../src/studyPlans/planner.js';

export function buildCards(count, overrides = {}) {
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

export function buildSeenCards(count, dueAt, overrides = {}) {
  return buildCards(count, { dueAt, intervalDays: 40, reps: 4, ...overrides });
}

export function buildTotals(subjectId, wrongCount, attemptCount = 100) {
  return { subjectId, attemptCount, correctCount: attemptCount - wrongCount };
}

export function createPlan(cards, overrides = {}) {
  return calculatePlan({
    today: '2027-03-01',
    examDate: '2027-11-27',
    cards,
    answerTotals: [],
    ...overrides,
  });
}

/** The sum of one count over the subjects, for each day. */
export function listDailyCounts(plan, countName) {
  return plan.days.map(day => day.targets.reduce((total, target) => total + target[countName], 0));
}
