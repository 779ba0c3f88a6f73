import type { Credentials, SignInResult, TokenPair } from './generated';
import { zSignInResult, zTokenPair } from './generated/zod.gen';
import { NoContentSchema, type HttpClient } from './httpClient';

export function signInWithPassword(http: HttpClient, credentials: Credentials): Promise<SignInResult> {
  return http.post('/auth/login', zSignInResult, credentials);
}

export function refreshTokens(http: HttpClient, refreshToken: string): Promise<TokenPair> {
  return http.post('/auth/refresh', zTokenPair, { refreshToken });
}

export function revokeRefreshToken(http: HttpClient, refreshToken: string): Promise<void> {
  return http.post('/auth/logout', NoContentSchema, { refreshToken });
}
