import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { IconButton } from '../ui';

/** Opens the conversation of the customer's phone number, and creates it if there is none. */
export function ContactCustomerButton({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const startConversation = useSessionStore('conversations', (state) => state.startConversation);
  const { submit: openConversation, isSubmitting } = useSubmit(async () => {
    const { id } = await startConversation({ customerId });
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('Conversation', { conversationId: id }));
  }, useErrorToast());

  return (
    <IconButton
      icon="message-text-outline"
      color="primary"
      label={t('form.contactCustomer')}
      isLoading={isSubmitting}
      onPress={openConversation}
    />
  );
}
