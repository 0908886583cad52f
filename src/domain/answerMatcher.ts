// U+119E is the NFKC form of 'ㆍ', a Hangul letter that Korean writers use as a middle dot.
const IGNORED_CHARACTERS = /[\s\p{P}\p{Cf}\u119E]/gu;

/** Reduces text to the form in which typed answers and search queries are compared. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Requires equality: terms that differ by one letter are often different concepts. */
export function matchBlankAnswer(input: string, blankAnswers: string[]): boolean {
  const normalizedInput = normalizeText(input);
  return normalizedInput !== '' && blankAnswers.map(normalizeText).includes(normalizedInput);
}
