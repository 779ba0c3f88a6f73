import type { Attachment } from '../../channels/gateway.ts';
import type { ServiceContext } from '../context.ts';
import { listMessageMedia, readMediaContent } from '../media/mediaFiles.ts';
import { storeAttachment } from '../media/storeMedia.ts';
import { sanitizeText } from '../messages/sanitizeText.ts';

export async function readAttachments(context: ServiceContext, messageId: string): Promise<Attachment[]> {
  const files = await listMessageMedia(context.db, [messageId]);
  return Promise.all(
    files.map(async (file) => ({
      fileName: file.fileName,
      contentType: file.contentType,
      content: await readMediaContent(context, file),
    })),
  );
}

/**
 * Returns the media ids. It runs before the message's transaction so that no lock is held while images are
 * decoded; files that end up with no message expire.
 */
export async function storeAttachments(
  context: ServiceContext,
  dealershipId: string,
  attachments: Attachment[],
): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const { fileName, content } of attachments) {
    const file = await storeAttachment(context, context.db, dealershipId, {
      fileName: sanitizeText(fileName),
      content,
    });
    mediaIds.push(file.id);
  }
  return mediaIds;
}
