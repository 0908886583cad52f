import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export const ENDED_TRIAL = { trialStartedAt: '2027-08-01T00:00:00.000Z' };

const THEORIES = JSON.parse(readFileSync('src/assets/catalog/seed.json', 'utf8'));

function findQuestion(cardId: string) {
  const theory = THEORIES.find(({ cards }) => cards.some(({ id }) => id === cardId));
  const card = theory.cards.find(({ id }) => id === cardId);
  if (card.type !== 'compare') {
    const { options, blankAnswers } = card.translations.en;
    return { type: card.type, answer: options?.[card.correctIndex] ?? blankAnswers[0] };
  }
  const answerId = [theory.id, card.compareTheoryId][card.correctIndex];
  const answerTheory = THEORIES.find(({ id }) => id === answerId);
  return { type: card.type, answer: answerTheory.translations.en.title };
}

/** Removes real time from the monotonic clock, so that only `advanceTime` moves the countdown. */
export async function freezeMonotonicClock({ page }: AppDriver) {
  await page.evaluate(() => {
    const { clock } = window.preview;
    const { advanceTime: advanceWallClock } = clock;
    let monotonicMs = 0;
    clock.getMonotonicMs = () => monotonicMs;
    clock.advanceTime = durationMs => {
      monotonicMs += durationMs;
      advanceWallClock(durationMs);
    };
  });
}

export async function advanceTime({ page }: AppDriver, durationMs: number) {
  await page.evaluate(value => window.preview.clock.advanceTime(value), durationMs);
}

/** Starts a run from Home, with a frozen countdown. */
export async function startChallenge(app: AppDriver, mode = 'Multiple choice') {
  await freezeMonotonicClock(app);
  await app.press('Lunch challenge');
  await app.page.getByRole('radio', { name: mode }).click();
  await app.press('Start 60 seconds');
  await expect(app.getText('Question 1')).toBeVisible();
}

export async function answerQuestion(app: AppDriver, result: 'correct' | 'wrong') {
  const { page } = app;
  const promptTestId = await page.getByTestId(/^prompt-/).getAttribute('data-testid');
  const { type, answer } = findQuestion(promptTestId.replace('prompt-', ''));
  if (type === 'blank') {
    await page.getByRole('textbox').fill(result === 'correct' ? answer : 'rote learning');
    await page.getByRole('textbox').press('Enter');
  } else {
    const answerText = page.getByText(answer, { exact: true });
    const filter = result === 'correct' ? { has: answerText } : { hasNot: answerText };
    await page.getByTestId('answer-option').filter(filter).first().press('Enter');
  }
  await expect(app.getButton('Next question')).toBeVisible();
}

export async function showNextQuestion(app: AppDriver) {
  await app.getButton('Next question').press('Enter');
  await expect(app.getButton('Next question')).toBeHidden();
}

export async function answerQuestions(app: AppDriver, results: ('correct' | 'wrong')[]) {
  for (const result of results) {
    await answerQuestion(app, result);
    await showNextQuestion(app);
  }
}

export async function quitChallenge(app: AppDriver) {
  await app.press(/^Close$/);
  await app.press('End challenge');
}
