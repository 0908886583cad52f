import type { Card, Language, TheoryContent } from './schemas.js';

export interface TheoryItem {
  kind: 'theory';
  theoryId: string;
  content: TheoryContent;
}

export interface CardItem {
  kind: 'card';
  theoryId: string;
  content: Card;
}

/** The unit of editing, merging and publishing: a theory without its cards, or one card. */
export type CatalogItem = TheoryItem | CardItem;
export type ItemKind = CatalogItem['kind'];

/** Falls back to the other language, as the app does for text supplied in only one. */
export function getTranslation<Translations extends Partial<Record<Language, object>>>(
  translations: Translations,
  language: Language,
): NonNullable<Translations[Language]> {
  const translation = translations[language] ?? translations[language === 'en' ? 'ko' : 'en'];
  if (!translation) {
    throw new Error('translations has neither en nor ko');
  }
  return translation;
}
