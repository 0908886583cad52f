import { expect, test } from './support/fixtures';
import { openCardDetail, reviewOpenCard } from './support/stats';

test('Stats fills from a first review while offline', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.setOnline(false);
  await app.openTab('Stats');
  await expect(app.getText('No stats yet.')).toBeVisible();

  await app.press('Start review');
  await app.gradeCards('Knew it', 3);
  await app.gradeCards('Don’t know');
  await app.press('Close');
  await app.press(/^Done$/);

  await expect(page.getByLabel('75% accuracy')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Reviews' })).toHaveAttribute(
    'aria-valuetext',
    'Wednesday, Sep 8: 4 reviews',
  );
  await expect(page.getByRole('img', { name: 'Today 0, Thu 4, Fri 0' })).toBeVisible();
});

test('a tap reads a bar of an earlier month', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen', { isOnline: false });
  await app.openTab('Stats');

  await page.getByRole('radio', { name: 'Month' }).click();
  await app.press('Previous month');
  await page.getByRole('slider', { name: 'Reviews' }).click({ position: { x: 297, y: 80 } });

  await expect(app.getText('Aug 30 · 15 reviews')).toBeVisible();
  await expect(app.getButton('Previous month')).toBeDisabled();
});

test('a weakness bar opens its subject', async ({ app }) => {
  await app.launchSampleLearner('dayTen', { isOnline: false });
  await app.openTab('Stats');

  await app.press('Show all');
  await app.press(/^Psychology, \d+% wrong$/);

  await expect(app.page.getByRole('heading', { name: 'Psychology' })).toBeVisible();
});

test('the card detail shows the strength, the due date and past reviews', async ({ app, page }) => {
  await app.launchOnboarded();
  await openCardDetail(app);
  await reviewOpenCard(app, ['2027-10-04', '2027-10-05', '2027-10-11']);

  await app.reopenAt('2027-10-17T08:00:00+09:00');
  await expect(page.getByLabel('Memory today: 67%')).toBeVisible();
  await page
    .getByRole('slider', { name: 'Forgetting curve' })
    .click({ position: { x: 70, y: 80 } });

  await expect(page.getByLabel('Next review in 9 days: Oct 26')).toBeVisible();
  await expect(app.getText('Oct 5 · Knew it')).toBeVisible();
});
