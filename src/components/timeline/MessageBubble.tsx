import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { useIsLargeText } from '../ui';
import { AttachmentButton } from './AttachmentButton';
import { MessageCaption } from './MessageCaption';
import { MessagePressable } from './MessagePressable';
import { MessageText } from './MessageText';
import { PhotoGrid } from './PhotoGrid';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
}

function getBubbleVariant({
  message,
  outboxMessage,
  deliveryState,
}: TimelineItem): 'customer' | 'failed' | 'unsent' | 'staff' | 'automatic' {
  if (message.direction === 'in') return 'customer';
  if (deliveryState === 'failed') return 'failed';
  if (outboxMessage) return 'unsent';
  return message.authorType === 'staff' ? 'staff' : 'automatic';
}

/** A text or a chat turn, with its photos and attachments. */
export function MessageBubble({ item }: Props): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { message } = item;
  const isOutbound = message.direction === 'out';
  const variant = getBubbleVariant(item);

  return (
    <View style={[styles.column, isLargeText && styles.wideColumn, isOutbound && styles.outboundColumn]}>
      {message.photoUrls.length > 0 && <PhotoGrid item={item} isAlignedToEnd={isOutbound} />}
      {message.attachments.map((file) => (
        <AttachmentButton key={file.id} file={file} />
      ))}
      {message.body !== '' && (
        <MessagePressable
          item={item}
          style={[styles.bubble, isOutbound ? styles.outboundTail : styles.inboundTail, styles[variant]]}
        >
          <MessageText text={message.body} color={variant === 'staff' ? 'textOnSolid' : 'text'} />
        </MessagePressable>
      )}
      {item.isLastInGroup && <MessageCaption item={item} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  column: { width: '80%', alignItems: 'flex-start', gap: spacing.xs },
  wideColumn: { width: '92%' },
  outboundColumn: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  // Every variant has the border, so that a bubble keeps its size when its state changes.
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  inboundTail: { borderBottomStartRadius: 6 },
  outboundTail: { borderBottomEndRadius: 6 },
  customer: { backgroundColor: colors.surface, borderColor: colors.surface },
  staff: { backgroundColor: colors.primarySolid, borderColor: colors.primarySolid },
  automatic: { backgroundColor: colors.primarySubtle, borderColor: colors.primarySubtle },
  unsent: { backgroundColor: colors.surface, borderColor: colors.primary },
  failed: { backgroundColor: colors.surface, borderColor: colors.danger },
}));
