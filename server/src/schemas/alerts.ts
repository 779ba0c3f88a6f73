import { z } from 'zod';
import { AppointmentSchema } from './appointments.ts';
import { allowNull, IdSchema, InstantSchema } from './common.ts';
import { ConversationSchema } from './conversations.ts';

export const ALERT_TYPES = [
  'newConversation',
  'customerReply',
  'needsAttention',
  'attentionOverdue',
  'aiBooked',
] as const;
export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

const AlertTypeSchema = z.enum(ALERT_TYPES).meta({ id: 'AlertType' });

export const AlertSchema = z
  .object({
    id: IdSchema,
    type: AlertTypeSchema,
    isSilent: z.boolean().describe("True during the recipient's quiet hours, unless attention is needed."),
    conversation: ConversationSchema,
    appointment: allowNull(AppointmentSchema),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Alert' });

export const DeviceInputSchema = z
  .object({
    pushToken: z
      .string()
      .min(1)
      .max(200)
      .describe('A random value that identifies one installation of the app.'),
    platform: z.enum(DEVICE_PLATFORMS),
  })
  .meta({ id: 'DeviceInput' });

export const DeviceSchema = z
  .object({ id: IdSchema, userId: IdSchema, ...DeviceInputSchema.shape })
  .meta({ id: 'Device' });

export type AlertType = z.infer<typeof AlertTypeSchema>;
export type Alert = z.infer<typeof AlertSchema>;
export type DeviceInput = z.infer<typeof DeviceInputSchema>;
export type Device = z.infer<typeof DeviceSchema>;
