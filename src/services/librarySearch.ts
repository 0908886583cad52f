import { compact } from 'es-toolkit/array';
import { normalizeText } from '../domain/answerMatcher';
import type { Language, SubjectId } from '../domain/catalog';
import type { CardFilter, CardScope } from '../domain/library';
import { getCardPage, listTheoryProgress, type CardPage, type TheoryProgress } from './library';
import type { Services } from './services';

const MAX_SEARCH_TERM_COUNT = 20;

export interface SearchRequest {
  query: string;
  filter: CardFilter;
  subjectId?: SubjectId;
  cardLimit: number;
}

export interface SearchResult extends CardPage {
  scope: CardScope;
  /** Empty without a query, and under a card filter. */
  theories: TheoryProgress[];
}

/**
 * Searches both languages for `query` as one phrase, so that spacing does not change the result.
 * If the phrase occurs nowhere, its words may occur in any order.
 */
export async function searchLibrary(
  services: Services,
  { query, filter, subjectId, cardLimit }: SearchRequest,
  language: Language,
): Promise<SearchResult> {
  async function searchForTerms(searchTerms: string[]): Promise<SearchResult> {
    const scope = { subjectId, filter, searchTerms };
    const includesTheories = filter === 'all' && searchTerms.length > 0;
    const [cardPage, theories] = await Promise.all([
      getCardPage(services, scope, cardLimit, language),
      includesTheories ? listTheoryProgress(services, scope, language) : [],
    ]);
    return { ...cardPage, scope, theories };
  }

  const words = compact(query.split(/\s+/).map(normalizeText));
  const phraseResult = await searchForTerms(compact([normalizeText(query)]));
  const hasMatches = phraseResult.cardCount + phraseResult.theories.length > 0;
  return hasMatches || words.length < 2
    ? phraseResult
    : searchForTerms(words.slice(0, MAX_SEARCH_TERM_COUNT));
}
