import { getProfile, updateProfile } from '../../src/services/profile';
import {
  countRows,
  createAccountDevices,
  listServerLogs,
  storeLogs,
  syncInOrder,
} from '../support/devices';
import { startRestorableServer } from '../support/restorableServer';
import { gradeCard } from '../support/services';

let server;
beforeAll(async () => {
  server = await startRestorableServer();
});
afterAll(() => server.stop());

describe('edge case: server restore', () => {
  test('uploads the 50 acknowledged logs and the records that the backup lacks', async () => {
    const [phone, tablet] = await createAccountDevices(2, { apiBaseUrl: server.url });
    await gradeCard(phone, 'piaget-flash', 'knewIt');
    await syncInOrder(phone, tablet);
    await storeLogs(phone, 50);
    await updateProfile(phone, { nickname: 'Owl27' });
    await phone.sync.syncNow();
    await server.restoreBackup(
      "DELETE FROM review_logs WHERE card_id LIKE 'archive-%'; DELETE FROM records",
    );
    expect(await listServerLogs(phone)).toHaveLength(1);

    await syncInOrder(phone, tablet);

    expect(await listServerLogs(phone)).toHaveLength(51);
    expect(await countRows(tablet, 'review_logs')).toBe(51);
    expect((await getProfile(tablet)).nickname).toBe('Owl27');
  });
});
