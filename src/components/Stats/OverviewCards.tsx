import type { ReactElement } from 'react';
import { useStudyOverview } from '../../hooks/queries/useStudyOverview';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { DeferredContent } from '../DeferredContent';
import { PlaceholderList } from '../LoadingPlaceholder';
import { QueryView } from '../QueryView';
import { DueForecastCard } from './DueForecastCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import { WeaknessCard } from './WeaknessCard';

/** These cards start below the fold, so they render after the charts have been shown. */
export function OverviewCards(): ReactElement {
  const overviewQuery = useStudyOverview();
  const isDisplayed = useHasBeenFocused();
  return (
    <DeferredContent>
      {isDisplayed && (
        <QueryView query={overviewQuery} placeholder={<PlaceholderList rowCount={3} />}>
          {overview => (
            <>
              <WeaknessCard weaknesses={overview.weaknesses} />
              <TimeOfDayCard heatmap={overview.heatmap} goldenHours={overview.goldenHours} />
              <DueForecastCard dueForecast={overview.dueForecast} />
            </>
          )}
        </QueryView>
      )}
    </DeferredContent>
  );
}
