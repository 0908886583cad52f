import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../types/device';

// iOS reports `inactive` while a system prompt covers the app, which is still on the screen.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  const foregroundStore = createStore(() => isForegroundStatus(AppState.currentState));
  AppState.addEventListener('change', status =>
    foregroundStore.setState(isForegroundStatus(status)),
  );
  return { isForeground: foregroundStore.getState, subscribe: foregroundStore.subscribe };
}
