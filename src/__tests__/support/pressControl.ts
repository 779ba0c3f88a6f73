import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testSession';

/** Presses a control and waits for the requests that it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}
