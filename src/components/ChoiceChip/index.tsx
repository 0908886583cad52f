import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useAppTheme, type Tone } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChoiceChipProps {
  role: 'checkbox' | 'radio';
  label: string;
  /** Adds a dot of this tone while the chip is not selected. */
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({
  role,
  label,
  tone,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && (
        <Check size={14} strokeWidth={3} color={colors.iconOnAction} />
      )}
      {!isSelected && tone && (
        <View style={[styles.dot, { backgroundColor: tones[tone].foreground }]} />
      )}
      <AppText
        variant="bodySmall"
        weight="semiBold"
        color={isSelected ? 'textOnAction' : 'textPrimary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 56,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.actionPrimary, backgroundColor: colors.actionPrimary },
  // With its margins the dot is as wide as the check, so selecting does not reflow the row.
  dot: { width: 8, height: 8, marginHorizontal: 3, borderRadius: 4 },
}));
