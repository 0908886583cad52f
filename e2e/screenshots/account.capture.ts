import {
  completeSignIn,
  createEmail,
  pressInDialog,
  revokeSession,
  signInFromSettings,
  signInFromWelcome,
} from '../support/account';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function captureAccountSection(app, name) {
  await app.getText(/^Account$/).evaluate(heading => heading.scrollIntoView());
  await captureScreen(app.page, name);
}

test('guest account and its deletion', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen', { isPremium: true, isOnline: false });
  await app.openTab('Settings');
  await captureAccountSection(app, 'account-guest-offline');
  await app.press('Add an email or sign in');
  await captureScreen(page, 'account-sign-in-offline');
  await app.press(/^Back$/);
  await app.press('Delete account');
  await captureScreen(page, 'account-delete');
  await pressInDialog(app, 'Delete account');
  await expect(app.getText('have been deleted')).toBeVisible();
  await captureScreen(page, 'account-deleted');
});

test('sign-out and a refused token', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen');
  await signInFromSettings(app, createEmail());
  await expect(app.getText('You’re signed in.')).toBeHidden();
  await captureAccountSection(app, 'account-signed-in');
  await app.setOnline(false);
  await app.press('Delete account');
  await pressInDialog(app, 'Delete account');
  await captureScreen(page, 'account-delete-error');
  await page.reload();
  await app.press('Start review');
  await app.gradeCards('Knew it', 2);
  await page.reload();
  await app.openTab('Settings');
  await app.press('Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressInDialog(app, 'Sign out');
  await captureScreen(page, 'account-sign-out-loss');
  await pressInDialog(app, 'Stay signed in');

  await revokeSession(app);
  await app.setOnline(true);
  await expect(app.getButton('This phone was signed out')).toBeVisible();
  await captureAccountSection(app, 'account-refused');
  await app.openTab('Home');
  await captureScreen(page, 'home-refused');
  await app.openTab('Settings');
  await app.press('Sign out');
  await captureScreen(page, 'account-sign-out-refused');
  await pressInDialog(app, 'Stay signed in');
  await app.press('Continue as a guest');
  await captureScreen(page, 'account-new-guest');
  await pressInDialog(app, 'Cancel');
  await app.press('This phone was signed out');
  await completeSignIn(app, createEmail());
  await expect(app.getButton('Copy and sign in')).toBeVisible();
  await captureScreen(page, 'account-switch');
});

test('an interrupted restore', async ({ app, secondApp, page }) => {
  const email = createEmail();
  await secondApp.launchSampleLearner('sixMonths');
  await signInFromSettings(secondApp, email);
  await expect(secondApp.getText('Nothing waiting to upload')).toBeVisible();
  await page.route(/\/sync\/logs\?cursor=/, route => route.abort());
  await app.launch();
  await signInFromWelcome(app, email);
  await expect(app.getText(/^2,000 of/)).toBeVisible();
  await captureScreen(page, 'home-restore');
});
