import type { Sharing, TextFile } from '../../src/adapters/sharing';
import { device, type SharedItem } from '../preview/device';

function downloadFile(fileName: string, mimeType: string, content: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
}

function recordItem(item: SharedItem): void {
  device.sharedItems.push(item);
  console.info('Shared', item);
}

async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  recordItem({ kind: 'file', fileName, content });
  downloadFile(fileName, mimeType, content);
}

/** Logs what the phone would share, and downloads files. A PDF downloads as its HTML. */
export function createPreviewSharing(): Sharing {
  return {
    shareText: async content => recordItem({ kind: 'text', content }),
    shareFile,
    async shareStreamedFile({ writeContent, ...file }) {
      const parts: string[] = [];
      await writeContent(async text => void parts.push(text));
      await shareFile({ ...file, content: parts.join('') });
    },
    async sharePdf(fileStem, { markup }) {
      recordItem({ kind: 'pdf', fileName: `${fileStem}.pdf`, content: markup });
      downloadFile(`${fileStem}.html`, 'text/html', markup);
    },
    removeSharedFiles: async () => undefined,
    copyText: content => recordItem({ kind: 'clipboard', content }),
    openUrl: async content => recordItem({ kind: 'url', content }),
    openSystemSettings: async () => recordItem({ kind: 'url', content: 'app-settings:' }),
  };
}
