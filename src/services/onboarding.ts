import { isEqual } from 'es-toolkit/predicate';
import type { Profile } from '../domain/profile';
import { trackEvent } from './analytics';
import { getTimestamp } from './localTime';
import { getProfile, updateProfile } from './profile';
import { getTrialStart } from './quota';
import type { Services } from './services';

/** An unchanged `value` is not stored: with a new timestamp it would replace the account's own. */
export async function saveOnboardingChoice<Field extends keyof Profile>(
  services: Services,
  field: Field,
  value: Profile[Field],
): Promise<void> {
  if (!isEqual((await getProfile(services))[field], value)) {
    await updateProfile(services, { [field]: value });
  }
}

/** Opens the app, and starts the trial unless this device or its account already had one. */
export async function completeOnboarding(services: Services): Promise<void> {
  const trialStartedAt = (await getTrialStart(services)) ?? getTimestamp(services.clock);
  await updateProfile(services, { trialStartedAt });
  await services.settings.updateSettings({ trialStartedAt, isOnboarded: true });
  trackEvent(services, 'onboarding_completed');
}
