import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('onboarding', async ({ app, page }) => {
  await app.launch();
  await expect(app.getButton('Get started')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');
  await app.press('Get started');
  await app.press('Use Nov 27');
  await captureScreen(page, 'onboarding-exam-date');
  await app.press('Continue');
  for (const name of ['Psychology', 'Curriculum', 'Evaluation']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'onboarding-subjects');
});
