import fc from 'fast-check';
import { MESSAGE_PAGE_SIZE, getTimelineKey, type TimelineTarget } from '../../store/timelines';
import { buildCall } from '../support/callFactories';
import { flushPromises, startTestSession } from '../support/testSession';
import {
  appendMessage,
  appendMessages,
  createConversationApi,
  updateMessage,
} from '../support/timelineRecords';

async function startStore(messageCount: number) {
  const { api, conversationId } = createConversationApi();
  const messages = appendMessages(api, conversationId, messageCount);
  const testSession = await startTestSession({ api });
  const store = testSession.stores.messages;
  const newest = { conversationId };

  function getMessages(target: TimelineTarget = newest) {
    return store.getState().timelinesByKey.get(getTimelineKey(target))?.messages ?? [];
  }

  function getSequenceRange(target: TimelineTarget = newest) {
    return [getMessages(target)[0]?.sequence, getMessages(target).at(-1)?.sequence];
  }

  await store.getState().openTimeline(newest);
  return {
    ...testSession,
    actions: store.getState(),
    conversationId,
    newest,
    messages,
    getMessages,
    getSequenceRange,
  };
}

it('pages backwards from the newest messages', async () => {
  const { actions, newest, getSequenceRange } = await startStore(100);

  await actions.fetchOlderMessages(newest);

  expect(getSequenceRange()).toEqual([41, 100]);
});

it('keeps the older pages on a refresh', async () => {
  const { api, actions, newest, conversationId, getSequenceRange } = await startStore(100);
  await actions.fetchOlderMessages(newest);
  api.closeSockets();
  appendMessage(api, conversationId);

  await actions.refreshTimeline(newest);

  expect(getSequenceRange()).toEqual([41, 101]);
});

it('leaves no gap when more than a page was missed', async () => {
  const { api, actions, newest, conversationId, getSequenceRange } = await startStore(10);
  api.closeSockets();
  appendMessages(api, conversationId, 40);

  await actions.refreshTimeline(newest);

  expect(getSequenceRange()).toEqual([21, 50]);
});

describe('an excerpt around message 50 of 200', () => {
  async function openExcerpt() {
    const testContext = await startStore(200);
    const excerpt = { conversationId: testContext.conversationId, messageId: testContext.messages[49]?.id };
    await testContext.actions.openTimeline(excerpt);
    return { ...testContext, excerpt };
  }

  it('pages in both directions', async () => {
    const { actions, excerpt, getSequenceRange } = await openExcerpt();

    await Promise.all([actions.fetchOlderMessages(excerpt), actions.fetchNewerMessages(excerpt)]);

    expect(getSequenceRange(excerpt)).toEqual([6, 95]);
  });

  it('does not receive a new message beyond its end', async () => {
    const { api, conversationId, excerpt, getSequenceRange } = await openExcerpt();

    appendMessage(api, conversationId);

    expect(getSequenceRange(excerpt)).toEqual([36, 65]);
  });
});

it('keeps the higher version when a response arrives after a later event', async () => {
  const { api, actions, conversationId, getMessages } = await startStore(0);
  const response = appendMessage(api, conversationId, { sendState: 'queued' });
  updateMessage(api, response.id, { sendState: 'delivered' });

  actions.upsertMessage(response);

  expect(getMessages()).toMatchObject([{ sendState: 'delivered' }]);
});

it('applies call.updated to the call of its message', async () => {
  const { api, conversationId, getMessages } = await startStore(0);
  const call = buildCall({ conversationId });
  appendMessage(api, conversationId, { id: call.messageId, kind: 'call', call });

  api.emitEvent({ type: 'call.updated', call: { ...call, version: call.version + 1, summary: 'Booked.' } });

  expect(getMessages()).toMatchObject([{ call: { summary: 'Booked.' } }]);
});

it("drops a deleted customer's messages", async () => {
  const { api, getMessages } = await startStore(3);

  api.records.conversations.forEach(({ customerId }) =>
    api.emitEvent({ type: 'customer.deleted', customerId }),
  );

  expect(getMessages()).toEqual([]);
});

it("equals the server's records after any sequence of actions and outages", async () => {
  type TestContext = Awaited<ReturnType<typeof startStore>>;
  const actionsByName: Record<string, (testContext: TestContext) => unknown> = {
    receiveText: ({ api, conversationId }) => appendMessage(api, conversationId),
    receiveReceipt: ({ api }) =>
      api.records.messages.slice(-2).map(({ id }) => updateMessage(api, id, { sendState: 'delivered' })),
    sendReply: ({ stores, conversationId }) =>
      stores.outbox
        .getState()
        .enqueueMessage({ conversationId, body: 'Reply', isNote: false, photoUris: [] }),
    loseNextResponse: ({ api }) => api.failRequests('POST /conversations/:id/messages', 'lostResponse'),
    closeSocket: ({ api }) => api.closeSockets(),
    goOffline: ({ platform }) => platform.setOnline(false),
    goOnline: ({ platform }) => platform.setOnline(true),
    completeRequests: flushPromises,
    advanceClock: () => jest.advanceTimersByTimeAsync(3000),
  };
  const actionNames = fc.array(fc.constantFrom(...Object.keys(actionsByName)), {
    minLength: 10,
    maxLength: MESSAGE_PAGE_SIZE,
  });

  const property = fc.asyncProperty(actionNames, async (names) => {
    const testContext = await startStore(3);

    for (const name of names) await actionsByName[name]?.(testContext);
    testContext.platform.setOnline(true);
    await jest.advanceTimersByTimeAsync(40_000);
    testContext.session.stop();

    expect(testContext.getMessages()).toEqual(testContext.api.records.messages);
    expect(testContext.getMessages().filter(({ body }) => body === 'Reply')).toHaveLength(
      names.filter((name) => name === 'sendReply').length,
    );
  });

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
