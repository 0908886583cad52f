import { listSubjectTotals } from '../../src/database/hourlyStatisticsRepository';
import { findRecordValue } from '../../src/database/recordRepository';
import { getProfile, updateProfile } from '../../src/services/profile';
import { saveRecords } from '../../src/services/records';
import { buildSyncReset } from '../../src/services/sync/syncState';
import {
  createAccountDevices,
  readStudyData,
  recordRoutes,
  runBeforeResponse,
  syncInOrder,
} from '../support/devices';
import { gradeCard } from '../support/services';

const OWN_CARD = {
  kind: 'ownCard',
  key: 'own-1',
  value: { subjectId: 'history', front: '서당', back: 'Village school' },
};

describe.each([
  OWN_CARD,
  { kind: 'note', key: 'piaget-flash', value: '동화와 조절' },
  { kind: 'bookmark', key: 'piaget-flash', value: true },
  { kind: 'suspension', key: 'piaget-flash', value: true },
])('a $kind record', record => {
  const readValue = device => findRecordValue(device.database, record.kind, record.key);
  let phone;
  let tablet;

  beforeEach(async () => {
    [phone, tablet] = await createAccountDevices(2);
    await saveRecords(phone, [record]);
    await syncInOrder(phone, tablet);
  });

  test('arrives on a second device', async () => {
    expect(await readValue(tablet)).toEqual(record.value);
  });

  test('stays deleted when the other device uploads its old copy again', async () => {
    await saveRecords(tablet, [{ ...record, value: null }]);
    await phone.database.commitStatements(buildSyncReset());

    await syncInOrder(tablet, phone, tablet);

    expect([await readValue(phone), await readValue(tablet)]).toEqual([null, null]);
  });
});

test('answers count for the subject of an own card that arrives after them', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  await saveRecords(phone, [OWN_CARD]);
  await gradeCard(phone, 'own-1', 'knewIt');
  runBeforeResponse(phone, 'post /sync/logs', () => tablet.sync.syncNow());

  await syncInOrder(phone, tablet);

  expect(await listSubjectTotals(tablet.database, '2027-03-02', '2027-03-02')).toMatchObject([
    { subjectId: 'history', reviewCount: 1 },
  ]);
});

test('edits to different profile fields on two devices both survive', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  await updateProfile(phone, { nickname: 'Owl27' });
  await updateProfile(tablet, { newCardsPerDay: 10 });

  await syncInOrder(phone, tablet, phone);

  expect(await getProfile(phone)).toMatchObject({ nickname: 'Owl27', newCardsPerDay: 10 });
});

test('the first upload wins when two edits have the same time', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  await updateProfile(phone, { nickname: 'Phone' });
  await updateProfile(tablet, { nickname: 'Tablet' });

  await syncInOrder(tablet, phone, tablet);

  expect((await getProfile(phone)).nickname).toBe('Tablet');
  expect(await readStudyData(phone)).toEqual(await readStudyData(tablet));
});

test.each(['post /sync/records', 'get /sync/records'])(
  'keeps an edit made during %s',
  async route => {
    const [phone, tablet] = await createAccountDevices(2);
    await updateProfile(phone, { nickname: 'First' });
    runBeforeResponse(phone, route, () => updateProfile(phone, { nickname: 'Second' }));

    await syncInOrder(phone, phone, tablet);

    expect((await getProfile(tablet)).nickname).toBe('Second');
  },
);

test('both devices keep the earliest trial start, although the later one was written last', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  await updateProfile(phone, { trialStartedAt: '2027-01-01T00:00:00.000Z' });
  tablet.clock.advanceTime(60_000);
  await updateProfile(tablet, { trialStartedAt: '2027-03-01T00:00:00.000Z' });

  await syncInOrder(tablet, phone, tablet);

  expect((await getProfile(phone)).trialStartedAt).toBe('2027-01-01T00:00:00.000Z');
  expect((await getProfile(tablet)).trialStartedAt).toBe('2027-01-01T00:00:00.000Z');
});

test('the device that travelled sets the time zone, and the other does not set it back', async () => {
  const [phone, tablet] = await createAccountDevices(2);
  phone.clock.setTimeZone('Europe/London');
  const tabletRoutes = recordRoutes(tablet);

  await syncInOrder(phone, tablet, tablet);

  expect((await getProfile(tablet)).timeZone).toBe('Europe/London');
  expect(tabletRoutes).not.toContain('post /sync/records');
});
