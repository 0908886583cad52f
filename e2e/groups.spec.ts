import { expect, test } from './support/fixtures';
import { confirmAction, copyInviteCode, createRemoteMember, submitField } from './support/groups';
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

test('lets a member correct a wrong code, join and leave', async ({ app, page }) => {
  const owner = await createRemoteMember('EarlyBird');
  const { data: group } = await owner.post('/groups', { name: 'Night Shift' });
  await openGroupForm(app, 'Join with a code', 'Owl27');

  await submitField(app, 'Invite code', '000000');
  await expect(page.getByRole('alert')).toContainText('No group has this code.');
  await submitField(app, 'Invite code', group.inviteCode);
  await app.press('Group settings');
  await expect(app.getButton(/ group$/)).toHaveText(['Leave group']);
  await app.press('Leave group');
  await confirmAction(app, 'Leave group');

  await expect(app.getText('No groups yet')).toBeVisible();
});

test('lets the owner rename, replace the code, remove a member and delete', async ({ app }) => {
  const inviteCode = await createGroup(app);
  const member = await createRemoteMember('DeskLamp');
  await member.post('/groups/join', { inviteCode });
  await app.press('Group settings');

  await app.press('Rename group');
  await submitField(app, 'Group name', '합격#1<b>');
  await expect(app.getButton('Rename group 합격#1<b>')).toBeVisible();

  await app.press('Replace invite code');
  await confirmAction(app, 'Replace invite code');
  await expect(app.getButton(/^Replace invite code \w{6}/)).not.toContainText(inviteCode);

  await app.press('DeskLamp');
  await confirmAction(app, 'Remove member');
  await expect(app.getButton('DeskLamp')).toBeHidden();

  await app.press('Delete group');
  await confirmAction(app, 'Delete group');
  await expect(app.getText('No groups yet')).toBeVisible();
});

test('shows the cached ranking and shares its code after an offline launch', async ({
  app,
  page,
}) => {
  const inviteCode = await createGroup(app);
  await app.setOnline(false);
  await page.reload();

  await app.openTab('Groups');
  await expect(app.getButton('Join with a code')).toBeDisabled();
  await app.press('Early Risers');
  await app.press('Invite friends');

  await expect(app.getText('Showing your last update.')).toBeVisible();
  await expect(page.getByLabel('Rank 1, Owl27 (you), 0 reviews')).toBeVisible();
  const [invitation] = await page.evaluate(() => window.preview.shareGateway.sharedItems);
  expect(invitation.content).toContain(inviteCode);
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
