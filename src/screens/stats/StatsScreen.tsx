import { useNavigation } from '@react-navigation/native';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { OverviewCards } from '../../components/Stats/OverviewCards';
import { PeriodCharts } from '../../components/Stats/PeriodCharts';
import { PeriodSummaryCard } from '../../components/Stats/PeriodSummaryCard';
import { StatsPlaceholder } from '../../components/Stats/StatsPlaceholder';
import { PERIOD_UNITS, type PeriodUnit } from '../../domain/period';
import { useStatistics } from '../../hooks/queries/useStatistics';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { listDailyCardIds } from '../../services/reviewQueue';

function EmptyStatsView(): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  return (
    <StateView
      artwork="empty"
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
      action={{
        icon: Play,
        isIconFilled: true,
        label: t('stats.empty.action'),
        onPress: () => startReview({ mode: 'review', listCardIds: listDailyCardIds }),
      }}
    />
  );
}

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const statisticsQuery = useStatistics(unit, offset);
  const isEmpty = statisticsQuery.data?.firstAnswerDate === null;
  const selectUnit = (selectedUnit: PeriodUnit): void => {
    setUnit(selectedUnit);
    setOffset(0);
  };
  const reportButton = (
    <IconButton
      icon={FileChartColumn}
      label={t('report.title')}
      onPress={() => navigation.navigate('Report')}
    />
  );

  return (
    <ScreenContainer
      header={<LargeAppBar title={t('common.tabs.stats')} trailing={reportButton} />}
    >
      <ScreenScroll>
        {!isOnline && <OfflineBanner message={t('stats.offlineMessage')} />}
        {!isEmpty && (
          <SegmentedControl
            label={t('stats.period')}
            options={PERIOD_UNITS.map(value => ({ value, label: t(`stats.units.${value}`) }))}
            selectedValue={unit}
            onChange={selectUnit}
          />
        )}
        <QueryView query={statisticsQuery} placeholder={<StatsPlaceholder />}>
          {statistics =>
            isEmpty ? (
              <EmptyStatsView />
            ) : (
              <>
                <PeriodSummaryCard
                  statistics={statistics}
                  offset={offset}
                  onOffsetChange={setOffset}
                />
                <PeriodCharts statistics={statistics} />
                <OverviewCards />
              </>
            )
          }
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
