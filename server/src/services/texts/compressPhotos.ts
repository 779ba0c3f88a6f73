import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { DeliveryError, type Attachment } from '../../channels/gateway.ts';

/** Tried in order until a photo fits. Quality drops first, because a phone screen shows that least. */
const COMPRESSION_STEPS = [
  { maxEdgePx: 1600, quality: 70 },
  { maxEdgePx: 1280, quality: 65 },
  { maxEdgePx: 1024, quality: 60 },
  { maxEdgePx: 800, quality: 55 },
  { maxEdgePx: 640, quality: 50 },
  { maxEdgePx: 320, quality: 40 },
];

/** Returns `photos`, in order, at no more than `maxTotalBytes` together. A photo that fits its share is unchanged. */
export async function compressPhotos(photos: Attachment[], maxTotalBytes: number): Promise<Attachment[]> {
  const contentByPhoto = new Map<Attachment, Buffer>();
  // Smallest first, so that the bytes that a small photo leaves unused go to the larger ones.
  for (const photo of photos.toSorted((first, second) => first.content.length - second.content.length)) {
    const remainingBytes = maxTotalBytes - sumBy([...contentByPhoto.values()], (content) => content.length);
    const maxBytes = Math.floor(remainingBytes / (photos.length - contentByPhoto.size));
    contentByPhoto.set(photo, await compressJpeg(photo.content, maxBytes));
  }
  return photos.map((photo) => ({ ...photo, content: contentByPhoto.get(photo) ?? photo.content }));
}

async function compressJpeg(source: Buffer, maxBytes: number): Promise<Buffer> {
  if (source.length <= maxBytes) return source;
  for (const { maxEdgePx, quality } of COMPRESSION_STEPS) {
    const content = await sharp(source)
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer();
    if (content.length <= maxBytes) return content;
  }
  throw new DeliveryError(
    'too_large',
    `A photo of ${source.length} bytes does not compress to ${maxBytes} bytes`,
  );
}
