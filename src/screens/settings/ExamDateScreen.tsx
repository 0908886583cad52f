import { useState, type ReactElement } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { ExamDatePicker } from '../../components/ExamDatePicker';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { useProfileSubmission } from '../../hooks/useProfileSubmission';
import { useTranslation } from '../../hooks/useTranslation';
import { useProfile, useToday } from '../../store/learnerStore';

export function ExamDateScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate } = useProfile();
  const [selectedDate, setSelectedDate] = useState(examDate);
  const submitProfile = useProfileSubmission();
  const removeAction = {
    label: t('settings.study.removeExamDate'),
    onPress: () => submitProfile({ examDate: null }),
  };

  return (
    <ScreenContainer
      header={<AppBar title={t('settings.study.examDate')} />}
      footer={
        <ButtonRow
          secondary={examDate === null ? null : removeAction}
          primary={{
            label: t('common.save'),
            isDisabled: selectedDate === null || selectedDate < today,
            onPress: () => submitProfile({ examDate: selectedDate }),
          }}
        />
      }
    >
      <ScreenScroll>
        <ExamDatePicker examDate={selectedDate} onChange={setSelectedDate} />
      </ScreenScroll>
    </ScreenContainer>
  );
}
