import { findRecordValue } from '../database/recordRepository';
import type { CardAnnotations } from '../domain/cardAnnotations';
import { cleanCardText } from '../domain/ownCard';
import { saveRecords } from './records';
import type { Services } from './services';

export async function getCardAnnotations(
  { database }: Services,
  cardId: string,
): Promise<CardAnnotations> {
  const [note, bookmark, suspension] = await Promise.all([
    findRecordValue(database, 'note', cardId),
    findRecordValue(database, 'bookmark', cardId),
    findRecordValue(database, 'suspension', cardId),
  ]);
  return { note, isBookmarked: bookmark !== null, isSuspended: suspension !== null };
}

/** A blank `text` deletes the note. */
export function saveNote(services: Services, cardId: string, text: string): Promise<void> {
  return saveRecords(services, [{ kind: 'note', key: cardId, value: cleanCardText(text) || null }]);
}

export interface CardFlagChange {
  cardId: string;
  kind: 'bookmark' | 'suspension';
  isSet: boolean;
}

export function setCardFlag(
  services: Services,
  { cardId, kind, isSet }: CardFlagChange,
): Promise<void> {
  return saveRecords(services, [{ kind, key: cardId, value: isSet || null }]);
}
