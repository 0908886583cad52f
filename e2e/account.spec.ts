import {
  completeSignIn,
  createEmail,
  listServerLogs,
  pressInDialog,
  returnToForeground,
  revokeSession,
  signInFromSettings,
  signInFromWelcome,
} from './support/account';
import { expect, test } from './support/fixtures';

async function reviewFiveCards(app) {
  await app.press('Start review');
  await app.gradeCards('Knew it', 4);
  await app.gradeCards('Don’t know');
  await app.page.reload();
}

async function expectFiveReviews(app) {
  await expect(app.page.getByLabel('1-day streak')).toBeVisible();
  await app.openTab('Stats');
  await expect(app.page.getByLabel('5 reviews', { exact: true })).toBeVisible();
  await expect(app.page.getByLabel('80% accuracy', { exact: true })).toBeVisible();
}

function readSchedule(app) {
  return app.page.evaluate(() =>
    window.preview.sqlConnection.selectRows(
      'SELECT card_id, ef, reps, interval_days, due_at FROM card_states ORDER BY card_id',
    ),
  );
}

test('acceptance check 9: offline reviews count at once and reach the server on reconnect', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    localStorage['preview.isOnline'] ??= 'false';
  });
  await app.launchOnboarded();
  await reviewFiveCards(app);
  await expectFiveReviews(app);
  await app.openTab('Settings');
  await expect(app.getText('5 answers waiting to upload')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText(/Last synced.*Nothing waiting to upload/s)).toBeVisible();
  expect(await listServerLogs(app)).toHaveLength(5);
});

test('a guest who adds an email gets the same schedule, streak and statistics on a second device', async ({
  app,
  secondApp,
}) => {
  const email = createEmail();
  await app.launchOnboarded();
  await reviewFiveCards(app);
  await expectFiveReviews(app);
  await signInFromSettings(app, email);

  await secondApp.launch();
  await signInFromWelcome(secondApp, email);

  await expectFiveReviews(secondApp);
  expect(await readSchedule(secondApp)).toEqual(await readSchedule(app));
});

test('edge case: deleted elsewhere: the second device is cleared and says why', async ({
  app,
  secondApp,
}) => {
  const email = createEmail();
  await Promise.all([app.launchOnboarded(), secondApp.launch()]);
  await signInFromSettings(app, email);
  await signInFromWelcome(secondApp, email);

  await app.press('Delete account');
  await pressInDialog(app, 'Delete account');
  await expect(app.getText('Your account and its data have been deleted')).toBeVisible();
  await returnToForeground(secondApp);

  await expect(secondApp.getText('removed from this phone too')).toBeVisible();
});

test('after a refused token, a different account gets the progress only with a confirmation', async ({
  app,
}) => {
  await app.launchOnboarded();
  await signInFromSettings(app, createEmail());
  await revokeSession(app);
  const otherEmail = createEmail();

  await app.press('This phone was signed out');
  await completeSignIn(app, otherEmail);
  await pressInDialog(app, 'Copy and sign in');

  await expect(app.getButton('Sync now')).toBeVisible();
  await expect(app.getText(otherEmail).first()).toBeVisible();
});
