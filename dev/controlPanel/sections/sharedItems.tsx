import type { ReactElement } from 'react';
import type { SharedItem } from '../../standIns/shareGateway';
import type { ControlSection, ControlsProps } from '../section';

// A PDF is recorded as the HTML that the phone would print.
const FILE_FORMATS = {
  text: { extension: 'txt', mediaType: 'text/plain' },
  csv: { extension: 'csv', mediaType: 'text/plain' },
  pdf: { extension: 'html', mediaType: 'text/html' },
};

function createItemUrl({ type, content }: SharedItem): string {
  const { mediaType } = FILE_FORMATS[type];
  return URL.createObjectURL(new Blob([content], { type: `${mediaType};charset=utf-8` }));
}

function downloadItem(item: SharedItem): void {
  const link = document.createElement('a');
  link.href = createItemUrl(item);
  link.download = `${item.baseName ?? 'message'}.${FILE_FORMATS[item.type].extension}`;
  link.click();
}

function SharedItemControls({ preview }: ControlsProps): ReactElement {
  const { sharedItems } = preview.shareGateway;
  return (
    <>
      {sharedItems.length === 0 && <p>Nothing has been shared.</p>}
      {sharedItems.map((item, index) => (
        <p key={index}>
          {item.baseName === null ? item.content : `${item.baseName}.${item.type}`}
          <br />
          <button onClick={() => window.open(createItemUrl(item))}>Open</button>{' '}
          <button onClick={() => downloadItem(item)}>Download</button>
        </p>
      ))}
    </>
  );
}

export const section: ControlSection = { title: 'Share sheet', Controls: SharedItemControls };
