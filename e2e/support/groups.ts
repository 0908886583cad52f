import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME, type AppDriver } from './appDriver';
import { createServerClient, redeemNewCode } from './premium';

/** Returns the HTTP client of a new premium account with `reviewCount` reviews this week. */
export async function createRemoteMember(nickname: string, reviewCount = 1) {
  const { data: credentials } = await createServerClient().post('/auth/anonymous', {});
  const client = createServerClient(credentials.token);
  const at = new Date(DEFAULT_TIME).toISOString();
  await redeemNewCode(client);
  await client.post('/sync/records', {
    records: [{ kind: 'profile', key: 'nickname', value: nickname, updatedAt: at }],
  });
  const logs = Array.from({ length: reviewCount }, (_, index) => ({
    id: randomUUID(),
    at,
    localDate: DEFAULT_TIME.slice(0, 10),
    localHour: 9,
    cardId: `card-${index}`,
    mode: 'review',
    grade: 2,
    correct: null,
    hintsUsed: 0,
    msTaken: 5000,
    isVoided: false,
    isMarkedWeak: false,
  }));
  await client.post('/sync/logs', { logs });
  return client;
}

export async function submitField({ page }: AppDriver, label: string, text: string) {
  const field = page.getByRole('textbox', { name: label });
  await field.fill(text);
  await field.press('Enter');
}

export async function copyInviteCode(app: AppDriver) {
  await app.press('Copy');
  return app.page.evaluate(() => window.preview.operatingSystem.clipboardText);
}

export async function confirmAction({ page }: AppDriver, name: string) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
