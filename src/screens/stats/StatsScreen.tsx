import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<LargeAppBar title={t('common.tabs.stats')} />}>
      <ScreenScroll />
    </ScreenContainer>
  );
}
