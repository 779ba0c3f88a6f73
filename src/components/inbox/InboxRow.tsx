import { useRecyclingState } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOffline } from '../../hooks/useSession';
import { usePlatform } from '../../platform';
import type { InboxEntry } from '../../store/inboxEntries';
import type { TimelineTarget } from '../../store/timelines';
import { formatConversationTitle } from '../../utils/names';
import { OfflineBanner } from '../common/OfflineBanner';
import { useConversationActions, type ConversationAction } from '../conversation/useConversationActions';
import { OptionSheet } from '../ui';
import { ConversationRow } from './ConversationRow';
import { SwipeableRow } from './SwipeableRow';

/** Both functions must keep their identity, or every row renders again. */
export interface SelectionHandlers {
  onSelect: (target: TimelineTarget) => void;
  onDeselect: () => void;
}

interface Props extends InboxEntry, SelectionHandlers {
  isSelected: boolean;
  /** Re-renders the row at midnight, when "9:32 AM" becomes "Yesterday". */
  currentDate: string;
  onSwipeChange: (isSwiping: boolean) => void;
}

/** Memoized, so that a change to one conversation renders one row. */
export const InboxRow = memo(function InboxRow({
  conversation,
  match,
  isSelected,
  onSelect,
  onDeselect,
  onSwipeChange,
}: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const { haptics } = usePlatform();
  const isOffline = useIsOffline();
  const { readAction, statusAction, assignmentAction } = useConversationActions(conversation);
  const actions = [assignmentAction, readAction, statusAction].filter((action) => action !== null);
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [conversation.id]);
  // With a mouse, a swipe does not cancel the press that started it.
  const isSwipingRef = useRef(false);

  function handleSwipeChange(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
    onSwipeChange(isSwiping);
  }

  function openConversation(): void {
    if (isSwipingRef.current) return;
    Keyboard.dismiss();
    onSelect({ conversationId: conversation.id, messageId: match?.messageId ?? undefined });
  }

  function openMenu(): void {
    if (isSwipingRef.current) return;
    haptics.trigger('selection');
    setIsMenuOpen(true);
  }

  function handleAction(action: ConversationAction | undefined): void {
    // A conversation that stays on screen would be marked read again.
    if (isSelected && action === readAction) onDeselect();
    void action?.runAction();
  }

  function handleActionLabel(actionLabel: string): void {
    handleAction(actions.find(({ label }) => label === actionLabel));
  }

  return (
    <SwipeableRow
      leadingAction={readAction}
      trailingAction={statusAction}
      onAction={handleAction}
      onSwipeChange={handleSwipeChange}
    >
      <ConversationRow
        conversation={conversation}
        match={match}
        isSelected={isSelected}
        onPress={openConversation}
        onLongPress={openMenu}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) => handleActionLabel(nativeEvent.actionName)}
      />
      {isMenuOpen && (
        <OptionSheet
          isOpen
          title={formatConversationTitle(conversation)}
          options={actions.map(({ label, icon, tone }) => ({
            value: label,
            label,
            icon,
            tone,
            isDisabled: isOffline,
          }))}
          onSelect={handleActionLabel}
          onClose={() => setIsMenuOpen(false)}
        >
          <OfflineBanner message={t('actions.offline')} />
        </OptionSheet>
      )}
    </SwipeableRow>
  );
});
