import type { PasswordChange, PasswordPolicy } from './generated';
import { zPasswordPolicy } from './generated/zod.gen';
import { NoContentSchema, type HttpClient } from './httpClient';

export function getPasswordPolicy(http: HttpClient): Promise<PasswordPolicy> {
  return http.get('/me/password', zPasswordPolicy);
}

export function changePassword(http: HttpClient, change: PasswordChange): Promise<void> {
  return http.put('/me/password', NoContentSchema, change);
}

export function confirmPassword(http: HttpClient, password: string): Promise<void> {
  return http.post('/me/password/confirm', NoContentSchema, { password });
}
