import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ChallengeResultView } from '../../components/Challenge/ChallengeResultView';
import { ChallengeRunView } from '../../components/Challenge/ChallengeRunView';
import { ChallengeStatusView } from '../../components/Challenge/ChallengeStatusView';
import type { ChallengeSetup } from '../../domain/syncRecord';
import { useChallengeRun } from '../../hooks/useChallengeRun';
import { useLearnerStore } from '../../store/learnerStore';

// This screen and the setup screen beneath it.
const CHALLENGE_SCREEN_COUNT = 2;

interface ChallengeSessionProps {
  setup: ChallengeSetup;
  onRestart: () => void;
}

function ChallengeSession({ setup, onRestart }: ChallengeSessionProps): ReactElement {
  const navigation = useNavigation();
  const challenge = useChallengeRun(setup);
  const canRestart = useLearnerStore(state => state.quota.remainingChallengeCount > 0);
  const { status, question, endReason, answers } = challenge;
  const exitChallenge = (): void => navigation.dispatch(StackActions.pop(CHALLENGE_SCREEN_COUNT));
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'challengeQuota' });
  const quitChallenge = answers.length > 0 ? challenge.quitRun : exitChallenge;

  useEffect(() => {
    if (status === 'quotaReached') {
      navigation.dispatch(StackActions.replace('Paywall', { reason: 'challengeQuota' }));
    }
  }, [status, navigation]);

  if (endReason) {
    return (
      <ChallengeResultView
        challenge={challenge}
        setup={setup}
        endReason={endReason}
        onPlayAgain={canRestart ? onRestart : openPaywall}
        onDone={exitChallenge}
      />
    );
  }
  if (question && status !== 'loadFailed') {
    return <ChallengeRunView challenge={challenge} question={question} onQuit={quitChallenge} />;
  }
  return <ChallengeStatusView challenge={challenge} onClose={quitChallenge} />;
}

/** Opened only from the setup screen. */
export function ChallengeScreen({
  route,
}: StaticScreenProps<{ setup: ChallengeSetup }>): ReactElement {
  const [runIndex, setRunIndex] = useState(0);
  return (
    <ChallengeSession
      key={runIndex}
      setup={route.params.setup}
      onRestart={() => setRunIndex(runIndex + 1)}
    />
  );
}
