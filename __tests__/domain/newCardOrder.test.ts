import { selectNewCardIds } from '../../src/domain/newCardOrder';

/** Each row is [theoryId, subjectId, priority, new card count]. */
function selectIds(rows, { preferredSubjectIds = [], limit = 100, ownCards = [] } = {}) {
  const theories = rows.map(([id, subjectId, priority], sortIndex) => ({
    id,
    subjectId,
    priority,
    sortIndex,
  }));
  const newCards = rows.flatMap(([theoryId, , , length]) =>
    Array.from({ length }, (_, index) => ({ id: `${theoryId}${index + 1}`, theoryId })),
  );
  return selectNewCardIds({
    newCards: [...newCards, ...ownCards],
    theories,
    preferredSubjectIds,
    limit,
  }).join(' ');
}

describe('selectNewCardIds', () => {
  it('puts priority before a preferred subject', () => {
    expect(
      selectIds(
        [
          ['a', 'psychology', 2, 1],
          ['b', 'history', 1, 1],
        ],
        { preferredSubjectIds: ['psychology'] },
      ),
    ).toBe('b1 a1');
  });

  it('puts a preferred subject first within a priority', () => {
    expect(
      selectIds(
        [
          ['a', 'psychology', 1, 1],
          ['b', 'history', 1, 1],
        ],
        { preferredSubjectIds: ['history'] },
      ),
    ).toBe('b1 a1');
  });

  it('rotates among equal subjects', () => {
    expect(
      selectIds([
        ['a', 'psychology', 1, 1],
        ['b', 'psychology', 1, 1],
        ['c', 'history', 1, 1],
      ]),
    ).toBe('a1 c1 b1');
  });

  it('continues the rotation after a finished theory', () => {
    expect(
      selectIds([
        ['a', 'psychology', 1, 0],
        ['b', 'psychology', 1, 1],
        ['c', 'history', 1, 1],
      ]),
    ).toBe('c1 b1');
  });

  it('interleaves theories up to the limit', () => {
    expect(
      selectIds(
        [
          ['a', 'psychology', 1, 3],
          ['b', 'history', 1, 3],
        ],
        { limit: 4 },
      ),
    ).toBe('a1 b1 a2 b2');
  });

  it('starts a large theory early enough to keep its cards apart', () => {
    expect(
      selectIds([
        ['a', 'psychology', 1, 1],
        ['b', 'history', 1, 1],
        ['c', 'research', 1, 3],
      ]),
    ).toBe('c1 a1 c2 b1 c3');
  });

  it('alternates own cards with catalog cards', () => {
    const ownCards = ['own1', 'own2'].map(id => ({ id, theoryId: null }));

    expect(selectIds([['a', 'psychology', 1, 2]], { ownCards })).toBe('own1 a1 own2 a2');
  });
});
