import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceholderBlock, PlaceholderCard } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { LockedReport } from '../../components/Report/LockedReport';
import { ReportPreview } from '../../components/Report/ReportPreview';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { PeriodPicker } from '../../components/Stats/PeriodPicker';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useWeeklyReport } from '../../hooks/queries/useWeeklyReport';
import { useLanguage } from '../../hooks/useLanguage';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { buildReportContent } from '../../services/report/reportContent';
import { shareReport } from '../../services/report/reportSharing';
import type { WeeklyReport } from '../../services/report/weeklyReport';
import { listDailyCardIds } from '../../services/reviewQueue';
import { useIsPremium } from '../../store/learnerStore';
import { RADII } from '../../theme/tokens';

const PLACEHOLDER = (
  <>
    <SurfaceCard>
      <PlaceholderBlock height={24} />
    </SurfaceCard>
    <PlaceholderCard bodyHeight={440} />
  </>
);

function ReportAction({ report }: { report: WeeklyReport }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const startReview = useStartReview();
  const sharing = useLocalMutation(shareReport);
  return report.totals.answerCount > 0 ? (
    <Button
      icon={Share}
      label={t('report.share')}
      isPending={sharing.isPending}
      onPress={() => sharing.mutate(buildReportContent(report, t, language))}
    />
  ) : (
    <Button
      label={t('stats.empty.action')}
      onPress={() => startReview({ mode: 'review', listCardIds: listDailyCardIds })}
    />
  );
}

interface ReportBodyProps {
  report: WeeklyReport;
  onWeekChange: (weekOffset: number) => void;
}

function ReportBody({ report, onWeekChange }: ReportBodyProps): ReactElement {
  const { t } = useTranslation();
  const content = buildReportContent(report, t, useLanguage());
  const weekCount = Math.abs(report.weekOffset);
  return (
    <>
      <SurfaceCard style={styles.weekPicker}>
        <PeriodPicker
          title={content.dateRange}
          subtitle={
            weekCount === 1 ? t('report.lastWeek') : t('report.weeksAgo', { count: weekCount })
          }
          statistics={report}
          offset={report.weekOffset}
          onOffsetChange={onWeekChange}
        />
      </SurfaceCard>
      {report.totals.answerCount > 0 ? (
        <ReportPreview content={content} />
      ) : (
        <StateView
          artwork="empty"
          title={t('report.empty.title')}
          message={t('report.empty.message')}
        />
      )}
    </>
  );
}

function UnlockedReport(): ReactElement {
  const { t } = useTranslation();
  const [weekOffset, setWeekOffset] = useState<number | null>(null);
  const reportQuery = useWeeklyReport(weekOffset);
  return (
    <ScreenContainer
      header={<AppBar title={t('report.title')} />}
      footer={reportQuery.isSuccess && <ReportAction report={reportQuery.data} />}
    >
      <ScreenScroll>
        <QueryView query={reportQuery} placeholder={PLACEHOLDER}>
          {report => <ReportBody report={report} onWeekChange={setWeekOffset} />}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}

export function ReportScreen(): ReactElement {
  return useIsPremium() ? <UnlockedReport /> : <LockedReport />;
}

const styles = StyleSheet.create({ weekPicker: { padding: 6, borderRadius: RADII.button } });
