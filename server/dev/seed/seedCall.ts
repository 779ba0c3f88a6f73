import { eq } from 'drizzle-orm';
import type { Transaction } from '../../src/db/database.ts';
import { getOnlyRow } from '../../src/db/queries.ts';
import { appointments, type AppointmentRow } from '../../src/db/schema/appointments.ts';
import { calls, transcriptTurns, type CallRow } from '../../src/db/schema/calls.ts';
import type { ConversationRow } from '../../src/db/schema/conversations.ts';
import { isOpenAt } from '../../src/services/dealerships/businessHours.ts';
import { appendCustomerMessage } from '../../src/services/messages/appendCustomerMessage.ts';
import type { SampleCall, SeedContext } from './types.ts';

interface CallDetails {
  startedAt: Date;
  language: string;
  appointment: AppointmentRow | undefined;
}

export async function seedCall(
  context: SeedContext,
  tx: Transaction,
  conversation: ConversationRow,
  sample: SampleCall,
  details: CallDetails,
): Promise<void> {
  const { startedAt, language, appointment } = details;
  const message = await appendCustomerMessage(
    tx,
    conversation,
    { kind: 'call', body: sample.summary ?? '', createdAt: startedAt },
    { aiHandled: sample.handledBy === 'ai' },
  );
  const call = await tx
    .insert(calls)
    .values({
      dealershipId: conversation.dealershipId,
      conversationId: conversation.id,
      messageId: message.id,
      direction: 'in',
      status: 'ended',
      startedAt,
      durationSec: sample.durationSec,
      ...getOutcomeColumns(context, sample, details),
    })
    .returning()
    .then(getOnlyRow);

  const transcript = sample.transcript ?? [];
  for (const [index, text] of transcript.entries()) {
    await tx.insert(transcriptTurns).values({
      callId: call.id,
      sequence: index + 1,
      speaker: index % 2 === 0 ? 'ai' : 'customer',
      text,
      language: index === 0 ? context.dealership.language : language,
      offsetSec: Math.round((index * sample.durationSec) / transcript.length),
    });
  }

  if (sample.hasBooking && appointment) {
    await tx
      .update(appointments)
      .set({ callId: call.id, createdAt: startedAt })
      .where(eq(appointments.id, appointment.id));
  }
}

function getOutcomeColumns(
  context: SeedContext,
  { handledBy, summary }: SampleCall,
  { startedAt, language }: CallDetails,
): Partial<CallRow> {
  if (handledBy === 'missed') return { handledBy, endReason: 'abandoned' };

  const answeredColumns = { endReason: 'completed', answeredAt: startedAt } as const;
  return handledBy === 'ai'
    ? {
        ...answeredColumns,
        handledBy,
        summary,
        language,
        aiReason: isOpenAt(context.dealership, startedAt) ? 'overflow' : 'afterHours',
      }
    : { ...answeredColumns, handledBy: 'staff', staffId: context.staff[handledBy].id, staffLeg: 'app' };
}
