import { expect, test } from './support/fixtures';
import { createPlan } from './support/studyPlan';

test('Home fetches the next day’s plan, which is then shown offline', async ({ app, page }) => {
  await app.launchSampleLearner('new', { isPremium: true });
  await createPlan(app);
  await app.press(/^Back$/);

  const planResponse = page.waitForResponse(
    response => response.request().postData() === '{"today":"2027-09-09"}',
  );
  await app.reopenAt('2027-09-09T07:00:00+09:00');
  await planResponse;
  await app.setOnline(false);
  await app.press('Study plan');

  await expect(app.getText('This is your saved plan.')).toBeVisible();
  await expect(app.getText('Calculated today')).toBeVisible();
  await expect(app.getButton('Recalculate plan')).toBeDisabled();
});
