import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const MIN_BOTTOM_INSET = 12;

/** The space to leave below a bar or sheet at the bottom of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}
