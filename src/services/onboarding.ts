import { trackEvent } from './analytics';
import { getTimestamp } from './localTime';
import { updateProfile } from './profile';
import { getTrialStart } from './quota';
import type { Services } from './services';

/** Opens the app, and starts the trial unless this device or its account already had one. */
export async function completeOnboarding(services: Services): Promise<void> {
  const trialStartedAt = (await getTrialStart(services)) ?? getTimestamp(services.clock);
  await updateProfile(services, { trialStartedAt });
  await services.settings.updateSettings({ trialStartedAt, isOnboarded: true });
  trackEvent(services, 'onboarding_completed');
}
