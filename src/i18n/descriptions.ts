import type { TFunction } from 'i18next';
import { MS_PER_MINUTE } from '../domain/calendar';

/** For example, "24 cards in 8 minutes". */
export function describeReviewEffort(t: TFunction, cardCount: number, msTaken: number): string {
  return t('common.cardsInMinutes', {
    cards: t('common.cardCount', { count: cardCount }),
    minutes: t('common.minuteCount', { count: Math.max(1, Math.round(msTaken / MS_PER_MINUTE)) }),
  });
}
