import { expect, test } from '../support/fixtures';
import { openCardDetail, openReport, reviewOpenCard } from '../support/stats';
import { captureLoadingAndError } from './captureLoadingAndError';
import { captureScreen } from './captureScreen';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

test('Stats and the report after six months', async ({ app, page }) => {
  await app.launchSampleLearner('sixMonths', {
    time: '2027-10-17T09:41:00+09:00',
    isPremium: true,
    isOnline: false,
  });
  await app.openTab('Stats');
  await expect(app.getText('Weakest subjects')).toBeVisible();
  await captureScreen(page, 'stats-week-offline');
  await scrollToHeading(page, 'Weakest subjects');
  await captureScreen(page, 'stats-subjects');
  await page.getByRole('radio', { name: 'Month' }).click();
  await app.press('Previous month');
  await captureScreen(page, 'stats-month');
  await page.getByRole('radio', { name: 'Day' }).click();
  await captureScreen(page, 'stats-empty-day');
  await app.press('Previous day');
  await captureScreen(page, 'stats-day');
  await app.press('Weekly report');
  await expect(app.getButton('Share PDF')).toBeVisible();
  await captureScreen(page, 'report');
  await scrollToHeading(page, 'Most-missed cards');
  await captureScreen(page, 'report-missed-cards');
});

test('Stats and the report on the free tier', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen', { time: '2027-10-17T09:41:00+09:00' });
  await app.openTab('Stats');
  await expect(app.getText('Weakest subjects')).toBeVisible();
  await captureScreen(page, 'stats-week');
  await scrollToHeading(page, 'Accuracy by time');
  await captureScreen(page, 'stats-locked');
  await app.press('Weekly report');
  await captureScreen(page, 'report-locked');
});

test('Stats without answers', async ({ app, page }) => {
  await app.pauseQueriesAtLaunch('min(local_date)');
  await app.launchOnboarded();
  await captureLoadingAndError(app, 'stats', 'min(local_date)', () => app.openTab('Stats'));
  await app.press('Try again');
  await captureScreen(page, 'stats-empty');
});

test('the report without answers', async ({ app, page }) => {
  await app.launchSampleLearner('new', { isPremium: true, isOnline: false });
  await captureLoadingAndError(app, 'report', 'misses.card_id', openReport);
  await app.press('Try again');
  await captureScreen(page, 'report-empty');
});

test('card detail', async ({ app, page }) => {
  await app.launchOnboarded();
  await captureLoadingAndError(
    app,
    'card-detail',
    'FROM review_logs WHERE card_id',
    openCardDetail,
  );
  await app.press('Try again');
  await captureScreen(page, 'card-detail-new');
  await reviewOpenCard(app, ['2027-10-04', '2027-10-05', '2027-10-11']);
  await app.reopenAt('2027-10-17T08:00:00+09:00');
  await expect(page.getByLabel('Memory today: 67%')).toBeVisible();
  await captureScreen(page, 'card-detail');
  await app.reopenAt('2028-01-05T08:00:00+09:00');
  await scrollToHeading(page, 'History');
  await captureScreen(page, 'card-detail-overdue');
});
