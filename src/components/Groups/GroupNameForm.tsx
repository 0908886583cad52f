import type { ReactElement } from 'react';
import { GROUP_NAME_LENGTH } from '../../domain/displayName';
import { useGroupMutation } from '../../hooks/queries/useGroupMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import type { Group } from '../../services/groups';
import type { Services } from '../../services/services';
import { NameForm } from '../NameForm';

export interface GroupFormProps {
  onDirtyChange: (isDirty: boolean) => void;
  onSuccess: (group: Group) => void;
}

interface GroupNameFormProps extends GroupFormProps {
  initialName?: string;
  submitLabel: string;
  saveName: (services: Services, name: string) => Promise<Group>;
}

export function GroupNameForm({
  saveName,
  onSuccess,
  ...formProps
}: GroupNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useGroupMutation(saveName);
  return (
    <NameForm
      label={t('groups.name')}
      lengthRange={GROUP_NAME_LENGTH}
      isPending={isPending}
      errorMessage={error && describeError(t, error)}
      onSubmit={name => mutate(name, { onSuccess })}
      {...formProps}
    />
  );
}
