import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '../../domain/cardReport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { submitCardReport } from '../../services/cardReports';
import { layout } from '../../theme/layout';
import { ChoiceChip } from '../ChoiceChip';
import { TextEntryForm, type SheetFormProps } from './TextEntryForm';

export function ReportForm({
  cardId,
  ...formProps
}: SheetFormProps & { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [reason, setReason] = useState<ReportReason>('wrong_answer');
  return (
    <TextEntryForm
      {...formProps}
      label={t('cardActions.report.commentLabel')}
      initialText=""
      maxLength={MAX_REPORT_COMMENT_LENGTH}
      submitLabel={t('cardActions.report.send')}
      doneMessage={t(isOnline ? 'cardActions.report.sent' : 'cardActions.report.queued')}
      saveText={(services, comment) =>
        submitCardReport(services, { cardId, reason, comment, language })
      }
    >
      <View role="radiogroup" aria-label={t('cardActions.report.reasonLabel')} style={layout.grid}>
        {REPORT_REASONS.map(option => (
          <View key={option} style={layout.gridCell}>
            <ChoiceChip
              role="radio"
              label={t(`cardActions.report.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          </View>
        ))}
      </View>
    </TextEntryForm>
  );
}
