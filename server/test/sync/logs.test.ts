import { describe, expect, test } from 'vitest';
import {
  buildLog,
  buildLogs,
  downloadLogPage,
  downloadLogs,
  uploadLogs,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const server = useTestServer();

describe('POST /sync/logs', () => {
  test('acknowledges a log and stores it unchanged', async () => {
    const user = await createGuest(server);
    const log = buildLog();

    const result = await uploadLogs(user, [log]);

    expect(result).toEqual({ acceptedIds: [log.id], rejectedLogs: [], syncEpoch: 1 });
    expect(await downloadLogs(user)).toEqual([log]);
  });

  test('edge case: lost response: a repeated upload stores each log once', async () => {
    const user = await createGuest(server);
    const logs = buildLogs(5);
    await uploadLogs(user, logs);

    const result = await uploadLogs(user, [...logs, buildLog()]);

    expect(result.acceptedIds).toHaveLength(6);
    expect(await downloadLogs(user)).toHaveLength(6);
  });

  test('edge case: undo in flight: a log stays voided when its first upload arrives late', async () => {
    const user = await createGuest(server);
    const log = buildLog();
    await uploadLogs(user, [{ ...log, isVoided: true }]);

    await uploadLogs(user, [log]);

    expect(await downloadLogs(user)).toEqual([{ ...log, isVoided: true }]);
  });

  test('changes only the flags of a stored log', async () => {
    const user = await createGuest(server);
    const log = buildLog({ grade: 2 });
    await uploadLogs(user, [log]);

    await uploadLogs(user, [{ ...log, grade: 0, isMarkedWeak: true }]);

    expect(await downloadLogs(user)).toMatchObject([{ grade: 2, isMarkedWeak: true }]);
  });

  test('combines the flags of one id that a batch repeats in another letter case', async () => {
    const user = await createGuest(server);
    const log = buildLog();

    await uploadLogs(user, [
      { ...log, isVoided: true },
      { ...log, id: log.id.toUpperCase(), isMarkedWeak: true },
    ]);

    expect(await downloadLogs(user)).toEqual([{ ...log, isVoided: true, isMarkedWeak: true }]);
  });

  test.each([
    ['cardId', 'card\0'],
    ['cardId', 'card\ud800'],
    ['at', '0000-01-01T00:00:00.000Z'],
    ['localDate', '0000-01-01'],
    ['localDate', '2027-02-30'],
    ['grade', 4],
    ['id', 'not-a-uuid'],
  ])('edge case: invalid row: rejects %s %j by id and stores the rest', async (field, value) => {
    const user = await createGuest(server);
    const [validLog, invalidLog] = [buildLog(), buildLog({ [field]: value })];

    const result = await uploadLogs(user, [invalidLog, validLog]);

    expect(result.acceptedIds).toEqual([validLog.id]);
    expect(result.rejectedLogs).toEqual([
      { id: invalidLog.id, message: expect.stringContaining(`log.${field}:`) },
    ]);
    expect(await downloadLogs(user)).toEqual([validLog]);
  });

  test('edge case: unknown card: keeps a log whose card is not in the catalog', async () => {
    const user = await createGuest(server);

    await uploadLogs(user, [buildLog({ cardId: '{"새 카드",NULL}\\' })]);

    expect(await downloadLogs(user)).toMatchObject([{ cardId: '{"새 카드",NULL}\\' }]);
  });

  test('refuses more than 500 logs and names the field', async () => {
    const user = await createGuest(server);

    const response = await user.api.post('/sync/logs').send({ logs: buildLogs(501) });

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(/^body\.logs: .*500/),
    });
  });
});

describe('GET /sync/logs', () => {
  test('pages in upload order and counts the remaining logs on request', async () => {
    const user = await createGuest(server);
    const logs = buildLogs(5);
    await uploadLogs(user, logs);

    const firstPage = await downloadLogPage(user, { limit: 3, includeRemainingCount: true });
    const lastPage = await downloadLogPage(user, { limit: 3, cursor: firstPage.nextCursor });

    expect(firstPage).toMatchObject({ logs: logs.slice(0, 3), hasMore: true, remainingCount: 2 });
    expect(lastPage).toMatchObject({ logs: logs.slice(3), hasMore: false });
  });

  test('keeps the cursor when nothing is new', async () => {
    const user = await createGuest(server);
    await uploadLogs(user, buildLogs(2));
    const { nextCursor } = await downloadLogPage(user);

    const page = await downloadLogPage(user, { cursor: nextCursor });

    expect(page).toEqual({ logs: [], nextCursor, hasMore: false, syncEpoch: 1 });
  });

  test('returns a log again only after it gains a flag', async () => {
    const user = await createGuest(server);
    const [repeatedLog, voidedLog] = buildLogs(2);
    await uploadLogs(user, [repeatedLog, voidedLog]);
    const { nextCursor } = await downloadLogPage(user);

    await uploadLogs(user, [repeatedLog, { ...voidedLog, isVoided: true }]);

    expect(await downloadLogs(user, nextCursor)).toEqual([{ ...voidedLog, isVoided: true }]);
  });

  test('skips no log while uploads commit concurrently', async () => {
    const user = await createGuest(server);
    const batches = Array.from({ length: 12 }, (_, index) => buildLogs(index % 2 ? 1 : 300));
    let isUploading = true;
    const uploads = Promise.all(batches.map(logs => uploadLogs(user, logs))).finally(() => {
      isUploading = false;
    });

    const logs = [];
    let cursor;
    while (isUploading) {
      const page = await downloadLogPage(user, { cursor });
      logs.push(...page.logs);
      cursor = page.nextCursor;
    }
    await uploads;
    logs.push(...(await downloadLogs(user, cursor)));

    expect(logs).toHaveLength(1806);
  });
});
