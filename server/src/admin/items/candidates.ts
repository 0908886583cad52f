import { LANGUAGES } from '../../catalog/schemas.js';
import type { CardType, Language } from '../../catalog/schemas.js';
import { FIELD_NAMES_BY_TYPE, HINT_NUMBERS, KEY_POINT_NUMBERS, OPTION_NUMBERS } from './fields.js';
import type { ItemFields, ItemType } from './fields.js';

// A candidate is the unvalidated object that the catalog schema checks. This module maps flat
// fields to a candidate, and a schema issue's path back to its field.

/** The default sort_index puts a theory after the bundled ones of its subject. */
export const DEFAULT_FIELDS = { priority: '2', difficulty: '2', sort_index: '1000' };

/** Accepts "2.0", "2,00" and "2e+00", which spreadsheets write, but not the ambiguous "1,000". */
export function parseInteger(value = ''): number {
  return /^\+?\d+([.,]00?)?(e\+00)?$/.test(value) ? parseInt(value, 10) : NaN;
}

function parseOptionalInteger(fields: ItemFields, name: keyof typeof DEFAULT_FIELDS): number {
  return parseInteger(fields[name] || DEFAULT_FIELDS[name]);
}

export function getFilledLanguages(fields: ItemFields, type: ItemType): Language[] {
  return LANGUAGES.filter(language =>
    FIELD_NAMES_BY_TYPE[type].some(name => fields[name] && name.endsWith(`_${language}`)),
  );
}

const OPTIONAL_LISTS = {
  hints: { numbers: HINT_NUMBERS, names: ['hint'] },
  keyPoints: { numbers: KEY_POINT_NUMBERS, names: ['term', 'detail'] },
};

function getFilledNumbers(
  fields: ItemFields,
  listName: keyof typeof OPTIONAL_LISTS,
  language: string,
): number[] {
  const { numbers, names } = OPTIONAL_LISTS[listName];
  return numbers.filter(number => names.some(name => fields[`${name}_${number}_${language}`]));
}

function buildTranslations(
  fields: ItemFields,
  type: ItemType,
  buildText: (getText: (name: string) => string, language: Language) => object,
): object {
  return Object.fromEntries(
    getFilledLanguages(fields, type).map(language => [
      language,
      buildText(name => fields[`${name}_${language}`] ?? '', language),
    ]),
  );
}

export function buildTheoryCandidate(fields: ItemFields): object {
  return {
    id: fields.id,
    subjectId: fields.subject,
    sortIndex: parseOptionalInteger(fields, 'sort_index'),
    priority: parseOptionalInteger(fields, 'priority'),
    difficulty: parseOptionalInteger(fields, 'difficulty'),
    translations: buildTranslations(fields, 'theory', (getText, language) => ({
      title: getText('title'),
      summary: getText('summary'),
      keyPoints: getFilledNumbers(fields, 'keyPoints', language).map(number => ({
        term: getText(`term_${number}`),
        detail: getText(`detail_${number}`),
      })),
      classroomApplication: getText('classroom_application'),
    })),
  };
}

function splitUniqueLines(text: string): string[] {
  return [...new Set(text.split('\n').map(line => line.trim()))].filter(line => line !== '');
}

export function buildCardCandidate(
  fields: ItemFields,
  type: CardType,
  getAnswer: (language: Language) => string,
): object {
  return {
    id: fields.id,
    type,
    difficulty: parseOptionalInteger(fields, 'difficulty'),
    ...(type === 'compare' && { compareTheoryId: fields.compare_theory_id }),
    ...((type === 'mcq' || type === 'compare') && {
      correctIndex: parseInteger(fields.correct_option) - 1,
    }),
    translations: buildTranslations(fields, type, (getText, language) => ({
      prompt: getText('prompt'),
      answer: getAnswer(language),
      explanation: getText('explanation'),
      hints: getFilledNumbers(fields, 'hints', language).map(number => getText(`hint_${number}`)),
      ...(type === 'mcq' && { options: OPTION_NUMBERS.map(number => getText(`option_${number}`)) }),
      ...(type === 'blank' && {
        blankAnswers: splitUniqueLines(
          `${getText('answer').replaceAll('\n', ' ')}\n${getText('other_answers')}`,
        ),
      }),
    })),
  };
}

const FIELD_NAME_BY_PROPERTY: Partial<Record<string, string>> = {
  subjectId: 'subject',
  sortIndex: 'sort_index',
  correctIndex: 'correct_option',
  compareTheoryId: 'compare_theory_id',
  classroomApplication: 'classroom_application',
};

export function getIssueFieldName(issuePath: PropertyKey[], fields: ItemFields): string {
  // The rule on a whole card concerns its correct option, and that on a translation its answer.
  const [property = 'correctIndex', language, textProperty = 'answer', index, keyPointProperty] =
    issuePath.map(String);
  if (property !== 'translations') {
    return FIELD_NAME_BY_PROPERTY[property] ?? property;
  }
  if (!language) {
    return fields.type === 'theory' ? 'title_en' : 'prompt_en';
  }
  switch (textProperty) {
    case 'options':
      return `option_${Number(index) + 1}_${language}`;
    case 'blankAnswers':
      return index === '0' || !fields[`other_answers_${language}`]
        ? `answer_${language}`
        : `other_answers_${language}`;
    case 'hints':
    case 'keyPoints': {
      const { numbers, names } = OPTIONAL_LISTS[textProperty];
      const filledNumbers = getFilledNumbers(fields, textProperty, language);
      const firstEmptyNumber = numbers.find(number => !filledNumbers.includes(number));
      const number = index ? filledNumbers[Number(index)] : firstEmptyNumber;
      return [keyPointProperty ?? names[0], number, language].join('_');
    }
    default:
      return `${FIELD_NAME_BY_PROPERTY[textProperty] ?? textProperty}_${language}`;
  }
}
