import theories from '../../src/assets/catalog/seed.json';
import { getCard } from '../../src/database/cardRepository';
import { listNewCards } from '../../src/database/queueRepository';
import { findTheory, listTheoryOutlines } from '../../src/database/theoryRepository';
import { checkOption, checkTypedAnswer } from '../../src/domain/cardResponse';
import { createCatalogSeed } from '../support/catalog';
import { createTestServices } from '../support/services';

let database;

beforeAll(async () => {
  ({ database } = await createTestServices({ catalogSeed: createCatalogSeed(theories) }));
});

describe.each(['en', 'ko'])('the bundled catalog in %s', language => {
  let cards;

  beforeAll(async () => {
    const newCards = await listNewCards(database);
    cards = await Promise.all(newCards.map(({ id }) => getCard(database, id, language)));
  });

  it('loads at least 299 theories', async () => {
    const outlines = await listTheoryOutlines(database);
    const loadedTheories = await Promise.all(
      outlines.map(({ id }) => findTheory(database, id, language)),
    );

    expect(
      loadedTheories.filter(theory => theory.keyPoints.length >= 3).length,
    ).toBeGreaterThanOrEqual(299);
  });

  it('loads at least 1,952 cards', () => {
    expect(cards.length).toBeGreaterThanOrEqual(1952);
  });

  it('accepts the displayed answer of every question', () => {
    const checkAnswer = card =>
      card.type === 'blank'
        ? checkTypedAnswer(card, card.answer)
        : checkOption(card, card.options.indexOf(card.answer));

    const failingIds = cards
      .filter(card => card.type !== 'flash' && !checkAnswer(card).isCorrect)
      .map(card => card.id);

    expect(failingIds).toEqual([]);
  });
});
