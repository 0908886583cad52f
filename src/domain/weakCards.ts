import { sortBy } from 'es-toolkit/array';
import { SUBJECT_IDS, type Card, type SubjectId } from './catalog';

export interface WeakCard extends Pick<Card, 'id' | 'subjectId' | 'prompt'> {
  missCount: number;
}

export interface WeakCardGroup {
  subjectId: SubjectId;
  cards: WeakCard[];
}

/** Lists the subject with the most weak cards first. Each group keeps the order of `cards`. */
export function groupWeakCards(cards: WeakCard[]): WeakCardGroup[] {
  const groups = SUBJECT_IDS.map(subjectId => ({
    subjectId,
    cards: cards.filter(card => card.subjectId === subjectId),
  })).filter(group => group.cards.length > 0);
  return sortBy(groups, [group => -group.cards.length]);
}
