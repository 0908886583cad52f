import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { findReminderKind, type ReminderKind } from '../domain/reminders';
import { listDailyCardIds } from '../services/reviewQueue';
import { getDailyTheory } from '../services/theories';
import { showSnackbar } from '../store/snackbarStore';
import { useLocalMutation } from './queries/useLocalMutation';
import { useLanguage } from './useLanguage';
import { useOpenChallenge } from './useOpenChallenge';
import { useServices } from './useServices';
import { useStartReview } from './useStartReview';
import { useTranslation } from './useTranslation';

function useReminderActions(): Record<ReminderKind, () => void> {
  const navigation = useNavigation();
  const language = useLanguage();
  const openChallenge = useOpenChallenge();
  const startReview = useStartReview();
  const startDailyReview = (): void =>
    startReview({ mode: 'review', listCardIds: listDailyCardIds });
  const { mutate: openDailyTheory } = useLocalMutation(async services => {
    const theory = await getDailyTheory(services, language);
    if (theory) {
      navigation.navigate('Theory', { theoryId: theory.id, source: 'daily' });
    }
  });
  return {
    theory: openDailyTheory,
    challenge: openChallenge,
    review: startDailyReview,
    goldenHour: startDailyReview,
  };
}

/**
 * Opens a tapped reminder's screen above the current one. While `isSessionOpen`, the tap is
 * deferred until the session closes, and discarded if the app leaves the foreground first.
 */
export function useReminderPresses(isSessionOpen: boolean): void {
  const { t } = useTranslation();
  const { lifecycle, pushGateway, settings } = useServices();
  const actions = useReminderActions();
  const pendingKindRef = useRef<ReminderKind | null>(null);

  const openPendingReminder = useEffectEvent(() => {
    const kind = pendingKindRef.current;
    pendingKindRef.current = null;
    if (kind !== null && settings.getState().isOnboarded) {
      actions[kind]();
    }
  });

  const handlePress = useEffectEvent((notificationId: string) => {
    pendingKindRef.current = findReminderKind(notificationId);
    if (isSessionOpen) {
      showSnackbar(t('reminders.deferred'));
    } else {
      openPendingReminder();
    }
  });

  useEffect(
    () => pushGateway.subscribeToPresses(notificationId => handlePress(notificationId)),
    [pushGateway],
  );

  useEffect(() => {
    if (!isSessionOpen) {
      openPendingReminder();
    }
  }, [isSessionOpen]);

  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (!isForeground) {
          pendingKindRef.current = null;
        }
      }),
    [lifecycle],
  );
}
