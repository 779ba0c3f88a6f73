import { act, screen } from '@testing-library/react-native';
import { emitAlert } from '../support/alertFactories';
import { buildConversation } from '../support/factories';
import { createFakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';
import { startTestSession } from '../support/testSession';
import { appendMessage } from '../support/timelineRecords';

const conversation = buildConversation();

async function launchFromNotification() {
  const { api, platform, session } = await startTestSession({
    api: createFakeApi({ conversations: [conversation] }),
  });
  session.stop();
  appendMessage(api, conversation.id, { body: 'I am outside.' });
  platform.pressNotification({ userId: session.userId, conversationId: conversation.id });
  return renderApp({ api, platform });
}

it('opens the conversation with its new message from a cold start', async () => {
  await launchFromNotification();

  expect(await screen.findByText('I am outside.')).toBeOnTheScreen();
});

it('removes the notification of a conversation that comes on screen', async () => {
  const { platform } = await launchFromNotification();

  expect(platform.notificationCenter.cancelNotification).toHaveBeenCalledWith(conversation.id);
});

it('confirms an urgent alert for the conversation on screen without displaying it', async () => {
  const { api, platform } = await launchFromNotification();

  await act(() => emitAlert(api, { conversation, type: 'needsAttention' }));

  expect(platform.notificationCenter.displayNotification).not.toHaveBeenCalled();
  expect(api.getRequests('POST /alerts/:id/receipt')).toHaveLength(1);
});

it('displays an alert for the open conversation while the app is in the background', async () => {
  const { api, platform } = await launchFromNotification();
  act(() => platform.setForeground(false));

  await act(() => emitAlert(api, { conversation }));

  expect(platform.notificationCenter.displayNotification).toHaveBeenCalledTimes(1);
});
