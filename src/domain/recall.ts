import { compact, orderBy, sortBy, uniq } from 'es-toolkit/array';
import { normalizeText } from './answerMatcher';
import type { KeyPoint, TheoryOutline } from './catalog';
import type { RecallResult } from './syncRecord';

const ENTRY_SEPARATOR = /[,;/，、]/;
const LIST_NUMBER = /^\s*(\(?\d+[.)]|[①-⑳])/;
const PARENTHETICAL = /\(([^)]*)\)/;

interface TermForm {
  text: string;
  keyPointIndex: number;
}

/** "Zone (ZPD)" is also accepted as "Zone" and as "ZPD". The longest form comes first. */
function listTermForms(keyPoints: KeyPoint[]): TermForm[] {
  const createForms = (selectText: (term: string) => string | undefined): TermForm[] =>
    keyPoints.map(({ term }, keyPointIndex) => ({
      text: normalizeText(selectText(term) ?? ''),
      keyPointIndex,
    }));
  const forms = [
    ...createForms(term => term),
    ...createForms(term => term.replace(PARENTHETICAL, '')),
    ...createForms(term => PARENTHETICAL.exec(term)?.[1]),
  ].filter(form => form.text !== '');
  return orderBy(forms, [form => form.text.length], ['desc']);
}

/** Matches only an `entry` that consists entirely of terms, so a longer word never matches. */
function matchEntry(entry: string, forms: TermForm[]): number[] {
  const keyPointIndexes: number[] = [];
  const text = normalizeText(entry.replace(LIST_NUMBER, ''));
  let offset = 0;
  while (offset < text.length) {
    const form = forms.find(candidate => text.startsWith(candidate.text, offset));
    if (!form) {
      return [];
    }
    keyPointIndexes.push(form.keyPointIndex);
    offset += form.text.length;
  }
  return keyPointIndexes;
}

/** Returns the indexes of the `keyPoints` that `input` names, in the order typed. */
export function matchKeyPoints(input: string, keyPoints: KeyPoint[]): number[] {
  const forms = listTermForms(keyPoints);
  // A whole line is also an entry, because a term may itself contain a separator.
  const entries = compact(input.split('\n')).flatMap(line => [
    line,
    ...line.split(ENTRY_SEPARATOR),
  ]);
  return uniq(entries.flatMap(entry => matchEntry(entry, forms)));
}

interface RecallCandidate extends TheoryOutline {
  recallResult: RecallResult | null;
}

/** Sorts by last result, lowest first. A theory without a result counts as 0. */
export function sortRecallRun(theories: RecallCandidate[]): RecallCandidate[] {
  return sortBy(theories, [
    ({ recallResult }) =>
      recallResult ? recallResult.recalledCount / recallResult.keyPointCount : 0,
    'priority',
    'sortIndex',
  ]);
}
