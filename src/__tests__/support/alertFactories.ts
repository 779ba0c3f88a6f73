import type { Alert } from '../../api/generated';
import { buildConversation, createUuid } from './factories';
import type { FakeApi } from './fakeApi';
import { flushPromises } from './testSession';

/** Sends an alert on the socket and waits until the app has handled it. */
export async function emitAlert(api: FakeApi, overrides: Partial<Alert> = {}) {
  const alert: Alert = {
    id: createUuid(),
    type: 'customerReply',
    isSilent: false,
    conversation: buildConversation(),
    appointment: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  api.emitEvent({ type: 'alert.created', alert });
  await flushPromises();
  return alert;
}
