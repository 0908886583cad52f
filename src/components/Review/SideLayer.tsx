import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DeferredContent } from '../DeferredContent';
import { TapGuard } from '../TapGuard';

/** Keeps a memoized side of a card rendered and laid out while hidden, so that it shows at once. */
export function SideLayer({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactElement {
  return (
    <TapGuard
      isVisible={isVisible}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      <DeferredContent isDeferred={!isVisible}>{children}</DeferredContent>
    </TapGuard>
  );
}

// `display: 'none'` would discard the layout.
const styles = StyleSheet.create({
  visible: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0 }] },
});
