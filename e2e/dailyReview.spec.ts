import { expect, test } from './support/fixtures';

const ENDED_TRIAL = { settings: { trialStartedAt: '2027-01-01T00:00:00.000Z' } };

const getProgress = (page, name) => page.getByRole('progressbar', { name, exact: true });

async function practiceDailyTheory(app) {
  await app.launchOnboarded();
  await app.press('Morning theory');
  await app.press('Practice 8 cards');
}

test('marking the theory of the day read completes that step of the routine', async ({ app }) => {
  await app.launchOnboarded();
  await app.press('Morning theory');

  await app.press('Mark read');
  await app.press(/^Back$/);

  await expect(app.getText('1 of 3 done')).toBeVisible();
});

test('a hint disables the perfect grade', async ({ app }) => {
  await practiceDailyTheory(app);

  await app.press('Hint');
  await app.press('Show answer');

  await expect(app.getButton('Perfect, 1 day')).toBeDisabled();
});

test('a wrong option suggests "Don’t know"', async ({ app }) => {
  await practiceDailyTheory(app);
  await app.gradeCards('Knew it', 3);

  await app.press('Animistic thinking');

  await expect(app.getText('“Don’t know” is suggested')).toBeVisible();
});

test('the summary counts each grade and gives the next due date', async ({ app, page }) => {
  await practiceDailyTheory(app);

  await app.gradeCards('Don’t know', 2);
  await app.gradeCards('Perfect', 6);

  await expect(page.getByLabel('Don’t know: 2')).toBeVisible();
  await expect(page.getByLabel('Perfect: 6')).toBeVisible();
  await expect(app.getText('Thursday, Sep 9')).toBeVisible();
});

test('the pass over missed cards uses no quota', async ({ app }) => {
  await app.launchOnboarded(ENDED_TRIAL);
  await app.press('Start review');
  await app.gradeCards('Don’t know');
  await app.press('Close');

  await app.press('See the card I missed');
  await app.press('Show answer');
  await app.press('Next card');
  await app.press(/^Done$/);

  await expect(app.getText('Free cards today 1/30')).toBeVisible();
});

test('undo returns the card to the queue', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.press('Start review');
  await app.gradeCards('Perfect');

  await app.press('Undo last grade');
  await expect(getProgress(page, 'Card 1 of 30')).toBeVisible();
  await app.press('Close');

  await expect(app.getButton('Evening review')).toContainText('30 new cards');
});

test('closing the app in the middle of a review loses no grade', async ({ app, page }) => {
  await practiceDailyTheory(app);
  await app.setOnline(false);
  await app.gradeCards('Knew it', 2);

  await page.reload();

  await expect(app.getButton('Evening review')).toContainText('28 new cards');
});

test('edge case: tap-through reveals the card without grading it', async ({ app, page }) => {
  await practiceDailyTheory(app);

  await app.getButton('Show answer').dblclick();
  await app.getButton('Knew it').click({ trial: true });

  await expect(getProgress(page, 'Card 1 of 8')).toBeVisible();
});

test('edge case: failed write keeps the card and offers a retry', async ({ app, page }) => {
  await practiceDailyTheory(app);
  await app.press('Show answer');
  await page.evaluate(() => window.preview.sqlConnection.failStatements('INTO card_states'));

  await app.press('Knew it');
  await expect(app.getText('That wasn’t saved.')).toBeVisible();
  await expect(getProgress(page, 'Card 1 of 8')).toBeVisible();
  await page.evaluate(() => window.preview.sqlConnection.failStatements(null));
  await app.press('Try again');

  await expect(getProgress(page, 'Card 2 of 8')).toBeVisible();
});

test('edge case: stale counts do not remain on Home after the due cards', async ({ app }) => {
  await app.launchOnboarded();
  const gradeSixCards = async () => {
    await app.press('Start review');
    await app.gradeCards('Knew it', 6);
    await app.press('Close');
    await app.press(/^Done$/);
  };
  await gradeSixCards();
  await app.reopenAt('2027-09-09T09:00:00+09:00');
  await expect(app.getButton('Evening review')).toContainText('6 due + 30 new');

  await gradeSixCards();

  await expect(app.getButton('Evening review')).toContainText('30 new cards');
});

test('acceptance check 5: the 30th free card leads to the paywall until the next day', async ({
  app,
}) => {
  await app.launchOnboarded(ENDED_TRIAL);
  await app.press('Start review');
  await app.gradeCards('Knew it', 30);
  await app.press(/^Done$/);
  await expect(app.getText('Today’s 30 cards are done')).toBeVisible();
  await app.press('Close');

  await app.press('Evening review');
  await expect(app.getText('Free cards return at midnight.')).toBeVisible();
  await app.press('Close');
  await app.reopenAt('2027-09-09T00:00:00+09:00');

  await expect(app.getText('Free cards today 0/30')).toBeVisible();
});
