import { expect, test } from './support/fixtures';
import { confirmAction, copyInviteCode, submitField } from './support/groups';
import { grantPremium } from './support/premium';

async function openGroupForm(app, buttonName, nickname, reviewCount = 0) {
  await app.launchOnboarded();
  await grantPremium(app);
  if (reviewCount > 0) {
    await app.press('Start review');
    await app.gradeCards('Knew it', reviewCount);
    await app.press('Close');
    await app.press(/^Done$/);
  }
  await app.openTab('Groups');
  await app.press(buttonName);
  await submitField(app, 'Nickname', nickname);
}

async function createGroup(app, reviewCount = 0) {
  await openGroupForm(app, 'Create a group', 'Owl27', reviewCount);
  await submitField(app, 'Group name', 'Early Risers');
  return copyInviteCode(app);
}

test('acceptance check 11: both members appear with weekly review counts', async ({
  app,
  secondApp,
}) => {
  const inviteCode = await createGroup(app, 2);

  await openGroupForm(secondApp, 'Join with a code', '형광펜', 3);
  await submitField(secondApp, 'Invite code', inviteCode.toLowerCase());
  await expect(secondApp.page.getByLabel('Rank 1, 형광펜 (you), 3 reviews')).toBeVisible();
  await expect(secondApp.page.getByLabel('Rank 2, Owl27, 2 reviews')).toBeVisible();

  await app.press(/^Back$/);
  await app.press('Early Risers 2 members · you are 2nd this week');
  await expect(app.page.getByLabel('Rank 1, 형광펜, 3 reviews')).toBeVisible();
  await expect(app.page.getByLabel('Rank 2, Owl27 (you), 2 reviews')).toBeVisible();
});

test('shows the cached group read-only after an offline launch', async ({ app, page }) => {
  const inviteCode = await createGroup(app);
  await app.setOnline(false);
  await page.reload();

  await app.openTab('Groups');
  await expect(app.getButton('Join with a code')).toBeDisabled();
  await app.press('Early Risers');

  await expect(app.getText('Showing your last update.')).toBeVisible();
  await expect(page.getByLabel('Rank 1, Owl27 (you), 0 reviews')).toBeVisible();
  expect(await copyInviteCode(app)).toBe(inviteCode);
});

test('lets a member leave after premium has expired', async ({ app }) => {
  await createGroup(app);
  await app.press(/^Back$/);

  await app.reopenAt('2099-01-01T09:00:00+09:00');
  await expect(app.getButton('Unlock with Premium')).toBeVisible();
  await app.press('Early Risers Leave');
  await confirmAction(app, 'Leave group');

  await expect(app.getButton('Early Risers')).toBeHidden();
});
