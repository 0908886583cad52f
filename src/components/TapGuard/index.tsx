import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { MOTION } from '../../theme/tokens';

/**
 * Returns `pointerEvents` that ignore touches just after a view appears, so that the second half of
 * a double tap cannot activate a control that has replaced the tapped one.
 */
export function useTapGuard(isVisible: boolean): ViewProps['pointerEvents'] {
  return useHasElapsed(MOTION.cardDurationMs, isVisible) ? 'auto' : 'none';
}

/** Applies `useTapGuard` from its mount. Change its `key` to restart it. */
export function TapGuard(viewProps: ViewProps): ReactElement {
  // React Native would otherwise flatten the view, and move its children, when the guard ends.
  return <View collapsable={false} pointerEvents={useTapGuard(true)} {...viewProps} />;
}
