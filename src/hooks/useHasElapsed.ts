import { useEffect, useState } from 'react';

/** Becomes true once the component has been mounted, with `isRunning`, for `delayMs`. */
export function useHasElapsed(delayMs: number, isRunning: boolean = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [delayMs, isRunning]);
  return hasElapsed;
}
