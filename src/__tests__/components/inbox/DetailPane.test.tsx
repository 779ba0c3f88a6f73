import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitAlert } from '../../support/alertFactories';
import { createFakeApi } from '../../support/fakeApi';
import { buildInboxConversation } from '../../support/inboxFactories';
import { pressControl } from '../../support/pressControl';
import { renderSignedInApp } from '../../support/renderApp';
import { appendMessage } from '../../support/timelineRecords';
import { setWindowSize } from '../../support/windowSize';

const ROW_LABEL = /^Marcus Bell,/;
const conversation = buildInboxConversation('Marcus Bell');

async function selectConversationOnTablet() {
  setWindowSize({ width: 820, height: 1180 });
  const api = createFakeApi({ conversations: [conversation] });
  appendMessage(api, conversation.id, { body: 'I am outside.' });
  const app = await renderSignedInApp({ api });
  await pressControl(ROW_LABEL);
  return app;
}

it('shows the selected conversation beside the list', async () => {
  await selectConversationOnTablet();

  expect(screen.getByText('I am outside.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ROW_LABEL })).toBeOnTheScreen();
});

it('displays no alert for the selected conversation', async () => {
  const { api, platform } = await selectConversationOnTablet();

  await act(() => emitAlert(api, { conversation }));

  expect(platform.notificationCenter.displayNotification).not.toHaveBeenCalled();
});

it('displays an alert for the selected conversation while another tab is open', async () => {
  const { api, platform } = await selectConversationOnTablet();
  await pressControl('Account', 'tab');

  await act(() => emitAlert(api, { conversation }));

  expect(platform.notificationCenter.displayNotification).toHaveBeenCalledTimes(1);
});

it('deselects a conversation that is marked unread', async () => {
  await selectConversationOnTablet();
  fireEvent(screen.getByRole('button', { name: ROW_LABEL }), 'longPress');

  await pressControl('Mark unread');

  expect(screen.getByText('Conversations open here.')).toBeOnTheScreen();
});

it('keeps the selected conversation open when the window narrows', async () => {
  await selectConversationOnTablet();
  const message = screen.getByText('I am outside.');

  await act(() => setWindowSize({ width: 500 }));

  expect(message).toBeOnTheScreen();
});

it('goes back to the list from a conversation that fills a narrowed window', async () => {
  await selectConversationOnTablet();
  await act(() => setWindowSize({ width: 500 }));

  await pressControl('Back');

  expect(screen.getByRole('button', { name: ROW_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText('I am outside.')).toBeNull();
});
