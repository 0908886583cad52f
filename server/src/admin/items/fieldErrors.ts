import type { z } from 'zod';
import type { CatalogRule } from '../../catalog/schemas.js';
import type { Messages } from '../messages/en/index.js';

type FieldErrorCode = keyof Messages['fieldErrors'];

export interface FieldError {
  fieldName: string;
  code: FieldErrorCode;
  /** The limit or row number that the message names. */
  parameter?: number | string;
}

const ERROR_CODE_BY_FIELD: Partial<Record<string, FieldErrorCode>> = {
  id: 'invalidId',
  compare_theory_id: 'unknownTheory',
  subject: 'invalidSubject',
  priority: 'invalidLevel',
  difficulty: 'invalidLevel',
  sort_index: 'invalidSortIndex',
  correct_option: 'invalidCorrectOption',
};

export function convertIssue(issue: z.core.$ZodIssue, fieldName: string): FieldError {
  const code = ERROR_CODE_BY_FIELD[fieldName];
  if (code) {
    return { fieldName, code };
  }
  if (issue.code === 'custom') {
    return { fieldName, code: issue.params?.rule as CatalogRule };
  }
  if (issue.code === 'too_big') {
    const parameter = Number(issue.maximum);
    return { fieldName, code: issue.origin === 'array' ? 'tooMany' : 'tooLong', parameter };
  }
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return { fieldName, code: 'tooFew', parameter: Number(issue.minimum) };
  }
  return { fieldName, code: 'required' };
}
