import { normalizeText } from '../domain/answerMatcher';

/** A normalized query contains no space, so it cannot match across two of the joined `fields`. */
export function buildSearchText(fields: string[]): string {
  return fields.map(normalizeText).join(' ');
}

/** Requires each of `searchTerms` in the `search_text` column, with one placeholder a term. */
export function buildSearchCondition(searchTerms: string[]): string {
  return searchTerms.map(() => 'instr(search_text, ?)').join(' AND ') || '1';
}
