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

test('keeps a nickname that is too long, and asks before discarding it', async ({ app, page }) => {
  await typeNickname(app, 'ThirteenChars');

  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText('Use 2 to 12 characters.');
  await app.press('Close');
  await expect(page.getByRole('textbox')).toHaveValue('ThirteenChars');

  await app.press('Discard');
  await expect(app.getButton('Nickname Not set')).toBeVisible();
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

test('shows changed study settings in Settings and on Home', async ({ app, page }) => {
  await app.press('Exam date');
  await app.press('Use Nov 27');
  await app.press('Save');
  await app.press('Preferred subjects');
  await page.getByRole('checkbox', { name: 'History' }).click();
  await app.press('Save');
  await app.press('New cards per day');
  await page.getByRole('radio', { name: '10 cards' }).click();

  await expect(app.getButton('Exam date Nov 27, 2027')).toBeVisible();
  await expect(app.getButton('Preferred subjects 1')).toBeVisible();
  await app.openTab('Home');
  await expect(app.getButton(/10 new/)).toBeVisible();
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
