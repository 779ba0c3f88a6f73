import { buildProfile } from '../support/factories';
import { FakeApiError } from '../support/fakeApi';
import { flushPromises, startTestSession } from '../support/testSession';
import { createConversationApi } from '../support/timelineRecords';

const SEND_ROUTE = 'POST /conversations/:id/messages';
const SERVER_ERROR = new FakeApiError(500, 'internal');

async function startOutbox() {
  const { api, conversationId } = createConversationApi();
  const testSession = await startTestSession({ api });
  const { outbox, messages } = testSession.stores;
  return {
    ...testSession,
    async enqueueMessage(body: string, photoUris: string[] = []) {
      outbox.getState().enqueueMessage({ conversationId, body, photoUris, isNote: false });
      await flushPromises();
    },
    getOutbox: () => outbox.getState().messages,
    getTimelineBodies: () =>
      messages
        .getState()
        .timelinesByKey.get(conversationId)
        ?.messages.map(({ body }) => body),
    getServerBodies: () => api.records.messages.map(({ body }) => body),
  };
}

function runRetries() {
  return jest.advanceTimersByTimeAsync(120_000);
}

it('moves a sent message from the outbox to the timeline', async () => {
  const { enqueueMessage, getOutbox, getTimelineBodies } = await startOutbox();

  await enqueueMessage('Ready at 3');

  expect(getOutbox()).toEqual([]);
  expect(getTimelineBodies()).toEqual(['Ready at 3']);
});

it('makes no request until the message is in storage', async () => {
  const { api, platform, enqueueMessage } = await startOutbox();
  platform.keyValueStorage.setItem = () => new Promise(() => {});

  await enqueueMessage('Ready at 3');

  expect(api.getRequests(SEND_ROUTE)).toEqual([]);
});

it('repeats the same request after a lost response, which gives one message', async () => {
  const { api, enqueueMessage, getTimelineBodies } = await startOutbox();
  api.failRequests(SEND_ROUTE, 'lostResponse');

  await enqueueMessage('Ready at 3');
  await runRetries();

  const [firstRequest, secondRequest] = api.getRequests(SEND_ROUTE);
  expect(secondRequest).toEqual(firstRequest);
  expect(getTimelineBodies()).toEqual(['Ready at 3']);
});

it('accepts the event as confirmation when the response is lost', async () => {
  const { api, enqueueMessage, getOutbox } = await startOutbox();
  api.failRequests(SEND_ROUTE, 'lostResponse');
  await enqueueMessage('Ready at 3');

  api.records.messages.forEach((message) => api.emitEvent({ type: 'message.created', message }));

  expect(getOutbox()).toEqual([]);
});

it('keeps the order of a conversation while the first message is retried', async () => {
  const { api, enqueueMessage, getServerBodies } = await startOutbox();
  api.failRequests(SEND_ROUTE, SERVER_ERROR);

  await enqueueMessage('First');
  await enqueueMessage('Second');
  await runRetries();

  expect(getServerBodies()).toEqual(['First', 'Second']);
});

it('sends a message queued offline when the network returns', async () => {
  const { platform, enqueueMessage, getServerBodies } = await startOutbox();
  platform.setOnline(false);
  await enqueueMessage('Ready at 3');
  await runRetries();

  platform.setOnline(true);
  await flushPromises();

  expect(getServerBodies()).toEqual(['Ready at 3']);
});

it('uses no attempt while the server is unreachable on a connected network', async () => {
  const { api, enqueueMessage, getOutbox } = await startOutbox();
  api.state.isReachable = false;

  await enqueueMessage('Ready at 3');
  await runRetries();

  expect(getOutbox()).toMatchObject([{ status: 'queued', failedAttemptCount: 0 }]);
});

it.each([
  ['a server error', SERVER_ERROR],
  ['no response from a reachable server', 'noResponse' as const],
])('fails after 3 attempts that get %s', async (_description, failure) => {
  const { api, enqueueMessage, getOutbox } = await startOutbox();
  api.failRequests(SEND_ROUTE, failure, failure, failure);

  await enqueueMessage('Ready at 3');
  await runRetries();

  expect(getOutbox()).toMatchObject([{ status: 'failed' }]);
  expect(api.getRequests(SEND_ROUTE)).toHaveLength(3);
});

it('fails at once, with the reason, on a 422', async () => {
  const { api, enqueueMessage, getOutbox } = await startOutbox();
  api.failRequests(SEND_ROUTE, new FakeApiError(422, 'opted_out'));

  await enqueueMessage('Ready at 3');

  expect(getOutbox()).toMatchObject([{ status: 'failed', errorMessage: 'The customer opted out of texts.' }]);
});

it('sends the messages behind a failed one', async () => {
  const { api, enqueueMessage, getServerBodies } = await startOutbox();
  api.failRequests(SEND_ROUTE, new FakeApiError(422, 'text_too_long'));

  await enqueueMessage('First');
  await enqueueMessage('Second');
  await runRetries();

  expect(getServerBodies()).toEqual(['Second']);
});

it.each([
  [19_000, []],
  [20_000, ['Ready at 3']],
])('%i ms after a 429 with retryAfterSec 20, has sent %j', async (elapsedMs, expectedBodies) => {
  const { api, enqueueMessage, getServerBodies } = await startOutbox();
  api.failRequests(SEND_ROUTE, new FakeApiError(429, 'rate_limited', '', { retryAfterSec: 20 }));
  await enqueueMessage('Ready at 3');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getServerBodies()).toEqual(expectedBodies);
});

describe('photos', () => {
  const photoUris = ['file:///first.jpg', 'file:///second.jpg'];

  it('are uploaded once when the message is retried', async () => {
    const { api, enqueueMessage } = await startOutbox();
    api.failRequests(SEND_ROUTE, SERVER_ERROR);

    await enqueueMessage('', photoUris);
    await runRetries();

    expect(api.getRequests('POST /media')).toHaveLength(2);
    expect(api.records.messages[0]?.photoUrls).toHaveLength(2);
  });

  it('fail the message after 3 failed uploads', async () => {
    const { api, enqueueMessage, getOutbox } = await startOutbox();
    api.failRequests('POST /media', SERVER_ERROR, SERVER_ERROR, SERVER_ERROR);

    await enqueueMessage('', photoUris);
    await runRetries();

    expect(getOutbox()).toMatchObject([{ status: 'failed', photoUris }]);
  });

  it('are not sent if the message is deleted during their upload', async () => {
    const { api, platform, stores, enqueueMessage, getOutbox } = await startOutbox();
    const { uploadPhoto } = platform.mediaTransfer;
    platform.mediaTransfer.uploadPhoto = (request) => {
      getOutbox().forEach(({ clientMessageId }) => stores.outbox.getState().removeMessage(clientMessageId));
      return uploadPhoto(request);
    };

    await enqueueMessage('', photoUris);

    expect(api.getRequests(SEND_ROUTE)).toEqual([]);
  });

  it('are deleted from the device once sent', async () => {
    const { platform, enqueueMessage } = await startOutbox();

    await enqueueMessage('', photoUris);

    expect(jest.mocked(platform.photoPicker.deletePhoto).mock.calls.flat()).toEqual(photoUris);
  });
});

describe('a message left in the outbox', () => {
  async function queueWhileOffline() {
    const outbox = await startOutbox();
    outbox.platform.setOnline(false);
    await outbox.enqueueMessage('Ready at 3');
    return outbox;
  }

  async function expireSessionWithQueuedMessage() {
    const outbox = await queueWhileOffline();
    outbox.api.revokeSession();
    outbox.platform.setOnline(true);
    await flushPromises();
    return outbox;
  }

  it('is sent after a restart', async () => {
    const { api, platform, session, getServerBodies } = await queueWhileOffline();
    session.stop();
    platform.setOnline(true);

    await startTestSession({ api, platform });

    expect(getServerBodies()).toEqual(['Ready at 3']);
  });

  it('is sent when its author signs in again after an expired session', async () => {
    const { api, platform, getServerBodies } = await expireSessionWithQueuedMessage();

    await startTestSession({ api, platform });

    expect(getServerBodies()).toEqual(['Ready at 3']);
  });

  it("is not sent under another user's sign-in", async () => {
    const { api, platform, getServerBodies } = await expireSessionWithQueuedMessage();
    api.records.profile = buildProfile({ name: 'Sam Ortiz' });

    await startTestSession({ api, platform });
    await runRetries();

    expect(getServerBodies()).toEqual([]);
  });
});
