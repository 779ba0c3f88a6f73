import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Conversation } from '../../../api/generated';
import { InboxScreen } from '../../../screens/InboxScreen';
import { buildProfile, createUuid } from '../../support/factories';
import { createFakeApi } from '../../support/fakeApi';
import { buildInboxConversation } from '../../support/inboxFactories';
import { pressControl } from '../../support/pressControl';
import { renderScreen } from '../../support/render';

const advisor = buildProfile({ role: 'advisor' });

async function renderRow(overrides: Partial<Conversation> = {}) {
  const api = createFakeApi({
    profile: advisor,
    conversations: [buildInboxConversation('Dana Whitfield', overrides)],
  });
  const { platform } = await renderScreen(InboxScreen, { api });
  return {
    platform,
    row: screen.getByLabelText(/^Dana Whitfield,/),
    listChanges: () => api.getRequests('PATCH /conversations/:id').map(({ body }) => body),
  };
}

it.each([
  ['Assign to me', null, advisor.id],
  ['Unassign', advisor.id, null],
])('changes the assignee with "%s"', async (label, assigneeId, expectedAssigneeId) => {
  const { row, listChanges } = await renderRow({ assigneeId });

  fireEvent(row, 'longPress');
  await pressControl(label);

  expect(listChanges()).toEqual([{ assigneeId: expectedAssigneeId }]);
});

it("does not offer an advisor a colleague's conversation", async () => {
  const { row } = await renderRow({ assigneeId: createUuid() });

  fireEvent(row, 'longPress');

  expect(screen.getByRole('button', { name: 'Close conversation' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign to me' })).toBeNull();
});

it('disables the actions of the menu while offline', async () => {
  const { row, platform } = await renderRow();
  act(() => platform.setOnline(false));

  fireEvent(row, 'longPress');

  expect(screen.getByRole('button', { name: 'Close conversation' })).toBeDisabled();
});

it('hides the toast of an action when a conversation opens', async () => {
  const { row } = await renderRow();
  fireEvent(row, 'longPress');
  await pressControl('Assign to me');
  expect(screen.getByText('Assigned to you')).toBeOnTheScreen();

  fireEvent.press(row);

  expect(screen.queryByText('Assigned to you')).toBeNull();
});

it('restores the status and the attention flag when closing is undone', async () => {
  const { row, listChanges } = await renderRow({ needsAttention: true });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Close conversation' } });

  await pressControl('Undo');

  expect(listChanges()).toEqual([{ status: 'closed' }, { status: 'open', needsAttention: true }]);
});
