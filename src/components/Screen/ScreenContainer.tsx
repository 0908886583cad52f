import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_BOTTOM_INSET, useBottomInset } from '../../hooks/useBottomInset';
import { layout } from '../../theme/layout';
import { SIZES, SPACING } from '../../theme/tokens';
import { BottomFade, FADE_HEIGHT } from './BottomFade';
import { ScreenBackground } from './ScreenBackground';
import { ScreenContext } from './screenContext';

interface ScreenContainerProps {
  header?: ReactNode;
  /** Pinned to the bottom, and raised with the keyboard. */
  footer?: ReactNode;
  /** A ScreenScroll or a ScreenList. */
  children: ReactNode;
}

export function ScreenContainer({ header, footer, children }: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = useBottomInset() + (isTabScreen ? SIZES.tabBar : 0);
  const footerPadding = bottomInset + (isTabScreen ? SPACING.stackGap : 0);
  const contentBottomPadding = FADE_HEIGHT + (footer ? 0 : bottomInset);
  const [isScrolled, setIsScrolled] = useState(false);
  const context = useMemo(
    () => ({ contentBottomPadding, isScrolled, setIsScrolled }),
    [contentBottomPadding, isScrolled],
  );

  return (
    <ScreenContext value={context}>
      <View style={layout.fill}>
        <ScreenBackground />
        {/* An edge-to-edge Android window does not resize, so both platforms need the padding. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={MIN_BOTTOM_INSET - footerPadding}
          style={[
            layout.fill,
            { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View style={styles.header}>{header}</View>
          <View style={layout.fill}>{children}</View>
          {footer ? (
            <View style={[styles.footer, { paddingBottom: footerPadding }]}>
              <BottomFade />
              {footer}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screenPadding },
  footer: { gap: 8, paddingHorizontal: SPACING.screenPadding },
});
