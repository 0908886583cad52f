import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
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
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'bodyLarge',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
