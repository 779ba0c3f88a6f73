import BlobUtil from 'react-native-blob-util';
import { Image } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import { JPEG_QUALITY, MAX_PHOTO_DIMENSION, type PhotoPicker } from '../media';
import { ensureDirectory, removeIfExists, toFilePath, toFileUri } from './files';
import { permissions } from './permissions';

// The system may empty the cache directory while a photo still waits in the outbox.
const PHOTO_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/unsent-photos`;

// The compressor returns its input when that is the smaller file, so the input is bounded too, and not HEIC.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  assetRepresentationMode: 'compatible',
} as const;

async function storeResizedPhoto(sourceUri: string): Promise<string> {
  const resizedUri = await Image.compress(sourceUri, {
    compressionMethod: 'manual',
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
    quality: JPEG_QUALITY,
    output: 'jpg',
  });
  const path = `${PHOTO_DIRECTORY}/${createUuid()}.jpg`;
  await ensureDirectory(PHOTO_DIRECTORY);
  await BlobUtil.fs.mv(toFilePath(resizedUri), path);
  return toFileUri(path);
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted') {
      return { status: 'denied' };
    }
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode) throw new Error(`The ${source} picker failed with errorCode ${errorCode}`);

    // Older Android pickers ignore `selectionLimit`. Resizing in sequence bounds memory use.
    const uris: string[] = [];
    for (const { uri } of assets.slice(0, maxCount)) {
      if (uri) uris.push(await storeResizedPhoto(uri));
    }
    return { status: 'picked', uris };
  },
  deletePhoto: (uri) => removeIfExists(toFilePath(uri)),
};
