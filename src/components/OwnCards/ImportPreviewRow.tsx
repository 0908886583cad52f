import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SIDE_LENGTH } from '../../domain/ownCard';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportRow } from '../../services/cardImport';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { SubjectBadge } from '../SubjectBadge';

const SKIPPED_TONES = { invalid: 'danger', duplicate: 'neutral' } as const;

export function ImportPreviewRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { status, problem, lineNumber, front, back } = row;
  return (
    <View accessible style={styles.row}>
      <View style={layout.spreadRow}>
        <AppText variant="footnote" color="textMuted">
          {t('ownCards.import.line', { lineNumber })}
        </AppText>
        {status === 'new' ? (
          <SubjectBadge subjectId={row.subjectId} />
        ) : (
          <Badge label={t(`ownCards.import.skipped.${status}`)} tone={SKIPPED_TONES[status]} />
        )}
      </View>
      {front !== '' && (
        <AppText variant="label" numberOfLines={2}>
          {front.slice(0, MAX_SIDE_LENGTH)}
        </AppText>
      )}
      {back !== '' && (
        <AppText variant="bodySmall" color="textMuted" numberOfLines={3}>
          {back.slice(0, MAX_SIDE_LENGTH)}
        </AppText>
      )}
      {problem && (
        <AppText variant="bodySmall" weight="medium" color="danger">
          {t(`ownCards.problems.${problem}`, { limit: MAX_SIDE_LENGTH })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingTop: 10, paddingBottom: 12 } });
