import { useTranslation } from 'react-i18next';
import type { Conversation, ConversationChanges } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsManager, useIsOffline, useSession } from '../../hooks/useSession';
import type { Tone } from '../../theme';
import { formatConversationTitle } from '../../utils/names';
import { useToast, type IconName } from '../ui';

export interface ConversationAction {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Reports its outcome in a toast, with Undo after a success. Sends no request offline. Never rejects. */
  runAction: () => Promise<void>;
}

interface ConversationActions {
  readAction: ConversationAction;
  statusAction: ConversationAction;
  /** Null for an advisor while a colleague has the conversation. */
  assignmentAction: ConversationAction | null;
}

type Request = () => Promise<unknown>;

const ACTION_STYLES = {
  markRead: { icon: 'email-open-outline', tone: 'primary' },
  markUnread: { icon: 'email-mark-as-unread', tone: 'primary' },
  close: { icon: 'check-circle-outline', tone: 'success' },
  reopen: { icon: 'restore', tone: 'info' },
  assignToSelf: { icon: 'account-arrow-left-outline', tone: 'info' },
  unassign: { icon: 'account-off-outline', tone: 'neutral' },
} as const;

/** The reversible changes that apply to `conversation` in its current state. */
export function useConversationActions(conversation: Conversation): ConversationActions {
  const { t } = useTranslation(['inbox', 'common']);
  const showToast = useToast();
  const showError = useErrorToast();
  const { stores, userId } = useSession();
  const isManager = useIsManager();
  const isOffline = useIsOffline();
  const store = stores.conversations.getState();
  const { id, status, assigneeId, needsAttention, messageCount, unreadCount } = conversation;

  function createAction(
    name: keyof typeof ACTION_STYLES,
    applyChange: Request,
    revertChange: Request,
  ): ConversationAction {
    const showConfirmation = (): void =>
      showToast({
        message: t(`actions.${name}.done`, { name: formatConversationTitle(conversation) }),
        action: { label: t('common:undo'), onPress: () => void revertChange().catch(showError) },
      });
    return {
      ...ACTION_STYLES[name],
      label: t(`actions.${name}.label`),
      async runAction() {
        if (isOffline) showToast({ message: t('actions.offline'), isError: true });
        else await applyChange().then(showConfirmation, showError);
      },
    };
  }

  function createUpdate(changes: ConversationChanges): Request {
    return () => store.updateConversation(id, changes);
  }

  function createAssignmentAction(): ConversationAction | null {
    const restoreAssignee = createUpdate({ assigneeId });
    if (assigneeId === userId)
      return createAction('unassign', createUpdate({ assigneeId: null }), restoreAssignee);
    if (assigneeId !== null && !isManager) return null;
    return createAction('assignToSelf', createUpdate({ assigneeId: userId }), restoreAssignee);
  }

  const markRead: Request = () => store.markConversationRead(id, messageCount);
  const markUnread: Request = () => store.markConversationUnread(id);
  // Closing clears needsAttention on the server, so Undo restores it with the status.
  const restoreStatus = createUpdate({ status, needsAttention });

  return {
    readAction:
      unreadCount > 0
        ? createAction('markRead', markRead, markUnread)
        : createAction('markUnread', markUnread, markRead),
    statusAction:
      status === 'closed'
        ? createAction('reopen', createUpdate({ status: 'open' }), restoreStatus)
        : createAction('close', createUpdate({ status: 'closed' }), restoreStatus),
    assignmentAction: createAssignmentAction(),
  };
}
