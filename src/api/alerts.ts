import type { DeviceInput } from './generated';
import { zDevice } from './generated/zod.gen';
import { NoContentSchema, type HttpClient } from './httpClient';

export async function registerDevice(http: HttpClient, device: DeviceInput): Promise<void> {
  await http.post('/devices', zDevice, device);
}

export function postAlertReceipt(http: HttpClient, alertId: string): Promise<void> {
  return http.post(`/alerts/${alertId}/receipt`, NoContentSchema);
}
