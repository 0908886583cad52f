import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** Stacks content above ListSegment rows, whose list has no gap of its own. */
export function ListHeader({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.stackGap, paddingBottom: SPACING.stackGap },
});
