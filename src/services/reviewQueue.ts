import { getCardCounts, listDueCards, listNewCards } from '../database/queueRepository';
import { listTheoryOutlines } from '../database/theoryRepository';
import type { SubjectId } from '../domain/catalog';
import { selectNewCardIds } from '../domain/newCardOrder';
import { calculateQueueSize, type CardCounts, type QueueSize } from '../domain/queue';
import { getToday } from './localTime';
import { getProfile } from './profile';
import type { Services } from './services';

export interface QueueStatus {
  cardCounts: CardCounts;
  /** Before the quota is applied. */
  queueSize: QueueSize;
}

export async function getQueueStatus(services: Services): Promise<QueueStatus> {
  const [cardCounts, profile] = await Promise.all([
    getCardCounts(services.database, getToday(services.clock)),
    getProfile(services),
  ]);
  return { cardCounts, queueSize: calculateQueueSize(cardCounts, profile.newCardsPerDay) };
}

/** Lists the next `limit` unseen cards in learning order, from `subjectId` alone if it is given. */
export async function listNewCardIds(
  services: Services,
  limit: number,
  subjectId?: SubjectId,
): Promise<string[]> {
  if (limit === 0) {
    return [];
  }
  const [allNewCards, theories, { preferredSubjectIds }] = await Promise.all([
    listNewCards(services.database),
    listTheoryOutlines(services.database),
    getProfile(services),
  ]);
  const newCards = allNewCards.filter(card => !subjectId || card.subjectId === subjectId);
  return selectNewCardIds({ newCards, theories, preferredSubjectIds, limit });
}

/** Lists today's due cards, most overdue first, followed by today's new cards. */
export async function listDailyCardIds(services: Services): Promise<string[]> {
  const { queueSize } = await getQueueStatus(services);
  const [dueCards, newCardIds] = await Promise.all([
    listDueCards(services.database, getToday(services.clock)),
    listNewCardIds(services, queueSize.newCount),
  ]);
  return [...dueCards.map(card => card.id), ...newCardIds];
}
