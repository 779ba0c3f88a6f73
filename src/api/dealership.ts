import type { Dealership } from './generated';
import { zDealership } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getDealership(http: HttpClient): Promise<Dealership> {
  return http.get('/dealership', zDealership);
}
