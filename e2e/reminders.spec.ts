import { expect, test } from './support/fixtures';
import {
  listNotificationIds,
  prepareNotifications,
  pressNotification,
  setNotificationPermission,
} from './support/notifications';

const getRoutineSwitch = page => page.getByRole('switch', { name: 'Routine reminders' });

test('acceptance check 10: a refused permission shows on the toggle', async ({ app, page }) => {
  await prepareNotifications(page, 'denied');
  await app.launchOnboarded({ settings: { areRemindersEnabled: true } });
  await expect(app.getButton('Start review')).toBeVisible();

  await app.openTab('Settings');

  await expect(getRoutineSwitch(page)).toContainText('permission needed');
  await expect(getRoutineSwitch(page)).not.toBeChecked();
  expect(await listNotificationIds(page)).toEqual([]);
});

test('starts refused reminders once the system settings allow them', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.openTab('Settings');
  expect(await page.evaluate(() => window.preview.pushGateway.permission)).toBe('undetermined');
  await page.evaluate(() => (window.preview.pushGateway.promptResponse = 'denied'));
  await getRoutineSwitch(page).click();

  await app.press('Open settings');
  await setNotificationPermission(page, 'granted');

  await expect(getRoutineSwitch(page)).toBeChecked();
  await expect.poll(() => listNotificationIds(page)).toHaveLength(21);
  expect(await page.evaluate(() => window.preview.operatingSystem.settingsOpenCount)).toBe(1);
});

test('opens a review from a cold start, and never interrupts it', async ({ app, page }) => {
  await prepareNotifications(page, 'granted', 'review/2027-09-07/20:00');
  await page.addInitScript(() => {
    localStorage['settings.deviceSettings'] = JSON.stringify({ isOnboarded: true });
  });
  await app.launch();
  await app.gradeCards('Knew it');

  await pressNotification(page, 'challenge/2027-09-07/12:30');
  await app.gradeCards('Knew it');

  await expect(app.getButton('Show answer')).toBeVisible();
});

test('opens a reminder that was tapped during a summary once it closes', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.press('Start review');
  await app.gradeCards('Knew it');
  await app.press(/^Close$/);
  await expect(app.getButton(/^Done$/)).toBeVisible();

  await pressNotification(page, 'challenge/2027-09-07/12:30');
  await expect(app.getText('opens when you finish here')).toBeVisible();
  await app.press(/^Done$/);

  await expect(page.getByRole('heading', { name: 'One-minute challenge' })).toBeVisible();
});
