import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import type { LocalDate } from '../domain/calendar';
import { DEFAULT_PROFILE, type Profile } from '../domain/profile';
import { calculateQuota, type Quota } from '../domain/quota';
import { getToday } from '../services/localTime';
import { getProfile } from '../services/profile';
import { getQuota } from '../services/quota';
import type { Services } from '../services/services';

interface LearnerState {
  today: LocalDate;
  profile: Profile;
  quota: Quota;
}

/** Values that most screens need. Start-up loads them, so reading one has no loading state. */
export const useLearnerStore = create<LearnerState>(() => ({
  today: '1970-01-01',
  profile: DEFAULT_PROFILE,
  quota: calculateQuota('free', { cardsUsed: 0, challengesUsed: 0 }),
}));

export async function refreshLearnerStore(services: Services): Promise<void> {
  const today = getToday(services.clock);
  const [profile, quota] = await Promise.all([getProfile(services), getQuota(services)]);
  // Unchanged values keep their identity, so their subscribers do not render again.
  useLearnerStore.setState(state => replaceEqualDeep(state, { today, profile, quota }));
}

export function useToday(): LocalDate {
  return useLearnerStore(state => state.today);
}

export function useProfile(): Profile {
  return useLearnerStore(state => state.profile);
}

export function useQuota(): Quota {
  return useLearnerStore(state => state.quota);
}

export function useIsPremium(): boolean {
  return useLearnerStore(state => state.quota.tier === 'premium');
}
