import { normalizeText } from '../domain/answerMatcher';

/** A normalized query contains no space, so it cannot match across two of the joined `fields`. */
export function buildSearchText(fields: string[]): string {
  return fields.map(normalizeText).join(' ');
}
