import { fetchMemberships } from '../../services/groups';
import { useAccount } from '../../store/authStore';
import { useUncachedServerQuery } from './useServerQuery';

/** Undefined until the server has answered. */
export function useGroupCount(): number | undefined {
  // Without an account, the request would create one.
  const hasAccount = useAccount().userId !== null;
  const { data } = useUncachedServerQuery(['memberships'], fetchMemberships, {
    isEnabled: hasAccount,
  });
  return hasAccount ? data?.length : 0;
}
