import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False while a preloaded screen waits for its first visit. */
export function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused;
}
