import { ENDED_TRIAL } from '../support/challenge';
import { expect, test } from '../support/fixtures';
import { grantPremium, openPaywall, setBillingOutcome } from '../support/premium';
import { createPlan } from '../support/studyPlan';
import { captureScreen } from './captureScreen';

async function captureWithText(app, text, name) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app.page, name);
}

test('paywall', async ({ app, page }) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await app.setOnline(false);
  await openPaywall(app);
  await captureWithText(app, 'Connect to see prices', 'paywall-offline');
  const productsRoute = new Promise(resolve => page.route('**/products', resolve, { times: 1 }));
  await app.setOnline(true);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
  await page.route('**/products', route => route.fulfill({ json: { products: [] } }));
  await (await productsRoute).fulfill({ json: { products: [] } });
  await captureWithText(app, 'isn’t on sale', 'paywall-no-products');
});

test('purchase', async ({ app, page }) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await openPaywall(app);
  await captureWithText(app, 'Yearly', 'paywall');
  await setBillingOutcome(app, 'failed');
  await app.press('Subscribe');
  await captureWithText(app, 'didn’t go through', 'paywall-failed');
  await setBillingOutcome(app, 'activationCode');
  await app.press('Subscribe');
  await page.getByRole('textbox').fill('K7M2-QX4D-9TBA-HH3R');
  await app.press('Redeem code');
  await captureWithText(app, 'We don’t recognize', 'paywall-code');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.press('Discard');
  await setBillingOutcome(app, 'success');
  await app.press('Subscribe');
  await captureWithText(app, 'Premium is active', 'paywall-success');
});

test('subscription', async ({ app }) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await app.openTab('Settings');
  await app.press(/^Subscription/);
  await captureWithText(app, 'Your membership', 'subscription-free');
  await grantPremium(app);
  await captureWithText(app, 'Active until', 'subscription-premium');
  await app.setOnline(false);
  await app.reopenAt('2027-09-16T09:41:00+09:00');
  await captureWithText(app, 'for 7 days', 'subscription-offline');
});

test('study plan', async ({ app, page }) => {
  await app.launchSampleLearner('sixMonths');
  await app.press('Study plan');
  await captureWithText(app, 'Example', 'plan-locked');
  await grantPremium(app);
  await captureWithText(app, 'Create my plan', 'plan-empty');
  await app.setOnline(false);
  await captureWithText(app, 'You’re offline', 'plan-offline-empty');
  await app.setOnline(true);
  await app.press('Create my plan');
  await app.press('Start today’s plan');
  await app.gradeCards('Knew it', 6);
  await app.press('Close');
  await app.press(/^Done$/);
  await captureWithText(app, 'Continue today’s plan', 'plan');
  await app.setOnline(false);
  await page.getByRole('radio', { name: 'Friday, Sep 10' }).click();
  await captureWithText(app, 'Sep 10:', 'plan-offline-later-day');
  await app.setOnline(true);
  await app.press(/^Back$/);
  await captureWithText(app, 'Today’s plan:', 'home-plan');
});

test('study plan with too little time', async ({ app, page }) => {
  const learner = { dayCount: 9, newCardsPerDay: 15, maxReviewsPerDay: 30, daysToExam: 12 };
  await app.launchSampleLearner(learner, { isPremium: true });
  await createPlan(app);
  await captureScreen(page, 'plan-tight');
  await app.press('Stop using this plan');
  await captureWithText(app, 'Stop this plan?', 'plan-stop');
  await app.press(/^Stop plan$/);
  await expect(app.getButton('Create my plan')).toBeVisible();
  await page.route('**/study-plan', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await app.press(/^Back$/);
  await app.press('Study plan');
  await captureWithText(app, 'on our side', 'plan-error');
});

test('study plan without an exam date', async ({ app }) => {
  await app.launchOnboarded();
  await grantPremium(app);
  await app.press('Study plan');
  await captureWithText(app, 'When is your exam?', 'plan-exam-date');
});
