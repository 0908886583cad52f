import { z } from 'zod';
import type { CatalogItem } from '../../catalog/items.js';
import { cardSchema, LANGUAGES, theoryContentSchema } from '../../catalog/schemas.js';
import type { CardType, Language } from '../../catalog/schemas.js';
import {
  buildCardCandidate,
  buildTheoryCandidate,
  getIssueFieldName,
  parseInteger,
} from './candidates.js';
import { convertIssue } from './fieldErrors.js';
import type { FieldError } from './fieldErrors.js';
import { FIELD_NAMES_BY_TYPE, ITEM_TYPES, OPTION_NUMBERS } from './fields.js';
import type { ItemFields, ItemType } from './fields.js';

/** The theories that a card may refer to, by id. */
export type TheoryFieldsById = ReadonlyMap<string | undefined, ItemFields>;

/** `item` is set exactly when `errors` is empty. */
interface ParsedItem {
  item?: CatalogItem;
  errors: FieldError[];
}

// An import validates up to 20,000 rows in one request.
const compiledCardSchema = z.compile(cardSchema);
const compiledTheorySchema = z.compile(theoryContentSchema);

const TRUE_VALUES = ['yes', 'y', 'true', '1', '예'];
const FALSE_VALUES = ['no', 'n', 'false', '0', '아니요', '아니오', ''];

function parseRetirement(fields: ItemFields): { isRetired?: true } {
  return TRUE_VALUES.includes(fields.retired ?? '') ? { isRetired: true } : {};
}

/** The choices that a learner sees: none for a flash or blank card. */
export function getCardOptions(
  fields: ItemFields,
  language: Language,
  theories: TheoryFieldsById,
): string[] {
  if (fields.type === 'mcq') {
    return OPTION_NUMBERS.map(number => fields[`option_${number}_${language}`] ?? '');
  }
  if (fields.type === 'compare') {
    return [fields.theory_id, fields.compare_theory_id].map(theoryId => {
      const theory = theories.get(theoryId) ?? {};
      return [theory[`title_${language}`], theory.title_en, theory.title_ko].find(Boolean) ?? '';
    });
  }
  return [];
}

export function getCardAnswer(
  fields: ItemFields,
  language: Language,
  theories: TheoryFieldsById,
): string {
  const options = getCardOptions(fields, language, theories);
  const answer =
    options.length > 0
      ? options[parseInteger(fields.correct_option) - 1]
      : fields[`answer_${language}`];
  return answer ?? '';
}

function convertIssues(error: z.ZodError | undefined, fields: ItemFields): FieldError[] {
  const issues = error?.issues ?? [];
  return issues.map(issue => convertIssue(issue, getIssueFieldName(issue.path, fields)));
}

function findReferenceErrors(fields: ItemFields, theories: TheoryFieldsById): FieldError[] {
  const errors: FieldError[] = [];
  const theory = theories.get(fields.theory_id);
  if (!theory) {
    errors.push({ fieldName: 'theory_id', code: fields.theory_id ? 'unknownTheory' : 'required' });
  } else if (fields.subject && fields.subject !== theory.subject) {
    errors.push({ fieldName: 'subject', code: 'subjectMismatch' });
  }
  if (fields.type !== 'compare') {
    return errors;
  }
  if (!theories.has(fields.compare_theory_id)) {
    const code = fields.compare_theory_id ? 'unknownTheory' : 'required';
    errors.push({ fieldName: 'compare_theory_id', code });
  } else if (fields.compare_theory_id === fields.theory_id) {
    errors.push({ fieldName: 'compare_theory_id', code: 'sameTheory' });
  }
  return errors;
}

function parseCard(fields: ItemFields, type: CardType, theories: TheoryFieldsById): ParsedItem {
  const getAnswer = (language: Language): string => getCardAnswer(fields, language, theories);
  const { data, error } = compiledCardSchema.safeParse({
    ...buildCardCandidate(fields, type, getAnswer),
    ...parseRetirement(fields),
  });
  // A derived answer is invalid only when its source is, and the source has its own error.
  const isAnswerDerived = type === 'mcq' || type === 'compare';
  const schemaErrors = convertIssues(error, fields).filter(
    ({ fieldName }) => !(isAnswerDerived && fieldName.startsWith('answer_')),
  );
  const errors = [...findReferenceErrors(fields, theories), ...schemaErrors];
  if (!data) {
    // Only an invalid title, on another row of a spreadsheet, leaves this row without an error.
    const titleError: FieldError = { fieldName: 'correct_option', code: 'invalidTheoryTitle' };
    return { errors: errors.length > 0 ? errors : [titleError] };
  }
  for (const language of LANGUAGES) {
    const fieldName = `answer_${language}`;
    if (fields[fieldName] && fields[fieldName] !== getAnswer(language)) {
      errors.push({ fieldName, code: 'answerNotAccepted' });
    }
  }
  return { item: { kind: 'card', theoryId: fields.theory_id ?? '', content: data }, errors };
}

function parseTheory(fields: ItemFields): ParsedItem {
  const { data, error } = compiledTheorySchema.safeParse({
    ...buildTheoryCandidate(fields),
    ...parseRetirement(fields),
  });
  const errors = convertIssues(error, fields);
  if (fields.theory_id && fields.theory_id !== fields.id) {
    errors.push({ fieldName: 'theory_id', code: 'notApplicable' });
  }
  return { item: data && { kind: 'theory', theoryId: data.id, content: data }, errors };
}

function findUnusableFields(fields: ItemFields, type: ItemType): FieldError[] {
  const errors = Object.keys(fields)
    .filter(name => fields[name] && !FIELD_NAMES_BY_TYPE[type].includes(name))
    .map((fieldName): FieldError => ({ fieldName, code: 'notApplicable' }));
  if (![...TRUE_VALUES, ...FALSE_VALUES].includes(fields.retired ?? '')) {
    errors.push({ fieldName: 'retired', code: 'invalidBoolean' });
  }
  return errors;
}

/**
 * Validates a form or a spreadsheet row against the catalog schema, with at most one error a
 * field. `storedFields` is the item that it replaces, if any.
 */
export function parseItem(
  fields: ItemFields,
  theories: TheoryFieldsById,
  storedFields?: ItemFields,
): ParsedItem {
  const type = ITEM_TYPES.find(itemType => itemType === fields.type);
  if (!type) {
    return { errors: [{ fieldName: 'type', code: 'invalidType' }] };
  }
  // Learners' progress belongs to a card's id, so an id cannot be reused for another question.
  const changedIdentityField =
    storedFields &&
    type !== 'theory' &&
    ['type', 'theory_id'].find(name => fields[name] !== storedFields[name]);
  if (changedIdentityField) {
    return { errors: [{ fieldName: changedIdentityField, code: 'immutable' }] };
  }

  const parsed = type === 'theory' ? parseTheory(fields) : parseCard(fields, type, theories);
  const errors = [...parsed.errors, ...findUnusableFields(fields, type)].filter(
    (error, index, allErrors) =>
      allErrors.findIndex(other => other.fieldName === error.fieldName) === index,
  );
  return errors.length > 0 ? { errors } : parsed;
}
