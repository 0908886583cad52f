import { useNavigation } from '@react-navigation/native';
import { getQuota } from '../services/quota';
import { useLocalMutation } from './queries/useLocalMutation';

/** Returns a function that opens the challenge setup, or the paywall when no start remains. */
export function useOpenChallenge(): () => void {
  const navigation = useNavigation();
  const { mutate } = useLocalMutation(async services => {
    const { remainingChallengeCount } = await getQuota(services);
    if (remainingChallengeCount === 0) {
      navigation.navigate('Paywall', { reason: 'challengeQuota' });
    } else {
      navigation.navigate('ChallengeSetup');
    }
  });
  return mutate;
}
