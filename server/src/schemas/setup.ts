import { z } from 'zod';

export const SetupProgressSchema = z
  .object({
    hasEditedHours: z.boolean().describe('The hours differ from the defaults, or there is a holiday.'),
    hasEditedServices: z.boolean().describe('The service types differ from the defaults.'),
    hasInvitedStaff: z.boolean().describe('There is an invite or a second staff member.'),
  })
  .meta({ id: 'SetupProgress' });

export type SetupProgress = z.infer<typeof SetupProgressSchema>;
