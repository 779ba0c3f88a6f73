import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Queryable } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { media, type MediaRow } from '../../db/schema/media.ts';
import { ValidationError } from '../../errors.ts';
import type { MediaFile } from '../../schemas/media.ts';
import type { Actor, ServiceContext } from '../context.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits.ts';
import { getMediaPath, PHOTO_CONTENT_TYPE, serializeMedia } from './mediaFiles.ts';

const PHOTO_SOURCE_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif']);
const MAX_PHOTO_EDGE_PX = 1600;
const MAX_SOURCE_PIXEL_COUNT = 50_000_000;
const MAX_FILE_NAME_LENGTH = 120;
const UPLOAD_LIMIT: RateLimit = { name: 'photoUpload', maxCount: 120, windowSec: 60 };

interface SourceFile {
  fileName: string;
  content: Buffer;
}

type TypedFile = SourceFile & { contentType: string };

export async function uploadPhoto(
  context: ServiceContext,
  actor: Actor,
  file: SourceFile,
): Promise<MediaFile> {
  await consumeRateLimit(context.db, UPLOAD_LIMIT, actor.userId);

  const photo = await convertToPhoto(await detectContentType(file));
  if (!photo) {
    throw new ValidationError(
      'unsupported_photo',
      'Choose a JPEG, PNG, WebP or GIF photo of up to 50 megapixels.',
    );
  }
  return serializeMedia(await saveFile(context, context.db, actor.dealershipId, photo));
}

/** Stores a customer's file of any type. An image that cannot be decoded is kept as a plain download. */
export async function storeAttachment(
  context: ServiceContext,
  db: Queryable,
  dealershipId: string,
  file: SourceFile,
): Promise<MediaRow> {
  const typedFile = await detectContentType(file);
  const storedFile = PHOTO_SOURCE_TYPES.has(typedFile.contentType)
    ? ((await convertToPhoto(typedFile)) ?? { ...file, contentType: 'application/octet-stream' })
    : typedFile;
  return saveFile(context, db, dealershipId, storedFile);
}

/** Reads the type from the content, because the declared one is the sender's claim. */
async function detectContentType(file: SourceFile): Promise<TypedFile> {
  const fileType = await fileTypeFromBuffer(file.content);
  return { ...file, contentType: fileType?.mime ?? 'application/octet-stream' };
}

/** Re-encoding drops all metadata, the GPS position included. Returns null if `file` is not a readable image. */
async function convertToPhoto(file: TypedFile): Promise<TypedFile | null> {
  if (!PHOTO_SOURCE_TYPES.has(file.contentType)) return null;

  const content = await sharp(file.content, { autoOrient: true, limitInputPixels: MAX_SOURCE_PIXEL_COUNT })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => null);
  return (
    content && { fileName: `${path.parse(file.fileName).name}.jpg`, contentType: PHOTO_CONTENT_TYPE, content }
  );
}

async function saveFile(
  context: ServiceContext,
  db: Queryable,
  dealershipId: string,
  file: TypedFile,
): Promise<MediaRow> {
  const fileName = file.fileName.replace(/[\p{Cc}/\\]/gu, '_').slice(-MAX_FILE_NAME_LENGTH);
  const row = await db
    .insert(media)
    .values({
      dealershipId,
      fileName,
      contentType: file.contentType,
      sizeBytes: file.content.length,
      createdAt: context.clock.now(),
    })
    .returning()
    .then(getOnlyRow);

  const filePath = getMediaPath(context, row);
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeFile(filePath, file.content, { flush: true });
  return row;
}
