import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Divider } from '../Divider';

interface ListSegmentProps {
  index: number;
  itemCount: number;
}

/** One row of a virtualized list. Together the rows look like a ListCard. */
export function ListSegment({
  index,
  itemCount,
  children,
}: PropsWithChildren<ListSegmentProps>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  segment: {
    paddingHorizontal: SPACING.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
