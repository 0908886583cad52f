import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSetting } from '../hooks/useSetting';
import { ReviewScreen } from '../screens/ReviewScreen';
import { TheoryScreen } from '../screens/TheoryScreen';
import { ACCOUNT_SCREENS, ONBOARDING_SCREENS } from './accountScreens';
import { CHALLENGE_SCREENS } from './challengeScreens';
import { GROUP_SCREENS } from './groupScreens';
import { LIBRARY_SCREENS } from './libraryScreens';
import { MainTabs } from './MainTabs';
import { PREMIUM_SCREENS } from './premiumScreens';
import { SETTINGS_SCREENS } from './settingsScreens';
import { STATS_SCREENS } from './statsScreens';

const useIsOnboarded = (): boolean => useSetting('isOnboarded');
const useIsOnboarding = (): boolean => !useIsOnboarded();

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: { if: useIsOnboarding, screens: ONBOARDING_SCREENS },
    Onboarded: {
      if: useIsOnboarded,
      screens: {
        MainTabs,
        Theory: TheoryScreen,
        Review: { screen: ReviewScreen, options: { gestureEnabled: false } },
        ...CHALLENGE_SCREENS,
        ...LIBRARY_SCREENS,
        ...STATS_SCREENS,
        ...GROUP_SCREENS,
        ...PREMIUM_SCREENS,
        ...SETTINGS_SCREENS,
        ...ACCOUNT_SCREENS,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
