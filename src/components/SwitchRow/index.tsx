import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { MOTION, RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Replaces `subtitle`, in the warning colour. */
  warning?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for both touch and screen readers. */
export function SwitchRow({
  icon: Icon,
  title,
  subtitle,
  warning,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const detail = warning ?? subtitle;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <Icon size={20} color={colors.textPrimary} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && (
          <AppText
            variant="footnote"
            color={warning ? 'warning' : 'textMuted'}
            weight={warning ? 'bold' : undefined}
          >
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, !isMotionReduced && transitions.thumb]}
        />
      </View>
    </Touchable>
  );
}

const transitions = css.create({
  thumb: { transitionProperty: 'transform', transitionDuration: MOTION.fadeDurationMs },
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  track: { width: 52, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.textOnInverse,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.textOnAccent, transform: [{ translateX: 20 }] },
}));
