import type { ShareGateway } from '../../src/types/shareGateway';

export interface SharedItem {
  type: 'text' | 'csv' | 'pdf';
  baseName: string | null;
  /** For a PDF, the HTML that the phone would print. */
  content: string;
}

export interface FakeShareGateway extends ShareGateway {
  sharedItems: SharedItem[];
}

export function createFakeShareGateway(): FakeShareGateway {
  const sharedItems: SharedItem[] = [];
  const recordItem = async (item: SharedItem): Promise<void> => {
    sharedItems.push(item);
  };
  return {
    sharedItems,
    shareText: content => recordItem({ type: 'text', baseName: null, content }),
    shareCsv: (baseName, content) => recordItem({ type: 'csv', baseName, content }),
    sharePdf: (baseName, content) => recordItem({ type: 'pdf', baseName, content }),
    async deleteSharedFiles() {
      sharedItems.splice(0);
    },
  };
}
