import { useCallback, useEffect } from 'react';
import { rebuildReminders } from '../services/reminders';
import { useProfile, useToday } from '../store/learnerStore';
import { usePermission } from './queries/usePermission';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/**
 * Keeps the pending notifications current. A task that was just done is noticed when `isStudying`
 * changes, rather than on each commit, so that grading a card does no extra work.
 */
export function useReminderSchedule(isStudying: boolean): void {
  const services = useServices();
  const { i18n } = useTranslation();
  const { reminderTimes } = useProfile();
  const today = useToday();
  const permission = usePermission('notifications').data;

  const requestRebuild = useCallback(() => {
    rebuildReminders(services, i18n).catch(error =>
      console.warn('rebuildReminders failed; the next lifecycle change retries', error),
    );
  }, [services, i18n]);

  useEffect(() => services.lifecycle.subscribe(requestRebuild), [services, requestRebuild]);
  useEffect(() => services.settings.subscribe(requestRebuild), [services, requestRebuild]);
  useEffect(() => {
    if (!isStudying) {
      requestRebuild();
    }
  }, [requestRebuild, isStudying, i18n.language, permission, reminderTimes, today]);
}
