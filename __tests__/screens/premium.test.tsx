import { act, screen, waitFor } from '@testing-library/react-native';
import { createGroup, joinGroup } from '../../src/services/groups';
import { completeOnboarding } from '../../src/services/onboarding';
import {
  findButton,
  performStep,
  performSteps,
  submitField,
  waitUntilAbsent,
} from '../support/hostTree';
import { createDevice } from '../support/devices';
import { SAMPLE_CATALOG } from '../support/learners';
import { createPremiumLearner, purchaseYearlyProduct } from '../support/premium';
import { renderRoute } from '../support/renderRoute';

async function createGuestAfterTrial() {
  const device = await createDevice({ catalogSeed: SAMPLE_CATALOG });
  await completeOnboarding(device);
  device.clock.setTime('2027-09-08T09:41:00+09:00');
  return device;
}

async function createMember(nickname) {
  const device = await createPremiumLearner({ nickname }, { catalogSeed: SAMPLE_CATALOG });
  await completeOnboarding(device);
  return device;
}

describe('the paywall', () => {
  const SUBSCRIBE_LABEL = 'Subscribe · ₩39,000';

  async function openPaywall(billingOutcome) {
    const device = await createGuestAfterTrial();
    device.billingScript.outcome = billingOutcome;
    await renderRoute(device, 'Paywall', { reason: 'premiumFeature' });
    return device;
  }

  async function submitUnknownCode() {
    const device = await openPaywall('activationCode');
    await performSteps(
      SUBSCRIBE_LABEL,
      { label: 'Activation code', text: 'AAAA-BBBB' },
      'Redeem code',
    );
    return device;
  }

  it('opens the shop page of the selected product', async () => {
    const { operatingSystem } = await openPaywall('activationCode');

    await performSteps(/^Monthly/, 'Subscribe · ₩4,900', 'Get a code');

    expect(operatingSystem.openedUrls).toEqual(['https://shop.chalkdeck.test/monthly']);
  });

  it('refuses an unknown activation code', async () => {
    await submitUnknownCode();

    expect(await screen.findByText(/^We don’t recognize that code\./)).toBeVisible();
  });

  it('accepts a valid activation code after a refused one', async () => {
    const { billingScript } = await submitUnknownCode();
    await screen.findByRole('alert');

    await submitField('Activation code', await billingScript.issueCode('yearly'));

    expect(await screen.findByText('Premium is active')).toBeVisible();
  });

  it.each([
    ['failed', 'The purchase didn’t go through. Please try again.'],
    ['expired', 'That purchase has expired. Subscribe again to continue.'],
  ])('offers another attempt when a purchase has %s', async (outcome, expectedAlert) => {
    await openPaywall(outcome);

    await performStep(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedAlert);
    expect(await findButton(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  it('shows no error after a cancelled second attempt', async () => {
    const { billingScript } = await openPaywall('expired');
    await performStep(SUBSCRIBE_LABEL);
    await screen.findByRole('alert');
    billingScript.outcome = 'cancelled';

    await performStep(SUBSCRIBE_LABEL);

    await screen.findByRole('button', { name: SUBSCRIBE_LABEL, disabled: false, busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the subscription screen', () => {
  async function openEndedSubscription() {
    const device = await createGuestAfterTrial();
    await purchaseYearlyProduct(device);
    device.billingScript.outcome = 'expired';
    await renderRoute(device, 'Settings');
    await performStep('Subscription');
    return device;
  }

  it('shows when Premium ended', async () => {
    await openEndedSubscription();

    expect(await screen.findByText(/Your Premium ended on Sep 8, 2027\./)).toBeVisible();
  });

  it('restores a purchase', async () => {
    const { billingScript } = await openEndedSubscription();
    await screen.findByText(/Your Premium ended/);
    billingScript.outcome = 'activationCode';

    await performStep('Restore purchases');

    expect(await screen.findByText('Premium is restored.')).toBeVisible();
    expect(await screen.findByText(/^Active until/)).toBeVisible();
  });
});

describe('a group member', () => {
  async function submitUnknownCode() {
    const group = await createGroup(await createMember('EarlyBird'), 'Night Shift');
    await renderRoute(await createMember('Owl27'), 'Groups');
    await performStep('Join with a code');
    await submitField('Invite code', '000000');
    await screen.findByRole('alert');
    return group;
  }

  async function openJoinedGroup() {
    const { inviteCode } = await createGroup(await createMember('EarlyBird'), 'Night Shift');
    const device = await createMember('Owl27');
    await joinGroup(device, inviteCode);
    await renderRoute(device, 'Groups');
    await performStep('Night Shift');
    await screen.findByText('Owl27 (you)');
    return { ...device, inviteCode };
  }

  it('is told that an invite code is unknown', async () => {
    await submitUnknownCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/^No group has this code\./);
  });

  it('joins with a corrected invite code', async () => {
    const { inviteCode } = await submitUnknownCode();

    await submitField('Invite code', inviteCode);

    expect(await screen.findByText('Owl27 (you)')).toBeVisible();
  });

  it('is offered none of the owner’s actions', async () => {
    await openJoinedGroup();

    await performStep('Group settings');

    expect(await findButton(/ group$|invite code$/)).toHaveTextContent('Leave group');
  });

  it('leaves the group', async () => {
    await openJoinedGroup();

    await performSteps('Group settings', 'Leave group', 'Leave group');

    expect(await screen.findByText('No groups yet')).toBeVisible();
  });

  it('shares the invite code while offline', async () => {
    const { inviteCode, network, shareGateway } = await openJoinedGroup();
    await act(async () => network.setOnline(false));

    await performStep('Invite friends');

    await waitFor(() => expect(shareGateway.sharedItems[0].content).toContain(inviteCode));
  });
});

describe('a group owner', () => {
  async function openGroupSettings() {
    const owner = await createMember('Owl27');
    const group = await createGroup(owner, 'Early Risers');
    await joinGroup(await createMember('DeskLamp'), group.inviteCode);
    await renderRoute(owner, 'Groups');
    await performSteps('Early Risers', 'Group settings');
    return group;
  }

  it('renames the group', async () => {
    await openGroupSettings();

    await performStep('Rename group');
    await submitField('Group name', '합격#1<b>');

    expect(await findButton('합격#1<b>')).toHaveTextContent(/^Rename group/);
  });

  it('replaces the invite code', async () => {
    const { inviteCode } = await openGroupSettings();

    await performSteps('Replace invite code', 'Replace invite code');

    await waitUntilAbsent(inviteCode);
    expect(await findButton(/^[A-Z\d]{6}$/)).toHaveTextContent(/^Replace invite code/);
  });

  it('removes a member', async () => {
    await openGroupSettings();

    await performSteps('DeskLamp', 'Remove member');

    await screen.findByText('Member removed');
    await waitUntilAbsent('DeskLamp');
    expect(screen.getByText('Rename group')).toBeVisible();
  });

  it('deletes the group', async () => {
    await openGroupSettings();

    await performSteps('Delete group', 'Delete group');

    expect(await screen.findByText('No groups yet')).toBeVisible();
  });
});
