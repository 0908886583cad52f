import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { useAppTheme, type Tone } from '../../theme/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTileView({
  icon: Icon,
  tone,
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { foreground, background } = useAppTheme().tones[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon size={Math.max(16, size / 2)} color={foreground} />
    </View>
  );
});
