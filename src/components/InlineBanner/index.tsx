import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme, type Tone } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { EntranceView } from '../EntranceView';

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
  return (
    <EntranceView aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      {Icon && <Icon size={18} color={color} />}
      <AppText variant="footnote" style={[styles.message, { color }]}>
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
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
