import { CardDetailScreen } from '../screens/stats/CardDetailScreen';
import { ReportScreen } from '../screens/stats/ReportScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';

export const STATS_TABS = { Stats: StatsScreen };

export const STATS_SCREENS = { CardDetail: CardDetailScreen, Report: ReportScreen };
