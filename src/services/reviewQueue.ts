import { getCardCounts, listDueCards, listNewCards } from '../database/queueRepository';
import { listTheoryOutlines } from '../database/theoryRepository';
import type { SubjectId } from '../domain/catalog';
import { selectNewCardIds } from '../domain/newCardOrder';
import {
  calculateQueueSize,
  EXTRA_CARD_COUNT,
  type CardCounts,
  type QueueSize,
} from '../domain/queue';
import type { Quota } from '../domain/quota';
import { getToday } from './localTime';
import { getProfile } from './profile';
import { getQuota } from './quota';
import type { Services } from './services';

export interface QueueStatus {
  cardCounts: CardCounts;
  quota: Quota;
  /** Before the quota is applied. */
  queueSize: QueueSize;
}

export async function getQueueStatus(services: Services): Promise<QueueStatus> {
  const [cardCounts, profile, quota] = await Promise.all([
    getCardCounts(services.database, getToday(services.clock)),
    getProfile(services),
    getQuota(services),
  ]);
  return {
    cardCounts,
    quota,
    queueSize: calculateQueueSize(cardCounts, profile.newCardsPerDay, quota.tier),
  };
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
  return [...dueCards.slice(0, queueSize.dueCount).map(card => card.id), ...newCardIds];
}

/** Lists a few cards beyond today's queue: the rest of the backlog if there is one, else new cards. */
export async function listExtraCardIds(services: Services): Promise<string[]> {
  const dueCards = await listDueCards(services.database, getToday(services.clock));
  return dueCards.length > 0
    ? dueCards.slice(0, EXTRA_CARD_COUNT).map(card => card.id)
    : listNewCardIds(services, EXTRA_CARD_COUNT);
}
