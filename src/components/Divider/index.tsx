import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';

interface DividerProps {
  isVertical?: boolean;
  isOnInverse?: boolean;
}

export function Divider({ isVertical = false, isOnInverse = false }: DividerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[isVertical ? styles.vertical : styles.horizontal, isOnInverse && styles.onInverse]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  onInverse: { backgroundColor: colors.trackInverse },
}));
