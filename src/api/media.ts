import type { PlatformServices } from '../platform';
import type { TransferResponse } from '../platform/media';
import { parseJson } from '../utils/json';
import type { MediaFile } from './generated';
import { zMediaFile } from './generated/zod.gen';
import { NoContentSchema, type HttpClient, type RawResponse } from './httpClient';

const MAX_FILE_NAME_LENGTH = 80;

function parseResponse({ status, body }: TransferResponse): RawResponse {
  return { status, data: parseJson(body) };
}

export function uploadPhoto(
  http: HttpClient,
  { serverUrl, mediaTransfer }: PlatformServices,
  photoUri: string,
  onProgress: (fraction: number) => void,
): Promise<MediaFile> {
  const request = { url: `${serverUrl}/media`, photoUri, onProgress };
  return http.send(
    (headers) => mediaTransfer.uploadPhoto({ ...request, headers }).then(parseResponse),
    zMediaFile,
  );
}

/** Returns the local URI of a photo or attachment, downloading it unless it is cached. */
export async function downloadMedia(
  http: HttpClient,
  { serverUrl, mediaTransfer }: PlatformServices,
  file: Pick<MediaFile, 'url' | 'fileName'>,
): Promise<string> {
  // The sender chose `fileName`, so it must not form a path. Its extension selects the viewer on iOS.
  const cacheName = `${file.url}-${file.fileName.slice(-MAX_FILE_NAME_LENGTH)}`.replace(/[^\w.-]/g, '_');
  const cachedUri = await mediaTransfer.findCachedFile(cacheName);
  if (cachedUri) return cachedUri;

  const url = serverUrl + file.url;
  await http.send(
    (headers) => mediaTransfer.downloadFile({ url, headers }, cacheName).then(parseResponse),
    NoContentSchema,
  );
  const uri = await mediaTransfer.findCachedFile(cacheName);
  if (!uri) throw new Error(`${file.url} is missing from the media cache after its download`);
  return uri;
}
