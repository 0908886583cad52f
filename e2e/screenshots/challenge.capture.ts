import {
  advanceTime,
  answerQuestion,
  answerQuestions,
  ENDED_TRIAL,
  freezeMonotonicClock,
  quitChallenge,
  showNextQuestion,
  startChallenge,
} from '../support/challenge';
import { expect, test } from '../support/fixtures';
import { failStatements } from '../support/libraryDriver';
import { captureLoadingAndError } from './captureLoadingAndError';
import { captureScreen } from './captureScreen';

/** A language change re-enters the foreground, which pauses the run, so each pause is resumed. */
async function captureRunningScreen(page, name) {
  const observer = await page.evaluateHandle(() => {
    const resumeObserver = new MutationObserver(() =>
      document
        .querySelector<HTMLElement>('[aria-label="Resume"], [aria-label="이어서 풀기"]')
        ?.click(),
    );
    resumeObserver.observe(document.body, { childList: true, subtree: true });
    return resumeObserver;
  });
  await captureScreen(page, name);
  await observer.evaluate(resumeObserver => resumeObserver.disconnect());
}

test('multiple-choice challenge', async ({ app, page }) => {
  const challengeSetup = {
    subjectIds: ['psychology', 'curriculum', 'evaluation'],
    difficulty: 2,
    mode: 'mixed',
  };
  await app.launchOnboarded({ settings: { ...ENDED_TRIAL, challengeSetup } });
  await app.press('Lunch challenge');
  await expect(app.getButton('Start 60 seconds')).toBeVisible();
  await captureScreen(page, 'challenge-setup');
  await app.press('Back');
  await startChallenge(app);
  await answerQuestions(app, ['correct', 'wrong', 'correct', 'correct']);
  await advanceTime(app, 22_000);
  await expect(page.getByRole('timer')).toHaveAccessibleName('38 seconds left');
  await captureRunningScreen(page, 'challenge-choice');
  await answerQuestion(app, 'wrong');
  await captureRunningScreen(page, 'challenge-wrong');
  await showNextQuestion(app);
  await advanceTime(app, 31_000);
  await app.press('Show a hint');
  await captureRunningScreen(page, 'challenge-hint');
  await app.press(/^Close$/);
  await captureScreen(page, 'challenge-quit');
  await app.press('Keep going');
  await answerQuestions(app, ['correct']);
  await page.evaluate(() => window.preview.lifecycle.reenterForeground());
  await captureScreen(page, 'challenge-paused');
  await app.press('Resume');
  await advanceTime(app, 7000);
  await expect(app.getText('Time’s up')).toBeVisible();
  await captureScreen(page, 'challenge-result');
  await app.press('Add to weak');
  await captureScreen(page, 'challenge-result-added');
});

test('comparison and blank challenges', async ({ app, page }) => {
  await app.launchOnboarded();
  await startChallenge(app, 'Comparison');
  await captureRunningScreen(page, 'challenge-comparison');
  await answerQuestion(app, 'correct');
  await captureRunningScreen(page, 'challenge-correct');
  await quitChallenge(app);
  await captureScreen(page, 'challenge-result-no-mistakes');
  await app.press(/^Done$/);
  await startChallenge(app, 'Fill in the blank');
  await captureRunningScreen(page, 'challenge-blank');
  await advanceTime(app, 60_000);
  await expect(app.getText('Time’s up')).toBeVisible();
  await captureScreen(page, 'challenge-result-no-answers');
  await app.press('Play again');
  await expect(app.getText('Question 1')).toBeVisible();
  await failStatements(app, 'INTO card_states');
  await answerQuestion(app, 'wrong');
  await captureRunningScreen(page, 'challenge-save-failed');
});

// A run keeps the language in which it started, so Korean cards need runs of their own.
for (const mode of ['mcq', 'compare', 'blank']) {
  test(`${mode} challenge started in Korean`, async ({ app, page }) => {
    const challengeSetup = { subjectIds: ['psychology'], difficulty: 2, mode };
    await app.launchOnboarded({ settings: { language: 'ko', challengeSetup } });
    await freezeMonotonicClock(app);
    await app.press('점심 · 1분 챌린지');
    await app.press('60초 시작');
    await expect(page.getByRole('timer')).toBeVisible();
    await captureRunningScreen(page, `challenge-korean-${mode}`);
    if (mode === 'blank') {
      await page.getByRole('textbox').fill('기계적 암기');
      await page.getByRole('textbox').press('Enter');
    } else {
      await page.getByTestId('answer-option').first().press('Enter');
    }
    await captureRunningScreen(page, `challenge-korean-${mode}-feedback`);
    await advanceTime(app, 60_000);
    await expect(page.getByRole('timer')).toBeHidden();
    await captureScreen(page, `challenge-korean-${mode}-result`);
  });
}

test('challenge states', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.press('Lunch challenge');
  await captureLoadingAndError(app, 'challenge', "type != 'flash'", () =>
    app.press('Start 60 seconds'),
  );
  await page.evaluate(() =>
    window.preview.sqlConnection.executeBatch([{ sql: 'UPDATE cards SET is_retired = 1' }]),
  );
  await app.press('Try again');
  await expect(app.getText('No questions here')).toBeVisible();
  await captureScreen(page, 'challenge-empty');
});

test('weak cards', async ({ app, page }) => {
  await app.launchSampleLearner('sixMonths');
  await app.press(/^Weak cards/);
  await expect(app.getButton(/^Quiz \d+ weak/)).toBeVisible();
  await captureScreen(page, 'weak-cards');
  await app.setOnline(false);
  await captureScreen(page, 'weak-cards-offline');
});

test('weak-card states', async ({ app, page }) => {
  await app.launchOnboarded();
  await captureLoadingAndError(app, 'weak-cards', 'ORDER BY miss_count', () =>
    app.press(/^Weak cards/),
  );
  await app.press('Try again');
  await expect(app.getText('No weak cards yet.')).toBeVisible();
  await captureScreen(page, 'weak-cards-empty');
});
