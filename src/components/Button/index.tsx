import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type ButtonVariant =
  'primary' | 'accent' | 'outline' | 'outlineInverse' | 'muted' | 'text' | 'destructive';

// Beyond this scale, pinned buttons leave a small phone almost no height for content.
const MAX_LABEL_FONT_SCALE = 1.5;

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textOnAction',
  accent: 'textOnAccent',
  outline: 'textPrimary',
  outlineInverse: 'textOnInverse',
  muted: 'textPrimary',
  text: 'textPrimary',
  destructive: 'surface',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isSmall?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled = false,
  isSmall = variant === 'text',
  isDisabled = false,
  isPending = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const colorName = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const color = colors[colorName];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      <View style={[layout.row, layout.center, isPending && styles.hidden]}>
        {Icon && (
          <Icon size={isIconFilled ? 16 : 20} color={color} fill={isIconFilled ? color : 'none'} />
        )}
        <AppText
          variant={isSmall ? 'label' : 'heading'}
          color={colorName}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
      {isPending && <ActivityIndicator color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: colors.actionPrimary },
  accent: { backgroundColor: colors.accent, minHeight: 52 },
  outline: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.track },
  outlineInverse: { borderWidth: 1.5, borderColor: colors.borderStrong, minHeight: 52 },
  muted: { backgroundColor: colors.surfaceMuted },
  text: {},
  destructive: { backgroundColor: colors.danger },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.input },
  disabled: { backgroundColor: colors.actionDisabled, borderColor: colors.actionDisabled },
  hidden: { opacity: 0 },
}));
