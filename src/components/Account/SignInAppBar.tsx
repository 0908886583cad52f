import type { ReactElement } from 'react';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import type { SignInOrigin } from '../../hooks/useSignInCompletion';
import { completeOnboarding } from '../../services/onboarding';
import { StepAppBar } from '../Onboarding/StepAppBar';
import { AppBar } from '../Screen';

export function SignInAppBar({ origin }: { origin: SignInOrigin }): ReactElement {
  const onboardingCompletion = useLocalMutation(completeOnboarding);
  return origin === 'onboarding' ? (
    <StepAppBar stepNumber={3} onSkip={onboardingCompletion.mutate} />
  ) : (
    <AppBar />
  );
}
