import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';

// Lets the screen's own queries and rendering finish first.
const DELAY_MS = 100;

export type ScreenNavigation = Pick<NavigationProp<ParamListBase>, 'addListener' | 'isFocused'>;

/**
 * Calls `onFocus` shortly after the screen of `navigation` gains focus, unless it has lost it.
 * The caller must not be wrapped in `memo`, where React 19.2 does not update an effect event.
 */
export function useDelayedFocusEffect(navigation: ScreenNavigation, onFocus: () => void): void {
  const handleFocus = useEffectEvent(onFocus);
  useEffect(() => {
    const scheduleCall = debounce(() => handleFocus(), DELAY_MS);
    const unsubscribers = [
      navigation.addListener('focus', scheduleCall),
      navigation.addListener('blur', scheduleCall.cancel),
      scheduleCall.cancel,
    ];
    if (navigation.isFocused()) {
      scheduleCall();
    }
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
}
