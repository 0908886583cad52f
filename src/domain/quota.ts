import { MS_PER_DAY, MS_PER_HOUR } from './calendar';

export const FREE_CARDS_PER_DAY = 30;
export const FREE_CHALLENGES_PER_DAY = 5;
const TRIAL_DURATION_MS = 72 * MS_PER_HOUR;

const OFFLINE_ENTITLEMENT_MS = 7 * MS_PER_DAY;

export type AccessTier = 'trial' | 'free' | 'premium';

/** The last premium entitlement that the server confirmed. Both fields are ISO instants. */
export interface CachedEntitlement {
  expiresAt: string;
  refreshedAt: string;
}

interface DailyUsage {
  cardsUsed: number;
  challengesUsed: number;
}

/** The remaining counts are Infinity outside the free tier. */
export interface Quota extends DailyUsage {
  tier: AccessTier;
  remainingCardCount: number;
  remainingChallengeCount: number;
}

function isEntitlementActive(entitlement: CachedEntitlement, epochMs: number): boolean {
  const offlineExpiryMs = Date.parse(entitlement.refreshedAt) + OFFLINE_ENTITLEMENT_MS;
  return epochMs < Math.min(Date.parse(entitlement.expiresAt), offlineExpiryMs);
}

/** `trialStartedAt` is null until onboarding ends. */
export function getAccessTier(
  trialStartedAt: string | null,
  entitlement: CachedEntitlement | null,
  epochMs: number,
): AccessTier {
  if (entitlement !== null && isEntitlementActive(entitlement, epochMs)) {
    return 'premium';
  }
  const hasTrialEnded =
    trialStartedAt !== null && epochMs >= Date.parse(trialStartedAt) + TRIAL_DURATION_MS;
  return hasTrialEnded ? 'free' : 'trial';
}

export function calculateQuota(tier: AccessTier, usage: DailyUsage): Quota {
  const countRemaining = (limit: number, usedCount: number): number =>
    tier === 'free' ? Math.max(0, limit - usedCount) : Infinity;
  return {
    tier,
    ...usage,
    remainingCardCount: countRemaining(FREE_CARDS_PER_DAY, usage.cardsUsed),
    remainingChallengeCount: countRemaining(FREE_CHALLENGES_PER_DAY, usage.challengesUsed),
  };
}
