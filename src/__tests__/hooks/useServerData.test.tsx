import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { z } from 'zod';
import type { HttpClient } from '../../api/httpClient';
import { useServerData } from '../../hooks/useServerData';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { flushPromises } from '../support/testSession';

const GreetingSchema = z.string();

function getGreeting(http: HttpClient) {
  return http.get('/greeting', GreetingSchema);
}

function GreetingScreen() {
  const { data } = useServerData(getGreeting, {
    reloadOn: (event) => event.type === 'savedReplies.updated',
    cache: { key: 'greeting', schema: GreetingSchema },
  });
  return <Text>{data}</Text>;
}

function renderGreeting(greeting: string) {
  const api = createFakeApi();
  api.setHandler('GET /greeting', () => greeting);
  return renderScreen(GreetingScreen, { api });
}

it('reloads on a selected event', async () => {
  const { api } = await renderGreeting('Hello');
  api.setHandler('GET /greeting', () => 'Hola');

  act(() => api.emitEvent({ type: 'savedReplies.updated' }));
  await act(flushPromises);

  expect(screen.getByText('Hola')).toBeOnTheScreen();
});

it('reloads when the network returns', async () => {
  const { api, platform } = await renderGreeting('Hello');
  act(() => platform.setOnline(false));
  api.setHandler('GET /greeting', () => 'Hola');

  act(() => platform.setOnline(true));

  expect(await screen.findByText('Hola')).toBeOnTheScreen();
});

it('shows the cached result after an offline restart', async () => {
  const { api, platform, session } = await renderGreeting('Hello');
  screen.unmount();
  session.stop();
  platform.setOnline(false);

  await renderScreen(GreetingScreen, { api, platform });

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
