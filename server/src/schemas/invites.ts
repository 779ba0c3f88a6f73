import { z } from 'zod';
import { LinkTokenSchema, NewPasswordSchema } from './auth.ts';
import { EmailInputSchema, IdSchema, InstantSchema } from './common.ts';
import { StaffNameSchema, StaffRoleSchema } from './staff.ts';

export const InviteInputSchema = z
  .object({ email: EmailInputSchema, role: StaffRoleSchema })
  .meta({ id: 'InviteInput' });

export const InviteSchema = z
  .object({ id: IdSchema, email: z.string(), role: StaffRoleSchema, expiresAt: InstantSchema })
  .meta({ id: 'Invite' });

export const InvitePreviewSchema = z
  .object({ email: z.string(), role: StaffRoleSchema, dealershipName: z.string() })
  .meta({ id: 'InvitePreview' });

export const InviteAcceptanceSchema = z
  .object({ ...LinkTokenSchema.shape, name: StaffNameSchema, password: NewPasswordSchema })
  .meta({ id: 'InviteAcceptance' });

export type InviteInput = z.infer<typeof InviteInputSchema>;
export type Invite = z.infer<typeof InviteSchema>;
export type InvitePreview = z.infer<typeof InvitePreviewSchema>;
export type InviteAcceptance = z.infer<typeof InviteAcceptanceSchema>;
