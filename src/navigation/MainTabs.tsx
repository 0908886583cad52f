import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { useStudyPlan } from '../hooks/queries/useStudyPlan';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { HomeScreen } from '../screens/HomeScreen';
import { GROUP_TABS } from './groupScreens';
import { LIBRARY_TABS } from './libraryScreens';
import { SETTINGS_TABS } from './settingsScreens';
import { STATS_TABS } from './statsScreens';

function MainTabsLayout({ children }: PropsWithChildren): ReactNode {
  useCatalogSync();
  useEntitlementRefresh();
  // Home's queue follows the cached plan.
  useStudyPlan();
  return children;
}

export const MainTabs = createBottomTabNavigator({
  layout: ({ children }) => <MainTabsLayout>{children}</MainTabsLayout>,
  tabBar: tabBarProps => <FloatingTabBar {...tabBarProps} />,
  screenOptions: { headerShown: false },
  screens: { Home: HomeScreen, ...LIBRARY_TABS, ...STATS_TABS, ...GROUP_TABS, ...SETTINGS_TABS },
});
