import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { MOTION } from '../../theme/tokens';

/**
 * Ignores touches just after it mounts, so that the second half of a double tap cannot activate a
 * control that has replaced the tapped one. Change its `key` to restart it.
 */
export function TapGuard(viewProps: ViewProps): ReactElement {
  const isReady = useHasElapsed(MOTION.cardDurationMs);
  return <View pointerEvents={isReady ? 'auto' : 'none'} {...viewProps} />;
}
