import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { useAppTheme, type Tone } from '../../theme/theme';

interface StatusIconProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  /** Omit it when adjacent text gives the status. */
  label?: string;
}

/** An icon on a solid disc. */
export const StatusIcon = memo(function StatusIconView({
  icon: Icon,
  tone,
  size = 24,
  label,
}: StatusIconProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const backgroundColor = tones[tone].foreground;
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon size={size * 0.6} strokeWidth={3} color={colors.surface} />
    </View>
  );
});
