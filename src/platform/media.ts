export const MAX_PHOTO_DIMENSION = 1600;
export const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoPicker {
  /**
   * Returns JPEG copies of at most MAX_PHOTO_DIMENSION pixels, which stay on the device until
   * `deletePhoto`. Cancelling gives an empty `uris`.
   */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoPickerResult>;
  deletePhoto: (uri: string) => Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  photoUri: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Moves files between the device and the server without passing their bytes through JavaScript. */
export interface MediaTransfer {
  uploadPhoto: (request: UploadRequest) => Promise<TransferResponse>;
  /** Stores the response under `fileName` in the media cache if its status is 200. */
  downloadFile: (request: TransferRequest, fileName: string) => Promise<TransferResponse>;
  /** Returns the local URI of a downloaded file, or null. */
  findCachedFile: (fileName: string) => Promise<string | null>;
  /** Opens a downloaded file in the system's viewer. */
  openFile: (uri: string, contentType: string) => Promise<void>;
  clearCache: () => Promise<void>;
}
