import Play from 'lucide-react-native/icons/play';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { calculateScore, type ChallengeQuestion } from '../../domain/challenge';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTranslation } from '../../hooks/useTranslation';
import type { ChallengeState } from '../../store/challengeStore';
import { useLearnerStore } from '../../store/learnerStore';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ScreenContainer, ScreenScroll } from '../Screen';
import { StateView } from '../StateView';
import { ChallengeBar } from './ChallengeBar';
import { QuestionFooter } from './QuestionFooter';
import { QuestionView } from './QuestionView';

interface ChallengeRunViewProps {
  challenge: ChallengeState;
  question: ChallengeQuestion;
  onQuit: () => void;
}

export function ChallengeRunView({
  challenge,
  question,
  onQuit,
}: ChallengeRunViewProps): ReactElement {
  const { t } = useTranslation();
  const isFreeTier = useLearnerStore(state => state.quota.tier === 'free');
  const [isQuitDialogOpen, setIsQuitDialogOpen] = useState(false);
  const isPaused = challenge.status === 'paused';

  function openQuitDialog(): void {
    challenge.pauseRun();
    setIsQuitDialogOpen(true);
  }

  function cancelQuit(): void {
    setIsQuitDialogOpen(false);
    challenge.resumeRun();
  }

  function confirmQuit(): void {
    setIsQuitDialogOpen(false);
    onQuit();
  }

  useHardwareBack(openQuitDialog);
  useEffect(() => {
    if (isPaused) {
      Keyboard.dismiss();
    }
  }, [isPaused]);

  return (
    <ScreenContainer
      header={
        <ChallengeBar
          remainingSeconds={challenge.remainingSeconds}
          score={calculateScore(challenge.answers)}
          onClose={openQuitDialog}
        />
      }
      footer={
        isPaused ? (
          <Button
            isIconFilled
            icon={Play}
            label={t('challenge.paused.resume')}
            onPress={challenge.resumeRun}
          />
        ) : (
          <QuestionFooter challenge={challenge} question={question} />
        )
      }
    >
      {/* A paused question stays mounted, which keeps its option order and its typed text. */}
      <View
        collapsable={false}
        aria-hidden={isPaused}
        pointerEvents={isPaused ? 'none' : 'auto'}
        style={[StyleSheet.absoluteFill, isPaused && styles.hidden]}
      >
        <QuestionView key={question.id} challenge={challenge} question={question} />
      </View>
      {isPaused && !isQuitDialogOpen && (
        <ScreenScroll>
          <StateView
            artwork="deck"
            title={t('challenge.paused.title')}
            message={t('challenge.paused.message')}
          />
        </ScreenScroll>
      )}
      {isQuitDialogOpen && (
        <ConfirmDialog
          icon={TimerOff}
          title={t('challenge.quit.title')}
          message={t(isFreeTier ? 'challenge.quit.freeMessage' : 'challenge.quit.message')}
          confirm={{ label: t('challenge.quit.confirm'), onPress: confirmQuit }}
          cancelLabel={t('challenge.quit.cancel')}
          onCancel={cancelQuit}
        />
      )}
    </ScreenContainer>
  );
}

// On iOS, `display: 'none'` would unmount the native text field.
const styles = StyleSheet.create({ hidden: { opacity: 0 } });
