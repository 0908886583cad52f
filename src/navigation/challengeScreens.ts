import { ChallengeScreen } from '../screens/challenge/ChallengeScreen';
import { ChallengeSetupScreen } from '../screens/challenge/ChallengeSetupScreen';
import { WeakCardsScreen } from '../screens/challenge/WeakCardsScreen';

export const CHALLENGE_SCREENS = {
  ChallengeSetup: ChallengeSetupScreen,
  Challenge: { screen: ChallengeScreen, options: { gestureEnabled: false } },
  WeakCards: WeakCardsScreen,
} as const;
