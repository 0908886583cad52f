import type { ReactElement } from 'react';
import { AccountSection } from '../../components/Account/AccountSection';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { AboutSection } from '../../components/Settings/AboutSection';
import { DisplaySection } from '../../components/Settings/DisplaySection';
import { NotificationSection } from '../../components/Settings/NotificationSection';
import { ProfileCard } from '../../components/Settings/ProfileCard';
import { SettingsHeading } from '../../components/Settings/SettingsSection';
import { StudySection } from '../../components/Settings/StudySection';
import { SubscriptionCard } from '../../components/Settings/SubscriptionCard';
import { useTranslation } from '../../hooks/useTranslation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<LargeAppBar title={t('common.tabs.settings')} />}>
      <ScreenScroll>
        <ProfileCard />
        <NotificationSection />
        <StudySection />
        <DisplaySection />
        <SettingsHeading title={t('settings.account')} />
        <SubscriptionCard />
        <AccountSection />
        <AboutSection />
      </ScreenScroll>
    </ScreenContainer>
  );
}
