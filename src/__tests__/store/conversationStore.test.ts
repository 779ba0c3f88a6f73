import { createFakeApi } from '../support/fakeApi';
import { buildInboxConversation, buildUpdateEvent } from '../support/inboxFactories';
import { flushPromises, startTestSession } from '../support/testSession';

describe('conversationStore', () => {
  it('discards a response that is older than an event', async () => {
    const conversation = buildInboxConversation('Marcus Bell');
    const { api, stores } = await startTestSession({ api: createFakeApi({ conversations: [conversation] }) });
    api.emitEvent(buildUpdateEvent(conversation, { status: 'closed' }));

    await stores.conversations.getState().fetchConversation(conversation.id);

    expect(stores.conversations.getState().conversationsById[conversation.id]?.status).toBe('closed');
  });

  it('caches an opened conversation that is older than the 200 most recent', async () => {
    const lastActivityAt = '2020-01-01T00:00:00.000Z';
    const opened = buildInboxConversation('Opened', { lastActivityAt });
    const unopened = buildInboxConversation('Unopened', { lastActivityAt });
    const recent = Array.from({ length: 200 }, () => buildInboxConversation('Recent'));
    const api = createFakeApi({ conversations: [...recent, opened, unopened] });
    const { platform, stores } = await startTestSession({ api });
    await stores.conversations.getState().fetchConversation(opened.id);
    await jest.advanceTimersByTimeAsync(1000);

    api.state.isReachable = false;
    const restartedSession = await startTestSession({ api, platform });

    const cachedIds = Object.keys(restartedSession.stores.conversations.getState().conversationsById);
    expect(cachedIds).toContain(opened.id);
    expect(cachedIds).not.toContain(unopened.id);
  });
});

describe('inboxCountsStore', () => {
  it('refetches the counts after a conversation event', async () => {
    const { api, stores } = await startTestSession();
    const conversation = buildInboxConversation('Marcus Bell', { unreadCount: 2, needsAttention: true });
    api.records.conversations.push(conversation);

    api.emitEvent(buildUpdateEvent(conversation));
    await flushPromises();

    expect(stores.inboxCounts.getState().counts).toEqual({ unread: 1, needsAttention: 1 });
  });

  it('follows a conversation being read while the socket is down', async () => {
    const conversation = buildInboxConversation('Marcus Bell', { unreadCount: 1 });
    const api = createFakeApi({ conversations: [conversation] });
    api.state.acceptsSockets = false;
    const { stores } = await startTestSession({ api });

    await stores.conversations.getState().markConversationRead(conversation.id, 1);
    await flushPromises();

    expect(stores.inboxCounts.getState().counts.unread).toBe(0);
  });
});
