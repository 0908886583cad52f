import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { createGroup, type Group } from '../../services/groups';
import { useProfile } from '../../store/learnerStore';
import { FormSheet } from '../FormSheet';
import { NicknameForm } from '../Settings/NicknameForm';
import { GroupNameForm } from './GroupNameForm';
import { JoinForm } from './JoinForm';

export type AddGroupMethod = 'create' | 'join';

interface AddGroupSheetProps {
  method: AddGroupMethod;
  onClose: () => void;
}

/** Asks for a nickname first if the profile has none. */
export function AddGroupSheet({ method, onClose }: AddGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname } = useProfile();
  const [step, setStep] = useState<AddGroupMethod | 'nickname'>(nickname ? method : 'nickname');
  const [isDirty, setIsDirty] = useState(false);
  const finishNicknameStep = (): void => {
    setIsDirty(false);
    setStep(method);
  };
  const openGroup = (group: Group): void => {
    onClose();
    navigation.navigate('GroupRanking', { groupId: group.id });
  };
  return (
    <FormSheet
      title={t(step === 'nickname' ? 'settings.profile.nicknameTitle' : `groups.${step}.title`)}
      isDirty={isDirty}
      onClose={onClose}
    >
      {step === 'nickname' && (
        <NicknameForm
          submitLabel={t('common.continue')}
          onDirtyChange={setIsDirty}
          onSaved={finishNicknameStep}
        />
      )}
      {step === 'create' && (
        <GroupNameForm
          submitLabel={t('groups.create.submit')}
          saveName={createGroup}
          onDirtyChange={setIsDirty}
          onSuccess={openGroup}
        />
      )}
      {step === 'join' && <JoinForm onDirtyChange={setIsDirty} onSuccess={openGroup} />}
    </FormSheet>
  );
}
