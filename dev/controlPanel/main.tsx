import { useEffect, useReducer, useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewServices } from '../browser/previewServices';
import type { ControlSection } from './section';
import './controlPanel.css';

const POLL_INTERVAL_MS = 500;

const sections = Object.values(
  import.meta.glob<ControlSection>('./sections/*.tsx', { eager: true, import: 'section' }),
);

function ControlPanel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewServices>();
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  const reloadApp = (): void => frameRef.current?.contentWindow?.location.reload();

  useEffect(() => {
    window.addEventListener('previewready', () =>
      setPreview(frameRef.current?.contentWindow?.preview),
    );
    const intervalId = setInterval(refreshPanel, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="workspace">
      <iframe ref={frameRef} title="Chalkdeck" src="./" />
      <aside onClick={refreshPanel} onChange={refreshPanel}>
        <h1>Control panel</h1>
        <div className="sections">
          {preview &&
            sections.map(({ title, Controls }) => (
              <section key={title}>
                <h2>{title}</h2>
                <Controls preview={preview} reloadApp={reloadApp} />
              </section>
            ))}
        </div>
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<ControlPanel />);
