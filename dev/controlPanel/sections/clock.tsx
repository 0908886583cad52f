import type { ReactElement } from 'react';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/calendar';
import type { ControlSection, ControlsProps } from '../section';

const DURATIONS_MS = {
  '+1 hour': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+3 days': 3 * MS_PER_DAY,
  '+1 week': 7 * MS_PER_DAY,
};

function ClockControls({ preview: { clock, lifecycle } }: ControlsProps): ReactElement {
  const setTime = (epochMs: number): void => {
    clock.setTime(new Date(epochMs).toISOString());
    lifecycle.reenterForeground();
  };
  return (
    <>
      <p>
        {new Date(clock.getEpochMs()).toLocaleString('en', {
          dateStyle: 'full',
          timeStyle: 'short',
        })}
      </p>
      {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => setTime(clock.getEpochMs() + durationMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => setTime(Date.now())}>Real time</button>
    </>
  );
}

export const section: ControlSection = { title: 'Clock', Controls: ClockControls };
