import { createDefaultSetup, orderQuestionIds } from '../../src/domain/challenge';

const CANDIDATES = [
  { id: 'basic', difficulty: 1 },
  { id: 'standard', difficulty: 2 },
  { id: 'hard', difficulty: 3 },
];

describe('orderQuestionIds', () => {
  it.each([
    [1, ['basic', 'standard', 'hard']],
    [3, ['hard', 'standard', 'basic']],
  ])('orders by distance from difficulty %i', (difficulty, expectedIds) => {
    expect(orderQuestionIds(CANDIDATES, difficulty)).toEqual(expectedIds);
  });

  it('shuffles the questions of one difficulty', () => {
    const candidates = Array.from({ length: 50 }, (_, index) => ({
      id: `${index}`,
      difficulty: 1,
    }));

    expect(orderQuestionIds(candidates, 1)).not.toEqual(orderQuestionIds(candidates, 1));
  });
});

describe('createDefaultSetup', () => {
  it('selects the preferred subjects', () => {
    expect(createDefaultSetup(['history'])).toEqual({
      subjectIds: ['history'],
      difficulty: 2,
      mode: 'mixed',
    });
  });

  it('selects all ten subjects when none is preferred', () => {
    expect(createDefaultSetup([]).subjectIds).toHaveLength(10);
  });
});
