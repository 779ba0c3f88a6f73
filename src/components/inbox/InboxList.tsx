import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useSession } from '../../hooks/useSession';
import type { InboxEntry } from '../../store/inboxEntries';
import { spacing } from '../../theme';
import { formatIsoDate } from '../../utils/dates';
import { CardSegment, PullToRefresh, useBottomInset } from '../ui';
import { ROW_TEXT_INSET } from './ConversationRow';
import { InboxListFooter } from './InboxListFooter';
import { InboxListHeader } from './InboxListHeader';
import { InboxPlaceholder } from './InboxPlaceholder';
import { InboxRow, type SelectionHandlers } from './InboxRow';
import { useGestureLock } from './useGestureLock';

export interface SelectionProps extends SelectionHandlers {
  /** The conversation that is open beside the list. */
  selectedConversationId: string | undefined;
}

interface Props extends SelectionProps {
  entries: InboxEntry[];
}

/** Up to this scroll offset, the list counts as being at the top. */
const TOP_THRESHOLD = 24;
const SCROLL_ANCHORING = { autoscrollToTopThreshold: TOP_THRESHOLD };

export function InboxList({ entries, selectedConversationId, ...selectionHandlers }: Props): ReactElement {
  const { refreshInbox, loadNextPage } = useSession().stores.inbox.getState();
  const bottomInset = useBottomInset();
  const currentDate = formatIsoDate(useCurrentMinute());
  const { displayedEntries, setGestureActive } = useGestureLock(entries);
  const handleSwipeChange = useCallback(
    (isSwiping: boolean) => setGestureActive('swipe', isSwiping),
    [setGestureActive],
  );
  const listRef = useRef<FlashListRef<InboxEntry>>(null);
  useScrollToTop(listRef);

  // FlashList keeps the visible rows in place, which would leave a new first row hidden above them.
  const scrollOffsetRef = useRef(0);
  const firstConversationId = displayedEntries[0]?.conversation.id;
  useEffect(() => {
    if (scrollOffsetRef.current <= TOP_THRESHOLD) listRef.current?.scrollToTop({ animated: false });
  }, [firstConversationId]);

  function handleDragStart(): void {
    Keyboard.dismiss();
    setGestureActive('scroll', true);
  }

  function handleRefresh(): Promise<void> {
    setGestureActive('scroll', false);
    return refreshInbox();
  }

  function renderEntry({ item, index }: ListRenderItemInfo<InboxEntry>): ReactElement {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === displayedEntries.length - 1}
        dividerInset={ROW_TEXT_INSET}
      >
        <InboxRow
          {...item}
          {...selectionHandlers}
          isSelected={item.conversation.id === selectedConversationId}
          currentDate={currentDate}
          onSwipeChange={handleSwipeChange}
        />
      </CardSegment>
    );
  }

  return (
    <View
      style={styles.container}
      onTouchStart={() => setGestureActive('touch', true)}
      onTouchEnd={() => setGestureActive('touch', false)}
      onTouchCancel={() => setGestureActive('touch', false)}
    >
      <FlashList
        ref={listRef}
        data={displayedEntries}
        keyExtractor={(entry) => entry.conversation.id}
        renderItem={renderEntry}
        ListHeaderComponent={<InboxListHeader entryCount={displayedEntries.length} />}
        ListEmptyComponent={InboxPlaceholder}
        ListFooterComponent={InboxListFooter}
        refreshControl={<PullToRefresh onRefresh={handleRefresh} />}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onScrollBeginDrag={handleDragStart}
        onScrollEndDrag={() => setGestureActive('scroll', false)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
