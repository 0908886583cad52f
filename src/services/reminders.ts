import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import type { Language } from '../domain/catalog';
import { getAccessTier } from '../domain/quota';
import {
  listReminderTriggers,
  type DailyReminder,
  type ReminderTrigger,
} from '../domain/reminders';
import { createClockTime } from '../domain/clockTime';
import { listGoldenHours } from './goldenHours';
import { getHomeSummary, type RoutineProgress } from './homeSummary';
import { getProfile } from './profile';
import type { Services } from './services';

export interface ReminderToggle {
  settingKey: 'areRemindersEnabled' | 'areGoldenHourAlertsEnabled';
  isEnabled: boolean;
}

const rebuildMutex = new Mutex();

async function listRoutineReminders(
  services: Services,
  routine: RoutineProgress,
): Promise<DailyReminder[]> {
  const [theoryTime, challengeTime, reviewTime] = (await getProfile(services)).reminderTimes;
  return [
    { kind: 'theory', time: theoryTime, isDoneToday: routine.isTheoryDone },
    { kind: 'challenge', time: challengeTime, isDoneToday: routine.isChallengeDone },
    { kind: 'review', time: reviewTime, isDoneToday: routine.isReviewDone },
  ];
}

async function listGoldenHourReminders(
  services: Services,
  routine: RoutineProgress,
): Promise<DailyReminder[]> {
  const goldenHours = await listGoldenHours(services);
  return goldenHours.map(({ hour }) => ({
    kind: 'goldenHour',
    time: createClockTime(hour, 0),
    isDoneToday: routine.isReviewDone,
  }));
}

async function listEnabledTriggers(
  services: Services,
  language: Language,
): Promise<ReminderTrigger[]> {
  const { clock, pushGateway, settings } = services;
  const { isOnboarded, areRemindersEnabled, areGoldenHourAlertsEnabled, entitlement } =
    settings.getState();
  const isEnabled = isOnboarded && (areRemindersEnabled || areGoldenHourAlertsEnabled);
  if (!isEnabled || (await pushGateway.getPermission()) !== 'granted') {
    return [];
  }
  const { routine } = await getHomeSummary(services, language);
  const routineReminders = areRemindersEnabled ? await listRoutineReminders(services, routine) : [];
  const alerts = areGoldenHourAlertsEnabled ? await listGoldenHourReminders(services, routine) : [];
  // An alert at the evening review's time would ask for the same review twice.
  const reviewTime = routineReminders.find(({ kind }) => kind === 'review')?.time;
  const triggers = listReminderTriggers(
    [...routineReminders, ...alerts.filter(({ time }) => time !== reviewTime)],
    clock.getEpochMs(),
    clock.getUtcOffsetMinutes,
  );
  return triggers.filter(
    ({ kind, epochMs }) =>
      kind !== 'goldenHour' || getAccessTier(null, entitlement, epochMs) === 'premium',
  );
}

/** Replaces every pending notification. Concurrent calls run in order, so the latest state wins. */
export function rebuildReminders(services: Services, i18n: I18n): Promise<void> {
  const { pushGateway } = services;
  return rebuildMutex.runExclusive(async () => {
    // Listed before the cancellation, so that a failed read keeps the pending notifications.
    const triggers = await listEnabledTriggers(services, i18n.language as Language);
    await pushGateway.cancel();
    await Promise.all(
      triggers.map(({ id, kind, epochMs }) =>
        pushGateway.schedule(epochMs, {
          id,
          title: i18n.t(`reminders.${kind}.title`),
          body: i18n.t(`reminders.${kind}.body`),
          channelName: i18n.t('reminders.channelName'),
        }),
      ),
    );
  });
}

/** The choice is stored after a refusal too, so that it applies once the permission is granted. */
export async function toggleReminders(
  { pushGateway, settings }: Services,
  { settingKey, isEnabled }: ReminderToggle,
): Promise<void> {
  if (isEnabled) {
    await pushGateway.requestPermission();
  }
  await settings.updateSettings({ [settingKey]: isEnabled });
}
