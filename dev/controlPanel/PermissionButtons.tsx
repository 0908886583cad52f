import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../src/types/device';

const STATUS_LABELS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
] as const;

interface PermissionButtonsProps {
  selectedStatus: PermissionStatus;
  onChange: (status: PermissionStatus) => void;
}

export function PermissionButtons({
  selectedStatus,
  onChange,
}: PermissionButtonsProps): ReactElement[] {
  return STATUS_LABELS.map(([status, label]) => (
    <button key={status} aria-pressed={status === selectedStatus} onClick={() => onChange(status)}>
      {label}
    </button>
  ));
}
