import { ENDED_TRIAL } from './support/challenge';
import { expect, test } from './support/fixtures';
import { issueActivationCode, openPaywall, setBillingOutcome } from './support/premium';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await openPaywall(app);
});

test('the release billing lifts the quota for a valid code', async ({ app, page }) => {
  const codeField = page.getByRole('textbox', { name: 'Activation code' });
  await setBillingOutcome(app, 'activationCode');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.press('Subscribe · ₩4,900');

  await codeField.fill(` ${(await issueActivationCode()).toLowerCase()} `);
  await codeField.press('Enter');

  await expect(app.getText('Premium is active')).toBeVisible();
  await page.reload();
  await expect(app.getText('unlimited (Premium)')).toBeVisible();
});

test('a code can be redeemed while no product is on sale', async ({ app, page }) => {
  await page.route('**/products', route => route.fulfill({ json: { products: [] } }));
  await page.reload();
  await openPaywall(app);

  await app.press('Enter a code');
  await page.getByRole('textbox', { name: 'Activation code' }).fill(await issueActivationCode());
  await app.press('Redeem code');

  await expect(app.getText('Premium is active')).toBeVisible();
});

test('a guest who buys is asked to add an email', async ({ app, page }) => {
  await app.press('Subscribe · ₩39,000');
  await app.press('Add an email');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('restoring without a purchase says so', async ({ app }) => {
  await app.press('Restore');

  await expect(app.getText('This account has no purchase.')).toBeVisible();
});

test('the paywall cannot subscribe offline', async ({ app }) => {
  await app.setOnline(false);

  await expect(app.getText('Connect to see prices and subscribe.')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeDisabled();
});
