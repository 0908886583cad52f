import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DeferredContent } from '../DeferredContent';
import { EntranceView, type Entrance } from '../EntranceView';
import { useTapGuard } from '../TapGuard';

interface SideLayerProps {
  isVisible: boolean;
  entrance: Entrance;
}

/** Keeps a memoized side of a card rendered and laid out while hidden, so that it shows at once. */
export function SideLayer({
  isVisible,
  entrance,
  children,
}: PropsWithChildren<SideLayerProps>): ReactElement {
  return (
    <EntranceView
      aria-hidden={!isVisible}
      entrance={isVisible ? entrance : null}
      pointerEvents={useTapGuard(isVisible)}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      <DeferredContent isDeferred={!isVisible}>{children}</DeferredContent>
    </EntranceView>
  );
}

// `display: 'none'` would discard the layout.
const styles = StyleSheet.create({
  visible: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0 }] },
});
