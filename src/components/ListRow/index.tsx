import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyleHook, useAppTheme, type Tone } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Puts `icon` on a tile of this tone. */
  tone?: Tone;
  /** Muted text at the end of the row, or under the title with large text. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Gives the row its own muted background, for use outside a ListCard. */
  isFilled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  tone,
  value,
  trailing,
  isFilled = false,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const rowStyle = [styles.row, isFilled && styles.filled];
  const valueText = value !== undefined && (
    <AppText variant="label" weight="regular" color="textMuted" style={!isCompact && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {Icon &&
        (tone ? (
          <IconTile icon={Icon} tone={tone} />
        ) : (
          <Icon size={20} color={colors.textPrimary} />
        ))}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {isCompact && valueText}
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {!isCompact && valueText}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.borderStrong} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 50, paddingVertical: 10 },
  filled: {
    paddingHorizontal: SPACING.cardPadding,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
