import axios from 'axios';
import type { MediaTransfer } from '../../src/platform/media';

/** Keeps downloads as blob URLs until the page reloads. */
export function createMediaTransfer(): MediaTransfer {
  const blobUrlsByFileName = new Map<string, string>();

  return {
    async uploadPhoto({ url, headers, photoUri, onProgress }) {
      const form = new FormData();
      form.set('file', await (await fetch(photoUri)).blob(), 'photo.jpg');
      const response = await axios.post<string>(url, form, {
        headers,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { status: response.status, body: response.data };
    },
    async downloadFile({ url, headers }, fileName) {
      const response = await fetch(url, { headers });
      if (!response.ok) return { status: response.status, body: await response.text() };
      blobUrlsByFileName.set(fileName, URL.createObjectURL(await response.blob()));
      return { status: response.status, body: '' };
    },
    findCachedFile: (fileName) => Promise.resolve(blobUrlsByFileName.get(fileName) ?? null),
    openFile(uri) {
      // Saved instead of opened: a blob URL would run an HTML attachment with the preview's origin.
      Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
      return Promise.resolve();
    },
    clearCache: () => Promise.resolve(blobUrlsByFileName.clear()),
  };
}
