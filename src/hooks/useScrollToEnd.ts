import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';

/**
 * Keeps the end of the content in view when the keyboard opens or `hintsUsed` increases. With an
 * `inputRef`, the keyboard has that effect only while that input is focused.
 */
export function useScrollToEnd(
  hintsUsed: number,
  inputRef?: RefObject<TextInput | null>,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!inputRef || inputRef.current?.isFocused()) {
        scrollRef.current?.scrollToEnd();
      }
    });
    return () => subscription.remove();
  }, [inputRef]);
  useEffect(() => {
    if (hintsUsed > 0) {
      // The next frame has the content size that includes the new hint.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }, [hintsUsed]);
  return scrollRef;
}
