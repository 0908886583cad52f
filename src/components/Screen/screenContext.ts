import { createContext } from 'react';

interface ScreenContextValue {
  /** The padding that keeps the end of the scrolling content clear of the bottom bars. */
  contentBottomPadding: number;
  isScrolled: boolean;
  setIsScrolled: (isScrolled: boolean) => void;
}

export const ScreenContext = createContext<ScreenContextValue>({
  contentBottomPadding: 0,
  isScrolled: false,
  setIsScrolled: () => {},
});
