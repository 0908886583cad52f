import { describe, expect, test } from 'vitest';
import { readContentDirectory } from '../../src/catalog/contentDirectory.js';
import { getTranslation } from '../../src/catalog/items.js';
import { CARD_TYPES, LANGUAGES, normalizeAnswer, SUBJECT_IDS } from '../../src/catalog/schemas.js';
import { CONTENT_DIRECTORY } from '../../src/paths.js';

// Reading applies the catalog schema, with its length limits, and rejects duplicate ids and
// unresolved compareTheoryIds. The tests add what the bundled content must meet beyond that.
const bundle = await readContentDirectory(CONTENT_DIRECTORY);
const theories = bundle.theories.filter(theory => !theory.isRetired);
const cards = theories.flatMap(theory =>
  theory.cards.filter(card => !card.isRetired).map(card => ({ ...card, theory })),
);
const mcqCards = cards.filter(card => card.type === 'mcq');
const compareCards = cards.filter(card => card.type === 'compare');

function findViolations(items, isValid) {
  return items.filter(item => !isValid(item)).map(item => item.id);
}

function delimitWords(text: string) {
  return ` ${text} `
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]+/gu, ' ');
}

/** English matches whole words. Korean matches anywhere, because particles attach to a word. */
function containsAnswer(text: string, answer: string) {
  const normalizeText = /[가-힣]/.test(answer) ? normalizeAnswer : delimitWords;
  return normalizeText(text).includes(normalizeText(answer));
}

// Retired items count toward these totals, so that an export passes after an editor retires one.
describe('coverage', () => {
  test('has at least 299 theories and 1,952 cards', () => {
    expect(bundle.theories.length).toBeGreaterThanOrEqual(299);
    expect(bundle.theories.flatMap(theory => theory.cards).length).toBeGreaterThanOrEqual(1952);
  });

  test('a theory has at least 8, 6 or 4 cards, by priority', () => {
    const hasMinimumCardCount = theory =>
      theory.cards.length >= { 1: 8, 2: 6, 3: 4 }[theory.priority];

    expect(findViolations(theories, hasMinimumCardCount)).toEqual([]);
  });

  test.each(CARD_TYPES)('every theory has a %s card', type => {
    const hasType = theory => theory.cards.some(card => card.type === type);

    expect(findViolations(theories, hasType)).toEqual([]);
  });

  test.each(SUBJECT_IDS)('%s has each card type at each difficulty', subjectId => {
    const combinations = bundle.theories
      .filter(theory => theory.subjectId === subjectId)
      .flatMap(theory => theory.cards)
      .map(card => `${card.type} ${card.difficulty}`);

    expect(new Set(combinations)).toEqual(
      new Set(CARD_TYPES.flatMap(type => [`${type} 1`, `${type} 2`, `${type} 3`])),
    );
  });
});

test('each side of the compare cards is correct in 40 to 60%', () => {
  const share = compareCards.filter(card => card.correctIndex === 0).length / compareCards.length;

  expect(share).toBeGreaterThanOrEqual(0.4);
  expect(share).toBeLessThanOrEqual(0.6);
});

describe.each(LANGUAGES)('in %s', language => {
  test('every theory and card has a translation', () => {
    expect(findViolations([...theories, ...cards], item => item.translations[language])).toEqual(
      [],
    );
  });

  test('an mcq card has four options that differ in more than spacing or punctuation', () => {
    const hasDistinctOptions = card =>
      new Set(card.translations[language].options.map(normalizeAnswer)).size === 4;

    expect(findViolations(mcqCards, hasDistinctOptions)).toEqual([]);
  });

  test('a blank card has one blank, and other cards have none', () => {
    const hasExpectedBlanks = card =>
      (card.translations[language].prompt.match(/_{2,}/g) ?? []).length ===
      (card.type === 'blank' ? 1 : 0);

    expect(findViolations(cards, hasExpectedBlanks)).toEqual([]);
  });

  test("a compare card's answer is the title of its correct theory", () => {
    const isAnsweredByTitle = card => {
      const theoryId = [card.theory.id, card.compareTheoryId][card.correctIndex];
      const { translations } = bundle.theories.find(theory => theory.id === theoryId);
      return card.translations[language].answer === getTranslation(translations, language).title;
    };

    expect(findViolations(compareCards, isAnsweredByTitle)).toEqual([]);
  });

  test('no prompt or hint contains an accepted answer', () => {
    const hidesAnswer = card => {
      const { prompt, hints, answer, blankAnswers = [] } = card.translations[language];
      return [prompt, ...hints].every(
        text => ![answer, ...blankAnswers].some(form => containsAnswer(text, form)),
      );
    };

    expect(findViolations(cards, hidesAnswer)).toEqual([]);
  });

  test('no two cards have the same prompt', () => {
    const getPrompt = card => normalizeAnswer(card.translations[language].prompt);
    const lastCardByPrompt = new Map(cards.map(card => [getPrompt(card), card]));

    expect(findViolations(cards, card => lastCardByPrompt.get(getPrompt(card)) === card)).toEqual(
      [],
    );
  });

  test('the correct option is the single longest in at most 35% of mcq cards', () => {
    const guessableCards = mcqCards.filter(card => {
      const { options, answer } = card.translations[language];
      return options.every(option => option === answer || option.length < answer.length);
    });

    expect(guessableCards.length / mcqCards.length).toBeLessThanOrEqual(0.35);
  });
});
