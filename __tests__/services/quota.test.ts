import { completeOnboarding } from '../../src/services/onboarding';
import { updateProfile } from '../../src/services/profile';
import { getQuota } from '../../src/services/quota';
import { createTestServices, gradeCard } from '../support/services';

let services;

async function getTierAt(time) {
  services.clock.setTime(time);
  return (await getQuota(services)).tier;
}

beforeEach(async () => {
  services = await createTestServices();
  await completeOnboarding(services);
});

describe('the trial', () => {
  it('lasts exactly 72 hours from the end of onboarding', async () => {
    expect(await getTierAt('2027-03-05T08:29:59+09:00')).toBe('trial');
    expect(await getTierAt('2027-03-05T08:30:00+09:00')).toBe('free');
  });

  it('uses an earlier start from the account', async () => {
    await updateProfile(services, { trialStartedAt: '2027-01-01T00:00:00.000Z' });

    expect(await getTierAt('2027-03-02T09:00:00+09:00')).toBe('free');
  });

  it('does not restart with a second onboarding', async () => {
    services.clock.setTime('2027-04-01T09:00:00+09:00');
    await completeOnboarding(services);

    expect((await getQuota(services)).tier).toBe('free');
  });
});

describe('the free quota', () => {
  beforeEach(async () => {
    services.clock.setTime('2027-03-10T23:59:00+09:00');
    for (const mode of ['review', 'theory', 'weak']) {
      await gradeCard(services, 'piaget-flash', 'knewIt', { mode });
    }
  });

  it('counts review, theory and weak grades', async () => {
    expect(await getQuota(services)).toMatchObject({ cardsUsed: 3, remainingCardCount: 27 });
  });

  it('resets at local midnight', async () => {
    services.clock.setTime('2027-03-11T00:00:00+09:00');

    expect(await getQuota(services)).toMatchObject({ cardsUsed: 0, remainingCardCount: 30 });
  });
});

describe('a cached entitlement', () => {
  const cacheEntitlement = expiresAt =>
    services.settings.updateSettings({
      entitlement: { expiresAt, refreshedAt: '2027-04-01T00:00:00Z' },
    });

  it('holds for 7 days after its last refresh', async () => {
    await cacheEntitlement('2028-01-01T00:00:00Z');

    expect(await getTierAt('2027-04-07T23:59:59Z')).toBe('premium');
    expect(await getTierAt('2027-04-08T00:00:00Z')).toBe('free');
  });

  it('ends at its expiry within those days', async () => {
    await cacheEntitlement('2027-04-03T00:00:00Z');

    expect(await getTierAt('2027-04-03T00:00:00Z')).toBe('free');
  });
});
