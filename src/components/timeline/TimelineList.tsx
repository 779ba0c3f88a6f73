import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { Conversation } from '../../api/generated';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { formatConversationTitle } from '../../utils/names';
import { CountBadge, IconButton } from '../ui';
import { MessageMenu } from './MessageMenu';
import { MessageMenuContext } from './MessagePressable';
import { PagingIndicator } from './PagingIndicator';
import type { TimelineItem } from './timelineItems';
import { TimelineRow } from './TimelineRow';
import { useReadMarking } from './useReadMarking';
import type { TimelineData } from './useTimeline';

export interface TimelineListProps {
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  conversation: Conversation;
  timeline: TimelineData;
  /** The list opens at this message instead of the newest one. */
  highlightedMessageId: string | undefined;
  onShowNewest: () => void;
}

/** Keeps some earlier messages visible above the highlighted one. */
const HIGHLIGHT_SCROLL_PARAMS = { viewOffset: -140 };
const NEWEST_BUTTON_MIN_DISTANCE = 160;
/** As a fraction of the list's height. */
const AUTOSCROLL_THRESHOLD = 0.25;

export function TimelineList({
  listRef,
  conversation,
  timeline,
  highlightedMessageId,
  onShowNewest,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { items, older, newer } = timeline;
  const [menuItemKey, setMenuItemKey] = useState<string | null>(null);
  const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [initialIndex] = useState(() =>
    items.findIndex(({ message }) => message.id === highlightedMessageId),
  );
  const listHeightRef = useRef<number>(null);
  const menuItem = items.find(({ key }) => key === menuItemKey);
  const customerName = formatConversationTitle(conversation);

  const lastVisibleSequence = Math.max(
    0,
    ...items.slice(0, lastVisibleIndex + 1).map(({ message }) => message.sequence),
  );
  useReadMarking(conversation, lastVisibleSequence);

  const openMenu = useCallback(
    (item: TimelineItem) => {
      haptics.trigger('selection');
      setMenuItemKey(item.key);
    },
    [haptics],
  );

  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }) => {
      setLastVisibleIndex(viewableItems.at(-1)?.index ?? -1);
    },
    [],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsScrolledUp(
      contentSize.height - contentOffset.y - layoutMeasurement.height > NEWEST_BUTTON_MIN_DISTANCE,
    );
  }

  /** Keeps the newest message visible when the keyboard, a notice or a taller composer resizes the list. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasResized = layout.height !== (listHeightRef.current ?? layout.height);
    listHeightRef.current = layout.height;
    if (hasResized && !isScrolledUp && !newer.hasMore) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <MessageMenuContext value={openMenu}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.message.kind}
        renderItem={({ item }) => (
          <TimelineRow
            item={item}
            customerName={customerName}
            isHighlighted={item.message.id === highlightedMessageId}
          />
        )}
        {...(initialIndex >= 0 && {
          initialScrollIndex: initialIndex,
          initialScrollIndexParams: HIGHLIGHT_SCROLL_PARAMS,
        })}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          // In an excerpt, a page of newer messages must not pull the list to its end.
          autoscrollToBottomThreshold: newer.hasMore ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={older.hasMore ? older.loadMore : undefined}
        onStartReachedThreshold={1}
        onEndReached={newer.hasMore ? newer.loadMore : undefined}
        ListHeaderComponent={<PagingIndicator paging={older} errorMessage={t('timeline.olderFailed')} />}
        ListFooterComponent={<PagingIndicator paging={newer} errorMessage={t('timeline.newerFailed')} />}
        onViewableItemsChanged={handleViewableItemsChange}
        onScroll={handleScroll}
        onLayout={handleLayout}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(isScrolledUp || newer.hasMore) && (
        <View style={styles.newestButton}>
          <IconButton
            variant="surface"
            color="primary"
            icon="chevron-down"
            iconSize={26}
            label={
              conversation.unreadCount > 0
                ? t('timeline.showUnread', { count: conversation.unreadCount })
                : t('timeline.showNewest')
            }
            onPress={onShowNewest}
          />
          <CountBadge count={conversation.unreadCount} size="small" style={styles.unreadBadge} />
        </View>
      )}
      {menuItem && <MessageMenu item={menuItem} onClose={() => setMenuItemKey(null)} />}
    </MessageMenuContext>
  );
}

const useStyles = createThemedStyles(({ radius, shadows, spacing }) => ({
  content: { paddingTop: spacing.sm },
  newestButton: {
    position: 'absolute',
    end: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  unreadBadge: { position: 'absolute', top: -spacing.xs, end: 0 },
}));
