import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_BOTTOM_INSET } from '../../hooks/useBottomInset';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { ScreenBackground } from './ScreenBackground';
import { ScreenBody, useBottomSpacing, type ScreenBodyProps } from './ScreenBody';
import { ScrollStateContext } from './screenContext';

interface ScreenContainerProps extends ScreenBodyProps {
  header?: ReactNode;
}

export function ScreenContainer({ header, footer, children }: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { footerPadding } = useBottomSpacing();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollState = useMemo(() => ({ isScrolled, setIsScrolled }), [isScrolled]);

  return (
    <ScrollStateContext value={scrollState}>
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
          <ScreenBody footer={footer}>{children}</ScreenBody>
        </KeyboardAvoidingView>
      </View>
    </ScrollStateContext>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.screenPadding } });
