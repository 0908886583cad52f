import ReactNativeBlobUtil from 'react-native-blob-util';

export const fileSystem = ReactNativeBlobUtil.fs;

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** On Android, `unlink` rejects when the file is missing. */
export async function deleteFileIfExists(path: string): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}
