import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OnboardingStep } from '../../components/Onboarding/OnboardingStep';
import { SubjectPicker } from '../../components/SubjectPicker';
import type { SubjectId } from '../../domain/catalog';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { completeOnboarding } from '../../services/onboarding';
import { updateProfile } from '../../services/profile';
import { useProfile } from '../../store/learnerStore';

export function SubjectsStepScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(useProfile().preferredSubjectIds);
  const submission = useLocalMutation(async (services, preferredSubjectIds: SubjectId[]) => {
    await updateProfile(services, { preferredSubjectIds });
    await completeOnboarding(services);
  });

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('onboarding.subjects.title')}
      description={t('onboarding.subjects.description')}
      onSkip={() => submission.mutate([])}
      footer={
        <Button
          label={t('onboarding.subjects.continue', { count: selectedIds.length })}
          onPress={() => submission.mutate(selectedIds)}
        />
      }
    >
      <SubjectPicker selectedIds={selectedIds} onChange={setSelectedIds} />
    </OnboardingStep>
  );
}
