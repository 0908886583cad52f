export const SUBJECT_IDS = [
  'psychology',
  'curriculum',
  'evaluation',
  'administration',
  'sociology',
  'philosophy',
  'history',
  'methods',
  'research',
  'counseling',
] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export type CardType = 'flash' | 'mcq' | 'blank' | 'compare';

export const BLANK_MARKER = '____';

/** Holds at least one language. */
type Translations<Text> = Partial<Record<Language, Text>>;

export interface KeyPoint {
  term: string;
  detail: string;
}

interface TheoryText {
  title: string;
  summary: string;
  keyPoints: KeyPoint[];
  classroomApplication: string;
}

export interface CardText {
  prompt: string;
  answer: string;
  explanation: string;
  hints: string[];
  options?: string[];
  blankAnswers?: string[];
}

export interface TheoryOutline {
  id: string;
  subjectId: SubjectId;
  sortIndex: number;
  /** 1 is the most often examined, 3 the least. */
  priority: number;
}

export interface CatalogCard {
  id: string;
  type: CardType;
  difficulty: number;
  correctIndex?: number;
  compareTheoryId?: string;
  isRetired?: boolean;
  translations: Translations<CardText>;
}

/** A theory as the bundled seed and the server deliver it. */
export interface CatalogTheory extends TheoryOutline {
  difficulty: number;
  isRetired?: boolean;
  translations: Translations<TheoryText>;
  cards: CatalogCard[];
}

/** A theory in one language. */
export interface Theory extends TheoryOutline, TheoryText {
  difficulty: number;
}

/** A card in one language. */
export interface Card extends Required<CardText> {
  id: string;
  /** Null for a card that the learner wrote. */
  theoryId: string | null;
  compareTheoryId: string | null;
  subjectId: SubjectId;
  type: CardType;
  difficulty: number;
  /** Index into `options`. A `compare` card's options are its theory's title, then the other's. */
  correctIndex: number | null;
}

/** Falls back to the other language, because a publisher may supply only one. */
export function selectTranslation<Text>(
  translations: Translations<Text>,
  language: Language,
): Text {
  const text = translations[language] ?? translations.en ?? translations.ko;
  if (text === undefined) {
    throw new Error('translations must contain "en" or "ko"');
  }
  return text;
}
