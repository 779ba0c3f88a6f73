import { z } from 'zod';
import { EmailInputSchema } from './common.ts';
import { ProfileSchema } from './staff.ts';

const MAX_PASSWORD_LENGTH = 200;

export const NewPasswordSchema = z.string().min(10, 'Use at least 10 characters.').max(MAX_PASSWORD_LENGTH);

export const CredentialsSchema = z
  .object({
    email: EmailInputSchema,
    password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH),
  })
  .meta({ id: 'Credentials' });

export const RefreshTokenInputSchema = z
  .object({ refreshToken: z.string().max(200) })
  .meta({ id: 'RefreshTokenInput' });

export const TokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const SignInResultSchema = z
  .object({ ...TokenPairSchema.shape, user: ProfileSchema })
  .meta({ id: 'SignInResult' });

export const SignInLinkInputSchema = z.object({ email: EmailInputSchema }).meta({ id: 'SignInLinkInput' });

export const LinkTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const PasswordInputSchema = z
  .object({ password: CredentialsSchema.shape.password })
  .meta({ id: 'PasswordInput' });

export const PasswordPolicySchema = z
  .object({ requiresCurrentPassword: z.boolean() })
  .meta({ id: 'PasswordPolicy' });

export const PasswordChangeSchema = z
  .object({
    currentPassword: z.string().max(MAX_PASSWORD_LENGTH).default(''),
    newPassword: NewPasswordSchema,
  })
  .meta({ id: 'PasswordChange' });

export type PasswordPolicy = z.infer<typeof PasswordPolicySchema>;
export type PasswordChange = z.infer<typeof PasswordChangeSchema>;
export type Credentials = z.infer<typeof CredentialsSchema>;
export type TokenPair = z.infer<typeof TokenPairSchema>;
export type SignInResult = z.infer<typeof SignInResultSchema>;
