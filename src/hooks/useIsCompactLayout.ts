import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** True when large text leaves too little width for controls side by side. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
