import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { useStudyPlan } from '../hooks/queries/useStudyPlan';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { HomeScreen } from '../screens/HomeScreen';
import { GROUP_TABS } from './groupScreens';
import { LIBRARY_TABS } from './libraryScreens';
import { SETTINGS_TABS } from './settingsScreens';
import { STATS_TABS } from './statsScreens';

const PRELOADED_TABS = ['Library', 'Stats'];
// Lets Home appear first.
const PRELOAD_DELAY_MS = 200;

interface MainTabsLayoutProps {
  preloadTab: (name: string) => void;
  children: ReactNode;
}

function MainTabsLayout({ preloadTab, children }: MainTabsLayoutProps): ReactNode {
  useEffect(() => {
    const preloadTabs = (): void => PRELOADED_TABS.forEach(name => preloadTab(name));
    const timeoutId = setTimeout(preloadTabs, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [preloadTab]);
  useCatalogSync();
  useEntitlementRefresh();
  // Home's queue follows the cached plan.
  useStudyPlan();
  return children;
}

export const MainTabs = createBottomTabNavigator({
  layout: ({ navigation, children }) => (
    <MainTabsLayout preloadTab={navigation.preload}>{children}</MainTabsLayout>
  ),
  tabBar: tabBarProps => <FloatingTabBar {...tabBarProps} />,
  screenOptions: { headerShown: false },
  screens: { Home: HomeScreen, ...LIBRARY_TABS, ...STATS_TABS, ...GROUP_TABS, ...SETTINGS_TABS },
});
