import { expect, test } from './support/fixtures';
import { fillField, openLibraryItem } from './support/libraryDriver';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded();
  await app.setOnline(false);
});

test('the cards of a practiced theory are due the next day', async ({ app }) => {
  await openLibraryItem(app, /^Psychology, 0% mastered/);
  await app.press(/^Piaget's cognitive development/);
  await app.press('Open theory and all 8 cards');
  await app.press('Practice 8 cards');
  await app.gradeCards('Knew it', 8);
  await app.press(/^Done$/);
  await app.press(/^Back$/);
  await app.reopenAt('2027-09-09T09:00:00+09:00');
  await expect(app.getButton('Review 8 due cards')).toBeVisible();
});

test('finds an English theory from a Korean query with other spacing', async ({ app }) => {
  await openLibraryItem(app, 'Search theories');
  await fillField(app, 'Search', '근접 발달  영역');
  await app.press(/^Vygotsky's sociocultural theory/);
  await expect(app.getText(/^Private speech$/)).toBeVisible();
});

test('reviews a card that was bookmarked during a review', async ({ app, page }) => {
  await openLibraryItem(app, /^History/);
  await app.press('Practice 20 cards');
  await app.press('Card actions');
  await app.press(/^Bookmark$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.press('Close');
  await app.press(/^Back$/);
  await app.press(/^Bookmarks/);
  await app.press('Review 1 bookmark');
  await expect(app.getText('1 / 1')).toBeVisible();
});

test('key-point recall counts the typed and the ticked key points', async ({ app, page }) => {
  await openLibraryItem(app, /^Psychology/);
  await app.press('Key-point recall');
  await fillField(app, 'Your key points', 'assimilation\nformal operations, scaffolding');
  await app.press('Show key points');
  await page.getByRole('checkbox', { name: /^Equilibration/ }).click();
  await app.press('Save and continue');
  await expect(app.getText(/^2 \/ \d+$/)).toBeVisible();
  await app.press('Close');
  await expect(app.getText('3 of 5 recalled')).toBeVisible();
});

test('a new query returns the results to their start', async ({ app, page }) => {
  await openLibraryItem(app, 'Search theories');
  await page.getByRole('textbox').fill('learn');
  const firstHeading = page.getByRole('heading', { name: /^\d+ theories$/ });
  await app
    .getButton(/cards mastered$/)
    .nth(12)
    .scrollIntoViewIfNeeded();
  await expect(firstHeading).not.toBeInViewport();

  await page.getByRole('textbox').fill('learner');

  await expect(firstHeading).toBeInViewport();
});
