import { createManualClock } from '../../dev/standIns/clock';
import { createI18n } from '../../src/i18n';
import { completeOnboarding } from '../../src/services/onboarding';
import { updateProfile } from '../../src/services/profile';
import { rebuildReminders, toggleReminders } from '../../src/services/reminders';
import { listDailyCardIds } from '../../src/services/reviewQueue';
import { initializeServices } from '../../src/services/services';
import { getDailyTheory, markTheoryRead } from '../../src/services/theories';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

const i18n = createI18n('en');

async function createLearner(settingKey, time = '2027-03-02T06:00+09:00', timeZone = 'Asia/Seoul') {
  const services = await createTestServices({ clock: createManualClock(time, timeZone) });
  await completeOnboarding(services);
  await toggleReminders(services, { settingKey, isEnabled: true });
  return services;
}

async function rebuildAndListTimes(services, kind) {
  await rebuildReminders(services, i18n);
  return services.pushGateway.pendingNotifications
    .filter(({ id }) => id.startsWith(kind))
    .map(({ epochMs }) => `${new Date(epochMs).toISOString().slice(0, 16)}Z`);
}

describe('routine reminders', () => {
  let services;

  beforeEach(async () => {
    services = await createLearner('areRemindersEnabled');
    await rebuildReminders(services, i18n);
  });

  it.each([
    ['theory', '2027-03-01T22:30Z', '2027-03-07T22:30Z'],
    ['challenge', '2027-03-02T03:30Z', '2027-03-08T03:30Z'],
    ['review', '2027-03-02T11:00Z', '2027-03-08T11:00Z'],
  ])('schedules the %s for 7 days', async (kind, expectedFirst, expectedLast) => {
    const times = await rebuildAndListTimes(services, kind);

    expect([times.length, times[0], times.at(-1)]).toEqual([7, expectedFirst, expectedLast]);
  });

  it('skips today’s theory once it is read', async () => {
    await markTheoryRead(services, (await getDailyTheory(services, 'en')).id);

    expect((await rebuildAndListTimes(services, 'theory'))[0]).toBe('2027-03-02T22:30Z');
  });

  it('skips today’s review once the queue is empty', async () => {
    for (const cardId of await listDailyCardIds(services)) {
      await gradeCard(services, cardId, 'knewIt');
    }

    expect((await rebuildAndListTimes(services, 'review'))[0]).toBe('2027-03-03T11:00Z');
  });

  it('replaces the triggers of a changed time', async () => {
    await updateProfile(services, { reminderTimes: ['07:30', '12:30', '21:15'] });

    const times = await rebuildAndListTimes(services, 'review');

    expect([times.length, times[0]]).toEqual([7, '2027-03-02T12:15Z']);
  });

  it('applies the language of the last of two concurrent rebuilds', async () => {
    await Promise.all([
      rebuildReminders(services, i18n),
      rebuildReminders(services, createI18n('ko')),
    ]);

    const titles = services.pushGateway.pendingNotifications.map(({ title }) => title);
    expect(new Set(titles)).toEqual(new Set(['아침 이론', '점심 챌린지', '저녁 복습']));
  });

  it('cancels the triggers when it is turned off', async () => {
    await toggleReminders(services, { settingKey: 'areRemindersEnabled', isEnabled: false });

    expect(await rebuildAndListTimes(services, 'review')).toEqual([]);
  });

  it('schedules nothing and does not prompt after the permission is revoked', async () => {
    Object.assign(services.pushGateway, { permission: 'denied', calls: [] });

    await rebuildReminders(services, i18n);

    expect(services.pushGateway.calls).toEqual(['cancel']);
  });

  it('keeps the pending triggers when the database cannot be read', async () => {
    services.sqlConnection.failStatements('SELECT');

    await expect(rebuildReminders(services, i18n)).rejects.toThrow('disk I/O error');
    expect(services.pushGateway.pendingNotifications).toHaveLength(21);
  });
});

describe('edge case: reminders', () => {
  it('restores one future trigger per reminder per date after the system drops them', async () => {
    const services = await createLearner('areRemindersEnabled', '2027-03-02T12:30+09:00');
    await rebuildReminders(services, i18n);
    services.pushGateway.pendingNotifications = [];

    await rebuildReminders(await initializeServices(services), i18n);
    await rebuildReminders(await initializeServices(services), i18n);

    const ids = services.pushGateway.pendingNotifications.map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([21, 21]);
    expect(ids.slice(0, 2)).toEqual(['review/2027-03-02/20:00', 'theory/2027-03-03/07:30']);
  });

  it('keeps the local time across a daylight-saving change', async () => {
    const services = await createLearner(
      'areRemindersEnabled',
      '2027-11-05T09:00-04:00',
      'America/New_York',
    );

    const times = await rebuildAndListTimes(services, 'theory');

    expect(times.slice(0, 2)).toEqual(['2027-11-06T11:30Z', '2027-11-07T12:30Z']);
  });
});

describe('golden-hour alerts', () => {
  /** The answers are given at 06:00 in Seoul, which is 21:00 UTC. */
  async function createPremiumLearner({ answerCount = 15, ...entitlementFields } = {}) {
    const services = await createLearner('areGoldenHourAlertsEnabled');
    await services.settings.updateSettings({
      entitlement: {
        expiresAt: '2028-01-01T00:00:00.000Z',
        refreshedAt: '2027-03-01T21:00:00.000Z',
        ...entitlementFields,
      },
    });
    for (let index = 0; index < answerCount; index += 1) {
      await answerChallenge(services, 'piaget-mcq', true);
    }
    return services;
  }

  it('schedules none past the expiry of premium', async () => {
    const services = await createPremiumLearner({ expiresAt: '2027-03-04T21:00:00.000Z' });

    expect(await rebuildAndListTimes(services, 'goldenHour')).toEqual([
      '2027-03-02T21:00Z',
      '2027-03-03T21:00Z',
    ]);
  });

  it('schedules none past the 7-day offline hold', async () => {
    const services = await createPremiumLearner({ refreshedAt: '2027-02-24T00:00:00.000Z' });

    expect(await rebuildAndListTimes(services, 'goldenHour')).toEqual(['2027-03-02T21:00Z']);
  });

  it('schedules none during the trial', async () => {
    const services = await createPremiumLearner();
    await services.settings.updateSettings({ entitlement: null });

    expect(await rebuildAndListTimes(services, 'goldenHour')).toEqual([]);
  });

  it('schedules none for an hour with 14 answers', async () => {
    const services = await createPremiumLearner({ answerCount: 14 });

    expect(await rebuildAndListTimes(services, 'goldenHour')).toEqual([]);
  });

  it('schedules none at the time of the review reminder', async () => {
    const services = await createPremiumLearner();
    await toggleReminders(services, { settingKey: 'areRemindersEnabled', isEnabled: true });
    await updateProfile(services, { reminderTimes: ['07:30', '12:30', '06:00'] });

    expect(await rebuildAndListTimes(services, 'goldenHour')).toEqual([]);
  });
});
