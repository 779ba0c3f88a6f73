import { act, screen } from '@testing-library/react-native';
import { i18n } from '../../../i18n';
import { renderConversation } from '../../support/renderConversation';

it('translates its label when the language changes', async () => {
  await renderConversation({ messages: [{ createdAt: new Date().toISOString() }] });

  await act(() => i18n.changeLanguage('es'));

  expect(screen.getByRole('heading', { name: 'Hoy' })).toBeOnTheScreen();
});
