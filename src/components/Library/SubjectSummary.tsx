import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubjectId } from '../../domain/catalog';
import { calculateMasteryRatio } from '../../domain/library';
import { sortRecallRun } from '../../domain/recall';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { SubjectDetail } from '../../services/library';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ProgressBar } from '../ProgressBar';

interface SubjectSummaryProps {
  subjectId: SubjectId;
  detail: SubjectDetail;
}

export function SubjectSummary({ subjectId, detail }: SubjectSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const { masteredCount, cardCount, theories } = detail;
  const ratio = calculateMasteryRatio(detail);
  const startRecallRun = (): void =>
    navigation.navigate('Recall', { theoryIds: sortRecallRun(theories).map(({ id }) => id) });
  return (
    <ListCard>
      <View style={styles.mastery}>
        <IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} size={56} />
        <View style={styles.progress}>
          <View style={layout.spreadRow}>
            <AppText variant="heading">
              {t('library.percentMastered', { percent: formatPercent(ratio) })}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              {t('library.cardShare', { masteredCount, count: cardCount })}
            </AppText>
          </View>
          <ProgressBar ratio={ratio} tone={subjectId} thickness={8} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={ListChecks}
          label={t('recall.title')}
          isDisabled={theories.length === 0}
          onPress={startRecallRun}
          style={styles.action}
        />
        <Button
          variant="text"
          icon={SquarePen}
          label={t('ownCards.title')}
          onPress={() => navigation.navigate('OwnCards', { subjectId })}
          style={styles.action}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  mastery: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 14 },
  progress: { flex: 1, gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: 0 },
});
