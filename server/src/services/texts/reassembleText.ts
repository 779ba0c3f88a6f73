import { and, desc, eq, gt, isNotNull, lt } from 'drizzle-orm';
import type { SmsSegment } from '../../channels/sms/smsGateway.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { acquireAdvisoryLock, getOnlyRow } from '../../db/queries.ts';
import { concatenatedTexts, type ConcatenatedTextRow } from '../../db/schema/concatenatedTexts.ts';
import { addMilliseconds, HOUR_MS } from '../../utils/durations.ts';
import { computeKeyedDigest, decryptValue, encryptValue } from '../../utils/encryption.ts';
import type { ServiceContext } from '../context.ts';
import { lockMessage } from '../delivery/sendState.ts';
import { enqueueJob, type JobPayloads } from '../jobQueue.ts';
import { updateMessage } from '../messages/appendMessage.ts';
import { maskDigits, maskSensitiveNumbers } from '../messages/maskSensitiveNumbers.ts';
import { handleTextIntent } from './handleTextIntent.ts';
import { storeInboundText } from './storeInboundText.ts';

/** After this long, a text shows with its missing segments marked. A late segment still fills its gap. */
const SEGMENT_TIMEOUT_MS = 30_000;
/** For this long, a segment with a known reference counts as late or repeated, not as part of a new text. */
const REFERENCE_LIFETIME_MS = HOUR_MS;
const MISSING_SEGMENT_MARKER = ' […] ';
/** These can be most of a card number, which cannot be recognized without the missing segment. */
const DIGITS_BESIDE_GAP = /[\d .-]{0,25}\[…\][\d .-]{0,25}/g;

interface InboundSegment extends SmsSegment {
  dealershipId: string;
  sender: string;
  body: string;
}

/** Stores one segment, and adds the text to the timeline when this one completes it. */
export async function storeSegment(
  context: ServiceContext,
  tx: Transaction,
  segment: InboundSegment,
): Promise<void> {
  await acquireAdvisoryLock(tx, `concatenatedText:${segment.dealershipId}:${segment.sender}`);
  const now = context.clock.now();
  const index = segment.sequenceNumber - 1;
  const content = await encryptValue(context.config.tokenSecret, segment.body);
  const digest = computeKeyedDigest(context.config.tokenSecret, segment.body);

  // References have 8 bits, so one sender can reuse a reference for a different text.
  const candidates = await findTextsWithReference(tx, segment, now);
  const textWithGap = candidates.find((text) => text.segments[index] === null);
  const isRepeated = candidates.some((text) => text.segments[index]?.digest === digest);
  if (isRepeated && !textWithGap) return;
  const { id, segments } = textWithGap ?? (await insertEmptyText(tx, segment, now));

  const text = await updateText(tx, id, { segments: segments.with(index, { digest, content }) });
  if (text.messageId || isComplete(text)) await publishText(context, tx, text);
}

export async function storeIncompleteText(
  context: ServiceContext,
  job: JobPayloads['storeIncompleteText'],
): Promise<void> {
  await context.db.transaction(async (tx) => {
    const [text] = await tx
      .select()
      .from(concatenatedTexts)
      .where(eq(concatenatedTexts.id, job.concatenatedTextId))
      .for('update');
    if (text && !text.messageId) await publishText(context, tx, text);
  });
}

export async function deleteExpiredSegments(db: Queryable, now: Date): Promise<void> {
  const isExpired = lt(concatenatedTexts.createdAt, addMilliseconds(now, -REFERENCE_LIFETIME_MS));
  await db.delete(concatenatedTexts).where(and(isExpired, isNotNull(concatenatedTexts.messageId)));
}

async function findTextsWithReference(
  tx: Transaction,
  segment: InboundSegment,
  now: Date,
): Promise<ConcatenatedTextRow[]> {
  const texts = await tx
    .select()
    .from(concatenatedTexts)
    .where(
      and(
        eq(concatenatedTexts.dealershipId, segment.dealershipId),
        eq(concatenatedTexts.sender, segment.sender),
        eq(concatenatedTexts.reference, segment.reference),
        gt(concatenatedTexts.createdAt, addMilliseconds(now, -REFERENCE_LIFETIME_MS)),
      ),
    )
    .orderBy(desc(concatenatedTexts.createdAt))
    .for('update');
  return texts.filter((text) => text.segments.length === segment.segmentCount);
}

async function insertEmptyText(
  tx: Transaction,
  segment: InboundSegment,
  now: Date,
): Promise<ConcatenatedTextRow> {
  const { dealershipId, sender, reference, segmentCount } = segment;
  const segments = Array.from({ length: segmentCount }, () => null);
  const text = await tx
    .insert(concatenatedTexts)
    .values({ dealershipId, sender, reference, segments, createdAt: now })
    .returning()
    .then(getOnlyRow);

  await enqueueJob(
    tx,
    'storeIncompleteText',
    { concatenatedTextId: text.id },
    { delayMs: SEGMENT_TIMEOUT_MS },
  );
  return text;
}

/** Creates the timeline message, or updates the one that showed the text while it was incomplete. */
async function publishText(
  context: ServiceContext,
  tx: Transaction,
  text: ConcatenatedTextRow,
): Promise<void> {
  const body = await joinSegments(context, text);
  if (text.messageId) {
    const { conversation } = await lockMessage(tx, text.messageId);
    const message = await updateMessage(tx, conversation, text.messageId, { body });
    await handleTextIntent(context, tx, { conversation, message });
  } else {
    const message = await storeInboundText(context, tx, {
      dealershipId: text.dealershipId,
      sender: text.sender,
      body,
    });
    await updateText(tx, text.id, { messageId: message.id });
  }

  if (isComplete(text)) {
    // The digests are enough to recognize a repeated segment, so the unmasked contents are not kept.
    await updateText(tx, text.id, {
      segments: text.segments.map((segment) => segment && { ...segment, content: '' }),
    });
  }
}

async function joinSegments({ config }: ServiceContext, text: ConcatenatedTextRow): Promise<string> {
  let body = '';
  for (const segment of text.segments) {
    if (segment) body += await decryptValue<string>(config.tokenSecret, segment.content);
    else if (!body.endsWith(MISSING_SEGMENT_MARKER)) body += MISSING_SEGMENT_MARKER;
  }
  return isComplete(text) ? body : maskSensitiveNumbers(body).replace(DIGITS_BESIDE_GAP, maskDigits);
}

function isComplete(text: ConcatenatedTextRow): boolean {
  return !text.segments.includes(null);
}

async function updateText(
  tx: Transaction,
  id: string,
  changes: Partial<ConcatenatedTextRow>,
): Promise<ConcatenatedTextRow> {
  return tx
    .update(concatenatedTexts)
    .set(changes)
    .where(eq(concatenatedTexts.id, id))
    .returning()
    .then(getOnlyRow);
}
