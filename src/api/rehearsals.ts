import type { RehearsalResponse, RehearsalTurnInput } from './generated';
import { zRehearsalResponse } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function startRehearsal(http: HttpClient): Promise<RehearsalResponse> {
  return http.post('/rehearsals', zRehearsalResponse);
}

export function sendRehearsalTurn(http: HttpClient, turn: RehearsalTurnInput): Promise<RehearsalResponse> {
  return http.post('/rehearsals/turns', zRehearsalResponse, turn);
}
