import { z } from 'zod';

/** Why an outbound message failed. The app words each reason for staff. */
export const FailureReasonSchema = z
  .enum([
    'channel_unavailable',
    'invalid_destination',
    'destination_unreachable',
    'destination_not_allowed',
    'rejected',
    'too_large',
    'opted_out',
    'rate_limited',
  ])
  .meta({ id: 'FailureReason' });

export const EmailDetailsSchema = z
  .object({
    subject: z.string(),
    quotedText: z.string().nullable(),
    sender: z.string().optional().describe('Present when the customer has no name, or someone else wrote.'),
    category: z.enum(['automaticReply', 'salesLead', 'malformed']).optional(),
  })
  .meta({ id: 'EmailDetails' });

export type FailureReason = z.infer<typeof FailureReasonSchema>;
export type EmailDetails = z.infer<typeof EmailDetailsSchema>;
