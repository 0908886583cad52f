import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROUTINE_TASKS } from '../../domain/reminders';
import { createClockTime } from '../../domain/clockTime';
import { useGoldenHours } from '../../hooks/queries/useGoldenHours';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { usePermission } from '../../hooks/queries/usePermission';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { toggleReminders, type ReminderToggle } from '../../services/reminders';
import { useIsPremium } from '../../store/learnerStore';
import { ListRow } from '../ListRow';
import { PremiumBadge } from '../LockedPreview';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { PermissionBanner } from './PermissionBanner';
import { ReminderTimeRow } from './ReminderTimeRow';
import { SettingsSection } from './SettingsSection';

function useReminderSwitch(
  settingKey: ReminderToggle['settingKey'],
): Pick<SwitchRowProps, 'isOn' | 'onChange'> {
  const permissionQuery = usePermission('notifications');
  const { mutate } = useLocalMutation(toggleReminders);
  return {
    isOn: useSetting(settingKey) && permissionQuery.data === 'granted',
    onChange: isEnabled =>
      mutate({ settingKey, isEnabled }, { onSettled: () => permissionQuery.refetch() }),
  };
}

function RoutineSwitch(): ReactElement {
  const { t } = useTranslation();
  const switchProps = useReminderSwitch('areRemindersEnabled');
  const isDenied = usePermission('notifications').data === 'denied';
  return (
    <View>
      <SwitchRow
        icon={isDenied ? BellOff : Bell}
        title={t('settings.notifications.routine')}
        warning={isDenied ? t('settings.permissionNeeded') : undefined}
        {...switchProps}
      />
      {isDenied && <PermissionBanner message={t('settings.notifications.denied')} />}
    </View>
  );
}

function GoldenHourSwitch(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const switchProps = useReminderSwitch('areGoldenHourAlertsEnabled');
  const isEnabled = useSetting('areGoldenHourAlertsEnabled');
  const needsPermission = usePermission('notifications').data === 'denied' && isEnabled;
  const times = useGoldenHours().data?.map(({ hour }) => createClockTime(hour, 0));
  const description =
    times?.length === 0
      ? t('settings.notifications.noGoldenHours')
      : times?.sort().map(formatTime).join(' · ');
  return (
    <SwitchRow
      icon={Sun}
      title={t('settings.notifications.goldenHour')}
      subtitle={description}
      warning={needsPermission ? t('settings.permissionNeeded') : undefined}
      {...switchProps}
    />
  );
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isPremium = useIsPremium();
  return (
    <SettingsSection title={t('settings.notifications.title')}>
      <RoutineSwitch />
      {ROUTINE_TASKS.map(task => (
        <ReminderTimeRow key={task} task={task} />
      ))}
      {isPremium ? (
        <GoldenHourSwitch />
      ) : (
        <ListRow
          icon={Sun}
          title={t('settings.notifications.goldenHour')}
          value={isCompact ? t('settings.tiers.premium') : undefined}
          trailing={isCompact ? null : <PremiumBadge />}
          onPress={() => navigation.navigate('Paywall', { reason: 'premiumFeature' })}
        />
      )}
    </SettingsSection>
  );
}
