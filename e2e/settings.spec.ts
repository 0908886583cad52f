import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchOnboarded();
  await app.openTab('Settings');
});

async function typeNickname(app, text) {
  await app.press('Add a nickname');
  await app.press(/^Nickname/);
  await app.page.getByRole('textbox', { name: 'Nickname' }).fill(text);
}

test('edge case: korean keyboard saves a nickname whose 12th syllable is composing', async ({
  app,
  page,
}) => {
  await typeNickname(app, '올해는반드시임용합격한');
  const session = await page.context().newCDPSession(page);
  for (const text of ['ㄷ', '다']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }

  await app.press('Save');

  await expect(app.getButton('Nickname 올해는반드시임용합격한다')).toBeVisible();
});

test('offers the library after the camera is refused', async ({ app, page }) => {
  await page.evaluate(() => (window.preview.photoGateway.promptResponse = 'denied'));
  await app.press('Add a nickname');

  await app.press('Take a photo');
  await expect(app.getButton('Take a photo')).toContainText('permission needed');
  await expect(app.getButton('Remove photo')).toBeHidden();

  await app.press('Choose from library');
  await expect(app.getButton('Remove photo')).toBeVisible();
});

test('keeps the chosen language after a relaunch', async ({ app, page }) => {
  await app.press('Language');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(app.getButton('언어 한국어')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
});

test('shows the license of the bundled font', async ({ app }) => {
  await app.press('Open-source licenses');
  await app.press('Pretendard');

  await expect(app.getText('SIL OPEN FONT LICENSE Version 1.1')).toBeVisible();
});
