import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Keeps the end of a question in view when the keyboard opens or `hintsUsed` increases. */
export function useScrollToEnd(hintsUsed: number): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (hintsUsed > 0) {
      // The next frame has the content size that includes the new hint.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }, [hintsUsed]);
  return scrollRef;
}
