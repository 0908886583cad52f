import type { ReactElement } from 'react';
import { NICKNAME_LENGTH } from '../../domain/displayName';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProfile } from '../../services/profile';
import { useProfile } from '../../store/learnerStore';
import { AppText } from '../AppText';
import { NameForm } from '../NameForm';

interface NicknameFormProps {
  submitLabel: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function NicknameForm({ onSaved, ...formProps }: NicknameFormProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const profileUpdate = useLocalMutation(updateProfile);
  return (
    <>
      <AppText color="textMuted">{t('settings.profile.nicknameDescription')}</AppText>
      <NameForm
        label={t('settings.profile.nickname')}
        initialName={profile.nickname ?? ''}
        lengthRange={NICKNAME_LENGTH}
        isPending={profileUpdate.isPending}
        errorMessage={profileUpdate.isError ? t('common.actionFailed') : null}
        onSubmit={nickname => profileUpdate.mutate({ nickname }, { onSuccess: onSaved })}
        {...formProps}
      />
    </>
  );
}
