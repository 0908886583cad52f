import manifest from '../content/manifest.json';
import { expect, test } from './support/fixtures';

// No other browser test shows this card, so publishing a change to it cannot affect them.
const CARD_ID = 'guidance-principles-and-services-flash-1';
const CORRECTED_PROMPT = 'Which <b>corrected</b> question is this?';

async function publishCorrection(adminPage) {
  await adminPage.goto(`${process.env.VITE_API_URL}/admin`);
  await adminPage.getByLabel('Email').fill('editor@chalkdeck.test');
  await adminPage.getByLabel('Password').fill('chalkdeck-editor');
  await adminPage.getByRole('button', { name: 'Sign in' }).click();
  await adminPage.goto(`${process.env.VITE_API_URL}/admin/cards/${CARD_ID}`);
  await adminPage.locator('[name=prompt_en]').fill(CORRECTED_PROMPT);
  await adminPage.getByRole('button', { name: 'Save draft' }).click();
  await adminPage.goto(`${process.env.VITE_API_URL}/admin/publish`);
  await adminPage.getByRole('button', { name: /^Publish version/ }).click();
}

test('a published correction reaches the app and leaves the schedule unchanged', async ({
  app,
  page,
  secondApp,
}) => {
  await app.launch();
  await app.press('Get started');
  await app.press('Skip');
  await page.getByRole('checkbox', { name: 'Counseling' }).click();
  await app.press('Continue with 1 subject');
  await expect(page.getByRole('img', { name: 'Step 3 of 3' })).toBeVisible();
  await app.press('Skip');
  await app.press('Start review');
  await app.gradeCards('Knew it');
  await app.press('Close');
  await app.press(/^Done$/);

  await publishCorrection(secondApp.page);
  await app.reopenAt('2027-09-09T09:00:00+09:00');
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.preview.sqlConnection.selectRows(
          "SELECT value FROM metadata WHERE key = 'catalogVersion'",
        ),
      ),
    )
    .not.toEqual([{ value: String(manifest.version) }]);
  await app.press('Start review');

  await expect(app.getText(CORRECTED_PROMPT)).toBeVisible();
  await expect(app.getText('Last seen yesterday')).toBeVisible();
  await app.press('Show answer');
  await expect(app.getButton('Knew it, 6 days')).toBeVisible();
});
