import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreviewServices, type PreviewServices } from './browser/previewServices';

declare global {
  interface Window {
    /** Lets the control panel and the browser tests operate the stand-ins. */
    preview: PreviewServices;
  }
}

window.preview = await createPreviewServices();
window.parent.dispatchEvent(new Event('previewready'));
createRoot(document.getElementById('root')!).render(<App services={window.preview} />);
