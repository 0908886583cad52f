import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, type TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

interface ChoiceCardProps {
  role: 'checkbox' | 'radio';
  label: string;
  labelVariant?: TextVariant;
  /** Shown above the label, opposite the selection mark. */
  leading: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  /** Shown below the label. */
  children?: ReactNode;
}

/** A cell of `layout.grid`. */
export function ChoiceCard({
  role,
  label,
  labelVariant = 'label',
  leading,
  isSelected,
  onPress,
  children,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        isCompact ? styles.fullWidth : layout.gridCell,
        styles.card,
        isSelected && styles.selected,
      ]}
    >
      <View style={styles.topRow}>
        {leading}
        <SelectionMark isSelected={isSelected} />
      </View>
      <AppText variant={labelVariant}>{label}</AppText>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, elevation }) => ({
  card: {
    ...elevation.card,
    minHeight: 88,
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
  selected: { borderColor: colors.actionPrimary },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));
