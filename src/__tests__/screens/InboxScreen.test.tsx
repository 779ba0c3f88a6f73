import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Conversation } from '../../api/generated';
import * as conversationRowModule from '../../components/inbox/ConversationRow';
import { InboxScreen } from '../../screens/InboxScreen';
import { buildProfile, createUuid } from '../support/factories';
import { createFakeApi, FakeApiError } from '../support/fakeApi';
import { buildInboxConversation, buildInboxPage, buildUpdateEvent } from '../support/inboxFactories';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';

const profile = buildProfile({ role: 'advisor' });
const dana = buildInboxConversation('Dana Whitfield', {
  needsAttention: true,
  lastActivityAt: '2026-01-06T15:00:00.000Z',
});
const marcus = buildInboxConversation('Marcus Bell');
const marcusReplyEvent = buildUpdateEvent(marcus, {
  unreadCount: 1,
  lastActivityAt: '2026-01-07T15:00:00.000Z',
});

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-01-07T15:00:00.000Z') }));

function renderInbox(conversations: Conversation[] = [dana, marcus]) {
  return renderScreen(InboxScreen, { api: createFakeApi({ profile, conversations }) });
}

/** Runs the debounce and gesture timers, and the requests that they start. */
function advanceOneSecond() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function getRow(name: string) {
  return screen.getByLabelText(new RegExp(`^${name},`));
}

function getRowNames() {
  return screen
    .queryAllByText(/^(Dana Whitfield|Marcus Bell)$/)
    .map((title) => title.props.children)
    .sort();
}

async function searchInbox(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search conversations'), query);
  await advanceOneSecond();
}

describe('rows', () => {
  it('reads a row as one element with its channel, state and assignee', async () => {
    await renderInbox([{ ...dana, unreadCount: 2, aiHandled: true, assigneeId: profile.id }]);

    expect(getRow('Dana Whitfield')).toHaveAccessibleName(
      'Dana Whitfield, Text, 2 unread, Needs attention, AI handled, Is my car ready?, Yesterday, Assigned: You',
    );
  });

  it.each([{ replyBody: 'Almost' }, { photoUris: ['file:///photo.jpg'] }])(
    'marks a conversation that has the draft %j',
    async (draft) => {
      const { stores } = await renderInbox();

      act(() => stores.drafts.getState().updateDraft(marcus.id, draft));

      expect(getRow('Marcus Bell')).toHaveAccessibleName(/Draft/);
    },
  );
});

describe('live updates', () => {
  it('renders one row for one new message', async () => {
    const renderRow = jest.spyOn(conversationRowModule, 'ConversationRow');
    const { api } = await renderInbox([dana, { ...dana, id: createUuid() }, marcus]);
    renderRow.mockClear();

    act(() => api.emitEvent(marcusReplyEvent));
    await advanceOneSecond();

    expect(renderRow.mock.calls.map(([props]) => props.conversation.id)).toEqual([marcus.id]);
  });

  it('removes a row that stops matching the filters', async () => {
    const { api } = await renderInbox([dana]);
    fireEvent.press(screen.getByLabelText('Needs attention · 1'));
    await advanceOneSecond();

    act(() => api.emitEvent(buildUpdateEvent(dana, { needsAttention: false })));

    expect(await screen.findByText(/Nothing needs attention/)).toBeOnTheScreen();
  });

  it('inserts a row only after the finger has left the list', async () => {
    const { api } = await renderInbox([dana]);

    fireEvent(getRow('Dana Whitfield'), 'touchStart');
    act(() => api.emitEvent(marcusReplyEvent));
    await advanceOneSecond();
    expect(getRowNames()).toEqual(['Dana Whitfield']);

    fireEvent(getRow('Dana Whitfield'), 'touchEnd');
    await advanceOneSecond();
    expect(getRowNames()).toEqual(['Dana Whitfield', 'Marcus Bell']);
  });

  it('resumes after a scroll whose end is never reported', async () => {
    const { api } = await renderInbox([dana]);
    fireEvent(getRow('Dana Whitfield'), 'scrollBeginDrag');

    act(() => api.emitEvent(marcusReplyEvent));
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await advanceOneSecond();

    expect(getRowNames()).toEqual(['Dana Whitfield', 'Marcus Bell']);
  });
});

describe('search and filters', () => {
  it('combines the query with the selected chips', async () => {
    const { api } = await renderInbox();

    for (const label of ['Needs attention · 1', 'Texts', 'Open'])
      fireEvent.press(screen.getByLabelText(label));
    await searchInbox('brakes');

    expect(api.getRequests('GET /conversations').at(-1)?.query).toEqual({
      query: 'brakes',
      attention: true,
      channel: 'sms',
      status: 'open',
    });
  });

  it('opens a result at the matched message', async () => {
    const { api, onNavigate } = await renderInbox();
    const match = {
      field: 'message',
      excerpt: 'rotors',
      highlights: [],
      detail: null,
      messageId: createUuid(),
    };
    api.setHandler('GET /conversations', () => ({ items: [{ ...marcus, match }], nextCursor: null }));
    await searchInbox('rotors');

    fireEvent.press(getRow('Marcus Bell'));

    expect(onNavigate).toHaveBeenCalledWith('Conversation', {
      conversationId: marcus.id,
      messageId: match.messageId,
    });
  });

  it('searches the cached conversations while offline', async () => {
    const { api } = await renderInbox();
    api.state.isReachable = false;

    await searchInbox('marcus');

    expect(getRow('Marcus Bell')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Whitfield')).toBeNull();
  });

  it('reports no matches only for a query that has been searched', async () => {
    const { api } = await renderInbox();
    api.setHandler('GET /conversations', () => buildInboxPage([]));
    await searchInbox('zeppelin');

    fireEvent.changeText(screen.getByLabelText('Search conversations'), 'Marcus');

    expect(screen.getByText('No matches for “zeppelin”')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderInbox();
    fireEvent.press(screen.getByLabelText('Email'));

    fireEvent.press(await screen.findByText('Clear filters'));
    await advanceOneSecond();

    expect(getRowNames()).toEqual(['Dana Whitfield', 'Marcus Bell']);
  });
});

describe('failures', () => {
  it('keeps the rows when a refresh fails', async () => {
    const { api, stores } = await renderInbox([dana]);
    api.failRequests('GET /conversations', new FakeApiError(500, 'internal'));

    await act(stores.inbox.getState().refreshInbox);

    expect(screen.getByText(/Couldn’t update/)).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Dana Whitfield']);
  });

  it('loads on Retry after the first load failed', async () => {
    const api = createFakeApi({ profile });
    api.setHandler('GET /conversations', () => Promise.reject(new FakeApiError(500, 'internal')));
    await renderScreen(InboxScreen, { api });
    api.setHandler('GET /conversations', () => buildInboxPage([dana]));

    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  });
});

describe('a failed next page', () => {
  async function renderInboxWithFailedPage() {
    const api = createFakeApi({ profile });
    api.setHandler('GET /conversations', ({ query }) =>
      query.cursor ? Promise.reject(new FakeApiError(500, 'internal')) : buildInboxPage([dana], 'page2'),
    );
    const { stores } = await renderScreen(InboxScreen, { api });
    act(stores.inbox.getState().loadNextPage);
    await advanceOneSecond();
    return api;
  }

  it('is reported below the loaded rows', async () => {
    await renderInboxWithFailedPage();

    expect(screen.getByText('We couldn’t load older conversations.')).toBeOnTheScreen();
  });

  it('does not mark the loaded rows as out of date', async () => {
    await renderInboxWithFailedPage();

    expect(screen.queryByText(/Couldn’t update/)).toBeNull();
  });

  it('loads on Retry', async () => {
    const api = await renderInboxWithFailedPage();
    api.setHandler('GET /conversations', () => buildInboxPage([marcus]));

    await pressControl('Retry');

    expect(getRowNames()).toEqual(['Dana Whitfield', 'Marcus Bell']);
  });
});
