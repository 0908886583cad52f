import { StackActions, useNavigation } from '@react-navigation/native';
import type { VerifiedSignIn } from '../services/account/signIn';
import { completeOnboarding } from '../services/onboarding';
import { showSnackbar } from '../store/snackbarStore';
import { useLocalMutation } from './queries/useLocalMutation';
import { useTranslation } from './useTranslation';

/** Where sign-in was opened: on Welcome, as onboarding's last step, or after onboarding. */
export type SignInOrigin = 'welcome' | 'onboarding' | 'app';

/** Returns the function that leaves the sign-in screens, of which `screenCount` are open. */
export function useSignInCompletion(
  origin: SignInOrigin,
  screenCount: number,
): (signIn: VerifiedSignIn) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onboardingCompletion = useLocalMutation(completeOnboarding);
  return ({ outcome }) => {
    if (origin === 'app') {
      showSnackbar(t('account.signIn.completed'));
      navigation.dispatch(StackActions.pop(screenCount));
    } else if (origin === 'welcome' && (outcome === 'created' || outcome === 'upgraded')) {
      showSnackbar(t('account.signIn.accountCreated'));
      navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'ExamDateStep' }] });
    } else {
      onboardingCompletion.mutate();
    }
  };
}
