import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

const ENTRANCES = {
  fade: {
    animationName: css.keyframes({ from: { opacity: 0 } }),
    animationDuration: MOTION.fadeDurationMs,
  },
  fromRight: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateX: 16 }] } }),
    animationDuration: MOTION.cardDurationMs,
  },
  fromLeft: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateX: -16 }] } }),
    animationDuration: MOTION.cardDurationMs,
  },
  fromBottom: {
    animationName: css.keyframes({ from: { transform: [{ translateY: 240 }] } }),
    animationDuration: MOTION.modalDurationMs,
  },
};

const REDUCED_ENTRANCE = { ...ENTRANCES.fade, animationDuration: MOTION.reducedDurationMs };

interface EntranceViewProps extends ViewProps {
  /** Plays on mount and whenever it changes. */
  entrance?: keyof typeof ENTRANCES | null;
}

export function EntranceView({
  entrance = 'fade',
  style,
  ...viewProps
}: EntranceViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = entrance && (isMotionReduced ? REDUCED_ENTRANCE : ENTRANCES[entrance]);
  return <Animated.View style={[style, styles.easing, animation]} {...viewProps} />;
}

const styles = css.create({ easing: { animationTimingFunction: 'ease-out' } });
