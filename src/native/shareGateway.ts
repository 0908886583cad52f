import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { ShareGateway } from '../types/shareGateway';
import { convertPathToUri, deleteFileIfExists, fileSystem } from './files';

// The cache is the only private directory that the library's Android FileProvider exposes.
const SHARE_DIRECTORY = `${fileSystem.dirs.CacheDir}/exports`;
const A4_SIZE_POINTS = { width: 595, height: 842 };
const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

async function shareFile(
  fileName: string,
  mimeType: string,
  createFile: (path: string) => Promise<unknown>,
): Promise<void> {
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  if (!(await fileSystem.exists(SHARE_DIRECTORY))) {
    await fileSystem.mkdir(SHARE_DIRECTORY);
  }
  await deleteFileIfExists(path);
  await createFile(path);
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
}

/** iOS drops a leading byte order mark from a string argument, and Excel needs it for Korean. */
async function writeTextFile(path: string, content: string): Promise<void> {
  if (content.startsWith(BYTE_ORDER_MARK)) {
    await fileSystem.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await fileSystem.appendFile(path, content.slice(BYTE_ORDER_MARK.length), 'utf8');
  } else {
    await fileSystem.writeFile(path, content, 'utf8');
  }
}

async function writePdfFile(path: string, html: string): Promise<void> {
  // Android appends random digits to the fileName option, so the result is moved instead.
  const { filePath } = await generatePDF({
    html,
    ...A4_SIZE_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  await fileSystem.mv(filePath, path);
}

export const shareGateway: ShareGateway = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  shareCsv: (baseName, content) =>
    shareFile(`${baseName}.csv`, 'text/csv', path => writeTextFile(path, content)),
  sharePdf: (baseName, html) =>
    shareFile(`${baseName}.pdf`, 'application/pdf', path => writePdfFile(path, html)),
  deleteSharedFiles: () => deleteFileIfExists(SHARE_DIRECTORY),
};
