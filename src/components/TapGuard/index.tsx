import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { MOTION } from '../../theme/tokens';

/**
 * Ignores touches just after it appears, so that the second half of a double tap cannot activate a
 * control that has replaced the tapped one. A change of its `key` or of `isVisible` restarts it.
 */
export function TapGuard({
  isVisible = true,
  ...viewProps
}: ViewProps & { isVisible?: boolean }): ReactElement {
  const isReady = useHasElapsed(MOTION.cardDurationMs, isVisible);
  // React Native would otherwise flatten the view, and move its children, when the guard ends.
  return <View collapsable={false} pointerEvents={isReady ? 'auto' : 'none'} {...viewProps} />;
}
