import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { buildReportContent } from '../../services/report/reportContent';
import { useToday } from '../../store/learnerStore';
import { LockedPreview, PremiumBadge, UnlockButton } from '../LockedPreview';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { createExampleReport } from './exampleReport';
import { ReportPreview } from './ReportPreview';

export function LockedReport(): ReactElement {
  const { t } = useTranslation();
  const content = buildReportContent(createExampleReport(useToday()), t, useLanguage());
  return (
    <ScreenContainer header={<AppBar trailing={<PremiumBadge />} />} footer={<UnlockButton />}>
      <ScreenScroll>
        <LockedPreview title={t('report.title')} message={t('report.lockedMessage')}>
          <ReportPreview isExample content={content} />
        </LockedPreview>
      </ScreenScroll>
    </ScreenContainer>
  );
}
