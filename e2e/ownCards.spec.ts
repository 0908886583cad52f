import { expect, test } from './support/fixtures';
import {
  ANKI_EXPORT,
  openLibraryItem,
  previewPaste,
  selectChip,
  writeCard,
} from './support/libraryDriver';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded();
  await openLibraryItem(app, /^My cards/);
});

test('lists a new card', async ({ app }) => {
  await app.press('New card');
  await writeCard(app, 'Seowon', 'Academy');

  await app.press(/^Save$/);

  await expect(app.getButton(/Seowon\s*Academy/)).toBeVisible();
});

test('teaches the cards of an Anki export in the pasted order', async ({ app }) => {
  await app.press('Paste cards');
  await previewPaste(app, ANKI_EXPORT);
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
