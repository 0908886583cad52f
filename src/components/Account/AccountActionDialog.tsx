import { noop } from 'es-toolkit/function';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/errorDescriptions';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorMessage } from '../ErrorMessage';

interface AccountActionDialogProps extends ComponentProps<typeof ConfirmDialog> {
  mutation: { isPending: boolean; error: Error | null };
}

/** Shows the progress and the failure of `mutation`, which cannot be cancelled once it runs. */
export function AccountActionDialog({
  mutation: { isPending, error },
  confirm,
  onCancel,
  children,
  ...dialogProps
}: AccountActionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      confirm={{ ...confirm, isPending }}
      onCancel={isPending ? noop : onCancel}
      {...dialogProps}
    >
      {children}
      {error && <ErrorMessage message={describeError(t, error)} />}
    </ConfirmDialog>
  );
}
