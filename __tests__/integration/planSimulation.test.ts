import { createSeededRandom } from '../../dev/seededRandom';
import { createManualClock } from '../../dev/standIns/clock';
import theories from '../../src/assets/catalog/seed.json';
import { addDays, MS_PER_DAY } from '../../src/domain/calendar';
import { refreshEntitlement } from '../../src/services/billing/purchases';
import { getToday } from '../../src/services/localTime';
import { updateProfile } from '../../src/services/profile';
import { saveRecords } from '../../src/services/records';
import { getQueueStatus, listDailyCardIds } from '../../src/services/reviewQueue';
import { generateStudyPlan } from '../../src/services/studyPlan';
import { createPremiumLearner } from '../support/premium';
import { gradeCard } from '../support/services';

const RECALL_RATE = 0.85;
// Enough to fill the daily limit for several days. The rest of the catalog is suspended.
const CARD_COUNT = 600;

function suspendRemainingCards(device) {
  const cards = theories.flatMap(theory => theory.cards).slice(CARD_COUNT);
  return saveRecords(
    device,
    cards.map(({ id }) => ({ kind: 'suspension', key: id, value: true })),
  );
}

/** Uses the earliest exam date that is on track, which leaves the smallest margin. */
async function generateOnTrackPlan(device) {
  for (let daysToExam = 25; daysToExam <= 60; daysToExam += 1) {
    await updateProfile(device, { examDate: addDays(getToday(device.clock), daysToExam) });
    const { plan } = await generateStudyPlan(device);
    if (plan.isOnTrack) {
      return plan;
    }
  }
}

test('a learner who follows an on-track plan at 85% recall sees every card before the final review', async () => {
  // The server's nightly job leaves alone a plan that starts after the real date.
  const clock = createManualClock(new Date(Date.now() + MS_PER_DAY).toISOString(), 'Asia/Seoul');
  const device = await createPremiumLearner({}, { clock });
  await suspendRemainingCards(device);
  const getRandom = createSeededRandom(27);
  const plan = await generateOnTrackPlan(device);
  expect(plan).toMatchObject({ totalCardCount: 600, seenCardCount: 0 });

  const dailyCardCounts = [];
  let unseenCount = plan.totalCardCount;
  while (unseenCount > 0 && getToday(clock) < plan.finalReviewStartDate) {
    const cardIds = await listDailyCardIds(device);
    for (const cardId of cardIds) {
      await gradeCard(device, cardId, getRandom() < RECALL_RATE ? 'knewIt' : 'dontKnow');
    }
    dailyCardCounts.push(cardIds.length);
    clock.advanceTime(MS_PER_DAY);
    await refreshEntitlement(device);
    await generateStudyPlan(device);
    ({ unseenCount } = (await getQueueStatus(device)).cardCounts);
  }

  expect(unseenCount).toBe(0);
  expect(Math.max(...dailyCardCounts)).toBeLessThanOrEqual(150);
});
