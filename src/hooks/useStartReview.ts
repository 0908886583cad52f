import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReviewMode } from '../domain/reviewLog';
import { getQuota } from '../services/quota';
import type { Services } from '../services/services';
import type { ReviewOptions } from '../store/reviewStore';
import { showSnackbar } from '../store/snackbarStore';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

export interface ReviewRequest extends Pick<ReviewOptions, 'firstCard'> {
  mode: ReviewMode;
  listCardIds: (services: Services) => string[] | Promise<string[]>;
}

/** Returns a function that opens a review cut to the remaining quota, or else the paywall. */
export function useStartReview(): (request: ReviewRequest) => void {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation();
  // A mutation's status changes would render the calling screen twice before the review opens.
  return useCallback(
    async ({ mode, listCardIds, firstCard }) => {
      try {
        const { remainingCardCount } = await getQuota(services);
        if (remainingCardCount === 0) {
          navigation.navigate('Paywall', { reason: 'cardQuota' });
          return;
        }
        const cardIds = (await listCardIds(services)).slice(0, remainingCardCount);
        if (cardIds.length === 0) {
          showSnackbar(t('review.noCards'));
          return;
        }
        navigation.navigate('Review', { mode, cardIds, firstCard });
      } catch {
        showSnackbar(t('common.actionFailed'), 'error');
      }
    },
    [services, navigation, t],
  );
}
