import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { raiseSyncEpoch } from '../../src/sync/epoch.js';
import {
  buildLogs,
  downloadLogPage,
  downloadLogs,
  uploadCardStates,
  uploadLogs,
  uploadRecords,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const server = useTestServer();

/** Returns the database to its state before any upload. */
async function restoreBackup() {
  await server.database.execute(
    sql`TRUNCATE review_logs, sync_epochs; UPDATE users SET last_sequence = 0`,
  );
}

describe('edge case: server restore', () => {
  beforeEach(restoreBackup);

  test('every sync response carries the raised epoch', async () => {
    const user = await createGuest(server);

    await raiseSyncEpoch(server.database, server.clock.getNow());

    const responses = [
      await uploadLogs(user, []),
      await downloadLogPage(user),
      await uploadRecords(user, []),
      (await user.api.get('/sync/records')).body,
      await uploadCardStates(user, []),
    ];
    expect(responses.map(response => response.syncEpoch)).toEqual(Array(5).fill(1_803_859_200));
  });

  test('a cursor from before the restore skips none of the logs uploaded again', async () => {
    const user = await createGuest(server);
    const logs = buildLogs(50);
    await uploadLogs(user, logs);
    const { nextCursor } = await downloadLogPage(user);
    await restoreBackup();
    await raiseSyncEpoch(server.database, server.clock.getNow());

    await uploadLogs(user, logs);

    expect(await downloadLogs(user, nextCursor)).toEqual(logs);
  });

  test('restoring one backup twice gives two epochs', async () => {
    const firstEpoch = await raiseSyncEpoch(server.database, new Date('2027-03-01T00:00:00Z'));
    await restoreBackup();

    const secondEpoch = await raiseSyncEpoch(server.database, new Date('2027-03-02T00:00:00Z'));

    expect(secondEpoch).toBeGreaterThan(firstEpoch);
  });
});
