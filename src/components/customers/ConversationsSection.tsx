import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCustomerConversations } from '../../api/customers';
import type { HttpClient } from '../../api/httpClient';
import { useServerData } from '../../hooks/useServerData';
import { CHANNEL_BADGES } from '../inbox/channelBadges';
import { formatActivityTime } from '../inbox/rowContent';
import { ListCard, ListItem, Section } from '../ui';

interface Props {
  customerId: string;
  currentConversationId?: string;
  onOpen: () => void;
}

/** Renders nothing unless the customer has another conversation, which most do not. */
export function ConversationsSection({
  customerId,
  currentConversationId,
  onOpen,
}: Props): ReactElement | null {
  const { t } = useTranslation(['customers', 'inbox']);
  const navigation = useNavigation();
  const loadConversations = useCallback(
    (http: HttpClient) => listCustomerConversations(http, customerId),
    [customerId],
  );
  const { data = [] } = useServerData(loadConversations, {
    reloadOn: (event) => 'conversation' in event && event.conversation.customerId === customerId,
  });
  const conversations = data.filter(({ id }) => id !== currentConversationId);
  if (conversations.length === 0) return null;

  function openConversation(conversationId: string): void {
    onOpen();
    navigation.dispatch(StackActions.push('Conversation', { conversationId }));
  }

  return (
    <Section title={t(currentConversationId ? 'panel.otherConversations' : 'panel.conversations')}>
      <ListCard>
        {conversations.map(({ id, channel, subject, status, lastActivityAt }) => (
          <ListItem
            key={id}
            {...CHANNEL_BADGES[channel]}
            title={subject || t(`channels.${channel}`)}
            subtitle={`${t(`inbox:statuses.${status}`)} · ${formatActivityTime(lastActivityAt)}`}
            onPress={() => openConversation(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
