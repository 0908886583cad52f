import { xor } from 'es-toolkit/array';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  listMistakes,
  type ChallengeAnswer,
  type ChallengeEndReason,
} from '../../domain/challenge';
import type { ChallengeSetup } from '../../domain/syncRecord';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useTranslation } from '../../hooks/useTranslation';
import type { ChallengeState } from '../../store/challengeStore';
import { showSnackbar } from '../../store/snackbarStore';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { StateView } from '../StateView';
import { MistakeRow } from './MistakeRow';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { ScoreCard } from './ScoreCard';

// The result replaces a question without warning, so the delay must exceed a reaction time.
const ACTION_GUARD_DELAY_MS = 600;

interface ChallengeResultViewProps {
  challenge: ChallengeState;
  setup: ChallengeSetup;
  endReason: ChallengeEndReason;
  onPlayAgain: () => void;
  onDone: () => void;
}

export function ChallengeResultView({
  challenge,
  setup,
  endReason,
  onPlayAgain,
  onDone,
}: ChallengeResultViewProps): ReactElement {
  const { t } = useTranslation();
  const areActionsEnabled = useHasElapsed(ACTION_GUARD_DELAY_MS);
  const { answers, previousBestScore } = challenge;
  const mistakes = listMistakes(answers);
  const [selectedMistakes, setSelectedMistakes] = useState(mistakes);
  const [addedMistakes, setAddedMistakes] = useState<ChallengeAnswer[]>([]);
  const selectedCount = selectedMistakes.length;
  const canAddMistakes = addedMistakes.length < mistakes.length;
  const emptyState = answers.length > 0 ? 'noMistakes' : 'noAnswers';
  const addMutation = useLocalMutation(async () => {
    await challenge.addToWeak(selectedMistakes);
    setAddedMistakes([...addedMistakes, ...selectedMistakes]);
    setSelectedMistakes([]);
    showSnackbar(t('challenge.result.added'));
  });
  useHardwareBack(onDone);

  const footer = (
    <View pointerEvents={areActionsEnabled ? 'auto' : 'none'} style={styles.actions}>
      {challenge.hasSaveFailed && <SaveFailureBanner onRetry={challenge.saveAnswers} />}
      {canAddMistakes && (
        <Button
          icon={Target}
          label={t('challenge.result.addToWeak', { selectedCount })}
          isDisabled={selectedCount === 0}
          isPending={addMutation.isPending}
          onPress={addMutation.mutate}
        />
      )}
      <View style={[layout.spreadRow, styles.buttonRow]}>
        <Button
          variant="outline"
          icon={RotateCcw}
          label={t('challenge.result.playAgain')}
          onPress={onPlayAgain}
          style={styles.halfWidth}
        />
        <Button
          variant={canAddMistakes ? 'outline' : 'primary'}
          label={t('common.done')}
          onPress={onDone}
          style={styles.halfWidth}
        />
      </View>
    </View>
  );

  return (
    <ScreenContainer
      header={<AppBar title={t(`challenge.result.titles.${endReason}`)} onClose={onDone} />}
      footer={footer}
    >
      <ScreenScroll>
        {answers.length > 0 && (
          <ScoreCard setup={setup} answers={answers} previousBestScore={previousBestScore} />
        )}
        {mistakes.length === 0 ? (
          <StateView
            artwork={answers.length > 0 ? 'done' : 'empty'}
            title={t(`challenge.result.${emptyState}.title`)}
            message={t(`challenge.result.${emptyState}.message`)}
          />
        ) : (
          <>
            <SectionHeader
              title={t('challenge.result.mistakeCount', { count: mistakes.length })}
              detail={
                canAddMistakes ? t('challenge.result.selectedCount', { selectedCount }) : undefined
              }
            />
            <ListCard>
              {mistakes.map(mistake => (
                <MistakeRow
                  key={mistake.id}
                  mistake={mistake}
                  isSelected={selectedMistakes.includes(mistake)}
                  isAdded={addedMistakes.includes(mistake)}
                  onToggle={() => setSelectedMistakes(xor(selectedMistakes, [mistake]))}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  buttonRow: { rowGap: 8 },
  halfWidth: { flexGrow: 1, minWidth: '48%' },
});
