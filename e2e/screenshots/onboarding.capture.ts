import { createEmail, enterCode, submitEmail } from '../support/account';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('onboarding', async ({ app, page }) => {
  await app.launch();
  await expect(app.getButton('Get started')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');
  await app.press('Get started');
  await app.press('Use Nov 27');
  await captureScreen(page, 'onboarding-exam-date');
  await app.press('Continue');
  for (const name of ['Psychology', 'Curriculum', 'Evaluation']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'onboarding-subjects');
  await app.press('Continue with 3 subjects');
  await expect(app.getButton('Send code')).toBeVisible();
  await captureScreen(page, 'onboarding-email');
  await app.press('Send code');
  await captureScreen(page, 'onboarding-email-error');
  const code = await submitEmail(app, createEmail());
  await enterCode(app, '4827');
  await captureScreen(page, 'onboarding-code');
  await enterCode(app, code === '482700' ? '482701' : '482700');
  await expect(app.getText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'onboarding-code-error');
});

// Only Apple's system font has the logo, so the button shows only its label here.
test('sign-in on iOS', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => Object.assign(window.preview.appleSignIn, { isSupported: true }));
  await app.press('I already have an account');
  await expect(app.getButton('Sign in with Apple')).toBeVisible();
  await captureScreen(page, 'onboarding-sign-in-ios');
});
