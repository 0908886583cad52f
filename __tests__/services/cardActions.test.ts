import { listCardReports } from '../../src/database/cardReportRepository';
import { getCardAnnotations, saveNote } from '../../src/services/cardAnnotations';
import { submitCardReport } from '../../src/services/cardReports';
import { createTestServices } from '../support/services';

const CARD_ID = 'piaget-flash';
let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('saveNote', () => {
  it('replaces a NUL character, which the server refuses', async () => {
    await saveNote(services, CARD_ID, '동화\0조절');

    expect(await getCardAnnotations(services, CARD_ID)).toMatchObject({ note: '동화 조절' });
  });

  it('deletes the note when the text is blank', async () => {
    await saveNote(services, CARD_ID, '동조평');

    await saveNote(services, CARD_ID, ' \n');

    expect(await getCardAnnotations(services, CARD_ID)).toMatchObject({ note: null });
  });
});

describe('submitCardReport', () => {
  it('replaces a NUL character, which the server refuses', async () => {
    await submitCardReport(services, {
      cardId: CARD_ID,
      reason: 'typo',
      comment: 'first\0second',
      language: 'en',
    });

    expect(await listCardReports(services.database)).toMatchObject([{ comment: 'first second' }]);
  });
});
