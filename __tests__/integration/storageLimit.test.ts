import { AxiosError } from 'axios';
import { findRecordValue } from '../../src/database/recordRepository';
import { saveNote } from '../../src/services/cardAnnotations';
import { getPendingChanges } from '../../src/services/sync/syncStatus';
import { countRows, createAccountDevices, interceptRoute, syncInOrder } from '../support/devices';
import { gradeCard } from '../support/services';

function throwStorageLimitError() {
  const response = {
    status: 409,
    data: { code: 'storage_limit_reached', message: 'At the limit' },
  };
  throw Object.assign(new AxiosError('Request failed with status code 409'), { response });
}

async function syncAtLimit(device, route) {
  interceptRoute(device, route, throwStorageLimitError);
  await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'storage_limit_reached' });
}

describe('a device at a storage limit', () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    [phone, tablet] = await createAccountDevices(2);
    await saveNote(phone, 'piaget-flash', 'My mnemonic');
  });

  it('keeps the refused change queued', async () => {
    await syncAtLimit(phone, 'post /sync/records');

    expect(await getPendingChanges(phone)).toEqual({ answerCount: 0, recordCount: 1 });
  });

  it('downloads the answers of another device', async () => {
    await gradeCard(tablet, 'piaget-flash', 'knewIt');
    await syncInOrder(tablet);

    await syncAtLimit(phone, 'post /sync/records');

    expect(await countRows(phone, 'review_logs')).toBe(1);
  });

  it('uploads its records when only its logs are refused', async () => {
    await gradeCard(phone, 'piaget-flash', 'knewIt');

    await syncAtLimit(phone, 'post /sync/logs');
    await syncInOrder(tablet);

    expect(await findRecordValue(tablet.database, 'note', 'piaget-flash')).toBe('My mnemonic');
  });
});
