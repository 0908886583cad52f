import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { findReminderKind, type ReminderKind } from '../domain/reminders';
import { listDailyCardIds } from '../services/reviewQueue';
import { getDailyTheory } from '../services/theories';
import { useLocalMutation } from './queries/useLocalMutation';
import { useLanguage } from './useLanguage';
import { useOpenChallenge } from './useOpenChallenge';
import { useServices } from './useServices';
import { useStartReview } from './useStartReview';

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

/** Opens a tapped reminder's screen above the current one. Ignores taps unless `canNavigate`. */
export function useReminderPresses(canNavigate: boolean): void {
  const { pushGateway } = useServices();
  const actions = useReminderActions();
  const handlePress = useEffectEvent((notificationId: string) => {
    const kind = findReminderKind(notificationId);
    if (canNavigate && kind !== null) {
      actions[kind]();
    }
  });
  useEffect(
    () => pushGateway.subscribeToPresses(notificationId => handlePress(notificationId)),
    [pushGateway],
  );
}
