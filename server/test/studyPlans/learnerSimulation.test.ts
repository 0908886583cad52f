import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar.js';
import { buildCard, buildTheory, importTheories } from '../helpers/catalogData.js';
import { buildCardState, buildLog, uploadCardStates, uploadLogs } from '../helpers/syncData.js';
import { createIsolatedServer } from '../helpers/testServer.js';
import { createPremiumUser } from '../helpers/users.js';

const RECALL_RATE = 0.85;

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** The app's SM-2 step for "Knew it" and "Don't know". The server imports nothing from the app. */
function getNextSchedule({ ef, reps, intervalDays }, isRecalled, today) {
  const schedule = isRecalled
    ? { ef, reps: reps + 1, intervalDays: [1, 6][reps] ?? Math.round(intervalDays * ef) }
    : { ef: Math.max(1.3, ef - 0.54), reps: 0, intervalDays: 1 };
  return { ...schedule, dueAt: addDays(today, schedule.intervalDays) };
}

function selectTargetCards(cards, target, today) {
  const subjectCards = cards.filter(card => card.subjectId === target.subjectId);
  return [
    ...subjectCards.filter(card => card.dueAt === today).slice(0, target.dueCount),
    ...subjectCards
      .filter(card => card.dueAt !== null && card.dueAt < today)
      .slice(0, target.backlogCount),
    ...subjectCards.filter(card => card.dueAt === null).slice(0, target.newCount),
  ];
}

async function createUnseenCards(server, cardsPerSubject) {
  const theories = ['psychology', 'curriculum', 'evaluation', 'history', 'research'].map(
    subjectId =>
      buildTheory(subjectId, {
        subjectId,
        cards: Array.from({ length: cardsPerSubject }, (_, index) =>
          buildCard(`${subjectId}-${index}`),
        ),
      }),
  );
  await importTheories(server, theories);
  return theories.flatMap(({ subjectId, cards }) =>
    cards.map(({ id }) => buildCardState(id, { subjectId, reps: 0, intervalDays: 0, dueAt: null })),
  );
}

test.each([
  { cardsPerSubject: 128, examDate: '2027-04-20', seed: 1 },
  // The earliest exam date at which a catalog of this size is on track.
  { cardsPerSubject: 390, examDate: '2027-06-27', seed: 2 },
])(
  'following an on-track plan at 85% recall shows 5 × $cardsPerSubject cards before the final review',
  async ({ cardsPerSubject, examDate, seed }) => {
    const server = await createIsolatedServer();
    const cards = await createUnseenCards(server, cardsPerSubject);
    const user = await createPremiumUser(server, { examDate });
    const getRandom = createRandom(seed);
    const generatePlan = async today =>
      (await user.api.post('/study-plan').send({ today }).expect(200)).body.plan;
    const firstPlan = await generatePlan('2027-03-01');
    expect(firstPlan.isOnTrack).toBe(true);

    for (
      let today = firstPlan.startDate;
      today < firstPlan.finalReviewStartDate;
      today = addDays(today, 1)
    ) {
      const [day] = (await generatePlan(today)).days;
      const studiedCards = day.targets.flatMap(target => selectTargetCards(cards, target, today));
      expect(studiedCards).toHaveLength(day.targetCards);
      expect(day.targetCards).toBeLessThanOrEqual(150);
      const logs = studiedCards.map(card => {
        const isRecalled = getRandom() < RECALL_RATE;
        Object.assign(card, getNextSchedule(card, isRecalled, today));
        return buildLog({ cardId: card.cardId, grade: isRecalled ? 2 : 0, localDate: today });
      });
      await uploadLogs(user, logs);
      await uploadCardStates(user, studiedCards);
    }

    expect(cards.filter(card => card.dueAt === null)).toHaveLength(0);
  },
);
