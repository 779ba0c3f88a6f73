import { z } from 'zod';
import { IdSchema, PhoneInputSchema, TimeOfDaySchema } from './common.ts';

export const STAFF_ROLES = ['advisor', 'manager'] as const;

export const StaffRoleSchema = z.enum(STAFF_ROLES).meta({ id: 'StaffRole' });

export const StaffNameSchema = z.string().trim().min(1, 'Enter a name.').max(80);

const NotificationPreferencesSchema = z
  .object({
    newConversation: z.boolean(),
    customerReply: z.boolean(),
    needsAttention: z.boolean(),
    aiBooked: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });

/** What colleagues see of each other. It has no `mobile`, which only its owner may read. */
export const StaffMemberSchema = z
  .object({ id: IdSchema, name: z.string(), email: z.string(), role: StaffRoleSchema, active: z.boolean() })
  .meta({ id: 'StaffMember' });

export const ProfileSchema = z
  .object({
    ...StaffMemberSchema.shape,
    dealershipId: IdSchema,
    mobile: z.string().nullable(),
    ringsForCalls: z.boolean(),
    notifPrefs: NotificationPreferencesSchema,
    quietStart: TimeOfDaySchema.nullable(),
    quietEnd: TimeOfDaySchema.nullable(),
  })
  .meta({ id: 'Profile' });

export const ProfileChangesSchema = z
  .object({
    name: StaffNameSchema,
    mobile: PhoneInputSchema.nullable(),
    ringsForCalls: z.boolean(),
    notifPrefs: z.object(NotificationPreferencesSchema.shape).partial(),
    quietStart: TimeOfDaySchema.nullable(),
    quietEnd: TimeOfDaySchema.nullable(),
  })
  .partial()
  .refine(
    ({ quietStart, quietEnd }) =>
      quietStart && quietEnd ? quietStart !== quietEnd : quietStart === quietEnd,
    {
      path: ['quietEnd'],
      message: 'Quiet hours need a start and a different end.',
    },
  )
  .meta({ id: 'ProfileChanges' });

export const StaffChangesSchema = z.object({ role: StaffRoleSchema }).meta({ id: 'StaffChanges' });

export type StaffRole = z.infer<typeof StaffRoleSchema>;
export type NotificationPreferences = z.infer<typeof NotificationPreferencesSchema>;
export type StaffMember = z.infer<typeof StaffMemberSchema>;
export type Profile = z.infer<typeof ProfileSchema>;
export type ProfileChanges = z.infer<typeof ProfileChangesSchema>;
