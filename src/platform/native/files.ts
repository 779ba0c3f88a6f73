import BlobUtil from 'react-native-blob-util';

export function toFilePath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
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
