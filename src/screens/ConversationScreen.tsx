import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '../components/composer/Composer';
import { ConversationHeader } from '../components/conversation/ConversationHeader';
import { ConversationNotices } from '../components/conversation/ConversationNotices';
import { TypingIndicator } from '../components/conversation/TypingIndicator';
import { VehicleBar } from '../components/customers/VehicleBar';
import { Timeline } from '../components/timeline/Timeline';
import type { TimelineItem } from '../components/timeline/timelineItems';
import { useTimeline } from '../components/timeline/useTimeline';
import { BackButton } from '../components/ui';
import { useConversation } from '../hooks/useConversation';
import type { RootScreenProps } from '../navigation/types';
import { createThemedStyles, spacing } from '../theme';

export function ConversationScreen({ route, navigation }: RootScreenProps<'Conversation'>): ReactElement {
  const { conversationId, messageId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const conversation = useConversation(conversationId);
  const timeline = useTimeline(route.params);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const bottomInset = Math.max(insets.bottom - spacing.md, 0);

  function showNewestMessages(): void {
    if (messageId) navigation.setParams({ messageId: undefined });
    else listRef.current?.scrollToEnd({ animated: true });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, so its inset is not needed above the keyboard.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.headerBar, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
        <View style={styles.headerRow}>
          <View style={styles.backButton}>
            <BackButton />
          </View>
          {conversation && <ConversationHeader conversation={conversation} />}
        </View>
      </View>
      {conversation && <VehicleBar conversation={conversation} />}
      <View style={styles.timeline}>
        {conversation && <ConversationNotices conversation={conversation} timeline={timeline} />}
        <Timeline
          listRef={listRef}
          conversation={conversation}
          timeline={timeline}
          highlightedMessageId={messageId}
          onShowNewest={showNewestMessages}
        />
        <TypingIndicator conversationId={conversationId} />
      </View>
      {conversation && (
        <View style={[styles.composerBar, { paddingBottom: bottomInset }]}>
          <Composer conversation={conversation} onSend={showNewestMessages} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingEnd: spacing.xs,
  },
  headerBar: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  backButton: { marginStart: -spacing.xxs, marginEnd: -6 },
  timeline: { flex: 1, backgroundColor: colors.background },
  composerBar: { borderTopWidth: 1, borderColor: colors.border },
}));
