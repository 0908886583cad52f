import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { emulateFontScale, FONT_SCALE_KEY } from './browser/fontScale';
import type { PersistentConnection } from './browser/persistentConnection';
import { createPreviewServices, type PreviewServices } from './browser/previewServices';

declare global {
  interface Window {
    /** Lets the control panel and the browser tests operate the stand-ins. */
    preview: PreviewServices;
  }
}

export function startPreview(sqlConnection: PersistentConnection): void {
  // A phone detaches inactive tabs by default, and a browser only when asked.
  enableScreens();

  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  window.preview = createPreviewServices(sqlConnection);
  window.parent.dispatchEvent(new Event('previewready'));
  createRoot(document.getElementById('root')!).render(<App services={window.preview} />);
}
