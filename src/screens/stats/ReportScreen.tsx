import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<AppBar title={t('report.title')} />}>
      <ScreenScroll />
    </ScreenContainer>
  );
}
