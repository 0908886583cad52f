import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../hooks/useServices';
import { isRegistered, type DataOwner, type SessionState } from '../services/account/session';
import type { SyncEngineState } from '../services/sync/syncEngine';

export interface Account {
  /** `refused`: the data is kept, but nothing syncs until a sign-in or a new guest account. */
  status: 'guest' | 'signedIn' | 'refused';
  signInMethod: DataOwner['signInMethod'];
  /** As typed on this device. Null when no email sign-in has completed on it. */
  email: string | null;
  /** Null until the first connection has created the guest account. */
  userId: string | null;
}

function selectAccount({ owner, isRefused }: SessionState): Account {
  const activeStatus = isRegistered(owner) ? 'signedIn' : 'guest';
  return {
    status: isRefused ? 'refused' : activeStatus,
    signInMethod: owner?.signInMethod ?? 'guest',
    email: owner?.email ?? null,
    userId: owner?.userId ?? null,
  };
}

export function useAccount(): Account {
  return useStore(useServices().session, useShallow(selectAccount));
}

export function useSyncState(): SyncEngineState {
  return useStore(useServices().sync);
}
