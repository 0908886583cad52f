import type { ReactElement } from 'react';
import { PermissionButtons } from '../PermissionButtons';
import type { ControlSection, ControlsProps } from '../section';

function CameraControls({ preview: { photoGateway, lifecycle } }: ControlsProps): ReactElement {
  return (
    <PermissionButtons
      selectedStatus={photoGateway.cameraPermission}
      onChange={status => {
        photoGateway.cameraPermission = status;
        lifecycle.reenterForeground();
      }}
    />
  );
}

export const section: ControlSection = { title: 'Camera permission', Controls: CameraControls };
