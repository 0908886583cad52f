import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepAppBar } from '../../components/Onboarding/StepAppBar';
import { StepLayout } from '../../components/Onboarding/StepLayout';
import { SubjectPicker } from '../../components/SubjectPicker';
import type { SubjectId } from '../../domain/catalog';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { completeOnboarding, saveOnboardingChoice } from '../../services/onboarding';
import { useAccount } from '../../store/authStore';
import { useProfile } from '../../store/learnerStore';

export function SubjectsStepScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const storedIds = useProfile().preferredSubjectIds;
  const [selectedIds, setSelectedIds] = useState(storedIds);
  const submission = useLocalMutation(async (services, subjectIds: SubjectId[]) => {
    await saveOnboardingChoice(services, 'preferredSubjectIds', subjectIds);
    if (account.status === 'signedIn') {
      await completeOnboarding(services);
    } else {
      navigation.navigate('SignInStep', { origin: 'onboarding' });
    }
  });

  return (
    <StepLayout
      header={<StepAppBar stepNumber={2} onSkip={() => submission.mutate(storedIds)} />}
      title={t('onboarding.subjects.title')}
      description={t('onboarding.subjects.description')}
      footer={
        <Button
          label={t('onboarding.subjects.continue', { count: selectedIds.length })}
          onPress={() => submission.mutate(selectedIds)}
        />
      }
    >
      <SubjectPicker selectedIds={selectedIds} onChange={setSelectedIds} />
    </StepLayout>
  );
}
