import { StyleSheet } from 'react-native';
import { SPACING } from './tokens';

/** Flexbox styles that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  stack: { gap: SPACING.stackGap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gridGap },
  /** One of the two columns of `grid`. */
  gridCell: { flexBasis: '40%', flexGrow: 1 },
});
