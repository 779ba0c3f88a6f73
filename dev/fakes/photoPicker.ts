import { JPEG_QUALITY, MAX_PHOTO_DIMENSION, type PhotoPicker } from '../../src/platform/media';
import type { Permissions } from '../../src/platform/permissions';

function selectImageFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Returns a data URL, which unlike a blob URL survives a reload in the outbox. */
async function resizePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Both the camera and the library open the browser's file chooser. */
export function createPhotoPicker(permissions: Permissions): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted') {
        return { status: 'denied' };
      }
      const files = await selectImageFiles();
      return { status: 'picked', uris: await Promise.all(files.slice(0, maxCount).map(resizePhoto)) };
    },
    deletePhoto: () => Promise.resolve(),
  };
}
