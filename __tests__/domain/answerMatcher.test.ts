import { matchBlankAnswer } from '../../src/domain/answerMatcher';

describe('edge case: typed answers', () => {
  it.each([
    ['decomposed jamo', '비계'.normalize('NFD'), '비계'],
    ['no-break and ordinary spaces', '근접\u00A0발달 영역', '근접발달영역'],
    ['another case and a trailing space', 'Zpd ', 'ZPD'],
    ['full-width letters', 'ＺＰＤ', 'ZPD'],
    ['a missing hyphen', 'self efficacy', 'self-efficacy'],
    ...['·', '․', '‧', 'ㆍ'].map(dot => [`the middle dot ${dot}`, `교수${dot}학습`, '교수학습']),
  ])('accepts %s', (_description, input, answer) => {
    expect(matchBlankAnswer(input, [answer])).toBe(true);
  });

  it.each([
    ['the opposite concept', '정적 강화', '부적 강화'],
    ['a term one letter away', '공인타당도', '구인타당도'],
    ['a substring', '타당도', '구인타당도'],
    ['spaces only', '   ', '비계'],
  ])('rejects %s', (_description, input, answer) => {
    expect(matchBlankAnswer(input, [answer])).toBe(false);
  });

  it('accepts any listed form', () => {
    expect(matchBlankAnswer('상위인지', ['메타인지', '초인지', '상위인지'])).toBe(true);
  });
});
