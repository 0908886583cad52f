import { expect, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { captureScreen } from './captureScreen';

test('Settings and the profile', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen', { isPremium: true, isOnline: false });
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Routine reminders' }).click();
  await page.getByRole('switch', { name: 'Golden-hour alerts' }).click();
  await captureScreen(page, 'settings');
  await setNotificationPermission(page, 'denied');
  await captureScreen(page, 'settings-permission');
  await app.press('Evening review');
  await captureScreen(page, 'settings-time');
  await app.press('Close');
  await app.press('Edit profile');
  await page.evaluate(() => (window.preview.photoGateway.promptResponse = 'denied'));
  await app.press('Take a photo');
  await captureScreen(page, 'profile-permission');
  await app.press('Choose from library');
  await app.press(/^Nickname/);
  await page.getByRole('textbox').fill('O');
  await app.press('Save');
  await captureScreen(page, 'profile-nickname-error');
});

test('the screens under Settings', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.openTab('Settings');
  await captureScreen(page, 'settings-locked');
  for (const [rowName, screenName, exitName] of [
    ['Exam date', 'settings-exam-date', /^Back$/],
    ['Preferred subjects', 'settings-subjects', /^Back$/],
    ['New cards per day', 'settings-new-cards', /^Close$/],
    ['Privacy', 'about-privacy', /^Back$/],
    ['Terms of use', 'about-terms', /^Back$/],
    ['About the content', 'about-content', /^Back$/],
  ]) {
    await app.press(rowName);
    await captureScreen(page, screenName);
    await app.press(exitName);
  }
  await app.getButton('Theme').evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'settings-scrolled');
  await app.press('Open-source licenses');
  await expect(app.getButton('Pretendard')).toBeVisible();
  await captureScreen(page, 'about-licenses');
  await app.press('Pretendard');
  await captureScreen(page, 'about-license-text');
});
