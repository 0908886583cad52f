import type { CatalogItem } from '../../catalog/items.js';
import { CARD_TYPES, LANGUAGES } from '../../catalog/schemas.js';
import type { Card, Language, TheoryContent } from '../../catalog/schemas.js';

/**
 * An item as flat text. A form's inputs and a spreadsheet's columns have the same names, so both
 * share one parser, one set of messages and one comparison.
 */
export type ItemFields = Partial<Record<string, string>>;

export const ITEM_TYPES = ['theory', ...CARD_TYPES] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const HINT_NUMBERS = [1, 2, 3];
export const OPTION_NUMBERS = [1, 2, 3, 4];
export const KEY_POINT_NUMBERS = [1, 2, 3, 4, 5, 6];

function addLanguageSuffixes(names: string[]): string[] {
  return names.flatMap(name => LANGUAGES.map(language => `${name}_${language}`));
}

const CARD_FIELD_NAMES = [
  ...['type', 'id', 'theory_id', 'subject', 'difficulty', 'retired'],
  ...addLanguageSuffixes(['prompt', 'answer', 'explanation']),
  ...addLanguageSuffixes(HINT_NUMBERS.map(number => `hint_${number}`)),
];

export const FIELD_NAMES_BY_TYPE: Record<ItemType, string[]> = {
  flash: CARD_FIELD_NAMES,
  mcq: [
    ...CARD_FIELD_NAMES,
    ...addLanguageSuffixes(OPTION_NUMBERS.map(number => `option_${number}`)),
    'correct_option',
  ],
  compare: [...CARD_FIELD_NAMES, 'correct_option', 'compare_theory_id'],
  blank: [...CARD_FIELD_NAMES, ...addLanguageSuffixes(['other_answers'])],
  theory: [
    ...['type', 'id', 'theory_id', 'subject', 'difficulty', 'retired', 'priority', 'sort_index'],
    ...addLanguageSuffixes(['title', 'summary', 'classroom_application']),
    ...addLanguageSuffixes(
      KEY_POINT_NUMBERS.flatMap(number => [`term_${number}`, `detail_${number}`]),
    ),
  ],
};

export const FIELD_NAMES = [...new Set(Object.values(FIELD_NAMES_BY_TYPE).flat())];

function numberFields(name: string, values: string[], language: Language): ItemFields {
  return Object.fromEntries(
    values.map((value, index) => [`${name}_${index + 1}_${language}`, value]),
  );
}

function flattenTheory(theory: TheoryContent): ItemFields {
  const fields: ItemFields = {
    type: 'theory',
    subject: theory.subjectId,
    priority: String(theory.priority),
    sort_index: String(theory.sortIndex),
  };
  for (const language of LANGUAGES) {
    const text = theory.translations[language];
    if (!text) continue;
    fields[`title_${language}`] = text.title;
    fields[`summary_${language}`] = text.summary;
    fields[`classroom_application_${language}`] = text.classroomApplication;
    for (const name of ['term', 'detail'] as const) {
      const values = text.keyPoints.map(keyPoint => keyPoint[name]);
      Object.assign(fields, numberFields(name, values, language));
    }
  }
  return fields;
}

function flattenCard(card: Card, theoryId: string): ItemFields {
  const fields: ItemFields = { type: card.type, theory_id: theoryId };
  if ('correctIndex' in card) fields.correct_option = String(card.correctIndex + 1);
  if ('compareTheoryId' in card) fields.compare_theory_id = card.compareTheoryId;
  for (const language of LANGUAGES) {
    const text = card.translations[language];
    if (!text) continue;
    fields[`prompt_${language}`] = text.prompt;
    fields[`explanation_${language}`] = text.explanation;
    Object.assign(fields, numberFields('hint', text.hints, language));
    // The answer of a card with options is derived from correct_option.
    if (!('correctIndex' in card)) fields[`answer_${language}`] = text.answer;
    if ('options' in text) Object.assign(fields, numberFields('option', text.options, language));
    if ('blankAnswers' in text) {
      const otherAnswers = text.blankAnswers.filter(answer => answer !== text.answer);
      fields[`other_answers_${language}`] = otherAnswers.join('\n');
    }
  }
  return fields;
}

export function flattenItem(item: CatalogItem): ItemFields {
  const fields =
    item.kind === 'theory' ? flattenTheory(item.content) : flattenCard(item.content, item.theoryId);
  fields.id = item.content.id;
  fields.difficulty = String(item.content.difficulty);
  fields.retired = item.content.isRetired ? 'yes' : 'no';
  return fields;
}

export function normalizeFieldValue(value: string): string {
  return value.replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ').normalize('NFC').trim();
}

export interface FieldDifference {
  fieldName: string;
  before: string;
  after: string;
}

export function compareFields(before: ItemFields, after: ItemFields): FieldDifference[] {
  return FIELD_NAMES.filter(name => (before[name] ?? '') !== (after[name] ?? '')).map(name => ({
    fieldName: name,
    before: before[name] ?? '',
    after: after[name] ?? '',
  }));
}
