import { ChallengeSetupScreen } from '../screens/challenge/ChallengeSetupScreen';
import { WeakCardsScreen } from '../screens/challenge/WeakCardsScreen';

export const CHALLENGE_SCREENS = {
  ChallengeSetup: ChallengeSetupScreen,
  WeakCards: WeakCardsScreen,
} as const;
