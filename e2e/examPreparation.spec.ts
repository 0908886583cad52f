import { expect, test } from './support/fixtures';

const LEARNER = { dayCount: 50, newCardsPerDay: 4, maxReviewsPerDay: 100, daysToExam: 3 };

test('the final review is done for the day after its share is graded', async ({ app }) => {
  await app.launchSampleLearner(LEARNER, { isOnline: false });
  const shareCount = Number(
    /(\d+) extra today/.exec(await app.getButton('Final review').innerText())[1],
  );

  await app.press('Final review');
  await app.gradeCards('Knew it', shareCount);
  await app.press(/^Done$/);

  await expect(app.getText(/^Done for today · \d+ left before the exam/)).toBeVisible();
});

test('Home asks for the next exam date once the exam has passed', async ({ app }) => {
  await app.launchSampleLearner(LEARNER, { isOnline: false });
  await app.reopenAt('2027-09-12T09:00:00+09:00');

  await app.press('When is your next exam?');
  await app.press('Use Nov 27');
  await app.press('Save');

  await expect(app.getText('D-76')).toBeVisible();
});

test('Home spreads a backlog of 200 cards over a week', async ({ app, page }) => {
  await app.launchSampleLearner({ ...LEARNER, daysToExam: 400 }, { isOnline: false });

  await app.reopenAt('2028-03-01T09:00:00+09:00');

  await expect(app.getText('Overdue cards clear in about 7 days')).toBeVisible();
  await app.press('Start review');
  await expect(page.getByRole('progressbar', { name: 'Card 1 of 30' })).toBeVisible();
});
