import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Html } from '../helpers/html';
import { renderPdf } from './pdfRenderer';
import { encodeTextAsBase64 } from './textEncoding';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export type AppendText = (text: string) => Promise<void>;

export interface StreamedFile extends Omit<TextFile, 'content'> {
  writeContent(appendText: AppendText): Promise<void>;
}

/** Hands content to other apps. Closing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** For a file too large to hold in memory. Nothing is shared if `writeContent` rejects. */
  shareStreamedFile(file: StreamedFile): Promise<void>;
  /** Renders `document` to an A4 PDF on the phone and shares it as `<fileStem>.pdf`. */
  sharePdf(fileStem: string, document: Html): Promise<void>;
  /** Deletes the files that earlier shares left for the receiving app to read. */
  removeSharedFiles(): Promise<void>;
  copyText(text: string): void;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function removeSharedFiles(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

async function shareNewFile(
  fileName: string,
  mimeType: string,
  createFile: (path: string) => Promise<void>,
): Promise<void> {
  await removeSharedFiles();
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await createFile(path);
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}

function shareStreamedFile({ fileName, mimeType, writeContent }: StreamedFile): Promise<void> {
  return shareNewFile(fileName, mimeType, async path => {
    await writeFile(path, '');
    await writeContent(text => appendFile(path, encodeTextAsBase64(text), 'base64'));
  });
}

export function createNativeSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    shareFile: ({ content, ...file }) =>
      shareStreamedFile({ ...file, writeContent: appendText => appendText(content) }),
    shareStreamedFile,
    sharePdf: (fileStem, document) =>
      shareNewFile(`${fileStem}.pdf`, 'application/pdf', async path =>
        moveFile(await renderPdf(document), path),
      ),
    removeSharedFiles,
    copyText: text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
