import { createFakePermissions } from '../../../dev/fakes/permissions';
import { emitAlert } from '../support/alertFactories';
import { buildAppointment, toStart } from '../support/customerRecords';
import { buildConversation, buildProfile, createUuid } from '../support/factories';
import { createFakeApi } from '../support/fakeApi';
import { createTestPlatform } from '../support/testPlatform';
import { flushPromises, startTestSession } from '../support/testSession';

const RECEIPT_ROUTE = 'POST /alerts/:id/receipt';
const BOOKING = {
  type: 'aiBooked',
  appointment: buildAppointment({ serviceName: 'Oil change', start: toStart('09:00') }),
} as const;

describe('registration', () => {
  it('uses the same push token for each account on a phone', async () => {
    const { api, platform, sessionManager } = await startTestSession();
    await sessionManager.getState().signOut();
    api.records.profile = buildProfile();

    await startTestSession({ api, platform });

    const [first, second] = api.getRequests('POST /devices').map(({ body }) => body.pushToken);
    expect(first).toEqual(expect.any(String));
    expect(second).toBe(first);
  });

  it('is retried at the next heartbeat after a failure', async () => {
    const api = createFakeApi();
    api.failRequests('POST /devices', 'noResponse');
    await startTestSession({ api });

    api.sendFrame({ type: 'heartbeat' });
    await flushPromises();

    expect(api.getRequests('POST /devices')).toHaveLength(2);
  });
});

describe('a notification', () => {
  it('describes a booking in the dealership’s time zone', async () => {
    const { api, platform, session } = await startTestSession();

    const { conversation } = await emitAlert(api, BOOKING);

    expect(platform.notificationCenter.displayNotification).toHaveBeenCalledWith(
      { userId: session.userId, conversationId: conversation.id },
      { title: 'AI booked · Marcus Bell', body: 'Oil change · Tue, Jan 12, 9:00\u00a0AM', isSilent: false },
    );
  });

  it('is silent when the server says so', async () => {
    const { api, platform } = await startTestSession();

    await emitAlert(api, { isSilent: true });

    expect(platform.notificationCenter.displayNotification).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ isSilent: true }),
    );
  });

  it('has no details while the app is locked', async () => {
    const { api, platform, stores } = await startTestSession();
    await stores.lock.getState().setEnabled(true);
    platform.setForeground(false);

    await emitAlert(api, BOOKING);

    expect(platform.notificationCenter.displayNotification).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ body: 'Tap to open the conversation.' }),
    );
  });

  it('is displayed once per alert across a reconnection in the background', async () => {
    const { api, platform } = await startTestSession();
    platform.setForeground(false);
    await emitAlert(api);
    api.closeSockets();
    await emitAlert(api);

    await jest.advanceTimersByTimeAsync(1000);
    await flushPromises();

    expect(platform.notificationCenter.displayNotification).toHaveBeenCalledTimes(2);
  });

  it('is removed at sign-out', async () => {
    const { platform, sessionManager } = await startTestSession();

    await sessionManager.getState().signOut();

    expect(platform.notificationCenter.cancelAllNotifications).toHaveBeenCalled();
  });

  it('is removed when its customer is deleted', async () => {
    const { api, platform } = await startTestSession();
    const conversation = buildConversation();
    conversation.customer.isDeleted = true;

    api.emitEvent({ type: 'conversation.updated', conversation });

    expect(platform.notificationCenter.cancelNotification).toHaveBeenCalledWith(conversation.id);
  });

  it('cannot be opened by another account', async () => {
    const { platform, stores } = await startTestSession();

    platform.pressNotification({ userId: createUuid(), conversationId: createUuid() });

    expect(stores.alerts.getState().requestedConversationId).toBeNull();
  });
});

describe('a receipt', () => {
  it.each([
    ['needsAttention', 1],
    ['attentionOverdue', 1],
    ['customerReply', 0],
  ] as const)('for a displayed %s alert is sent %i times', async (type, expectedCount) => {
    const { api } = await startTestSession();

    await emitAlert(api, { type });

    expect(api.getRequests(RECEIPT_ROUTE)).toHaveLength(expectedCount);
  });

  it('is not sent when notifications are denied', async () => {
    const api = createFakeApi();
    const platform = createTestPlatform(api, { permissions: createFakePermissions(['notifications']) });
    await startTestSession({ api, platform });

    await emitAlert(api, { type: 'needsAttention' });

    expect(api.getRequests(RECEIPT_ROUTE)).toEqual([]);
  });

  it('is not sent when the notification channel is blocked', async () => {
    const { api, platform } = await startTestSession();
    jest.mocked(platform.notificationCenter.displayNotification).mockResolvedValue(false);

    await emitAlert(api, { type: 'needsAttention' });

    expect(api.getRequests(RECEIPT_ROUTE)).toEqual([]);
  });
});

describe('the background service', () => {
  const NO_ALERTS = { newConversation: false, customerReply: false, needsAttention: false, aiBooked: false };

  it.each([
    ['keeps running for calls alone', { notifPrefs: NO_ALERTS }, 0],
    ['keeps running for alerts alone', { ringsForCalls: false }, 0],
    ['stops once calls and alerts are off', { ringsForCalls: false, notifPrefs: NO_ALERTS }, 1],
  ])('%s', async (_title, changes, expectedStopCount) => {
    const api = createFakeApi();
    const platform = createTestPlatform(api);
    const stopService = jest.fn();
    jest.mocked(platform.notificationCenter.startBackgroundService).mockReturnValue(stopService);
    const { stores } = await startTestSession({ api, platform });

    await stores.profile.getState().updateProfile(changes);

    expect(platform.notificationCenter.startBackgroundService).toHaveBeenCalledTimes(1);
    expect(stopService).toHaveBeenCalledTimes(expectedStopCount);
  });
});
