import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { emulateFontScale, FONT_SCALE_KEY } from './browser/fontScale';
import { createPreviewServices, type PreviewServices } from './browser/previewServices';

declare global {
  interface Window {
    /** Lets the control panel and the browser tests operate the stand-ins. */
    preview: PreviewServices;
  }
}

const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}
window.preview = await createPreviewServices();
window.parent.dispatchEvent(new Event('previewready'));
createRoot(document.getElementById('root')!).render(<App services={window.preview} />);
