import type { SetupProgress } from './generated';
import { zSetupProgress } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getSetupProgress(http: HttpClient): Promise<SetupProgress> {
  return http.get('/dealership/setup', zSetupProgress);
}
