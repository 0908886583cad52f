import { act, screen, waitFor } from '@testing-library/react-native';
import { completeOnboarding } from '../../src/services/onboarding';
import {
  countRows,
  createAccountDevices,
  createDevice,
  createEmail,
  readLatestCode,
  storeLogs,
} from '../support/devices';
import { findButton, performStep, performSteps, waitUntilAbsent } from '../support/hostTree';
import { createTrialLearner, SAMPLE_CATALOG } from '../support/learners';
import { launchApp, renderApp } from '../support/renderApp';
import { renderRoute } from '../support/renderRoute';

describe('sign-in during onboarding', () => {
  const enterCode = text => performStep({ label: '6-digit code', text });

  async function submitEmail(email) {
    const device = await createDevice({ catalogSeed: SAMPLE_CATALOG });
    launchApp(device);
    await performSteps('Get started', 'Continue', 'Continue with all subjects');
    await performSteps({ label: 'Email address', text: email }, 'Send code');
    return device;
  }

  async function submitWrongCode(email) {
    const device = await submitEmail(email);
    await screen.findByText('Check your email');
    await enterCode((await readLatestCode(device, email)) === '000000' ? '000001' : '000000');
    return device;
  }

  async function resendCode(email) {
    const device = await submitWrongCode(email);
    await screen.findByRole('alert');
    device.clock.advanceTime(45_000);
    await performStep('Resend code');
    await waitUntilAbsent('Resend code');
    return device;
  }

  it('explains a mistyped address', async () => {
    await submitEmail('owl@example');

    expect(await screen.findByText(/^Enter an address like/)).toBeVisible();
  });

  it('explains a mistyped code', async () => {
    await submitWrongCode(createEmail());

    expect(await screen.findByText(/^That code isn’t right/)).toBeVisible();
  });

  it('restarts the countdown when the code is resent', async () => {
    await resendCode(createEmail());

    expect(await screen.findByText('Resend in 0:45')).toBeVisible();
  });

  it('accepts a resent code pasted with spaces', async () => {
    const email = createEmail();
    const device = await resendCode(email);
    await screen.findByText(/^Resend in/);
    const code = await readLatestCode(device, email);

    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText(/unlimited \(trial\)/)).toBeVisible();
  });
});

describe('sign-out', () => {
  async function signOutOffline() {
    const [device] = await createAccountDevices(1, { catalogSeed: SAMPLE_CATALOG });
    device.network.setOnline(false);
    await completeOnboarding(device);
    await storeLogs(device, 5);
    launchApp(device);
    await performSteps('Settings', 'Sign out', 'Sign out');
    return device;
  }

  it('warns of lost answers while offline', async () => {
    await signOutOffline();

    expect(await screen.findByText(/^5 answers.* would be lost/)).toBeVisible();
  });

  it('clears the phone once it is back online', async () => {
    const device = await signOutOffline();
    await screen.findByText(/would be lost/);
    await performStep('Stay signed in');
    await act(async () => device.network.setOnline(true));

    await performSteps('Sign out', 'Sign out');

    expect(await screen.findByText(/You’re signed out/)).toBeVisible();
    expect(await countRows(device, 'review_logs')).toBe(0);
  });
});

describe('a nickname that is too long', () => {
  beforeEach(async () => {
    await renderRoute(await createTrialLearner(), 'Profile');
    await performSteps('Nickname', { label: 'Nickname', text: 'ThirteenChars' }, 'Save');
  });

  it('is refused with the allowed length', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('Use 2 to 12 characters.');
  });

  it('stays in the field while the sheet asks about discarding it', async () => {
    await performStep('Close');

    expect(screen.getByText('Close without saving what you typed?')).toBeVisible();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('ThirteenChars');
  });

  it('leaves the nickname unset when discarded', async () => {
    await performSteps('Close', 'Discard');

    expect(await findButton('Nickname')).toHaveTextContent(/Not set$/);
    expect(screen.queryByLabelText('Nickname')).toBeNull();
  });
});

describe('study settings', () => {
  beforeEach(async () => renderRoute(await createTrialLearner(), 'Settings'));

  it('show a saved exam date', async () => {
    await performSteps('Exam date', /^Use Nov 27/, 'Save');

    expect(await findButton('Nov 27, 2027')).toHaveTextContent(/^Exam date/);
  });

  it('count the saved preferred subjects', async () => {
    await performSteps('Preferred subjects', /^History/, 'Save');

    expect(await findButton(/^1\b(?!:)/)).toHaveTextContent(/^Preferred subjects/);
  });
});

test('Home offers the number of new cards that was chosen in Settings', async () => {
  await renderApp({ catalogSeed: SAMPLE_CATALOG });

  await performSteps('Settings', 'New cards per day', /^10 cards/, 'Home');

  expect(await findButton(/10 new/)).toBeVisible();
});

describe('the morning reminder', () => {
  const listNotificationIds = pushGateway => pushGateway.pendingNotifications.map(({ id }) => id);

  async function moveReminderToNoon() {
    const { pushGateway } = await renderApp();
    await performSteps('Settings', /^Routine reminders/, /^Morning theory/);
    await performSteps('PM', '12', '05', 'Set to 12:05 PM');
    await waitFor(() => expect(listNotificationIds(pushGateway)).toHaveLength(21));
    return pushGateway;
  }

  it('is rescheduled for a new time', async () => {
    const pushGateway = await moveReminderToNoon();

    await waitFor(() =>
      expect(listNotificationIds(pushGateway)).toContain('theory/2027-03-02/12:05'),
    );
  });

  it('is cancelled for the day once its theory is read', async () => {
    const pushGateway = await moveReminderToNoon();
    await act(async () => pushGateway.pressNotification('theory/2027-03-02/07:30'));

    await performStep('Mark read');
    await waitUntilAbsent('Mark read');
    await performStep('Back');

    await waitFor(() => expect(listNotificationIds(pushGateway)).toHaveLength(20));
    expect(listNotificationIds(pushGateway)).not.toContain('theory/2027-03-02/12:05');
  });
});
