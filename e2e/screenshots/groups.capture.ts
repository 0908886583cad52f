import { expect, test } from '../support/fixtures';
import { copyInviteCode, createRemoteMember, submitField } from '../support/groups';
import { grantPremium } from '../support/premium';
import { captureScreen } from './captureScreen';

const REVIEW_COUNTS = { EarlyBird: 186, Highlighter: 74, StickyNote: 61, DeskLamp: 47 };

test('a study group', async ({ app, page }) => {
  await app.launchSampleLearner('dayTen');
  await grantPremium(app);
  await app.openTab('Groups');
  await expect(app.getText('No groups yet')).toBeVisible();
  await captureScreen(page, 'groups-empty');
  await app.press('Create a group');
  await captureScreen(page, 'groups-create');
  await submitField(app, 'Group name', 'Noryangjin Mornings');
  const inviteCode = await copyInviteCode(app);
  for (const [nickname, reviewCount] of Object.entries(REVIEW_COUNTS)) {
    const member = await createRemoteMember(nickname, reviewCount);
    await member.post('/groups/join', { inviteCode });
  }
  await app.press('Group settings');
  await expect(app.getButton('DeskLamp')).toBeVisible();
  await expect(app.getText('Invite code copied')).toBeHidden();
  await captureScreen(page, 'groups-settings');
  await app.press('Leave group');
  await captureScreen(page, 'groups-leave');
  await app.press('Cancel');
  await app.press(/^Back$/);
  await captureScreen(page, 'groups-ranking');
  await app.setOnline(false);
  await captureScreen(page, 'groups-ranking-offline');
  await app.setOnline(true);
  await app.press(/^Back$/);
  await captureScreen(page, 'groups-list');
  await app.press('Join with a code');
  await submitField(app, 'Invite code', 'R4T9WB');
  await expect(app.getText('No group has this code.')).toBeVisible();
  await captureScreen(page, 'groups-join-error');
  await app.reopenAt('2099-01-01T09:00:00+09:00');
  await expect(app.getButton('Noryangjin Mornings Leave')).toBeVisible();
  await captureScreen(page, 'groups-expired');
  await app.openTab('Settings');
  await app.press('Delete account');
  await expect(app.getText('Membership in 1 group')).toBeVisible();
  await captureScreen(page, 'account-delete-member');
});

test('Groups without data', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.openTab('Groups');
  await captureScreen(page, 'groups-locked');
  await app.openTab('Home');
  await grantPremium(app);
  await app.setOnline(false);
  await app.openTab('Groups');
  await captureScreen(page, 'groups-offline');
  await page.route('**/groups', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await app.setOnline(true);
  await expect(app.getText('on our side')).toBeVisible();
  await captureScreen(page, 'groups-error');
  await page.route('**/groups', () => {});
  await app.press('Try again');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'groups-loading');
});
