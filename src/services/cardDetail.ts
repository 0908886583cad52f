import { getCard } from '../database/cardRepository';
import { findRecordValue } from '../database/recordRepository';
import { listCardLogs } from '../database/reviewLogRepository';
import { findTheory } from '../database/theoryRepository';
import type { CardAnnotations } from '../domain/cardAnnotations';
import { replayLogs, type CardState } from '../domain/cardState';
import type { Card, Language, Theory } from '../domain/catalog';
import {
  buildCardHistory,
  buildForgettingCurve,
  type ForgettingCurve,
  type HistoryEntry,
} from '../domain/forgettingCurve';
import { getCardAnnotations } from './cardAnnotations';
import { getToday } from './localTime';
import type { Services } from './services';

export interface CardDetail {
  card: Card;
  /** Null for the learner's own card and for a retired theory. */
  theory: Theory | null;
  state: CardState;
  annotations: CardAnnotations;
  /** Latest first. */
  history: HistoryEntry[];
  curve: ForgettingCurve | null;
}

/** Returns null for an own card that the learner deleted. */
export async function findCardDetail(
  services: Services,
  cardId: string,
  language: Language,
): Promise<CardDetail | null> {
  const { database, clock } = services;
  const [card, logs, annotations, ownCard] = await Promise.all([
    getCard(database, cardId, language),
    listCardLogs(database, [cardId]),
    getCardAnnotations(services, cardId),
    findRecordValue(database, 'ownCard', cardId),
  ]);
  if (card.theoryId === null && ownCard === null) {
    return null;
  }
  const history = buildCardHistory(logs);
  return {
    card,
    theory: card.theoryId === null ? null : await findTheory(database, card.theoryId, language),
    state: replayLogs(cardId, logs),
    annotations,
    history: [...history].reverse(),
    curve: buildForgettingCurve(history, getToday(clock)),
  };
}
