import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import type { HistoryEntry } from '../../domain/forgettingCurve';
import type { ReviewLog } from '../../domain/reviewLog';
import { GRADE_NAMES } from '../../domain/scheduler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { isSameYear } from '../../i18n/formatters';
import type { CardDetail } from '../../services/cardDetail';
import { useToday } from '../../store/learnerStore';
import { GRADE_APPEARANCE } from '../../theme/gradeAppearance';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';

const PAGE_SIZE = 20;

function ResultBadge({ log }: { log: ReviewLog }): ReactElement {
  const { t } = useTranslation();
  const gradeName = GRADE_NAMES[log.grade];
  if (log.mode !== 'challenge') {
    return <Badge label={t(`common.grades.${gradeName}`)} {...GRADE_APPEARANCE[gradeName]} />;
  }
  if (log.correct && log.hintsUsed > 0) {
    return <Badge label={t('cardDetail.history.hinted')} {...GRADE_APPEARANCE.unsure} />;
  }
  const label = t(log.correct ? 'cardDetail.history.correct' : 'cardDetail.history.wrong');
  return <Badge label={label} {...GRADE_APPEARANCE[gradeName]} />;
}

function HistoryRow({ log, schedule }: HistoryEntry): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isThisYear = isSameYear(log.localDate, useToday());
  return (
    <View accessible style={[layout.row, styles.row]}>
      <View style={[layout.spreadRow, layout.fill]}>
        <AppText variant="label" weight="medium">
          {formatDate(log.localDate, isThisYear ? 'shortWeekdayMonthDay' : 'yearMonthDay')}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {schedule === null
            ? t('cardDetail.history.challenge')
            : t('cardDetail.history.nextIn', {
                count: countDaysBetween(log.localDate, schedule.dueAt),
              })}
        </AppText>
      </View>
      <ResultBadge log={log} />
    </View>
  );
}

export function CardHistory({ detail: { history, state } }: { detail: CardDetail }): ReactElement {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  return (
    <ListCard>
      <View style={styles.header}>
        <SectionHeader
          isInsideCard
          title={t('cardDetail.history.title')}
          detail={t('cardDetail.history.summary', { ease: state.ef, count: state.missCount })}
        />
      </View>
      {history.slice(0, rowLimit).map(entry => (
        <HistoryRow key={entry.log.id} {...entry} />
      ))}
      {history.length > rowLimit && (
        <Button
          variant="text"
          label={t('cardDetail.history.showEarlier')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 14 },
  row: { minHeight: 48, paddingVertical: 8 },
});
