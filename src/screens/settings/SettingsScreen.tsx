import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { AboutSection } from '../../components/Settings/AboutSection';
import { DisplaySection } from '../../components/Settings/DisplaySection';
import { NotificationSection } from '../../components/Settings/NotificationSection';
import { ProfileCard } from '../../components/Settings/ProfileCard';
import { StudySection } from '../../components/Settings/StudySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<LargeAppBar title={t('common.tabs.settings')} />}>
      <ScreenScroll>
        <ProfileCard />
        <NotificationSection />
        <StudySection />
        <DisplaySection />
        <AboutSection />
      </ScreenScroll>
    </ScreenContainer>
  );
}
