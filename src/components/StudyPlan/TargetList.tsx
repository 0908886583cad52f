import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubjectId } from '../../domain/catalog';
import {
  countRemainingCards,
  countTargetCards,
  type TargetProgress,
} from '../../domain/planProgress';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { StatusIcon } from '../StatusIcon';

function TargetMeter({ target }: { target: TargetProgress }): ReactElement {
  const { t } = useTranslation();
  const { doneCount, subjectId } = target;
  const targetCount = countTargetCards(target);
  return (
    <View
      // A view with only layout styles is otherwise flattened, and loses its label.
      collapsable={false}
      role="img"
      aria-label={t('studyPlan.progress', { doneCount, targetCount })}
      style={layout.row}
    >
      {doneCount === targetCount && <StatusIcon icon={Check} tone="success" size={20} />}
      <View style={styles.meter}>
        <AppText variant="footnote" color="textMuted" align="right">
          {`${doneCount} / `}
          <AppText variant="heading">{targetCount}</AppText>
        </AppText>
        <ProgressBar tone={subjectId} thickness={4} ratio={doneCount / targetCount} />
      </View>
    </View>
  );
}

interface TargetListProps {
  targets: TargetProgress[];
  /** Given for today, whose rows also show their progress. */
  onStart?: (subjectId: SubjectId) => void;
}

export function TargetList({ targets, onStart }: TargetListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {targets.length === 0 && (
        <ListRow title={t('studyPlan.emptyDay.title')} subtitle={t('studyPlan.emptyDay.message')} />
      )}
      {targets.map(target => (
        <ListRow
          key={target.subjectId}
          icon={SUBJECT_ICONS[target.subjectId]}
          tone={target.subjectId}
          title={t(`common.subjects.${target.subjectId}`)}
          subtitle={t(`studyPlan.reasons.${target.reason}`, { percent: target.wrongPercent })}
          trailing={
            onStart ? (
              <TargetMeter target={target} />
            ) : (
              <AppText variant="label">
                {t('common.cardCount', { count: countTargetCards(target) })}
              </AppText>
            )
          }
          onPress={
            onStart && countRemainingCards(target) > 0 ? () => onStart(target.subjectId) : undefined
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ meter: { minWidth: 48, gap: 2 } });
