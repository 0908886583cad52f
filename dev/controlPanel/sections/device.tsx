import type { ReactElement } from 'react';
import type { ControlSection, ControlsProps } from '../section';

function DeviceControls({ preview, reloadApp }: ControlsProps): ReactElement {
  const { network, lifecycle } = preview;
  return (
    <>
      <button
        aria-pressed={!network.isOnline()}
        onClick={() => network.setOnline(!network.isOnline())}
      >
        Offline
      </button>
      <button
        aria-pressed={!lifecycle.isForeground()}
        onClick={() => lifecycle.setForeground(!lifecycle.isForeground())}
      >
        In background
      </button>
      <button onClick={reloadApp}>Relaunch</button>
      <button onClick={() => preview.resetDevice().then(reloadApp)}>Reset</button>
    </>
  );
}

export const section: ControlSection = { title: 'Device', Controls: DeviceControls };
