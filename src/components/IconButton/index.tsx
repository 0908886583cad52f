import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'muted' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButtonView({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color = 'textPrimary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  disabled: { opacity: 0.4 },
}));
