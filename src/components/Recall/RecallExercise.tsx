import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Theory } from '../../domain/catalog';
import { matchKeyPoints } from '../../domain/recall';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { useTranslation } from '../../hooks/useTranslation';
import { saveRecallResult, type RecallAttempt } from '../../services/recall';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DiscardGuard } from '../DiscardGuard';
import { ScreenContainer, ScreenScroll } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';
import { TapGuard } from '../TapGuard';
import { TextField } from '../TextField';
import { RecallChecklist } from './RecallChecklist';

export interface CompletedRecall extends RecallAttempt {
  title: string;
}

interface RecallExerciseProps {
  theory: Theory;
  header: ReactElement;
  saveLabel: string;
  /** Null outside a run through several theories. */
  onSkip: (() => void) | null;
  onSaved: (recall: CompletedRecall) => void;
}

export function RecallExercise({
  theory,
  header,
  saveLabel,
  onSkip,
  onSaved,
}: RecallExerciseProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useScrollToEnd(0);
  const resultUpdate = useLocalMutation(saveRecallResult);
  const [typedText, setTypedText] = useState('');
  const [checkedIndexes, setCheckedIndexes] = useState<number[] | null>(null);
  const { id: theoryId, title, keyPoints } = theory;
  const isRevealed = checkedIndexes !== null;
  const hasTypedText = typedText.trim() !== '';
  const score = { recalledCount: checkedIndexes?.length ?? 0, keyPointCount: keyPoints.length };
  const recall = { theoryId, title, ...score };

  const footer = isRevealed ? (
    <Button
      label={saveLabel}
      isPending={resultUpdate.isPending}
      onPress={() => resultUpdate.mutate(recall, { onSuccess: () => onSaved(recall) })}
    />
  ) : (
    <ButtonRow
      secondary={onSkip && { label: t('common.skip'), isDisabled: hasTypedText, onPress: onSkip }}
      primary={{
        label: t('recall.reveal'),
        onPress: () => setCheckedIndexes(matchKeyPoints(typedText, keyPoints)),
      }}
    />
  );

  return (
    <ScreenContainer
      header={header}
      footer={<TapGuard key={String(isRevealed)}>{footer}</TapGuard>}
    >
      <ScreenScroll key={String(isRevealed)} ref={scrollRef}>
        <SurfaceCard variant="large">
          <View style={layout.row}>
            <SubjectBadge subjectId={theory.subjectId} />
          </View>
          <AppText role="heading" variant={isRevealed ? 'title' : 'titleLarge'}>
            {title}
          </AppText>
          {!isRevealed && (
            <>
              <AppText color="textMuted">{t('recall.prompt', { count: keyPoints.length })}</AppText>
              <TextField
                multiline
                label={t('recall.answerLabel')}
                placeholder={t('recall.answerPlaceholder')}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={setTypedText}
              />
            </>
          )}
          {isRevealed && hasTypedText && (
            <AppText variant="bodySmall" color="textMuted">
              {t('recall.typedAnswer', { text: typedText.trim().replace(/\n+/g, ', ') })}
            </AppText>
          )}
        </SurfaceCard>
        {isRevealed && (
          <>
            <SectionHeader title={t('recall.result', score)} detail={t('recall.checklistHint')} />
            <RecallChecklist
              keyPoints={keyPoints}
              checkedIndexes={checkedIndexes}
              onChange={setCheckedIndexes}
            />
          </>
        )}
      </ScreenScroll>
      <DiscardGuard hasChanges={hasTypedText || score.recalledCount > 0} />
    </ScreenContainer>
  );
}
