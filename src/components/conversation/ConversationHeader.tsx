import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Conversation } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { formatConversationTitle, getFirstName } from '../../utils/names';
import { CallBackButton } from '../calls/CallBackButton';
import { CustomerPanel } from '../customers/CustomerPanel';
import { Avatar, IconButton, PressableScale, Text } from '../ui';
import { AssignSheet } from './AssignSheet';
import { useConversationActions } from './useConversationActions';

interface Props {
  conversation: Conversation;
}

/** Below this window width, relative to the text size, the avatar and the channel are omitted. */
const MIN_REGULAR_WIDTH = 370;

/** The customer's name and the conversation's actions. */
export function ConversationHeader({ conversation }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'inbox', 'common']);
  const { userId } = useSession();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const showError = useErrorToast();
  const { id, channel, status, assigneeId } = conversation;
  const assignee = useSessionStore('staff', (state) =>
    state.staffMembers.find((member) => member.id === assigneeId),
  );
  const updateConversation = useSessionStore('conversations', (state) => state.updateConversation);
  const [openSheet, setOpenSheet] = useState<'assign' | 'customer' | null>(null);
  const { statusAction } = useConversationActions(conversation);

  const assignment = useSubmit(
    (newAssigneeId: string | null) => updateConversation(id, { assigneeId: newAssigneeId }),
    showError,
  );
  const statusChange = useSubmit(statusAction.runAction);

  function getAssigneeLabel(): string {
    if (assigneeId === null) return t('assign.unassigned');
    return assigneeId === userId ? t('common:you') : getFirstName(assignee?.name ?? '');
  }

  return (
    <View style={styles.row}>
      {/* Screen readers open the panel from the vehicle bar, so the name stays a heading. */}
      <PressableScale
        accessible={false}
        role="none"
        onPress={() => setOpenSheet('customer')}
        style={[styles.row, conversation.customer.isDeleted && styles.inert]}
      >
        {!isNarrow && <Avatar name={conversation.customer.name} size={38} />}
        <View style={styles.titles}>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {formatConversationTitle(conversation)}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {[!isNarrow && t(`channels.${channel}`), t(`inbox:statuses.${status}`), getAssigneeLabel()]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </PressableScale>
      <View style={styles.actions}>
        <CallBackButton conversation={conversation} />
        <IconButton
          icon="account-arrow-right-outline"
          label={t('header.assign')}
          isLoading={assignment.isSubmitting}
          onPress={() => setOpenSheet('assign')}
        />
        <IconButton
          icon={statusAction.icon}
          label={statusAction.label}
          isLoading={statusChange.isSubmitting}
          onPress={statusChange.submit}
        />
      </View>
      <CustomerPanel
        customerId={conversation.customerId}
        currentConversationId={id}
        isOpen={openSheet === 'customer' && !conversation.customer.isDeleted}
        onClose={() => setOpenSheet(null)}
      />
      <AssignSheet
        isOpen={openSheet === 'assign'}
        onClose={() => setOpenSheet(null)}
        assigneeId={assigneeId}
        onSelect={(newAssigneeId) => {
          if (newAssigneeId !== assigneeId) assignment.submit(newAssigneeId);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inert: { pointerEvents: 'none' },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginStart: -spacing.xs },
});
