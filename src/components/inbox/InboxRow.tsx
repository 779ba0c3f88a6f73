import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { InboxEntry } from '../../store/inboxEntries';
import { ConversationRow } from './ConversationRow';
import { SwipeableRow } from './SwipeableRow';
import { useRowActions } from './useRowActions';

interface Props extends InboxEntry {
  /** Re-renders the row at midnight, when "9:32 AM" becomes "Yesterday". */
  currentDate: string;
  onSwipeChange: (isSwiping: boolean) => void;
}

/** Memoized, so that a change to one conversation renders one row. */
export const InboxRow = memo(function InboxRow({ conversation, match, onSwipeChange }: Props): ReactElement {
  const navigation = useNavigation();
  const { readAction, statusAction } = useRowActions(conversation);
  const actions = [readAction, statusAction];
  const isSwipingRef = useRef(false);

  function handleSwipeChange(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
    onSwipeChange(isSwiping);
  }

  function openConversation(): void {
    // With a mouse, releasing a swipe also counts as a press.
    if (isSwipingRef.current) return;
    Keyboard.dismiss();
    navigation.navigate('Conversation', {
      conversationId: conversation.id,
      messageId: match?.messageId ?? undefined,
    });
  }

  return (
    <SwipeableRow leadingAction={readAction} trailingAction={statusAction} onSwipeChange={handleSwipeChange}>
      <ConversationRow
        conversation={conversation}
        match={match}
        onPress={openConversation}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
        }
      />
    </SwipeableRow>
  );
});
