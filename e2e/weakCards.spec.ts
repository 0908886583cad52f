import type { AppDriver } from './support/appDriver';
import { answerQuestion, freezeMonotonicClock, quitChallenge } from './support/challenge';
import { expect, test } from './support/fixtures';

async function missFirstCard(app: AppDriver) {
  await app.press('Start review');
  await app.gradeCards('Don’t know');
  await app.press(/^Close$/);
  await app.press(/^Done$/);
}

async function passQuiz(app: AppDriver) {
  await app.press('Quiz 1 weak card');
  await app.gradeCards('Perfect');
  await app.press(/^Done$/);
}

async function addWeakCard(app: AppDriver, subject: string) {
  await freezeMonotonicClock(app);
  await app.press('Lunch challenge');
  const subjectChips = app.page.getByRole('checkbox');
  await expect(subjectChips).toHaveCount(10);
  for (const chip of await subjectChips.all()) {
    await chip.setChecked((await chip.textContent()) === subject);
  }
  await app.press('Start 60 seconds');
  await answerQuestion(app, 'wrong');
  await quitChallenge(app);
  await app.press('Add to weak (1)');
  await app.press(/^Done$/);
}

test('acceptance check 8: a card missed twice is weak until two perfect grades', async ({
  app,
}) => {
  await app.launchOnboarded();
  await missFirstCard(app);
  await app.reopenAt('2027-09-09T09:41:00+09:00');
  await missFirstCard(app);

  await app.press(/^Weak cards/);

  await expect(app.getButton('Missed 2×')).toBeVisible();
  await passQuiz(app);
  await expect(app.getButton('Missed 2×')).toBeVisible();
  await passQuiz(app);
  await expect(app.getText('No weak cards yet.')).toBeVisible();
});

test('a subject quiz contains only the weak cards of that subject', async ({ app, page }) => {
  await app.launchOnboarded();
  await addWeakCard(app, 'History');
  await addWeakCard(app, 'Research');
  await app.press(/^Weak cards/);
  await expect(app.getButton('Quiz 2 weak cards')).toBeVisible();

  await app.press('Quiz Research only');

  await expect(page.getByLabel('Card 1 of 1')).toBeVisible();
  await expect(app.getText(/^Research$/)).toBeVisible();
});

test('a weak row opens the card detail', async ({ app }) => {
  await app.launchOnboarded();
  await addWeakCard(app, 'History');
  await app.press(/^Weak cards/);

  await app.press('Missed 1×');

  await expect(app.getText('Card detail')).toBeVisible();
});
