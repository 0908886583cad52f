import { completeOnboarding, saveOnboardingChoice } from '../../src/services/onboarding';
import { getProfile } from '../../src/services/profile';
import { getPendingChanges } from '../../src/services/sync/syncStatus';
import { createTestServices } from '../support/services';

test.each([
  ['examDate', null],
  ['preferredSubjectIds', []],
])('an unchanged %s queues no record for upload', async (field, value) => {
  const services = await createTestServices();

  await saveOnboardingChoice(services, field, value);

  expect(await getPendingChanges(services)).toEqual({ answerCount: 0, recordCount: 0 });
});

test('a changed choice replaces the earlier one', async () => {
  const services = await createTestServices();
  await saveOnboardingChoice(services, 'preferredSubjectIds', ['history', 'research']);

  await saveOnboardingChoice(services, 'preferredSubjectIds', ['history']);

  expect((await getProfile(services)).preferredSubjectIds).toEqual(['history']);
});

test('a second onboarding keeps the first trial start', async () => {
  const services = await createTestServices();
  await services.settings.updateSettings({ trialStartedAt: '2027-01-01T00:00:00.000Z' });

  await completeOnboarding(services);

  expect((await getProfile(services)).trialStartedAt).toBe('2027-01-01T00:00:00.000Z');
});
