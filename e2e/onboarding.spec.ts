import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install reviews new cards in an unlimited trial', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.press('Get started');
  await app.press('Use Nov 27');
  await app.press('Continue');
  await page.getByRole('checkbox', { name: 'Evaluation' }).click();
  await app.press('Continue with 1 subject');
  await expect(page.getByRole('img', { name: 'Step 3 of 3' })).toBeVisible();
  await app.press('Skip');

  await expect(app.getText('unlimited (trial)')).toBeVisible();
  await expect(app.getText('D-80')).toBeVisible();
  await app.press('Start review');
  await expect(app.getText(/^New card$/)).toBeVisible();
  await expect(app.getText(/^Evaluation$/)).toBeVisible();
});

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean', async ({ app }) => {
    await app.launch();

    await expect(app.getButton('시작하기')).toBeVisible();
  });
});
