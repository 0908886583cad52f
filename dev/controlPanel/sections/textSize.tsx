import type { ReactElement } from 'react';
import { FONT_SCALE_KEY } from '../../browser/fontScale';
import type { ControlSection, ControlsProps } from '../section';

function TextSizeControls({ reloadApp }: ControlsProps): ReactElement[] {
  const selectedScale = localStorage.getItem(FONT_SCALE_KEY) ?? '1';
  const selectScale = (fontScale: string): void => {
    localStorage.setItem(FONT_SCALE_KEY, fontScale);
    reloadApp();
  };
  return ['1', '1.3', '2'].map(fontScale => (
    <button
      key={fontScale}
      aria-pressed={fontScale === selectedScale}
      onClick={() => selectScale(fontScale)}
    >
      × {fontScale}
    </button>
  ));
}

export const section: ControlSection = { title: 'Text size', Controls: TextSizeControls };
