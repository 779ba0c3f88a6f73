import type { Dealership, DealershipUpdate } from './generated';
import { zAvailableLanguages, zDealership } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getDealership(http: HttpClient): Promise<Dealership> {
  return http.get('/dealership', zDealership);
}

export function updateDealership(http: HttpClient, update: DealershipUpdate): Promise<Dealership> {
  return http.put('/dealership', zDealership, update);
}

export async function listAvailableLanguages(http: HttpClient): Promise<string[]> {
  const { languages } = await http.get('/dealership/available-languages', zAvailableLanguages);
  return languages;
}
