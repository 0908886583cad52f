import { useState, type ReactElement } from 'react';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '../../domain/cardReport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { submitCardReport } from '../../services/cardReports';
import { ChipGrid } from '../ChipGrid';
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
      <ChipGrid
        label={t('cardActions.report.reasonLabel')}
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`cardActions.report.reasons.${value}`),
        }))}
        selectedValue={reason}
        onChange={setReason}
      />
    </TextEntryForm>
  );
}
