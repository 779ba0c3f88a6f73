import { z } from 'zod';
import { AlertSchema } from './alerts.ts';
import { AppointmentSchema } from './appointments.ts';
import { CallSchema } from './calls.ts';
import { IdSchema } from './common.ts';
import { ConversationSchema } from './conversations.ts';
import { DealershipSchema } from './dealership.ts';
import { MessageSchema } from './messages.ts';
import { StaffMemberSchema } from './staff.ts';

const id = z.number().min(0);

/** Stored and replayed on resume. Each carries its resource as it is at delivery. */
const ServerEventSchema = z
  .union([
    z.object({ id, type: z.literal('conversation.created'), conversation: ConversationSchema }),
    z.object({ id, type: z.literal('conversation.updated'), conversation: ConversationSchema }),
    z.object({ id, type: z.literal('message.created'), message: MessageSchema }),
    z.object({ id, type: z.literal('message.updated'), message: MessageSchema }),
    z.object({ id, type: z.literal('call.updated'), call: CallSchema }),
    z.object({ id, type: z.literal('appointment.created'), appointment: AppointmentSchema }),
    z.object({ id, type: z.literal('appointment.updated'), appointment: AppointmentSchema }),
    z.object({ id, type: z.literal('customer.updated'), customerId: IdSchema }),
    z.object({ id, type: z.literal('customer.deleted'), customerId: IdSchema }),
    z.object({ id, type: z.literal('dealership.updated'), dealership: DealershipSchema }),
    z.object({ id, type: z.literal('staff.updated'), staffMember: StaffMemberSchema }),
    z.object({ id, type: z.literal('savedReplies.updated') }),
    z.object({ id, type: z.literal('alert.created'), alert: AlertSchema }),
  ])
  .meta({ id: 'ServerEvent' });

/** Sent only to the sockets that are connected at that moment. */
const TransientFrameSchema = z
  .union([
    z.object({
      type: z.literal('sync.ready'),
      lastEventId: id.describe('The events after this one follow.'),
      isResumed: z.boolean().describe('False when `after` was absent or has expired: the client refetches.'),
    }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('conversation.typing'), conversationId: IdSchema, userId: IdSchema }),
  ])
  .meta({ id: 'TransientFrame' });

export const ServerFrameSchema = z
  .union([ServerEventSchema, TransientFrameSchema])
  .meta({ id: 'ServerFrame' });

export const EventQuerySchema = z.object({
  after: z.coerce.number().int().min(0).optional().describe('The id of the last event received.'),
});

export type ServerEvent = z.infer<typeof ServerEventSchema>;
export type EventType = ServerEvent['type'];
export type TransientFrame = z.infer<typeof TransientFrameSchema>;
export type ServerFrame = z.infer<typeof ServerFrameSchema>;
