import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { cardStates } from '../../src/sync/tables.js';
import {
  buildCardState,
  buildRecord,
  downloadRecords,
  uploadCardStates,
  uploadProfile,
  uploadRecords,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const server = useTestServer();

describe('records', () => {
  test.each([
    ['123'],
    [0],
    [false],
    [null],
    ['a\0b \ud800'],
    [{ subjectId: 'history', front: '서당', back: '"null"' }],
  ])('returns the value %j unchanged', async value => {
    const user = await createGuest(server);
    const record = buildRecord({ value });

    await uploadRecords(user, [record]);

    expect(await downloadRecords(user)).toEqual([record]);
  });

  test.each([
    ['2027-03-01T00:00:00.001Z', 'incoming'],
    ['2027-03-01T00:00:00.000Z', 'stored'],
    ['2027-02-28T23:59:59.999Z', 'stored'],
  ])(
    'against a version from 00:00, an upload from %s leaves the %s value',
    async (updatedAt, expectedValue) => {
      const user = await createGuest(server);
      await uploadRecords(user, [buildRecord({ value: 'stored' })]);

      const result = await uploadRecords(user, [buildRecord({ value: 'incoming', updatedAt })]);

      expect(result.acceptedRecords).toEqual([
        { kind: 'note', key: 'null-curriculum-flash-1', updatedAt },
      ]);
      expect(await downloadRecords(user)).toMatchObject([{ value: expectedValue }]);
    },
  );

  test('keeps the latest of the versions in one batch', async () => {
    const user = await createGuest(server);

    await uploadRecords(user, [
      buildRecord({ value: 'later', updatedAt: '2027-03-02T00:00:00.000Z' }),
      buildRecord({ value: 'earlier' }),
    ]);

    expect(await downloadRecords(user)).toMatchObject([{ value: 'later' }]);
  });

  test('returns a tombstone, but not a repeated upload, after the cursor', async () => {
    const user = await createGuest(server);
    await uploadRecords(user, [buildRecord({ key: 'kept' }), buildRecord({ key: 'deleted' })]);
    const { nextCursor } = (await user.api.get('/sync/records')).body;
    const tombstone = buildRecord({
      key: 'deleted',
      value: null,
      updatedAt: '2027-03-02T00:00:00.000Z',
    });

    await uploadRecords(user, [buildRecord({ key: 'kept' }), tombstone]);

    expect(await downloadRecords(user, nextCursor)).toEqual([tombstone]);
  });

  test('keeps the earliest trial start whatever its updatedAt', async () => {
    const user = await createGuest(server);

    for (const instant of [
      '2027-02-01T00:00:00.000Z',
      '2027-01-01T00:00:00.000Z',
      '2027-03-01T00:00:00.000Z',
    ]) {
      await uploadProfile(user, { trialStartedAt: instant }, instant);
    }

    expect(await downloadRecords(user)).toMatchObject([
      { value: '2027-01-01T00:00:00.000Z', updatedAt: '2027-02-01T00:00:00.001Z' },
    ]);
  });

  test.each([
    ['an unknown kind', { kind: 'other' }],
    ['a NUL character in its key', { key: 'a\0' }],
    ['a value over 16 KB', { value: '가'.repeat(5461) }],
    ['no value', { value: undefined }],
    ['a value nested 33 levels deep', { value: JSON.parse(`${'['.repeat(33)}${']'.repeat(33)}`) }],
    ['a deleted trial start', { kind: 'profile', key: 'trialStartedAt', value: null }],
  ])(
    'edge case: invalid row: rejects a record with %s and stores the rest',
    async (_description, overrides) => {
      const user = await createGuest(server);
      const [validRecord, invalidRecord] = [buildRecord({ key: 'valid' }), buildRecord(overrides)];

      const result = await uploadRecords(user, [invalidRecord, validRecord]);

      expect(result.rejectedRecords).toMatchObject([
        { kind: invalidRecord.kind, key: invalidRecord.key },
      ]);
      expect(await downloadRecords(user)).toEqual([validRecord]);
    },
  );
});

describe('card states', () => {
  test("the latest upload replaces a card's state", async () => {
    const user = await createGuest(server);
    await uploadCardStates(user, [buildCardState('card-1')]);
    const undoneState = buildCardState('card-1', {
      ef: 1.96,
      reps: 0,
      intervalDays: 0,
      dueAt: null,
      isWeak: true,
    });

    const result = await uploadCardStates(user, [undoneState]);

    expect(result).toEqual({ syncEpoch: 1 });
    expect(
      await server.database.select().from(cardStates).where(eq(cardStates.userId, user.userId)),
    ).toMatchObject([undoneState]);
  });
});
