import type { WakeLock } from '../types/device';

/** The system has one flag for the whole app, so it is cleared only by the last holder. */
export function createWakeLock(activate: () => void, deactivate: () => void): WakeLock {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol('wakeLockHolder');
      holders.add(holder);
      activate();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          deactivate();
        }
      };
    },
  };
}
