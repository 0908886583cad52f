import { useState, type ReactElement } from 'react';
import { useGroupMutation } from '../../hooks/queries/useGroupMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { joinGroup } from '../../services/groups';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CODE_LENGTH, CodeField } from '../CodeField';
import type { GroupFormProps } from './GroupNameForm';

export function JoinForm({ onDirtyChange, onSuccess }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const [inviteCode, setInviteCode] = useState('');
  const { mutate, isPending, error, variables: submittedCode } = useGroupMutation(joinGroup);
  const isComplete = inviteCode.length === CODE_LENGTH;
  const changeCode = (code: string): void => {
    setInviteCode(code);
    onDirtyChange(code !== '');
  };
  const submitCode = (): void => {
    if (isComplete && !isPending) {
      mutate(inviteCode, { onSuccess });
    }
  };
  return (
    <>
      <AppText color="textMuted">{t('groups.join.description')}</AppText>
      <CodeField
        type="alphanumeric"
        label={t('groups.invite.title')}
        errorMessage={error && submittedCode === inviteCode ? describeError(t, error) : null}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      <Button
        label={t('groups.join.submit')}
        isDisabled={!isComplete}
        isPending={isPending}
        onPress={submitCode}
      />
    </>
  );
}
