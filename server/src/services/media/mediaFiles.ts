import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { and, asc, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.ts';
import { media, type MediaRow } from '../../db/schema/media.ts';
import type { MessageRow } from '../../db/schema/messages.ts';
import { NotFoundError, ValidationError } from '../../errors.ts';
import type { MediaFile } from '../../schemas/media.ts';
import type { ServiceContext } from '../context.ts';

/** Every stored photo has been re-encoded to this type, and no other file has it. */
export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export function isPhoto(file: { contentType: string }): boolean {
  return file.contentType === PHOTO_CONTENT_TYPE;
}

export function serializeMedia({ id, contentType, fileName, sizeBytes }: MediaRow): MediaFile {
  return { id, url: `/media/${id}`, contentType, fileName, sizeBytes };
}

export function getMediaPath(context: ServiceContext, file: MediaRow): string {
  return path.resolve(context.config.mediaDirectory, file.dealershipId, file.id);
}

export async function readMediaContent(context: ServiceContext, file: MediaRow): Promise<Buffer> {
  return readFile(getMediaPath(context, file));
}

export async function getMediaRow(db: Queryable, dealershipId: string, mediaId: string): Promise<MediaRow> {
  const [file] = await db
    .select()
    .from(media)
    .where(and(eq(media.id, mediaId), eq(media.dealershipId, dealershipId)));
  if (!file) throw new NotFoundError('File');
  return file;
}

export async function listMessageMedia(db: Queryable, messageIds: string[]): Promise<MediaRow[]> {
  return db.select().from(media).where(inArray(media.messageId, messageIds)).orderBy(asc(media.sortIndex));
}

/** A file belongs to one message, so another customer's attachment cannot be sent by its id. */
export async function attachMedia(tx: Transaction, message: MessageRow, mediaIds: string[]): Promise<void> {
  for (const [sortIndex, mediaId] of mediaIds.entries()) {
    const { rowCount } = await tx
      .update(media)
      .set({ messageId: message.id, sortIndex })
      .where(
        and(eq(media.id, mediaId), eq(media.dealershipId, message.dealershipId), isNull(media.messageId)),
      );
    if (!rowCount)
      throw new ValidationError('unknown_media', 'A photo is no longer available. Attach it again.');
  }
}

/** Removes the content of `files`. Call it after the transaction that deleted their rows has committed. */
export async function removeMediaContent(context: ServiceContext, files: MediaRow[]): Promise<void> {
  await Promise.all(files.map((file) => rm(getMediaPath(context, file), { force: true })));
}

export async function deleteUnattachedMedia(context: ServiceContext, uploadedBefore: Date): Promise<void> {
  const files = await context.db
    .delete(media)
    .where(and(isNull(media.messageId), lt(media.createdAt, uploadedBefore)))
    .returning();
  await removeMediaContent(context, files);
}
