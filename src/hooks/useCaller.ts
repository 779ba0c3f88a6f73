import { useTranslation } from 'react-i18next';
import type { Call, Conversation } from '../api/generated';
import { formatConversationTitle, getFirstName } from '../utils/names';
import { useConversation } from './useConversation';

interface Caller {
  /** Undefined while it loads. */
  conversation: Conversation | undefined;
  name: string | null;
  /** The name, else the number. */
  title: string;
  /** The first name, else "Caller". */
  shortName: string;
}

/** The customer on `call`. */
export function useCaller(call: Call): Caller {
  const { t } = useTranslation('calls');
  const conversation = useConversation(call.conversationId);
  const name = conversation?.customer.name ?? null;
  return {
    conversation,
    name,
    title: conversation ? formatConversationTitle(conversation) : t('caller'),
    shortName: name ? getFirstName(name) : t('caller'),
  };
}
