import { expect, test } from '../support/fixtures';
import {
  ANKI_EXPORT,
  failStatements,
  fillField,
  openLibraryItem,
  previewPaste,
  selectChip,
} from '../support/libraryDriver';
import { captureScreen } from './captureScreen';

test('Library and recall', async ({ app, page }) => {
  await app.launchSampleLearner('sixMonths');
  await app.openTab('Library');
  await expect(app.getButton(/^Psychology/)).toBeVisible();
  await captureScreen(page, 'library');
  await app.press(/^Psychology/);
  await app.press(/^Piaget's cognitive development/);
  await captureScreen(page, 'library-subject');
  await app.press('Open theory');
  await app.getText(/of 8 cards mastered/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-theory');
  await app.press('Key-point recall');
  await fillField(app, 'Your key points', 'assimilation\naccommodation');
  await captureScreen(page, 'recall-prompt');
  await app.press('Show key points');
  await captureScreen(page, 'recall-checklist');
  await app.press('Save result');
  await expect(app.getButton(/^Done$/)).toBeVisible();
  await captureScreen(page, 'recall-summary');
  await app.press(/^Done$/);
  await app.press(/^Back$/);
  await app.press('Search and filter');
  await fillField(app, 'Search', 'scaffolding');
  await captureScreen(page, 'library-search');
  await app.press('Clear text');
  await selectChip(app, 'Due');
  await captureScreen(page, 'library-filter');
  await selectChip(app, 'With a note');
  await captureScreen(page, 'library-filter-empty');
});

test('recall run', async ({ app, page }) => {
  await app.launchOnboarded();
  await openLibraryItem(app, /^Research/);
  await app.press('Key-point recall');
  await captureScreen(page, 'recall-run');
  for (let index = 0; index < 3; index += 1) {
    await app.press('Show key points');
    await page.getByRole('checkbox').first().click();
    await app.press('Save and continue');
  }
  await expect(app.getButton('Show key points')).toBeVisible();
  await app.press(/^Close$/);
  await expect(app.getButton(/^Done$/)).toBeVisible();
  await captureScreen(page, 'recall-run-summary');
});

test('Library loading and error', async ({ app, page }) => {
  await app.pauseQueriesAtLaunch('AS theoryCount');
  await app.launchOnboarded();
  await app.openTab('Library');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'library-loading');
  await failStatements(app, 'AS theoryCount');
  await page.evaluate(() => window.preview.sqlConnection.resumeStatements());
  await captureScreen(page, 'library-error');
});

test('own cards', async ({ app, page }) => {
  await app.launchOnboarded();
  await openLibraryItem(app, /^My cards/);
  await captureScreen(page, 'own-cards-empty');
  await app.press('New card');
  await app.press(/^Save$/);
  await captureScreen(page, 'own-cards-editor');
  await app.press(/^Back$/);
  await app.press('Paste cards');
  await app.press(/^Subject/);
  await captureScreen(page, 'own-cards-subject');
  await selectChip(app, 'History');
  await captureScreen(page, 'own-cards-paste');
  await previewPaste(app, ANKI_EXPORT);
  await captureScreen(page, 'own-cards-preview');
  await app.press('Add 2 cards');
  await captureScreen(page, 'own-cards');
  await app.getButton('Edit card').first().click();
  await fillField(app, 'Back', '지방 관학');
  await captureScreen(page, 'own-cards-edit');
  await app.press('Delete card');
  await captureScreen(page, 'own-cards-delete');
  await app.press('Cancel');
  await app.press(/^Back$/);
  await captureScreen(page, 'own-cards-discard');
  await app.press('Discard');
  await app.press('Export my data');
  await captureScreen(page, 'own-cards-export');
});
