import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { Icon, Text } from '../ui';
import { MessageCaption } from './MessageCaption';
import { MessagePressable } from './MessagePressable';
import { MessageText } from './MessageText';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
}

export function TeamNote({ item }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { message } = item;

  return (
    <View style={styles.column}>
      <MessagePressable item={item} style={styles.note}>
        <View style={styles.titleRow}>
          <Icon isInline name="lock-outline" size={14} color="warning" />
          <Text variant="tag" color="warning" style={styles.title}>
            {t('note.title', { name: getFirstName(message.authorName ?? '') })}
          </Text>
          <Text variant="caption" color="warning">
            {formatTime(message.createdAt)}
          </Text>
        </View>
        <MessageText text={message.body} variant="small" />
      </MessagePressable>
      {item.outboxMessage && <MessageCaption item={item} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  column: { alignItems: 'flex-end', gap: spacing.xs },
  note: {
    alignSelf: 'stretch',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.warningSubtle,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
}));
