import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/theme';
import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  type FontWeightName,
  type TextVariant,
} from '../../theme/tokens';

// Text that is already large scales less, so that a word still fits the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headline: 1.2,
  titleLarge: 1.3,
  prompt: 1.3,
  title: 1.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: keyof typeof alignStyles;
}

export function AppText({
  variant = 'bodyLarge',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        weight && weightStyles[weight],
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const weightStyles = StyleSheet.create(mapValues(FONT_FAMILIES, fontFamily => ({ fontFamily })));
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createStyleHook(({ colors }) => mapValues(colors, color => ({ color })));
