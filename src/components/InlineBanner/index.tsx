import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppTheme, type Tone } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { EntranceView } from '../EntranceView';

// At font scale 1. With less width for the message, the action wraps below it.
const MIN_MESSAGE_WIDTH = 110;

interface InlineBannerProps {
  icon?: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function InlineBanner({
  icon: Icon,
  title,
  message,
  tone = 'surface',
  action,
}: InlineBannerProps): ReactElement {
  const { foreground: color, background } = useAppTheme().tones[tone];
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <EntranceView aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      {Icon && <Icon size={18} color={color} />}
      <AppText variant="footnote" style={[styles.message, { color, flexBasis }]}>
        {title !== undefined && (
          <AppText variant="footnote" weight="bold" style={{ color }}>{`${title}  `}</AppText>
        )}
        {message}
      </AppText>
      {action && <Button isSmall {...action} />}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.input,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
