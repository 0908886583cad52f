import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { layout } from '../../theme/layout';
import { SIZES, SPACING } from '../../theme/tokens';
import { BottomFade, FADE_HEIGHT } from './BottomFade';
import { ContentPaddingContext } from './screenContext';

export interface ScreenBodyProps {
  /** Pinned to the bottom, and raised with the keyboard. */
  footer?: ReactNode;
  /** A ScreenScroll or a ScreenList. */
  children: ReactNode;
}

export function useBottomSpacing(): { bottomInset: number; footerPadding: number } {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = useBottomInset() + (isTabScreen ? SIZES.tabBar : 0);
  return { bottomInset, footerPadding: bottomInset + (isTabScreen ? SPACING.stackGap : 0) };
}

/** Everything below a screen's header. */
export function ScreenBody({ footer, children }: ScreenBodyProps): ReactElement {
  const { bottomInset, footerPadding } = useBottomSpacing();
  return (
    <ContentPaddingContext value={FADE_HEIGHT + (footer ? 0 : bottomInset)}>
      <View style={layout.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>
          <BottomFade />
          {footer}
        </View>
      ) : null}
    </ContentPaddingContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SPACING.screenPadding },
});
