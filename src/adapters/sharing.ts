import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { fonts } from '../constants/theme';
import type { Html } from '../helpers/html';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Hands content to other apps. Closing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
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
const A4_POINTS = { width: 595, height: 842 };
const PAGE_MARGIN_POINTS = 45;

/** Android's web view finds the app's fonts only by URL; iOS resolves them by name. */
function addFontFaces(markup: string): string {
  const rules = Object.values(fonts).map(
    font => `@font-face{font-family:'${font}';src:url('file:///android_asset/fonts/${font}.ttf')}`,
  );
  return Platform.OS === 'android' ? markup.replace('<style>', `<style>${rules.join('')}`) : markup;
}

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

export function createNativeSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    shareFile: ({ fileName, mimeType, content }) =>
      shareNewFile(fileName, mimeType, path => writeFile(path, content, 'utf8')),
    sharePdf: (fileStem, document) =>
      shareNewFile(`${fileStem}.pdf`, 'application/pdf', async path => {
        const { filePath } = await generatePDF({
          html: addFontFaces(document.markup),
          baseURL: Platform.OS === 'android' ? 'file:///android_asset/' : undefined,
          ...A4_POINTS,
          padding: PAGE_MARGIN_POINTS,
          bgColor: '#ffffff',
          shouldPrintBackgrounds: true,
        });
        await moveFile(filePath, path);
      }),
    removeSharedFiles,
    copyText: text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
