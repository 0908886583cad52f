import { createContext } from 'react';

interface ScrollState {
  isScrolled: boolean;
  setIsScrolled: (isScrolled: boolean) => void;
}

export const ScrollStateContext = createContext<ScrollState>({
  isScrolled: false,
  setIsScrolled: () => {},
});

/** The padding that keeps the end of the scrolling content clear of the bottom bars. */
export const ContentPaddingContext = createContext(0);
