import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PhotoPickerResult } from '../../../platform/media';
import { ConversationScreen } from '../../../screens/ConversationScreen';
import { createUuid } from '../../support/factories';
import { pressControl } from '../../support/pressControl';
import { renderScreen } from '../../support/render';
import { renderConversation } from '../../support/renderConversation';
import type { TestPlatform } from '../../support/testPlatform';

function typeReply(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function typeNote(text: string) {
  await pressControl('Saved replies and team note');
  await pressControl(/^Team note/);
  fireEvent.changeText(screen.getByPlaceholderText('Write a team note'), text);
}

async function takePhoto(platform: TestPlatform, result: PhotoPickerResult) {
  jest.mocked(platform.photoPicker.pickPhotos).mockResolvedValue(result);
  await pressControl('Add photos');
  await pressControl('Take a photo');
}

it.each([
  [0, false],
  [1600, true],
  [1601, false],
])('with a text of %i characters, Send is enabled: %s', async (characterCount, isEnabled) => {
  await renderConversation();

  typeReply('a'.repeat(characterCount));

  expect(await screen.findByRole('button', { name: 'Send', disabled: !isEnabled })).toBeOnTheScreen();
});

it('shows a counter near the limit', async () => {
  await renderConversation();

  typeReply('a'.repeat(1450));

  expect(await screen.findByText('1,450 / 1,600')).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  const { api, platform, session, conversationId } = await renderConversation();
  typeReply('The rotors are');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  session.stop();

  await renderScreen(ConversationScreen, { api, platform, params: { conversationId } });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The rotors are');
});

it('appends a filled-in saved reply to the draft', async () => {
  const savedReplies = [
    { id: createUuid(), version: 1, title: 'Sign-off', body: 'Thanks, {customer}. {staff}' },
  ];
  await renderConversation({ records: { savedReplies } });
  typeReply('All done.');

  await pressControl('Saved replies and team note');
  await pressControl(/^Sign-off/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('All done. Thanks, Marcus. Alex');
});

it('disables the reply to an opted-out number, and says why', async () => {
  await renderConversation({ conversation: { isOptedOut: true } });

  expect(screen.getByText(/opted out of texts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
});

describe('a team note', () => {
  it('is sent as a note, also when replies are disabled', async () => {
    const { api } = await renderConversation({ conversation: { isOptedOut: true } });
    await typeNote('Rotors are in stock.');

    await pressControl('Add note');

    expect(api.records.messages).toMatchObject([{ kind: 'note', body: 'Rotors are in stock.' }]);
  });

  it('never becomes the text of a reply', async () => {
    await renderConversation();
    await typeNote('Rotors are in stock.');

    await pressControl('Close the team note');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('photos', () => {
  it('are refused on a web chat', async () => {
    await renderConversation({ conversation: { channel: 'webchat' } });

    await pressControl('Add photos');

    expect(screen.getByText("Photos can't be sent on this channel")).toBeOnTheScreen();
  });

  it('are limited to 5', async () => {
    const { platform } = await renderConversation();
    await takePhoto(platform, {
      status: 'picked',
      uris: ['1', '2', '3', '4', '5'].map((name) => `file:///${name}.jpg`),
    });

    await pressControl('Add photos');

    expect(screen.getByText('A message can have up to 5 photos.')).toBeOnTheScreen();
  });

  it('are not sent after their removal', async () => {
    const { api, platform } = await renderConversation();
    await takePhoto(platform, { status: 'picked', uris: ['file:///1.jpg', 'file:///2.jpg'] });

    await pressControl('Remove photo 1');
    await pressControl('Send');

    expect(api.getRequests('POST /media')).toMatchObject([{ body: { photoUri: 'file:///2.jpg' } }]);
  });

  it('lead to the system settings when the camera is denied', async () => {
    const { platform } = await renderConversation();
    const openSettings = jest.spyOn(platform.permissions, 'openSettings');
    await takePhoto(platform, { status: 'denied' });

    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
