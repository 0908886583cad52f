import {
  advanceTime,
  answerQuestions,
  ENDED_TRIAL,
  quitChallenge,
  startChallenge,
} from './support/challenge';
import { expect, test } from './support/fixtures';

test('acceptance check 6: the sixth free challenge of a day opens the paywall', async ({ app }) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await startChallenge(app);
  for (let runIndex = 1; runIndex < 5; runIndex += 1) {
    await advanceTime(app, 60_000);
    await app.getButton('Play again').press('Enter');
    await expect(app.getText('Question 1')).toBeVisible();
  }
  await quitChallenge(app);
  await expect(app.getText('0 of 5 left today')).toBeVisible();

  await app.press('Lunch challenge');

  await expect(app.getText('Today’s 5 challenges are done')).toBeVisible();
});

test('acceptance check 7: expiry shows the score, and mistakes can be added to weak', async ({
  app,
  page,
}) => {
  await app.launchOnboarded();
  await startChallenge(app, 'Comparison');
  await answerQuestions(app, ['correct', 'wrong', 'wrong']);

  await advanceTime(app, 60_000);

  await expect(page.getByRole('heading', { name: '1 of 3 correct' })).toBeVisible();
  await expect(app.getText('2 mistakes')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await app.press('Add to weak (1)');
  await expect(page.getByRole('checkbox', { name: 'Added to weak cards' })).toHaveCount(1);
  await app.press(/^Done$/);
  await app.press(/^Weak cards/);
  await expect(app.getButton('Quiz 1 weak card')).toBeVisible();
});

test('edge case: timer, an option pressed at 59.9 s and released at 60.1 s', async ({
  app,
  page,
}) => {
  await app.launchOnboarded({ settings: ENDED_TRIAL });
  await startChallenge(app);
  await answerQuestions(app, ['wrong']);
  await advanceTime(app, 59_900);
  // "Add to weak" appears at the position of the last option.
  await page.getByTestId('answer-option').last().hover();
  await page.mouse.down();
  await advanceTime(app, 200);
  await expect(app.getText('Time’s up')).toBeVisible();

  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '0 of 1 correct' })).toBeVisible();
  await app.press(/^Done$/);
  await expect(app.getText('4 of 5 left today')).toBeVisible();
  await app.press(/^Weak cards/);
  await expect(app.getText('No weak cards yet.')).toBeVisible();
});

test('the screen stays awake until the run ends', async ({ app, page }) => {
  const isWakeLockHeld = () => page.evaluate(() => window.preview.wakeLock.isHeld);
  await app.launchOnboarded();
  await startChallenge(app);
  await expect.poll(isWakeLockHeld).toBe(true);

  await advanceTime(app, 60_000);

  await expect.poll(isWakeLockHeld).toBe(false);
});
