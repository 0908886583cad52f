import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppTheme } from '../theme/theme';
import { ReminderController } from './ReminderController';
import { RootStack } from './RootStack';

const RootNavigator = RootStack.getComponent();

export function AppNavigation(): ReactElement {
  const { isDark } = useAppTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme} onReady={() => setIsReady(true)}>
      <RootNavigator />
      {isReady && <ReminderController />}
    </NavigationContainer>
  );
}
