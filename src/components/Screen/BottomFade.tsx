import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyleHook, useAppTheme } from '../../theme/theme';

export const FADE_HEIGHT = 16;

/** The backdrop of a bottom bar: scrolling content fades out just above its parent. */
export const BottomFade = memo(function BottomFadeView(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.backgroundBottom} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.backgroundBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.solid} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  solid: { flex: 1, backgroundColor: colors.backgroundBottom },
}));
