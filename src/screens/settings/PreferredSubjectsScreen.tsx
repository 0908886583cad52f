import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SubjectPicker } from '../../components/SubjectPicker';
import { useProfileSubmission } from '../../hooks/useProfileSubmission';
import { useTranslation } from '../../hooks/useTranslation';
import { useProfile } from '../../store/learnerStore';

export function PreferredSubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(useProfile().preferredSubjectIds);
  const submitProfile = useProfileSubmission();
  return (
    <ScreenContainer
      header={<AppBar title={t('settings.study.subjects')} />}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => submitProfile({ preferredSubjectIds: selectedIds })}
        />
      }
    >
      <ScreenScroll>
        <AppText color="textMuted">{t('onboarding.subjects.description')}</AppText>
        <SubjectPicker selectedIds={selectedIds} onChange={setSelectedIds} />
      </ScreenScroll>
    </ScreenContainer>
  );
}
