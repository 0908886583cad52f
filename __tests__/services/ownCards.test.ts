import { getCard } from '../../src/database/cardRepository';
import { getCardState } from '../../src/database/cardStateRepository';
import { listSubjectTotals } from '../../src/database/hourlyStatisticsRepository';
import { findRecordValue } from '../../src/database/recordRepository';
import { previewImport } from '../../src/services/cardImport';
import {
  createOwnCards,
  deleteOwnCard,
  findOwnCard,
  updateOwnCard,
} from '../../src/services/ownCards';
import { saveRecords } from '../../src/services/records';
import { listNewCardIds } from '../../src/services/reviewQueue';
import { createTestServices, gradeCard } from '../support/services';

const CARD = { subjectId: 'history', front: '서원', back: 'Private academy' };

async function listNewOwnCardIds(services) {
  return (await listNewCardIds(services, Infinity)).filter(id => id.startsWith('own-'));
}

async function createLearner(cards = [CARD]) {
  const services = await createTestServices();
  await createOwnCards(services, cards);
  const cardIds = await listNewOwnCardIds(services);
  return { services, database: services.database, cardIds, cardId: cardIds[0] };
}

describe('own cards', () => {
  it('queues new cards in the order in which they were added', async () => {
    const fronts = Array.from({ length: 300 }, (_, index) => `front ${index}`);
    const { database, cardIds } = await createLearner(fronts.map(front => ({ ...CARD, front })));
    const cards = await Promise.all(cardIds.map(id => getCard(database, id, 'en')));
    expect(cards.map(card => card.prompt)).toEqual(fronts);
  });

  it('keeps the longest card under 16 KB', async () => {
    const text = '가'.repeat(2000);
    const { services, cardId } = await createLearner([{ ...CARD, front: text, back: text }]);
    const json = JSON.stringify(await findOwnCard(services, cardId));
    expect(Buffer.byteLength(json)).toBe(12_044);
  });

  it('stores nothing when one card is invalid', async () => {
    const { services } = await createLearner([]);
    await expect(createOwnCards(services, [CARD, { ...CARD, back: ' ' }])).rejects.toThrow(
      'back.empty',
    );
    expect(await listNewOwnCardIds(services)).toEqual([]);
  });

  it('keeps the schedule of an edited card', async () => {
    const { services, database, cardId } = await createLearner();
    await gradeCard(services, cardId, 'knewIt');
    await updateOwnCard(services, cardId, { ...CARD, back: '조선의 사학' });
    expect((await getCard(database, cardId, 'ko')).answer).toBe('조선의 사학');
    expect((await getCardState(database, cardId)).dueAt).toBe('2027-03-03');
  });

  it('moves the answers of a card to its new subject', async () => {
    const { services, database, cardId } = await createLearner();
    await gradeCard(services, cardId, 'unsure');
    await updateOwnCard(services, cardId, { ...CARD, subjectId: 'philosophy' });
    expect(await listSubjectTotals(database, '2027-03-02', '2027-03-02')).toMatchObject([
      { subjectId: 'philosophy', answerCount: 1 },
    ]);
  });

  it('removes a deleted card from the queue, together with its note', async () => {
    const { services, database, cardId } = await createLearner();
    await saveRecords(services, [{ kind: 'note', key: cardId, value: 'Mnemonic' }]);
    await deleteOwnCard(services, cardId);
    expect(await listNewOwnCardIds(services)).toEqual([]);
    expect(await findRecordValue(database, 'note', cardId)).toBeNull();
  });
});

describe('previewImport', () => {
  it('marks duplicates of stored cards and of earlier rows', async () => {
    const { services } = await createLearner();
    const text = '서원\tprivate  ACADEMY\n향교\tState school\n향교\tState school\n서원\t사학\n서당';
    const rows = await previewImport(services, { text, subjectId: 'history' });
    expect(rows.map(row => row.status)).toEqual([
      'duplicate',
      'new',
      'duplicate',
      'new',
      'invalid',
    ]);
  });

  it('accepts a card that was deleted', async () => {
    const { services, cardId } = await createLearner();
    await deleteOwnCard(services, cardId);
    const [row] = await previewImport(services, {
      text: '서원\tPrivate academy',
      subjectId: 'history',
    });
    expect(row.status).toBe('new');
  });

  it('takes a known subject from a subject column in either language', async () => {
    const text = 'Subject,Front,Back\n교육평가,a,1\nTeaching methods,b,2\nArt,c,3';
    const rows = await previewImport(await createTestServices(), { text, subjectId: 'history' });
    expect(rows.map(row => row.subjectId)).toEqual(['evaluation', 'methods', 'history']);
  });
});
