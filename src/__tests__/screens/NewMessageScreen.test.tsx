import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NewMessageScreen } from '../../screens/NewMessageScreen';
import { buildConversation, createUuid } from '../support/factories';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/render';

const conversation = buildConversation();
const customerId = createUuid();

async function renderNewMessage(phones: string[]) {
  const api = createFakeApi();
  api.setHandler('GET /customers', () => ({
    items: [{ id: customerId, name: 'Lucía Herrera', phones, emails: [] }],
    nextCursor: null,
  }));
  api.setHandler('POST /conversations', () => conversation);
  const { onNavigate } = await renderScreen(NewMessageScreen, { api });

  /** Waits for the conversation to open, and returns the recipient that it was requested for. */
  async function waitForRecipient() {
    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: conversation.id }),
    );
    return api.getRequests('POST /conversations')[0]?.body;
  }
  return { waitForRecipient };
}

describe('NewMessageScreen', () => {
  it("opens the selected customer's conversation", async () => {
    const { waitForRecipient } = await renderNewMessage(['+13125550142']);

    fireEvent.press(screen.getByText('Lucía Herrera'));

    expect(await waitForRecipient()).toEqual({ customerId });
  });

  it('opens a conversation with a typed number', async () => {
    const { waitForRecipient } = await renderNewMessage([]);

    fireEvent.changeText(screen.getByLabelText('Name, phone or email'), '312.555.0199');
    fireEvent.press(screen.getByText('Text (312) 555-0199'));

    expect(await waitForRecipient()).toEqual({ phone: '+13125550199' });
  });

  it('asks which number to text when the customer has several', async () => {
    const { waitForRecipient } = await renderNewMessage(['+13125550142', '+13125550143']);

    fireEvent.press(screen.getByText('Lucía Herrera'));
    fireEvent.press(await screen.findByText('(312) 555-0143'));

    expect(await waitForRecipient()).toEqual({ customerId, phone: '+13125550143' });
  });

  it('disables a customer who has no phone number', async () => {
    await renderNewMessage([]);

    expect(screen.getByRole('button', { name: 'Lucía Herrera, No phone number' })).toBeDisabled();
  });
});
