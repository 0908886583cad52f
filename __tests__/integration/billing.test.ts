import { MS_PER_DAY } from '../../src/domain/calendar';
import { forceSignOut } from '../../src/services/account/signOut';
import { startEntitlementScheduler } from '../../src/services/billing/entitlementScheduler';
import { refreshEntitlement, restorePurchases } from '../../src/services/billing/purchases';
import { getQuota } from '../../src/services/quota';
import {
  createAccountDevices,
  createDevice,
  getEmail,
  recordRoutes,
  runBeforeResponse,
  signInAs,
} from '../support/devices';
import { createPremiumDevice, purchaseYearlyProduct } from '../support/premium';

const UNCONFIRMED_ENTITLEMENT = {
  expiresAt: '2099-01-01T00:00:00.000Z',
  refreshedAt: '2027-03-01T00:00:00.000Z',
};

async function getTier(device) {
  return (await getQuota(device)).tier;
}

/** Runs `trigger`, and resolves when the device's settings have been stored. */
function waitForRefresh(device, trigger) {
  return Promise.all([new Promise(resolve => device.settings.subscribe(resolve)), trigger()]);
}

function enterCode(device, code) {
  device.billingScript.outcome = 'activationCode';
  return purchaseYearlyProduct(device, { presentCodeSheet: ({ redeemCode }) => redeemCode(code) });
}

describe('a purchase', () => {
  it('gives premium for a valid code', async () => {
    const device = await createDevice();

    await enterCode(device, await device.billingScript.issueCode('yearly'));

    expect(await getTier(device)).toBe('premium');
  });

  it('is tracked', async () => {
    const device = await createDevice();
    const routes = recordRoutes(device);

    await enterCode(device, await device.billingScript.issueCode('yearly'));

    expect(routes).toContain('post /events');
  });

  it('extends an active premium', async () => {
    const device = await createPremiumDevice();
    const getExpiryMs = () => Date.parse(device.settings.getState().entitlement.expiresAt);
    const firstExpiryMs = getExpiryMs();

    await enterCode(device, await device.billingScript.issueCode('monthly'));

    expect((getExpiryMs() - firstExpiryMs) / MS_PER_DAY).toBe(30);
  });

  it.each(['cancelled', 'expired'])('gives no premium when it is %s', async outcome => {
    const device = await createDevice();
    device.billingScript.outcome = outcome;

    await purchaseYearlyProduct(device);

    expect(await getTier(device)).toBe('trial');
  });

  it('is restored on another device of the account', async () => {
    const [phone, tablet] = await createAccountDevices(2);
    await purchaseYearlyProduct(phone);

    await restorePurchases(tablet);

    expect(await getTier(tablet)).toBe('premium');
  });
});

describe('the entitlement', () => {
  it('ignores the response for an account that has signed out', async () => {
    const [device] = await createAccountDevices(1);
    await purchaseYearlyProduct(device);
    runBeforeResponse(device, 'get /entitlement', () => forceSignOut(device));

    await expect(refreshEntitlement(device)).rejects.toMatchObject({ code: 'session_changed' });

    expect(device.settings.getState().entitlement).toBeNull();
  });

  describe('after 7 days offline', () => {
    let device;

    beforeEach(async () => {
      device = await createPremiumDevice();
      device.network.setOnline(false);
      startEntitlementScheduler(device);
      device.clock.advanceTime(7 * MS_PER_DAY);
    });

    it('has lapsed', async () => {
      expect(await getTier(device)).toBe('trial');
    });

    it('returns on reconnect', async () => {
      await waitForRefresh(device, () => device.network.setOnline(true));

      expect(await getTier(device)).toBe('premium');
    });
  });

  it('is refreshed after a sign-in', async () => {
    const [phone] = await createAccountDevices(1);
    await purchaseYearlyProduct(phone);
    const tablet = await createDevice();
    startEntitlementScheduler(tablet);

    await waitForRefresh(tablet, () => signInAs(tablet, getEmail(phone)));

    expect(await getTier(tablet)).toBe('premium');
  });

  it.each([
    ['on foreground', device => device.lifecycle.reenterForeground()],
    [
      'after a premium_required response',
      device =>
        expect(device.api.request('get', '/study-plan')).rejects.toMatchObject({
          code: 'premium_required',
        }),
    ],
  ])('is removed %s when the server does not confirm it', async (_name, trigger) => {
    const [device] = await createAccountDevices(1);
    await waitForRefresh(device, () => startEntitlementScheduler(device));
    await device.settings.updateSettings({ entitlement: UNCONFIRMED_ENTITLEMENT });

    await waitForRefresh(device, () => trigger(device));

    expect(await getTier(device)).toBe('trial');
  });
});
