import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useReminderPresses } from '../hooks/useReminderPresses';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import type { RootStackParamList } from './RootStack';

type RouteName = keyof RootStackParamList;

const SESSION_ROUTE_NAMES: RouteName[] = ['Review', 'Challenge', 'Recall'];

function useIsAnyRouteOpen(routeNames: RouteName[]): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const openRoutes = navigation.getState()?.routes ?? [];
    return routeNames.some(name => openRoutes.some(route => route.name === name));
  });
}

/** Schedules reminders and handles their taps. Mount it once the navigator is ready. */
export function ReminderController(): null {
  const isSessionOpen = useIsAnyRouteOpen(SESSION_ROUTE_NAMES);
  const isTheoryOpen = useIsAnyRouteOpen(['Theory']);
  useReminderSchedule(isSessionOpen || isTheoryOpen);
  useReminderPresses(isSessionOpen);
  return null;
}
