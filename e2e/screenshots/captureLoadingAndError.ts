import { expect } from '../support/fixtures';
import { failStatements } from '../support/libraryDriver';
import { captureScreen } from './captureScreen';

/** Captures the screen that `openScreen` opens while its query is delayed, and after it fails. */
export async function captureLoadingAndError(app, name, sqlFragment, openScreen) {
  const { page } = app;
  await page.evaluate(sql => window.preview.sqlConnection.pauseStatements(sql), sqlFragment);
  await openScreen(app);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await failStatements(app, sqlFragment);
  await page.evaluate(() => window.preview.sqlConnection.resumeStatements());
  // The screen behind a sheet can run the same query and show its own retry button.
  await expect(app.getButton('Try again').last()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await failStatements(app, null);
}
