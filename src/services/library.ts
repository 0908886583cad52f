import { sumBy } from 'es-toolkit/math';
import {
  getScopeCounts,
  listLibraryCards,
  listLibraryTheories,
  listPracticeCards,
  listSubjectProgress,
  type PracticeCard,
} from '../database/libraryRepository';
import { getRecordValues } from '../database/recordRepository';
import { listTheoryOutlines } from '../database/theoryRepository';
import { SUBJECT_IDS, type Language, type SubjectId } from '../domain/catalog';
import {
  getPracticeLimit,
  type CardScope,
  type LibraryCard,
  type LibraryTheory,
  type Mastery,
  type ScopeCounts,
  type SubjectProgress,
} from '../domain/library';
import { selectNewCardIds } from '../domain/newCardOrder';
import type { RecallResult } from '../domain/syncRecord';
import { getToday } from './localTime';
import { getProfile } from './profile';
import type { Services } from './services';

const MAX_COUNTED_ID_COUNT = 500;

export interface LibrarySummary extends Mastery {
  subjects: SubjectProgress[];
}

export interface TheoryProgress extends LibraryTheory {
  recallResult: RecallResult | null;
}

export interface SubjectDetail extends ScopeCounts {
  theories: TheoryProgress[];
}

export interface CardPage extends ScopeCounts {
  /** The first cards of the scope. The counts cover all of it. */
  cards: LibraryCard[];
}

export async function getLibrarySummary({ database }: Services): Promise<LibrarySummary> {
  const storedSubjects = await listSubjectProgress(database);
  const subjects = SUBJECT_IDS.map(subjectId => ({
    subjectId,
    theoryCount: 0,
    cardCount: 0,
    masteredCount: 0,
    ...storedSubjects.find(subject => subject.subjectId === subjectId),
  }));
  return {
    subjects,
    cardCount: sumBy(subjects, subject => subject.cardCount),
    masteredCount: sumBy(subjects, subject => subject.masteredCount),
  };
}

export async function listTheoryProgress(
  { database }: Services,
  scope: CardScope,
  language: Language,
): Promise<TheoryProgress[]> {
  const [theories, recallResults] = await Promise.all([
    listLibraryTheories(database, scope, language),
    getRecordValues(database, 'recallResult'),
  ]);
  return theories.map(theory => ({
    ...theory,
    recallResult: recallResults.get(theory.id) ?? null,
  }));
}

export async function getSubjectDetail(
  services: Services,
  subjectId: SubjectId,
  language: Language,
): Promise<SubjectDetail> {
  const [counts, theories] = await Promise.all([
    getScopeCounts(services.database, { subjectId }, getToday(services.clock)),
    listTheoryProgress(services, { subjectId }, language),
  ]);
  return { ...counts, theories };
}

export async function getCardPage(
  { database, clock }: Services,
  scope: CardScope,
  limit: number,
  language: Language,
): Promise<CardPage> {
  const today = getToday(clock);
  const cards = await listLibraryCards(database, scope, { today, language, limit });
  // A short page holds every match, so counting by its ids saves a second scan of all texts.
  const isShortPage = cards.length < Math.min(limit, MAX_COUNTED_ID_COUNT);
  const countedScope = isShortPage ? { cardIds: cards.map(card => card.id) } : scope;
  return { ...(await getScopeCounts(database, countedScope, today)), cards };
}

/** Lists due cards, then new cards in learning order, then the least recently graded cards. */
export async function listPracticeCardIds(services: Services, scope: CardScope): Promise<string[]> {
  const [cards, theories, { preferredSubjectIds }] = await Promise.all([
    listPracticeCards(services.database, scope, getToday(services.clock)),
    listTheoryOutlines(services.database),
    getProfile(services),
  ]);
  const filterCards = (status: PracticeCard['status']): PracticeCard[] =>
    cards.filter(card => card.status === status);
  const limit = getPracticeLimit(scope);
  return [
    ...filterCards('due').map(card => card.id),
    ...selectNewCardIds({ newCards: filterCards('new'), theories, preferredSubjectIds, limit }),
    ...filterCards('scheduled').map(card => card.id),
  ].slice(0, limit);
}
