import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Message } from '../../api/generated';
import { contentColumn, createThemedStyles } from '../../theme';
import { CallEntry } from '../calls/CallEntry';
import { DaySeparator } from './DaySeparator';
import { EmailCard } from './EmailCard';
import { MessageBubble } from './MessageBubble';
import { SystemEntry } from './SystemEntry';
import { TeamNote } from './TeamNote';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
  customerName: string;
  /** Marks the message that a search matched. */
  isHighlighted: boolean;
}

function isBubble({ kind }: Message): boolean {
  return kind === 'text' || kind === 'chat';
}

function renderMessage(item: TimelineItem, customerName: string): ReactElement {
  const { message } = item;
  // The key resets the entry's expanded transcript when the list recycles the row.
  if (message.call) return <CallEntry key={message.id} call={message.call} />;
  if (isBubble(message)) return <MessageBubble item={item} />;
  if (message.kind === 'email') return <EmailCard item={item} customerName={customerName} />;
  if (message.kind === 'note') return <TeamNote item={item} />;
  return <SystemEntry message={message} />;
}

/** Items are rebuilt on every change of the timeline, so they are compared by their fields. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    shallow(previous.item, next.item) &&
    previous.customerName === next.customerName &&
    previous.isHighlighted === next.isHighlighted
  );
}

export const TimelineRow = memo(function TimelineRow({
  item,
  customerName,
  isHighlighted,
}: Props): ReactElement {
  const styles = useStyles();
  const isGrouped = isBubble(item.message) && !item.isLastInGroup;

  return (
    <View style={[styles.row, !isGrouped && styles.groupEnd]}>
      {item.isFirstOfDay && <DaySeparator instant={item.message.createdAt} />}
      <View style={[styles.content, isHighlighted && styles.highlighted]}>
        {renderMessage(item, customerName)}
      </View>
    </View>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { ...contentColumn, paddingBottom: spacing.xs },
  groupEnd: { paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.row },
  highlighted: {
    paddingVertical: spacing.sm,
    backgroundColor: colors.primarySubtle,
    boxShadow: `inset 3px 0 0 ${colors.primary}`,
  },
}));
