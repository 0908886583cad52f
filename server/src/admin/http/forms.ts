import type { Request } from 'express';
import { normalizeFieldValue } from '../items/fields.js';

/** What partials/field.eta renders: the text and the error message of each input, by its name. */
export interface Form {
  values: Partial<Record<string, string>>;
  errors: Partial<Record<string, string>>;
}

/** A missing or repeated input reads as empty. PostgreSQL cannot store or compare NUL. */
export function readInput(value: unknown): string {
  return typeof value === 'string' ? normalizeFieldValue(value.replaceAll('\0', '')) : '';
}

export function readFormValues<Name extends string>(
  request: Request,
  names: readonly Name[],
): Record<Name, string> {
  const entries = names.map(name => [name, readInput(request.body?.[name])]);
  return Object.fromEntries(entries) as Record<Name, string>;
}

/** Reads "39,000" and "4.99". Anything else, such as the ambiguous "4,99", gives NaN. */
export function parseFormNumber(text: string): number {
  return /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}
