import { matchKeyPoints, sortRecallRun } from '../../src/domain/recall';

const KEY_POINTS = ['근접발달영역 (ZPD)', '강화', 'Private speech', 'Id, ego', '공인타당도'].map(
  term => ({ term, detail: '' }),
);

describe('matchKeyPoints', () => {
  it.each([
    ['lines', '강화\nprivate  SPEECH', [1, 2]],
    ['commas beside a wrong term', '강화, 동화, Private speech', [1, 2]],
    ['spaces', '강화 공인 타당도', [1, 4]],
    ['a numbered list', '1. 강화\n② 공인타당도', [1, 4]],
    ['decomposed jamo', '강화'.normalize('NFD'), [1]],
    ['a term without its parenthetical', '근접 발달 영역', [0]],
    ['the parenthetical alone', 'zpd', [0]],
    ['a term that contains a comma', 'id, ego', [3]],
    ['a repeated term once', '강화\n강화', [1]],
  ])('matches %s', (_, input, expectedIndexes) => {
    expect(matchKeyPoints(input, KEY_POINTS)).toEqual(expectedIndexes);
  });

  it.each(['', ' , ', '구인타당도', '부적 강화', 'Private'])('does not match "%s"', input => {
    expect(matchKeyPoints(input, KEY_POINTS)).toEqual([]);
  });
});

describe('sortRecallRun', () => {
  it('puts the lowest share first and breaks ties by priority', () => {
    const theories = [
      { id: 'complete', priority: 1, recallResult: { recalledCount: 3, keyPointCount: 3 } },
      { id: 'partial', priority: 1, recallResult: { recalledCount: 4, keyPointCount: 6 } },
      { id: 'untriedMinor', priority: 3, recallResult: null },
      { id: 'untriedCore', priority: 1, recallResult: null },
    ];
    expect(sortRecallRun(theories).map(({ id }) => id)).toEqual([
      'untriedCore',
      'untriedMinor',
      'partial',
      'complete',
    ]);
  });
});
