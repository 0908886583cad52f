import { expect, test } from '../support/fixtures';
import { createPlan } from '../support/studyPlan';
import { captureScreen } from './captureScreen';

const LEARNER = { dayCount: 50, newCardsPerDay: 4, maxReviewsPerDay: 100, daysToExam: 5 };

test('Home after a long break', async ({ app, page }) => {
  await app.launchSampleLearner(LEARNER);
  await app.reopenAt('2028-03-01T09:00:00+09:00');
  await expect(app.getButton('When is your next exam?')).toBeVisible();
  await captureScreen(page, 'home-catch-up-exam-passed');
  await app.press('Start review');
  await app.gradeCards('Knew it', 30);
  await app.press(/^Done$/);
  await expect(app.getText('Yearly')).toBeVisible();
  await captureScreen(page, 'paywall-quota');
  await app.press('Close');
  await expect(app.getButton('Keep going')).toBeVisible();
  await captureScreen(page, 'home-quota-reached');
});

test('Home on the last weekend before the exam', async ({ app, page }) => {
  await app.launchSampleLearner('examNextWeek', { time: '2027-11-20T09:41:00+09:00' });
  await expect(app.getButton('Weekend focus')).toBeVisible();
  await captureScreen(page, 'home-final-review-weekend');
});

test('Home with a plan and the final review', async ({ app, page }) => {
  await app.launchSampleLearner({ ...LEARNER, daysToExam: 10 }, { isPremium: true });
  await createPlan(app);
  await app.press(/^Back$/);
  await expect(app.getText('Today’s plan:')).toBeVisible();
  await captureScreen(page, 'home-final-review-plan');
});

test('Home with only the final review left', async ({ app, page }) => {
  await app.launchSampleLearner({ ...LEARNER, newCardsPerDay: 1 }, { isPremium: true });
  await app.press('Start review');
  const progress = page.getByRole('progressbar', { name: 'Card 1 of' });
  const cardCount = Number((await progress.getAttribute('aria-label')).split(' ').at(-1));
  await app.gradeCards('Knew it', cardCount);
  await app.press(/^Done$/);
  await expect(app.getButton('Start final review')).toBeVisible();
  await captureScreen(page, 'home-final-review-next');
});
