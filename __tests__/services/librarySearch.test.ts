import { searchLibrary } from '../../src/services/librarySearch';
import { createOwnCards } from '../../src/services/ownCards';
import { createCatalogSeed, createTheory } from '../support/catalog';
import { createTestServices } from '../support/services';

function createServices() {
  const piaget = createTheory('piaget', 'psychology', 'vygotsky');
  const vygotsky = createTheory('vygotsky', 'psychology', 'piaget', { sortIndex: 20 });
  const tyler = createTheory('tyler', 'curriculum', 'piaget');
  const retired = createTheory('herbart', 'history', 'piaget', { isRetired: true });
  piaget.translations.en.summary = 'Development comes first, unlike in Vygotsky.';
  vygotsky.translations.ko.keyPoints[0].term = '근접발달영역(ZPD)';
  return createTestServices({ catalogSeed: createCatalogSeed([piaget, vygotsky, tyler, retired]) });
}

async function searchTexts(services, query, options = {}) {
  const request = { query, filter: 'all', cardLimit: 50, ...options };
  const { theories, cards } = await searchLibrary(services, request, 'en');
  return [...theories.map(theory => theory.title), ...cards.map(card => card.prompt)];
}

describe('edge case: typed answers normalize a search', () => {
  it.each(['근접\u00A0발달 영역', '근접발달영역'.normalize('NFD'), 'Zpd ', 'ＺＰＤ'])(
    'finds the Korean key point from English with "%s"',
    async query => {
      expect(await searchTexts(await createServices(), query)).toEqual(['vygotsky title en']);
    },
  );
});

describe('searchLibrary', () => {
  it('lists a match in a title before a match in a summary', async () => {
    const texts = await searchTexts(await createServices(), 'vygotsky');
    expect(texts.slice(0, 2)).toEqual(['vygotsky title en', 'piaget title en']);
  });

  it('finds a card of one subject by an accepted answer', async () => {
    const texts = await searchTexts(await createServices(), '비계', { subjectId: 'curriculum' });
    expect(texts).toEqual(['tyler ____ prompt']);
  });

  it('matches words in any order when the phrase occurs nowhere', async () => {
    expect(await searchTexts(await createServices(), 'south tyler')).toEqual([
      'tyler mcq prompt en',
    ]);
  });

  it('combines a query with a filter', async () => {
    expect(await searchTexts(await createServices(), 'tyler', { filter: 'due' })).toEqual([]);
  });

  it('omits retired theories and cards', async () => {
    expect(await searchTexts(await createServices(), 'herbart')).toEqual([]);
  });

  it('finds an own card by its back', async () => {
    const services = await createServices();
    await createOwnCards(services, [{ subjectId: 'history', front: '서원', back: '조선의 사학' }]);
    expect(await searchTexts(services, '조선의사학')).toEqual(['서원']);
  });

  it('accepts a query of more words than SQLite has parameters', async () => {
    expect(await searchTexts(await createServices(), "o'clock ".repeat(1200))).toEqual([]);
  });
});
