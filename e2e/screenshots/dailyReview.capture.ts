import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('theory and review', async ({ app, page }) => {
  await app.launchOnboarded();
  await expect(app.getButton('Start review')).toBeVisible();
  await captureScreen(page, 'home-trial');
  await app.press('Morning theory');
  await expect(app.getButton('Mark read')).toBeVisible();
  await captureScreen(page, 'theory');
  await app.press('Mark read');
  await app.press('Practice 8 cards');
  await app.press('Hint');
  await captureScreen(page, 'review-front');
  await app.press('Show answer');
  await captureScreen(page, 'review-back');
  await page.evaluate(() => window.preview.sqlConnection.failStatements('INTO card_states'));
  await app.press('Knew it');
  await captureScreen(page, 'review-error');
  await page.evaluate(() => window.preview.sqlConnection.failStatements(null));
  await app.press('Try again');
  await app.gradeCards('Perfect', 2);
  await captureScreen(page, 'review-choice');
  await app.gradeCards('Unsure', 2);
  await page.getByRole('textbox').fill('schema');
  await captureScreen(page, 'review-blank');
  await app.press('Check answer');
  await captureScreen(page, 'review-wrong');
  await app.press('Don’t know');
  await app.gradeCards('Knew it');
  await captureScreen(page, 'review-comparison');
  await app.gradeCards('Knew it');
  await captureScreen(page, 'review-summary');
});

test('Home states', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.press('Start review');
  await app.gradeCards('Knew it', 30);
  await app.press(/^Done$/);
  await captureScreen(page, 'home-done');
  await app.reopenAt('2027-09-09T20:00:00+09:00');
  await captureScreen(page, 'home-due-and-new');
  await app.reopenAt('2027-09-18T20:00:00+09:00');
  await app.setOnline(false);
  await captureScreen(page, 'home-free-offline');
  await page.evaluate(() => window.preview.sqlConnection.failStatements('active_cards'));
  await app.reopenAt('2027-09-20T20:00:00+09:00');
  await captureScreen(page, 'home-error');
});

test('Home loading', async ({ app, page }) => {
  await app.pauseQueriesAtLaunch('FROM active_cards');
  await app.launchOnboarded();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home-loading');
});

for (const learner of ['dayTen', 'sixMonths', 'examNextWeek']) {
  test(`Home of the sample learner ${learner}`, async ({ app, page }) => {
    await app.launchSampleLearner(learner);
    await expect(app.getButton('Morning theory')).toBeVisible();
    await captureScreen(page, `home-${learner}`);
  });
}
