import { act, fireEvent, screen } from '@testing-library/react-native';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { buildProfile, buildStaffMember, createUuid } from '../support/factories';
import { FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';
import { renderConversation } from '../support/renderConversation';
import { appendMessage, createConversationApi } from '../support/timelineRecords';
import { setWindowSize } from '../support/windowSize';

const READ_ROUTE = 'POST /conversations/:id/read';
const colleague = buildStaffMember({ name: 'Sam Ortiz' });

function advanceClock(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('timeline', () => {
  it('shows what arrived while the app was in the background', async () => {
    const { api, platform, conversationId } = await renderConversation({ messages: [{}] });
    act(() => platform.setForeground(false));
    api.state.acceptsSockets = false;
    api.closeSockets();
    appendMessage(api, conversationId, { body: 'Go ahead' });

    act(() => platform.setForeground(true));

    expect(await screen.findByText('Go ahead')).toBeOnTheScreen();
  });

  it('loads again after an error', async () => {
    const { api, conversationId } = createConversationApi();
    appendMessage(api, conversationId, { body: 'Go ahead' });
    api.failRequests('GET /conversations/:id/messages', new FakeApiError(500, 'internal'));
    await renderScreen(ConversationScreen, { api, params: { conversationId } });

    await pressControl('Retry');

    expect(screen.getByText('Go ahead')).toBeOnTheScreen();
  });

  it('says so when earlier messages do not load', async () => {
    const { api, conversationId } = createConversationApi();
    appendMessage(api, conversationId, { body: 'Is my car ready?' });
    appendMessage(api, conversationId, { body: 'Go ahead' });
    api.setHandler('GET /conversations/:id/messages', ({ query }, { messages }) => {
      if (query.cursor) throw new FakeApiError(500, 'internal');
      return { items: messages.slice(-1), nextCursor: null };
    });
    await renderScreen(ConversationScreen, { api, params: { conversationId } });

    fireEvent(screen.getByText('Go ahead'), 'startReached');

    expect(await screen.findByText('We couldn’t load earlier messages.')).toBeOnTheScreen();
  });

  it("reveals an email's quoted text on request", async () => {
    await renderConversation({
      messages: [
        { kind: 'email', emailDetails: { subject: 'Warranty', quotedText: 'On Monday, Sam wrote' } },
      ],
    });
    expect(screen.queryByText('On Monday, Sam wrote')).toBeNull();

    await pressControl('Show quoted text');

    expect(screen.getByText('On Monday, Sam wrote')).toBeOnTheScreen();
  });

  it('opens an attachment from a cache name that cannot leave its directory', async () => {
    const attachment = {
      id: createUuid(),
      url: '/media/7',
      fileName: '../report.pdf',
      contentType: 'application/pdf',
      sizeBytes: 212_000,
    };
    const { platform } = await renderConversation({ messages: [{ attachments: [attachment] }] });

    await pressControl('Open ../report.pdf, 212 KB');

    expect(platform.mediaTransfer.openFile).toHaveBeenCalledWith(
      'file:///cache/_media_7-.._report.pdf',
      'application/pdf',
    );
  });

  it('copies a message', async () => {
    const { platform } = await renderConversation({ messages: [{ body: 'Go ahead' }] });

    fireEvent(screen.getByText('Go ahead'), 'longPress');
    await pressControl('Copy text');

    expect(platform.clipboard.copyText).toHaveBeenCalledWith('Go ahead');
  });

  it('retries a message that the carrier rejected', async () => {
    const { api } = await renderConversation({
      messages: [{ direction: 'out', authorType: 'staff', sendState: 'failed', failureReason: 'rejected' }],
    });
    api.setHandler('POST /conversations/:id/messages/:messageId/retry', (_request, { messages }) => ({
      ...messages[0],
      version: 2,
      sendState: 'queued',
    }));

    await pressControl(/Failed — tap to retry/);

    expect(screen.getByText(/Sending/)).toBeOnTheScreen();
  });

  it('relabels the day after midnight', async () => {
    await renderConversation({ messages: [{ createdAt: new Date().toISOString() }] });

    jest.setSystemTime(new Date().setHours(23, 59, 30));
    await advanceClock(60_000);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('labels a web chat as not verified', async () => {
    await renderConversation({ conversation: { channel: 'webchat' } });

    expect(screen.getByText(/^Not verified/)).toBeOnTheScreen();
  });

  it('names a colleague only while they type', async () => {
    const { api, conversationId } = await renderConversation({ records: { staffMembers: [colleague] } });

    act(() => api.sendFrame({ type: 'conversation.typing', conversationId, userId: colleague.id }));
    expect(screen.getByText('Sam is replying')).toBeOnTheScreen();
    await advanceClock(6000);

    expect(screen.queryByText('Sam is replying')).toBeNull();
  });
});

describe('read marking', () => {
  it('reports the newest message once it is visible', async () => {
    const { api } = await renderConversation({ messages: [{}, {}] });

    await advanceClock();
    await advanceClock();

    expect(api.getRequests(READ_ROUTE)).toMatchObject([{ body: { sequence: 2 } }]);
  });

  it('leaves a message unread while the app is in the background', async () => {
    const { api, platform, conversationId } = await renderConversation();
    act(() => platform.setForeground(false));

    act(() => void appendMessage(api, conversationId));
    await advanceClock();
    await advanceClock();

    expect(api.getRequests(READ_ROUTE)).toEqual([]);
  });
});

describe('header', () => {
  it('closes the conversation', async () => {
    await renderConversation();

    await pressControl('Close conversation');

    expect(screen.getByText('Text · Closed · Unassigned')).toBeOnTheScreen();
  });

  it('omits the channel in a narrow window', async () => {
    setWindowSize({ width: 320, height: 640 });

    await renderConversation();

    expect(screen.getByText('Open · Unassigned')).toBeOnTheScreen();
  });

  it.each(['Close conversation', 'Assign'])('explains why "%s" is unavailable offline', async (label) => {
    const { platform } = await renderConversation();
    act(() => platform.setOnline(false));

    await pressControl(label);

    expect(screen.getByText('You’re offline. Reconnect to change this conversation.')).toBeOnTheScreen();
  });

  it('restores the status and the attention flag on Undo', async () => {
    const { api } = await renderConversation({ conversation: { status: 'waiting', needsAttention: true } });
    await pressControl('Close conversation');

    await pressControl('Undo');

    expect(api.getRequests('PATCH /conversations/:id').at(-1)?.body).toEqual({
      status: 'waiting',
      needsAttention: true,
    });
  });

  it('lets a manager assign a colleague', async () => {
    await renderConversation({ records: { staffMembers: [colleague] } });

    await pressControl('Assign');
    await pressControl(/Sam Ortiz/, 'radio');

    expect(screen.getByText('Text · Open · Sam')).toBeOnTheScreen();
  });

  it('sends no change when the current assignee is chosen', async () => {
    const { api } = await renderConversation({
      conversation: { assigneeId: colleague.id },
      records: { staffMembers: [colleague] },
    });

    await pressControl('Assign');
    await pressControl(/Sam Ortiz/, 'radio');

    expect(api.getRequests('PATCH /conversations/:id')).toEqual([]);
  });

  it.each([
    ['an unassigned', null, ['Alex Rivera (you), Advisor', 'Unassigned']],
    ["a colleague's", colleague.id, ['Sam Ortiz, Advisor']],
  ])("limits an advisor's choices for %s conversation", async (_description, assigneeId, expectedLabels) => {
    await renderConversation({
      conversation: { assigneeId },
      records: { profile: buildProfile({ role: 'advisor' }), staffMembers: [colleague] },
    });

    await pressControl('Assign');

    const options = await screen.findAllByRole('radio');
    expect(options.map((option) => option.props.accessibilityLabel)).toEqual(expectedLabels);
  });
});
