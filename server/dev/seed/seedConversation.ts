import { eq } from 'drizzle-orm';
import type { Transaction } from '../../src/db/database.ts';
import type { AppointmentRow } from '../../src/db/schema/appointments.ts';
import { unreadCounts, type ConversationRow } from '../../src/db/schema/conversations.ts';
import type { CustomerRow } from '../../src/db/schema/customers.ts';
import {
  insertConversation,
  lockConversation,
  updateConversation,
} from '../../src/services/conversations/conversationRecords.ts';
import { toInstant } from '../../src/services/dealerships/businessHours.ts';
import { storeAttachment } from '../../src/services/media/storeMedia.ts';
import { appendCustomerMessage } from '../../src/services/messages/appendCustomerMessage.ts';
import { appendMessage } from '../../src/services/messages/appendMessage.ts';
import { AFTER_STAFF_REPLY, getReplyDelaySec } from '../../src/services/messages/sendStaffMessage.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/durations.ts';
import { renderSampleFile } from './sampleFiles.ts';
import { seedCall } from './seedCall.ts';
import type { SampleConversation, SampleMessage, SampleTime, SeedContext } from './types.ts';

export async function seedConversation(
  context: SeedContext,
  tx: Transaction,
  customer: CustomerRow,
  sample: SampleConversation,
  appointment: AppointmentRow | undefined,
): Promise<void> {
  let conversation = await insertConversation(tx, {
    dealershipId: customer.dealershipId,
    customerId: customer.id,
    channel: sample.channel === 'phone' ? 'sms' : sample.channel,
    ...(sample.channel === 'email' ? { email: customer.emails[0] } : { phone: customer.phones[0] }),
    subject: sample.subject,
    assigneeId: sample.assignee && context.staff[sample.assignee].id,
    lastActivityAt: context.clock.now(),
  });

  const language = customer.preferredLanguage ?? 'en';
  const weekday = appointment?.start.toLocaleDateString(language, {
    weekday: 'long',
    timeZone: context.dealership.timezone,
  });
  const fillWeekday = (text: string): string => text.replaceAll('{weekday}', weekday ?? '');

  let createdAt = context.clock.now();
  for (const entry of sample.timeline) {
    conversation = await lockConversation(tx, conversation.dealershipId, conversation.id);
    createdAt = resolveTime(context, entry.at);
    if ('body' in entry) {
      if (entry.author && !entry.isNote) await clearUnreadCounts(tx, conversation);
      await seedMessage(context, tx, conversation, { ...entry, body: fillWeekday(entry.body) }, createdAt);
    } else {
      const call = {
        ...entry,
        summary: entry.summary && fillWeekday(entry.summary),
        transcript: entry.transcript?.map(fillWeekday),
      };
      await seedCall(context, tx, conversation, call, { startedAt: createdAt, language, appointment });
    }
  }

  if (!sample.isUnread) await clearUnreadCounts(tx, conversation);
  if (sample.needsAttention) await updateConversation(tx, conversation, { attentionSince: createdAt });
  if (sample.isClosed) await updateConversation(tx, conversation, { status: 'closed', attentionSince: null });
}

async function seedMessage(
  context: SeedContext,
  tx: Transaction,
  conversation: ConversationRow,
  sample: SampleMessage,
  createdAt: Date,
): Promise<void> {
  const mediaIds = [];
  for (const fileName of sample.files ?? []) {
    const file = await storeAttachment(context, tx, conversation.dealershipId, {
      fileName,
      content: await renderSampleFile(fileName),
    });
    mediaIds.push(file.id);
  }

  const kind = ({ call: 'text', sms: 'text', email: 'email', webchat: 'chat' } as const)[
    conversation.channel
  ];
  const emailDetails = conversation.subject
    ? { subject: conversation.subject, quotedText: sample.quotedText ?? null }
    : null;
  const message = { kind, body: sample.body, mediaIds, emailDetails, createdAt };

  if (!sample.author) {
    await appendCustomerMessage(tx, conversation, message);
  } else if (sample.author === 'ai') {
    await appendMessage(
      tx,
      conversation,
      { ...message, direction: 'out', authorType: 'ai' },
      { isActivity: false },
    );
  } else {
    const staffMessage = {
      ...message,
      direction: 'out',
      authorType: 'staff',
      authorId: context.staff[sample.author].id,
    } as const;
    await (sample.isNote
      ? appendMessage(tx, conversation, { ...staffMessage, kind: 'note' }, { isActivity: false })
      : appendMessage(
          tx,
          conversation,
          { ...staffMessage, replyDelaySec: getReplyDelaySec(conversation, createdAt) },
          { isActivity: true, conversationUpdate: AFTER_STAFF_REPLY },
        ));
  }
}

async function clearUnreadCounts(tx: Transaction, conversation: ConversationRow): Promise<void> {
  await tx.delete(unreadCounts).where(eq(unreadCounts.conversationId, conversation.id));
}

function resolveTime(context: SeedContext, time: SampleTime): Date {
  if (typeof time === 'number') return addMilliseconds(context.clock.now(), -time * MINUTE_MS);

  const [daysAgo, timeOfDay] = time;
  return toInstant(context.today.subtract({ days: daysAgo }), timeOfDay, context.dealership.timezone);
}
