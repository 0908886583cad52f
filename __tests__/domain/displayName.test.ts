import {
  getInitial,
  GROUP_NAME_LENGTH,
  NICKNAME_LENGTH,
  parseDisplayName,
} from '../../src/domain/displayName';

describe('parseDisplayName', () => {
  it.each([
    ['합격', '합격'],
    ['  Night\u00A0 Owl ', 'Night Owl'],
    ['🦉'.repeat(12), '🦉🦉🦉🦉🦉🦉🦉🦉🦉🦉🦉🦉'],
    ['합격#1<b>', '합격#1<b>'],
  ])('accepts the nickname %j', (text, expectedName) => {
    expect(parseDisplayName(text, NICKNAME_LENGTH)).toBe(expectedName);
  });

  it.each(['', '   ', ' a ', '🦉', 'abcdefghijklm'])('rejects the nickname %j', text => {
    expect(parseDisplayName(text, NICKNAME_LENGTH)).toBeNull();
  });

  it.each([
    [0, false],
    [1, true],
    [20, true],
    [21, false],
  ])('reports a group name of %i characters as valid: %s', (length, isValid) => {
    expect(parseDisplayName('가'.repeat(length), GROUP_NAME_LENGTH) !== null).toBe(isValid);
  });
});

describe('edge case: korean keyboard', () => {
  it.each(['NFC', 'NFD'])('accepts a 12-syllable nickname in %s', form => {
    expect(parseDisplayName('올해는반드시임용합격한다'.normalize(form), NICKNAME_LENGTH)).toBe(
      '올해는반드시임용합격한다',
    );
  });

  it('rejects one syllable typed as three jamo', () => {
    expect(parseDisplayName('합'.normalize('NFD'), NICKNAME_LENGTH)).toBeNull();
  });
});

describe('getInitial', () => {
  it.each([
    ['owl27', 'O'],
    ['합격', '합'],
    ['🦉owl', '🦉'],
  ])('returns the first character of %s', (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });
});
