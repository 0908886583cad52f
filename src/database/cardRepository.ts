import { uniq } from 'es-toolkit/array';
import {
  LANGUAGES,
  selectTranslation,
  type Card,
  type CardText,
  type CatalogCard,
  type Language,
  type SubjectId,
} from '../domain/catalog';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildSearchText } from './searchText';
import { buildInserts } from './sql';

export interface StoredCard extends CatalogCard {
  theoryId: string | null;
  subjectId: SubjectId;
  sortIndex: number;
}

type CardDetails = Omit<CardText, 'prompt' | 'answer'>;

interface CardRow extends Omit<Card, keyof CardDetails> {
  details: string;
  /** Both titles are set on `compare` cards. */
  theoryTitle: string;
  compareTheoryTitle: string;
}

/** Covers every language, so that a search reads one short row for each card. */
function buildCardSearchText({ translations }: StoredCard): string {
  const fields = Object.values(translations).flatMap(({ prompt, answer, blankAnswers = [] }) => [
    prompt,
    answer,
    ...blankAnswers,
  ]);
  return buildSearchText(uniq(fields));
}

export function buildCardUpserts(cards: StoredCard[]): SqlStatement[] {
  const cardRows = cards.map(card => ({
    id: card.id,
    theory_id: card.theoryId,
    subject_id: card.subjectId,
    sort_index: card.sortIndex,
    type: card.type,
    difficulty: card.difficulty,
    correct_index: card.correctIndex ?? null,
    compare_theory_id: card.compareTheoryId ?? null,
    is_retired: card.isRetired ?? false,
  }));
  const textRows = cards.flatMap(card =>
    LANGUAGES.map(language => {
      const { prompt, answer, ...details } = selectTranslation(card.translations, language);
      return {
        card_id: card.id,
        language,
        prompt,
        answer,
        details: JSON.stringify(details),
      };
    }),
  );
  const searchRows = cards.map(card => ({
    card_id: card.id,
    search_text: buildCardSearchText(card),
  }));
  return [
    ...buildInserts('cards', 'REPLACE', cardRows),
    ...buildInserts('card_texts', 'REPLACE', textRows),
    ...buildInserts('card_search_texts', 'REPLACE', searchRows),
  ];
}

function parseCardRow({ details, theoryTitle, compareTheoryTitle, ...card }: CardRow): Card {
  const { explanation, hints, options = [], blankAnswers = [] }: CardDetails = JSON.parse(details);
  const parsedCard = { ...card, explanation, hints, options, blankAnswers };
  if (card.type !== 'compare') {
    return parsedCard;
  }
  // The answer is read from the titles, so that it follows a renamed theory.
  const answer = card.correctIndex === 0 ? theoryTitle : compareTheoryTitle;
  return { ...parsedCard, answer, options: [theoryTitle, compareTheoryTitle] };
}

/** Also returns a retired card, whose history remains. */
export async function getCard(
  database: Database,
  cardId: string,
  language: Language,
): Promise<Card> {
  const [row] = await database.selectRows<CardRow>(
    `SELECT id, cards.theory_id AS theoryId, compare_theory_id AS compareTheoryId,
      subject_id AS subjectId, type, difficulty, correct_index AS correctIndex, prompt, answer,
      details, theory.title AS theoryTitle, compared.title AS compareTheoryTitle
    FROM cards
    JOIN card_texts ON card_id = id AND card_texts.language = ?2
    LEFT JOIN theory_texts theory ON theory.theory_id = cards.theory_id AND theory.language = ?2
    LEFT JOIN theory_texts compared
      ON compared.theory_id = compare_theory_id AND compared.language = ?2
    WHERE id = ?1`,
    [cardId, language],
  );
  if (!row) {
    throw new Error(`No card has cardId "${cardId}"`);
  }
  return parseCardRow(row);
}

export async function getSubjectIdsByCardId(database: Database): Promise<Map<string, SubjectId>> {
  const rows = await database.selectRows<Pick<Card, 'id' | 'subjectId'>>(
    'SELECT id, subject_id AS subjectId FROM cards',
  );
  return new Map(rows.map(row => [row.id, row.subjectId]));
}
