import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConversationInput, CustomerSearchResult } from '../api/generated';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { CustomerPicker } from '../components/inbox/CustomerPicker';
import { ListCard, ListItem, OptionSheet, ScreenHeader, ScreenLayout, Spinner } from '../components/ui';
import { useErrorToast } from '../hooks/useErrorToast';
import { useSessionStore } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { formatPhoneNumber, normalizePhoneNumber } from '../utils/phoneNumbers';

export function NewMessageScreen({ navigation }: RootScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation('inbox');
  const showError = useErrorToast();
  const startConversation = useSessionStore('conversations', (state) => state.startConversation);
  const [multiPhoneCustomer, setMultiPhoneCustomer] = useState<CustomerSearchResult | null>(null);

  const { submit: openConversation, isSubmitting } = useSubmit(async (recipient: ConversationInput) => {
    const { id } = await startConversation(recipient);
    if (navigation.isFocused()) navigation.replace('Conversation', { conversationId: id });
  }, showError);

  function selectCustomer(customer: CustomerSearchResult): void {
    if (customer.phones.length > 1) setMultiPhoneCustomer(customer);
    else openConversation({ customerId: customer.id });
  }

  function renderNumberAction(query: string): ReactElement | null {
    const phone = normalizePhoneNumber(query);
    if (!phone) return null;
    return (
      <ListCard>
        <ListItem
          icon="message-plus-outline"
          title={t('newMessage.textNumber', { phone: formatPhoneNumber(phone) })}
          onPress={() => openConversation({ phone })}
        />
      </ListCard>
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('newMessage.title')}
          trailing={isSubmitting && <Spinner style={styles.spinner} />}
        />
      }
    >
      <OfflineBanner message={t('newMessage.offline')} />
      <CustomerPicker
        autoFocus
        isPhoneRequired
        emptyHint={t('newMessage.hint')}
        renderAction={renderNumberAction}
        onSelect={selectCustomer}
      />
      {multiPhoneCustomer && (
        <OptionSheet
          isOpen
          title={t('newMessage.chooseNumber')}
          options={multiPhoneCustomer.phones.map((phone) => ({
            value: phone,
            label: formatPhoneNumber(phone),
            icon: 'cellphone',
          }))}
          onSelect={(phone) => openConversation({ customerId: multiPhoneCustomer.id, phone })}
          onClose={() => setMultiPhoneCustomer(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spinner: { marginEnd: spacing.md },
});
