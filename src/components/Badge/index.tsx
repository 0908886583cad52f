import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useAppTheme, type Tone } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  iconTone?: Tone;
  isLarge?: boolean;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

export const Badge = memo(function BadgeView({
  label,
  tone,
  icon: Icon,
  iconTone = tone,
  isLarge = false,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View
      style={[styles.badge, isLarge && styles.large, { backgroundColor: tones[tone].background }]}
    >
      {Icon && <Icon size={isLarge ? 18 : 14} color={tones[iconTone].foreground} />}
      <AppText
        aria-label={accessibilityLabel}
        variant={isLarge ? 'label' : 'labelSmall'}
        weight="bold"
        maxFontSizeMultiplier={1.5}
        style={[layout.shrink, { color: tones[tone].foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 36, paddingHorizontal: 12 },
});
