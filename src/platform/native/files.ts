import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// iOS moves the app's container on every update, so a stored URI must not hold its absolute path.
// React Native's `Image` expands the tilde.
const IOS_DOCUMENTS_URI = '~/Documents';

export function toFilePath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, '')).replace(IOS_DOCUMENTS_URI, BlobUtil.fs.dirs.DocumentDir);
}

export function toFileUri(path: string): string {
  const documentDirectory = BlobUtil.fs.dirs.DocumentDir;
  return Platform.OS === 'ios' && path.startsWith(documentDirectory)
    ? path.replace(documentDirectory, IOS_DOCUMENTS_URI)
    : `file://${encodeURI(path)}`;
}

export async function ensureDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(path))) throw error;
  }
}

export async function removeIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}
