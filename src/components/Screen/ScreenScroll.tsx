import { useContext, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { ContentPaddingContext, ScrollStateContext } from './screenContext';

const SCROLLED_OFFSET = 24;

function useScreenScrollProps(
  contentStyle: ScrollViewProps['contentContainerStyle'],
): ScrollViewProps {
  const { setIsScrolled } = useContext(ScrollStateContext);
  const paddingBottom = useContext(ContentPaddingContext);
  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 100,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET),
    contentContainerStyle: [styles.content, { paddingBottom }, contentStyle],
  };
}

/** Stacks its children with the standard gap. A child with `flexGrow` fills the free height. */
export function ScreenScroll({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView ref={ref} {...useScreenScrollProps(layout.stack)}>
      {children}
    </ScrollView>
  );
}

/** A virtualized list with the screen's padding and no gap between items. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactElement {
  return <FlatList {...useScreenScrollProps(contentContainerStyle)} {...listProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 6, paddingHorizontal: SPACING.screenPadding },
});
