import type { Profile, ProfileChanges } from './generated';
import { zProfile } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getProfile(http: HttpClient): Promise<Profile> {
  return http.get('/me', zProfile);
}

export function updateProfile(http: HttpClient, changes: ProfileChanges): Promise<Profile> {
  return http.patch('/me', zProfile, changes);
}
