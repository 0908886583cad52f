import { expect, test } from './support/fixtures';
import { grantPremium } from './support/premium';
import { createPlan } from './support/studyPlan';

test('the plan asks for an exam date, and a target starts exactly its review', async ({
  app,
  page,
}) => {
  await app.launchOnboarded();
  await grantPremium(app);
  await app.press('Study plan');
  await app.press('Set exam date');
  await app
    .getText(/Nov 27/)
    .first()
    .click();
  await app.press('Save');
  await app.press('Create my plan');
  const targetMeter = app.getButton(/^History/).getByRole('img', { name: /done$/ });
  const [, targetCount] = /^0 of (\d+) done$/.exec(await targetMeter.getAttribute('aria-label'));

  await app.press(/^History/);
  await app.gradeCards('Knew it', Number(targetCount));
  await app.press(/^Done$/);

  await expect(
    page.getByRole('img', { name: `${targetCount} of ${targetCount} done` }),
  ).toBeVisible();
  await expect(app.getButton(/^History/)).toBeHidden();
  await app.press(/^Back$/);
  await expect(app.getText(`Today’s plan: ${targetCount} of `)).toBeVisible();
});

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
