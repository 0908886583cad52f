import { groupWeakCards } from '../../src/domain/weakCards';

function createWeakCard(id, subjectId) {
  return { id, subjectId, prompt: id, missCount: 2 };
}

describe('groupWeakCards', () => {
  it('orders the subjects by card count, then by catalog order', () => {
    const groups = groupWeakCards([
      createWeakCard('first', 'history'),
      createWeakCard('second', 'research'),
      createWeakCard('third', 'psychology'),
      createWeakCard('fourth', 'research'),
    ]);

    expect(groups).toMatchObject([
      { subjectId: 'research', cards: [{ id: 'second' }, { id: 'fourth' }] },
      { subjectId: 'psychology', cards: [{ id: 'third' }] },
      { subjectId: 'history', cards: [{ id: 'first' }] },
    ]);
  });
});
