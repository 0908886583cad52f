import type { ComponentType } from 'react';
import type { PreviewServices } from '../browser/previewServices';

export interface ControlsProps {
  preview: PreviewServices;
  reloadApp: () => void;
}

/** Each file in sections/ exports one as `section`. The panel renders it again twice a second. */
export interface ControlSection {
  title: string;
  Controls: ComponentType<ControlsProps>;
}
