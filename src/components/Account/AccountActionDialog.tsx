import { noop } from 'es-toolkit/function';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { MOTION } from '../../theme/tokens';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorMessage } from '../ErrorMessage';

interface AccountActionDialogProps extends ComponentProps<typeof ConfirmDialog> {
  mutation: { isPending: boolean; error: Error | null };
}

/** False just after `label` appears, so that the second half of a double tap cannot confirm it. */
function useIsActionReady(label: string): boolean {
  const [readyLabel, setReadyLabel] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setReadyLabel(label), MOTION.modalDurationMs);
    return () => clearTimeout(timeoutId);
  }, [label]);
  return readyLabel === label;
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
  const isReady = useIsActionReady(confirm.label);
  return (
    <ConfirmDialog
      confirm={{ ...confirm, isPending, style: !isReady && styles.inert }}
      onCancel={isPending ? noop : onCancel}
      {...dialogProps}
    >
      {children}
      {error && <ErrorMessage message={describeError(t, error)} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
