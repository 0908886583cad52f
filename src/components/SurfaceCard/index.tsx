import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

interface SurfaceCardProps extends ViewProps {
  /** `hero` is the navy card for a screen's key figure. */
  variant?: 'regular' | 'large' | 'hero';
}

export function SurfaceCard({
  variant = 'regular',
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors, elevation }) => ({
  card: { ...elevation.card, gap: SPACING.stackGap, backgroundColor: colors.surface },
  regular: { padding: SPACING.cardPadding, borderRadius: RADII.card },
  large: { padding: 20, borderRadius: RADII.large },
  hero: {
    ...elevation.hero,
    padding: 20,
    borderRadius: RADII.large,
    backgroundColor: colors.surfaceInverse,
  },
}));
