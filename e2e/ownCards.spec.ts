import { expect, test } from './support/fixtures';
import {
  ANKI_EXPORT,
  failStatements,
  fillField,
  openLibraryItem,
  previewPaste,
  selectChip,
  writeCard,
} from './support/libraryDriver';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded();
  await openLibraryItem(app, /^My cards/);
});

test('creates, edits and deletes own cards', async ({ app, page }) => {
  await app.press('New card');
  await writeCard(app, 'Seowon', 'Academy');
  await app.press('Save and add another');
  await expect(page.getByRole('textbox', { name: 'Front' })).toHaveValue('');
  await writeCard(app, 'Hyanggyo', 'School');
  await app.press(/^Save$/);
  await expect(app.getText(/^2 cards$/)).toBeVisible();

  await app.getButton('Edit card').first().click();
  await fillField(app, 'Back', 'Provincial school');
  await app.press(/^Save$/);
  await expect(app.getButton(/Hyanggyo\s*Provincial school/)).toBeVisible();

  await app.getButton('Edit card').first().click();
  await app.press('Delete card');
  await app.press(/^Delete$/);
  await expect(app.getText(/^1 card$/)).toBeVisible();
  await expect(app.getText('Hyanggyo')).toBeHidden();
});

test('keeps typed text after a failed save, and asks before discarding it', async ({
  app,
  page,
}) => {
  await app.press('New card');
  await writeCard(app, 'Seodang', 'Village school');
  await failStatements(app, 'INTO card_texts');
  await app.press(/^Save$/);
  await expect(app.getText('That didn’t go through')).toBeVisible();
  await app.press(/^Back$/);
  await app.press('Keep editing');
  await expect(page.getByRole('textbox', { name: 'Front' })).toHaveValue('Seodang');

  await app.press(/^Back$/);
  await app.press('Discard');
  await expect(app.getText('Add your first card')).toBeVisible();
});

test('previews an Anki export and teaches its cards in the pasted order', async ({ app }) => {
  await app.press('Paste cards');
  await previewPaste(app, ANKI_EXPORT);
  await expect(app.getText(/^Line \d$/)).toHaveText(['Line 5', 'Line 3', 'Line 4', 'Line 6']);
  await expect(app.getText('The back is empty')).toBeVisible();
  await expect(app.getText('Duplicate, skipped')).toBeVisible();
  await app.press('Add 2 cards');
  await app.press('Practice 2 cards');
  await expect(app.getText('1 / 2')).toBeVisible();
  await expect(app.getText(/^Seowon$/)).toBeVisible();
});

test('exports own cards through the share sheet', async ({ app, page }) => {
  await app.press('Paste cards');
  await app.press(/^Subject/);
  await selectChip(app, 'History');
  await previewPaste(app, '향교,=지방 관학');
  await app.press('Add 1 card');
  await app.press('Export my data');
  await app.press(/^My cards/);
  await expect
    .poll(() => page.evaluate(() => window.preview.shareGateway.sharedItems[0]?.content))
    .toBe(`\uFEFF"Subject","Front","Back"\r\n"History","향교","'=지방 관학"`);
});
