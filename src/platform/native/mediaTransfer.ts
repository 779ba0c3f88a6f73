import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { MediaTransfer } from '../media';
import { ensureDirectory, removeIfExists, toFilePath, toFileUri } from './files';

const MEDIA_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/media`;
const TRANSFER_TIMEOUT_MS = 60_000;

export const mediaTransfer: MediaTransfer = {
  async uploadPhoto({ url, headers, photoUri, onProgress }) {
    const filePart = {
      name: 'file',
      filename: 'photo.jpg',
      type: 'image/jpeg',
      data: BlobUtil.wrap(toFilePath(photoUri)),
    };
    const response = await BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS })
      .fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, [filePart])
      .uploadProgress({ interval: 100 }, (sentBytes, totalBytes) => onProgress(sentBytes / totalBytes));
    return { status: response.info().status, body: String(await response.text()) };
  },

  async downloadFile({ url, headers }, fileName) {
    await ensureDirectory(MEDIA_DIRECTORY);
    // The file gets its final name only when complete, so the cache holds no partial or error response.
    const temporaryPath = `${MEDIA_DIRECTORY}/${createUuid()}.tmp`;
    try {
      const response = await BlobUtil.config({ path: temporaryPath, timeout: TRANSFER_TIMEOUT_MS }).fetch(
        'GET',
        url,
        headers,
      );
      const { status } = response.info();
      if (status !== 200) return { status, body: String(await response.text()) };
      const path = `${MEDIA_DIRECTORY}/${fileName}`;
      if (!(await BlobUtil.fs.exists(path))) await BlobUtil.fs.mv(temporaryPath, path);
      return { status, body: '' };
    } finally {
      await removeIfExists(temporaryPath);
    }
  },

  async findCachedFile(fileName) {
    const path = `${MEDIA_DIRECTORY}/${fileName}`;
    return (await BlobUtil.fs.exists(path)) ? toFileUri(path) : null;
  },

  async openFile(uri, contentType) {
    if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(toFilePath(uri));
    else await BlobUtil.android.actionViewIntent(toFilePath(uri), contentType);
  },

  clearCache: () => removeIfExists(MEDIA_DIRECTORY),
};
