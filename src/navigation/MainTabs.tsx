import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { HomeScreen } from '../screens/HomeScreen';
import { GROUP_TABS } from './groupScreens';
import { LIBRARY_TABS } from './libraryScreens';
import { SETTINGS_TABS } from './settingsScreens';
import { STATS_TABS } from './statsScreens';

export const MainTabs = createBottomTabNavigator({
  tabBar: tabBarProps => <FloatingTabBar {...tabBarProps} />,
  screenOptions: { headerShown: false },
  screens: { Home: HomeScreen, ...LIBRARY_TABS, ...STATS_TABS, ...GROUP_TABS, ...SETTINGS_TABS },
});
