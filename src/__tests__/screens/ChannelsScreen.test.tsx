import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ChannelOverview } from '../../api/generated';
import { ChannelsScreen } from '../../screens/ChannelsScreen';
import { createFakeApi, FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';

const CONNECTED = { status: 'connected', lastReceivedAt: null } as const;
const OVERVIEW: ChannelOverview = {
  calls: CONNECTED,
  texts: { ...CONNECTED, status: 'disconnected' },
  photos: { status: 'notConfigured' },
  email: CONNECTED,
  chat: CONNECTED,
  inboundEmailAddress: 'inbox-1@mail.lanebell.example',
  widgetSnippet: '<script src="https://lanebell.example/widget.js"></script>',
  chatOrigins: ['https://www.lakeside.example'],
  lastImport: {
    createdAt: '2027-01-08T12:00:00.000Z',
    fileName: 'orders.csv',
    orderCount: 1200,
    rejectedCount: 2,
    failureMessage: null,
  },
};

function createChannelsApi() {
  const api = createFakeApi();
  api.setHandler('GET /channels', () => OVERVIEW);
  api.setHandler('GET /channels/speech', () => ({ recognition: 'notConfigured', synthesis: 'fallback' }));
  api.setHandler('POST /channels/chat-origins', () => ({
    ...OVERVIEW,
    chatOrigins: ['https://parts.example'],
  }));
  api.setHandler('DELETE /channels/chat-origins', () => undefined);
  return api;
}

async function addWebsite(address: string) {
  await pressControl('Add a website');
  fireEvent.changeText(await screen.findByLabelText('Website address'), address);
  await pressControl('Add');
}

it.each([
  /^Calls, Connected/,
  /^Texts, Connection lost/,
  /^Photos, Not connected/,
  /^Listening, Keypad only/,
  /^Speaking, Basic voice/,
  /^Last import, Rows skipped, .*1,200 orders/,
])('shows the state %s', async (expectedLabel) => {
  await renderScreen(ChannelsScreen, { api: createChannelsApi() });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['Copy address', OVERVIEW.inboundEmailAddress],
  ['Copy code', OVERVIEW.widgetSnippet],
])('"%s" copies its value', async (buttonName, expectedText) => {
  const { platform } = await renderScreen(ChannelsScreen, { api: createChannelsApi() });

  await pressControl(buttonName);

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

it('lists a website after it is added', async () => {
  await renderScreen(ChannelsScreen, { api: createChannelsApi() });

  await addWebsite('https://parts.example/tires');

  expect(await screen.findByRole('button', { name: 'Remove parts.example' })).toBeOnTheScreen();
});

it('keeps a refused address in its field, with the cause', async () => {
  const api = createChannelsApi();
  api.failRequests('POST /channels/chat-origins', new FakeApiError(422, 'invalid_input', 'origin: Invalid'));
  await renderScreen(ChannelsScreen, { api });

  await addWebsite('lakeside motors');

  expect(await screen.findByText('Enter a website address, such as www.example.com.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Website address')).toHaveDisplayValue('lakeside motors');
});

it('adds a removed website again on Undo', async () => {
  const api = createChannelsApi();
  await renderScreen(ChannelsScreen, { api });
  await pressControl('Remove www.lakeside.example');

  await pressControl('Undo');

  await waitFor(() =>
    expect(api.getRequests('POST /channels/chat-origins')).toMatchObject([
      { body: { origin: 'https://www.lakeside.example' } },
    ]),
  );
});

it('offers Retry when the first load fails', async () => {
  const api = createChannelsApi();
  api.failRequests('GET /channels', new FakeApiError(500, 'internal_error', 'Failed'));

  await renderScreen(ChannelsScreen, { api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('saves the date order of imported files as soon as it is chosen', async () => {
  const api = createChannelsApi();
  api.setHandler('PUT /dealership', ({ body }) => body);
  await renderScreen(ChannelsScreen, { api });

  await pressControl('Dates in imported files, Automatic');
  fireEvent.press(await screen.findByRole('radio', { name: /^Day first/ }));

  await waitFor(() =>
    expect(api.getRequests('PUT /dealership')).toMatchObject([{ body: { importDateOrder: 'dayFirst' } }]),
  );
});
