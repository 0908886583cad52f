import { MS_PER_DAY } from '../../src/domain/calendar';
import { getHomeSummary } from '../../src/services/homeSummary';
import { updateProfile } from '../../src/services/profile';
import { listDailyCardIds, listPlannedCardIds } from '../../src/services/reviewQueue';
import {
  fetchStudyPlan,
  findActivePlan,
  generateStudyPlan,
  stopStudyPlan,
  studyPlanCache,
} from '../../src/services/studyPlan';
import { createAccountDevices, getEmail, interceptRoute, signInAs } from '../support/devices';
import { createPremiumLearner } from '../support/premium';
import { gradeCard } from '../support/services';

const PROFILE = { examDate: '2027-11-27', newCardsPerDay: 5 };

async function createDeviceWithPlan() {
  const device = await createPremiumLearner(PROFILE);
  await generateStudyPlan(device);
  return device;
}

async function gradeFirstCard(device) {
  const [cardId] = await listDailyCardIds(device);
  await gradeCard(device, cardId, 'knewIt');
  return cardId;
}

async function refreshPlan(device) {
  return (await studyPlanCache.refreshValue(device, fetchStudyPlan)).plan;
}

/** The server's clock cannot be set, so this plans the next day without a sync and relabels it. */
async function simulateNightlyRun(device) {
  device.clock.advanceTime(MS_PER_DAY);
  await device.api.request('post', '/study-plan', { body: { today: '2027-03-03' } });
  interceptRoute(device, 'get /study-plan', async sendRequest => {
    const response = await sendRequest();
    return { ...response, data: response.data.replace('onDemand', 'nightly') };
  });
}

describe('an active plan', () => {
  it('is calculated from answers that were not yet uploaded', async () => {
    const device = await createPremiumLearner(PROFILE);
    await gradeFirstCard(device);

    expect((await generateStudyPlan(device)).plan.seenCardCount).toBe(1);
  });

  it('replaces the new-card setting on Home', async () => {
    const device = await createDeviceWithPlan();
    const [{ targetCards }] = (await findActivePlan(device)).days;

    expect(targetCards).toBeGreaterThanOrEqual(10);
    expect((await getHomeSummary(device, 'en')).queueSize.newCount).toBe(targetCards);
    expect(await listDailyCardIds(device)).toHaveLength(targetCards);
  });

  it('finishes one target, and no other, with the review of that target', async () => {
    const device = await createDeviceWithPlan();
    const [target, ...otherTargets] = (await findActivePlan(device)).todayTargets;

    for (const cardId of await listPlannedCardIds(device, [target])) {
      await gradeCard(device, cardId, 'dontKnow');
    }

    expect((await findActivePlan(device)).todayTargets).toEqual([
      { ...target, doneCount: target.newCount, newCount: 0 },
      ...otherTargets,
    ]);
  });

  it('continues offline on the next day, with the cards that fell due first', async () => {
    const device = await createDeviceWithPlan();
    device.network.setOnline(false);
    const cardId = await gradeFirstCard(device);

    device.clock.advanceTime(MS_PER_DAY);

    expect((await findActivePlan(device)).days[0].date).toBe('2027-03-03');
    expect((await listDailyCardIds(device))[0]).toBe(cardId);
  });

  it.each([
    ['it is stopped', stopStudyPlan],
    ['premium ends', device => device.settings.updateSettings({ entitlement: null })],
    ['the exam date changes', device => updateProfile(device, { examDate: '2027-10-01' })],
  ])('yields to the new-card setting when %s', async (_name, applyChange) => {
    const device = await createDeviceWithPlan();

    await applyChange(device);

    expect(await listDailyCardIds(device)).toHaveLength(5);
  });

  it('is not read from the cache by another account', async () => {
    const device = await createDeviceWithPlan();
    const [otherDevice] = await createAccountDevices(1);

    await signInAs(device, getEmail(otherDevice));

    expect(await studyPlanCache.getValue(device)).toBeNull();
  });
});

describe('a refresh', () => {
  it('takes the nightly plan', async () => {
    const device = await createDeviceWithPlan();
    await simulateNightlyRun(device);

    expect(await refreshPlan(device)).toMatchObject({
      startDate: '2027-03-03',
      trigger: 'nightly',
    });
  });

  it('recalculates a nightly plan that missed offline answers', async () => {
    const device = await createDeviceWithPlan();
    await gradeFirstCard(device);
    await simulateNightlyRun(device);

    expect(await refreshPlan(device)).toMatchObject({ seenCardCount: 1, trigger: 'onDemand' });
  });

  it('recalculates the plan for a new exam date', async () => {
    const device = await createDeviceWithPlan();
    await updateProfile(device, { examDate: '2027-03-03' });

    expect(await refreshPlan(device)).toMatchObject({ examDate: '2027-03-03', isOnTrack: false });
  });

  it('ends the plan when the exam date is removed', async () => {
    const device = await createDeviceWithPlan();
    await updateProfile(device, { examDate: null });

    expect(await refreshPlan(device)).toBeNull();
  });
});
