import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ExamDatePicker } from '../../components/ExamDatePicker';
import { StepAppBar } from '../../components/Onboarding/StepAppBar';
import { StepLayout } from '../../components/Onboarding/StepLayout';
import type { LocalDate } from '../../domain/calendar';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { saveOnboardingChoice } from '../../services/onboarding';
import { useProfile } from '../../store/learnerStore';

export function ExamDateStepScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedDate = useProfile().examDate;
  const [selectedDate, setSelectedDate] = useState(storedDate);
  const { mutate: submitExamDate } = useLocalMutation(
    async (services, examDate: LocalDate | null) => {
      await saveOnboardingChoice(services, 'examDate', examDate);
      navigation.navigate('SubjectsStep');
    },
  );

  return (
    <StepLayout
      header={<StepAppBar stepNumber={1} onSkip={() => submitExamDate(storedDate)} />}
      title={t('onboarding.examDate.title')}
      description={t('onboarding.examDate.description')}
      footer={<Button label={t('common.continue')} onPress={() => submitExamDate(selectedDate)} />}
    >
      <ExamDatePicker examDate={selectedDate} onChange={setSelectedDate} />
    </StepLayout>
  );
}
