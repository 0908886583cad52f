import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded();
  await app.press('Start review');
  await app.press('Card actions');
});

test('a note appears with the answer', async ({ app, page }) => {
  await app.press('Add a note');
  await page.getByRole('textbox').fill('동조평 <b>');
  await app.press('Save');

  await app.press('Show answer');

  await expect(app.getText('동조평 <b>')).toBeVisible();
});

test('closing the sheet asks before it discards a typed note', async ({ app, page }) => {
  await app.press('Add a note');
  await page.getByRole('textbox').fill('unsaved');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(app.getText('Close without saving what you typed?')).toBeVisible();
});

test('a bookmark is remembered', async ({ app }) => {
  await app.press('Bookmark');

  await app.press('Card actions');

  await expect(app.getButton('Remove bookmark')).toBeVisible();
});

test('suspending a card moves the review to the next one', async ({ app, page }) => {
  await app.press('Suspend');

  await expect(page.getByRole('progressbar', { name: 'Card 2 of 30' })).toBeVisible();
});

test('a problem reported offline reaches the server after reconnecting', async ({ app, page }) => {
  await app.setOnline(false);
  await app.press('Report a problem');
  await page.getByRole('radio', { name: 'Typo' }).click();
  await app.press('Send report');
  await expect(app.getText('We’ll send it when you’re online.')).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse('**/card-reports'),
    app.setOnline(true),
  ]);

  expect(response.ok()).toBe(true);
  expect(response.request().postDataJSON()).toMatchObject({
    reason: 'typo',
    cardId: 'piaget-cognitive-development-flash-1',
  });
});
