import type { SignInResult } from './generated';
import { zSignInResult } from './generated/zod.gen';
import { NoContentSchema, type HttpClient } from './httpClient';

export function requestSignInLink(http: HttpClient, email: string): Promise<void> {
  return http.post('/auth/link', NoContentSchema, { email });
}

export function signInWithLink(http: HttpClient, token: string): Promise<SignInResult> {
  return http.post('/auth/link/redeem', zSignInResult, { token });
}
