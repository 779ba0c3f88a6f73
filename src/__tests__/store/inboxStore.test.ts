import { NO_FILTERS } from '../../store/inboxFilters';
import { TYPING_DELAY_MS } from '../../store/inboxStore';
import { createFakeApi } from '../support/fakeApi';
import { buildInboxConversation, buildInboxPage, buildUpdateEvent } from '../support/inboxFactories';
import { flushPromises, startTestSession } from '../support/testSession';

const ROUTE = 'GET /conversations';
const marcus = buildInboxConversation('Marcus Bell');
const dana = buildInboxConversation('Dana Whitfield');

function startSessionWithTwoPages() {
  const api = createFakeApi();
  api.setHandler(ROUTE, ({ query }) =>
    query.cursor ? buildInboxPage([dana]) : buildInboxPage([marcus], 'page2'),
  );
  return startTestSession({ api });
}

/** Each later request stays pending until its entry of `responders` is called. */
async function startSessionWithManualResponses() {
  const testSession = await startTestSession();
  const responders: ((page: object) => void)[] = [];
  testSession.api.setHandler(ROUTE, () => new Promise((resolve) => responders.push(resolve)));
  return { ...testSession, responders };
}

describe('inboxStore', () => {
  it('keeps the filters when it loads the next page', async () => {
    const { api, stores } = await startSessionWithTwoPages();
    stores.inbox.getState().setFilters({ ...NO_FILTERS, channels: ['call', 'sms'], isMine: true });
    await flushPromises();

    stores.inbox.getState().loadNextPage();
    await flushPromises();

    expect(api.getRequests(ROUTE).at(-1)?.query).toEqual({
      channel: 'call,sms',
      mine: true,
      cursor: 'page2',
    });
  });

  it('reloads every loaded page on refresh', async () => {
    const { stores } = await startSessionWithTwoPages();
    stores.inbox.getState().loadNextPage();
    await flushPromises();

    await stores.inbox.getState().refreshInbox();

    expect(stores.inbox.getState().result?.items).toMatchObject([marcus, dana]);
  });

  it('sends one request for a burst of keystrokes', async () => {
    const { api, stores } = await startTestSession();

    for (const text of ['m', 'ma', 'mar']) stores.inbox.getState().setQueryText(text);
    await jest.advanceTimersByTimeAsync(TYPING_DELAY_MS);

    expect(api.getRequests(ROUTE).flatMap(({ query }) => query.query ?? [])).toEqual(['mar']);
  });

  it('ignores the response to an earlier query that arrives last', async () => {
    const { stores, responders } = await startSessionWithManualResponses();
    for (const text of ['marcus', 'dana']) {
      stores.inbox.getState().setQueryText(text);
      await jest.advanceTimersByTimeAsync(TYPING_DELAY_MS);
    }

    responders[1]?.(buildInboxPage([dana]));
    responders[0]?.(buildInboxPage([marcus]));
    await flushPromises();

    expect(stores.inbox.getState().result?.items).toMatchObject([dana]);
  });

  it('keeps a conversation that arrives while a refresh is in flight', async () => {
    const { api, stores, responders } = await startSessionWithManualResponses();
    const refresh = stores.inbox.getState().refreshInbox();
    api.emitEvent(buildUpdateEvent(dana));
    await flushPromises();

    responders[0]?.(buildInboxPage([marcus]));
    await refresh;

    expect(stores.inbox.getState().updatedIds).toEqual([dana.id]);
  });

  it('repeats an open search after a conversation changes', async () => {
    const { api, stores } = await startTestSession();
    stores.inbox.getState().setQueryText('dana');
    await jest.advanceTimersByTimeAsync(TYPING_DELAY_MS);
    api.records.conversations.push(dana);

    api.emitEvent(buildUpdateEvent(dana));
    await jest.advanceTimersByTimeAsync(1000);

    expect(stores.inbox.getState().result?.items).toMatchObject([dana]);
  });
});
