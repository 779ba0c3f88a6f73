import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import type { Tone } from '../../theme';
import { formatConversationTitle } from '../../utils/names';
import { useToast, type IconName } from '../ui';

export interface RowAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onTrigger: () => void;
}

type Request = () => Promise<unknown>;

const ACTION_STYLES = {
  markRead: { icon: 'email-open-outline', tone: 'primary' },
  markUnread: { icon: 'email-mark-as-unread', tone: 'primary' },
  close: { icon: 'check-circle-outline', tone: 'success' },
  reopen: { icon: 'restore', tone: 'info' },
} as const;

/** The two reversible actions of an inbox row. Each confirms with a toast that offers Undo. */
export function useRowActions(conversation: Conversation): {
  readAction: RowAction;
  statusAction: RowAction;
} {
  const { t } = useTranslation(['inbox', 'common']);
  const showToast = useToast();
  const showError = useErrorToast();
  const store = useSession().stores.conversations.getState();
  const { id, status, needsAttention, messageCount, unreadCount } = conversation;

  function createAction(
    name: keyof typeof ACTION_STYLES,
    applyChange: Request,
    revertChange: Request,
  ): RowAction {
    const undoAction = { label: t('common:undo'), onPress: () => void revertChange().catch(showError) };
    const showConfirmation = (): void =>
      showToast({
        message: t(`actions.${name}.done`, { name: formatConversationTitle(conversation) }),
        action: undoAction,
      });
    return {
      ...ACTION_STYLES[name],
      label: t(`actions.${name}.label`),
      onTrigger: () => void applyChange().then(showConfirmation, showError),
    };
  }

  const markRead: Request = () => store.markConversationRead(id, messageCount);
  const markUnread: Request = () => store.markConversationUnread(id);
  // Closing clears needsAttention on the server, so Undo restores it with the status.
  const restoreStatus: Request = () => store.updateConversation(id, { status, needsAttention });

  return {
    readAction:
      unreadCount > 0
        ? createAction('markRead', markRead, markUnread)
        : createAction('markUnread', markUnread, markRead),
    statusAction:
      status === 'closed'
        ? createAction('reopen', () => store.updateConversation(id, { status: 'open' }), restoreStatus)
        : createAction('close', () => store.updateConversation(id, { status: 'closed' }), restoreStatus),
  };
}
