import {
  getCardCounts,
  listDueCards,
  listNewCards,
  type QueueCard,
} from '../database/queueRepository';
import { listTheoryOutlines } from '../database/theoryRepository';
import type { SubjectId, TheoryOutline } from '../domain/catalog';
import { selectNewCardIds } from '../domain/newCardOrder';
import { selectPlannedDueCards, sumPlanCounts, type TargetProgress } from '../domain/planProgress';
import {
  calculateQueueSize,
  EXTRA_CARD_COUNT,
  limitQueueSize,
  type CardCounts,
  type QueueSize,
} from '../domain/queue';
import { getToday } from './localTime';
import { getProfile } from './profile';
import { getDailyStatus, type DailyStatus } from './quota';
import type { Services } from './services';
import { findActivePlan } from './studyPlan';

export interface QueueStatus extends DailyStatus {
  cardCounts: CardCounts;
  /** Cut to the remaining quota. */
  queueSize: QueueSize;
  /** Today's targets while a study plan is active. They determine `queueSize`. */
  planTargets: TargetProgress[] | null;
}

function calculatePlannedQueueSize(targets: TargetProgress[]): QueueSize {
  const { dueCount, newCount } = sumPlanCounts(targets);
  return { dueCount, newCount, catchUpDayCount: null };
}

export async function getQueueStatus(services: Services): Promise<QueueStatus> {
  const [cardCounts, dailyStatus] = await Promise.all([
    getCardCounts(services.database, getToday(services.clock)),
    getDailyStatus(services),
  ]);
  const { profile, quota } = dailyStatus;
  const planTargets = (await findActivePlan(services, dailyStatus))?.todayTargets ?? null;
  const unlimitedSize = planTargets
    ? calculatePlannedQueueSize(planTargets)
    : calculateQueueSize(cardCounts, profile.newCardsPerDay, quota.tier);
  const queueSize = limitQueueSize(unlimitedSize, quota.remainingCardCount);
  return { ...dailyStatus, cardCounts, queueSize, planTargets };
}

async function loadNewCardSelection(
  services: Services,
): Promise<{ newCards: QueueCard[]; theories: TheoryOutline[]; preferredSubjectIds: SubjectId[] }> {
  const [newCards, theories, { preferredSubjectIds }] = await Promise.all([
    listNewCards(services.database),
    listTheoryOutlines(services.database),
    getProfile(services),
  ]);
  return { newCards, theories, preferredSubjectIds };
}

/** Lists the next `limit` unseen cards in learning order. */
export async function listNewCardIds(services: Services, limit: number): Promise<string[]> {
  return limit === 0 ? [] : selectNewCardIds({ ...(await loadNewCardSelection(services)), limit });
}

/** Lists what is left of `targets`: due cards, most overdue first, followed by new cards. */
export async function listPlannedCardIds(
  services: Services,
  targets: TargetProgress[],
): Promise<string[]> {
  const today = getToday(services.clock);
  const [dueCards, selection] = await Promise.all([
    listDueCards(services.database, today),
    loadNewCardSelection(services),
  ]);
  const newCardIds = targets.flatMap(({ subjectId, newCount }) =>
    selectNewCardIds({
      ...selection,
      newCards: selection.newCards.filter(card => card.subjectId === subjectId),
      theories: selection.theories.filter(theory => theory.subjectId === subjectId),
      limit: newCount,
    }),
  );
  return [...selectPlannedDueCards(dueCards, targets, today).map(card => card.id), ...newCardIds];
}

/** Lists today's due cards, most overdue first, followed by today's new cards. */
export async function listDailyCardIds(services: Services): Promise<string[]> {
  const { queueSize, planTargets } = await getQueueStatus(services);
  if (planTargets !== null) {
    return listPlannedCardIds(services, planTargets);
  }
  const [dueCards, newCardIds] = await Promise.all([
    listDueCards(services.database, getToday(services.clock), queueSize.dueCount),
    listNewCardIds(services, queueSize.newCount),
  ]);
  return [...dueCards.map(card => card.id), ...newCardIds];
}

/** Lists a few cards beyond today's queue: the rest of the backlog if there is one, else new cards. */
export async function listExtraCardIds(services: Services): Promise<string[]> {
  const dueCards = await listDueCards(
    services.database,
    getToday(services.clock),
    EXTRA_CARD_COUNT,
  );
  return dueCards.length > 0
    ? dueCards.map(card => card.id)
    : listNewCardIds(services, EXTRA_CARD_COUNT);
}
