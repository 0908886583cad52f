import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[layout.center, styles.mark, isSelected && styles.selected]}>
      {isSelected && <Check size={14} strokeWidth={3} color={colors.textOnAction} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.actionPrimary, backgroundColor: colors.actionPrimary },
}));
