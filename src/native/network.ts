import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../types/device';

/** An unknown state counts as online, so that the offline banner does not flash at launch. */
export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
