import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useConversation } from '../../hooks/useConversation';
import type { TimelineTarget } from '../../store/timelines';
import { contentColumn, createThemedStyles, spacing } from '../../theme';
import { Composer } from '../composer/Composer';
import { VehicleBar } from '../customers/VehicleBar';
import { Timeline } from '../timeline/Timeline';
import type { TimelineItem } from '../timeline/timelineItems';
import { useTimeline } from '../timeline/useTimeline';
import { BackButton, BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../ui';
import { ConversationHeader } from './ConversationHeader';
import { ConversationNotices } from './ConversationNotices';
import { TypingIndicator } from './TypingIndicator';
import { useAlertSuppression } from './useAlertSuppression';

interface Props {
  target: TimelineTarget;
  onTargetChange: (target: TimelineTarget) => void;
  /** The safe area insets that overlap the pane. */
  insets: EdgeInsets;
  /** Adds a back button. */
  onBack?: () => void;
}

/** The header, timeline and composer of one conversation. Key it by the conversation's id. */
export function ConversationPane({ target, onTargetChange, insets, onBack }: Props): ReactElement {
  const { conversationId, messageId } = target;
  const styles = useStyles();
  const conversation = useConversation(conversationId);
  const timeline = useTimeline(target);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const bottomInset = Math.max(insets.bottom - spacing.md, 0);
  useAlertSuppression(target);

  function showNewestMessages(): void {
    if (messageId) onTargetChange({ conversationId, messageId: undefined });
    else listRef.current?.scrollToEnd({ animated: true });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, so its inset is not needed above the keyboard.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.pane, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <View style={[styles.headerBar, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
          <View style={styles.headerRow}>
            {onBack && (
              <View style={styles.backButton}>
                <BackButton onPress={onBack} />
              </View>
            )}
            {conversation && <ConversationHeader conversation={conversation} />}
          </View>
        </View>
        {conversation && <VehicleBar conversation={conversation} />}
      </MaxFontScaleContext>
      <View style={styles.timeline}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          {conversation && <ConversationNotices conversation={conversation} timeline={timeline} />}
        </MaxFontScaleContext>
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
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
            <Composer conversation={conversation} onSend={showNewestMessages} />
          </MaxFontScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.surface },
  headerRow: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.row,
    paddingEnd: spacing.xs,
  },
  headerBar: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  backButton: { marginStart: -spacing.lg, marginEnd: -6 },
  timeline: { flex: 1, backgroundColor: colors.background },
  composerBar: { borderTopWidth: 1, borderColor: colors.border },
}));
