import { getCard } from '../../src/database/cardRepository';
import { getCardState } from '../../src/database/cardStateRepository';
import { listSubjectTotals } from '../../src/database/hourlyStatisticsRepository';
import { getCardAnnotations, saveNote, setCardFlag } from '../../src/services/cardAnnotations';
import { importCatalogSeed } from '../../src/services/catalogImport';
import { listDailyCardIds } from '../../src/services/reviewQueue';
import { createCatalogSeed, createTheory, TEST_THEORIES } from '../support/catalog';
import { createTestServices, gradeCard } from '../support/services';

let services;

/** Corrects piaget-flash, retires piaget-mcq and reverses the order of that theory's cards. */
function importVersionTwo(addedTheories = []) {
  const piaget = createTheory('piaget', 'psychology', 'vygotsky');
  piaget.cards[0].translations.en.answer = 'corrected answer';
  piaget.cards[1].isRetired = true;
  piaget.cards.reverse();
  return importCatalogSeed(
    services.database,
    createCatalogSeed([piaget, ...TEST_THEORIES.slice(1), ...addedTheories], 2),
  );
}

const getAnswer = async (cardId, language = 'en') =>
  (await getCard(services.database, cardId, language)).answer;

beforeEach(async () => {
  services = await createTestServices();
});

describe('importCatalogSeed', () => {
  it('does not load a seed whose version is already stored', async () => {
    const loadTheories = jest.fn();

    await importCatalogSeed(services.database, { version: 1, loadTheories });

    expect(loadTheories).not.toHaveBeenCalled();
  });

  it('offers the two theory titles as the options of a compare card', async () => {
    expect(await getCard(services.database, 'piaget-compare', 'ko')).toMatchObject({
      options: ['piaget title ko', 'vygotsky title ko'],
      answer: 'vygotsky title ko',
    });
  });

  it('shows a card with one translation in both languages', async () => {
    const taba = createTheory('taba', 'curriculum', 'tyler');
    delete taba.cards[0].translations.en;

    await importVersionTwo([taba]);

    expect(await getAnswer('taba-flash', 'en')).toBe('taba flash answer ko');
  });

  it('counts earlier answers toward the subject of a card that arrives later', async () => {
    await gradeCard(services, 'taba-flash', 'knewIt');

    await importVersionTwo([createTheory('taba', 'curriculum', 'tyler')]);

    expect(await listSubjectTotals(services.database, '2027-03-02', '2027-03-02')).toMatchObject([
      { subjectId: 'curriculum', answerCount: 1 },
    ]);
  });
});

describe('an interrupted catalog update', () => {
  beforeEach(async () => {
    services.sqlConnection.failStatements('INTO metadata');
    await expect(importVersionTwo()).rejects.toThrow('disk I/O error');
    services.sqlConnection.failStatements(null);
  });

  it('leaves the previous version whole', async () => {
    expect(await getAnswer('piaget-flash')).toBe('piaget flash answer en');
    expect(await listDailyCardIds(services)).toHaveLength(12);
  });

  it('applies on the next attempt', async () => {
    await importVersionTwo();

    expect(await getAnswer('piaget-flash')).toBe('corrected answer');
  });
});

describe('edge case: catalog update', () => {
  it('keeps the progress of a corrected and reordered card', async () => {
    for (const date of ['03-02', '03-03', '03-09', '03-24']) {
      services.clock.setTime(`2027-${date}T09:00:00+09:00`);
      await gradeCard(services, 'piaget-flash', 'knewIt');
    }

    await importVersionTwo();

    expect(await getCardState(services.database, 'piaget-flash')).toMatchObject({
      reps: 4,
      dueAt: '2027-05-01',
    });
  });

  it('removes a retired card from the queue', async () => {
    await gradeCard(services, 'piaget-mcq', 'knewIt');
    services.clock.setTime('2027-03-03T09:00:00+09:00');

    await importVersionTwo();

    expect(await listDailyCardIds(services)).not.toContain('piaget-mcq');
  });

  it('keeps the note, bookmark and suspension of a corrected card', async () => {
    await saveNote(services, 'piaget-flash', 'mnemonic');
    await setCardFlag(services, { cardId: 'piaget-flash', kind: 'bookmark', isSet: true });
    await setCardFlag(services, { cardId: 'piaget-flash', kind: 'suspension', isSet: true });

    await importVersionTwo();

    expect(await getCardAnnotations(services, 'piaget-flash')).toEqual({
      note: 'mnemonic',
      isBookmarked: true,
      isSuspended: true,
    });
  });
});
