import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../theme/theme';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  return <StaticNavigation theme={useAppTheme().isDark ? DarkTheme : DefaultTheme} />;
}
